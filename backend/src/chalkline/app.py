"""The application factory."""

from typing import Any

from flask import Flask
from pydantic import BaseModel, create_model

from chalkline.commands import blueprint as commands_blueprint
from chalkline.common.application import Application
from chalkline.common.idempotency import PURGE_JOB
from chalkline.infra.database import init_database
from chalkline.infra.scheduler import start_scheduler
from chalkline.infra.socket_server import init_socket_server
from chalkline.modules import import_module_files
from chalkline.modules.notices.push import PushGateway
from chalkline.modules.notices.relay import RelayPushGateway
from chalkline.modules.subscriptions.receipts import ReceiptVerifier, UnavailableReceiptVerifier
from chalkline.settings import Settings, load_settings


def create_app(
    settings: Settings | None = None,
    push_gateway: PushGateway | None = None,
    receipt_verifier: ReceiptVerifier | None = None,
) -> Application:
    """Create the app. An omitted argument takes its production value."""
    settings = settings or load_settings()
    app = Application()
    app.extensions["settings"] = settings
    app.extensions["push_gateway"] = push_gateway or RelayPushGateway(settings)
    app.extensions["receipt_verifier"] = receipt_verifier or UnavailableReceiptVerifier()

    import_module_files("models")
    init_database(app, settings.database_url)

    for routes in import_module_files("routes"):
        app.register_api(routes.blueprint)
    app.register_blueprint(commands_blueprint)

    socket_server = init_socket_server(app, settings.redis_url)
    for event_name, handler in _merge_socket_declarations("HANDLERS").items():
        socket_server.on_event(event_name, handler)
    app.register_schema(_create_events_schema("ServerEvents", "SERVER_EVENTS"), "serialization")
    app.register_schema(_create_events_schema("ClientEvents", "CLIENT_EVENTS"), "validation")
    return app


def _merge_socket_declarations(variable_name: str) -> dict[str, Any]:
    """Merge the dict `variable_name`, keyed by event name, of each sockets.py that has it."""
    return {
        event_name: declaration
        for sockets in import_module_files("sockets")
        for event_name, declaration in getattr(sockets, variable_name, {}).items()
    }


def _create_events_schema(schema_name: str, variable_name: str) -> type[BaseModel]:
    """Return a schema with one property per event, whose type is the event's payload."""
    return create_model(schema_name, **_merge_socket_declarations(variable_name))


def start_jobs(app: Flask) -> None:
    """Start the periodic jobs of every module. Only a serving process calls this."""
    module_jobs = [job for jobs in import_module_files("jobs") for job in jobs.JOBS]
    start_scheduler(app, [PURGE_JOB, *module_jobs])
