"""The application factory."""

from typing import Any

from flask import Flask
from flask_socketio import SocketIO
from pydantic import create_model

from chalkline.commands import blueprint as commands_blueprint
from chalkline.common.application import Application
from chalkline.common.client_events import ClientEvent, EventFailure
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

    _register_socket_events(app, init_socket_server(app, settings.redis_url))
    return app


def _register_socket_events(app: Application, socket_server: SocketIO) -> None:
    """Register the handlers, and the schemas that have one property per event name."""
    client_events: dict[str, ClientEvent] = _merge_socket_declarations("CLIENT_EVENTS")
    payloads: dict[str, Any] = {name: event.payload_schema for name, event in client_events.items()}
    results: dict[str, Any] = {name: event.result_type for name, event in client_events.items()}
    server_events = _merge_socket_declarations("SERVER_EVENTS")

    for event_name, handler in _merge_socket_declarations("HANDLERS").items():
        socket_server.on_event(event_name, handler)
    for event_name, event in client_events.items():
        socket_server.on_event(event_name, event.dispatch_event)

    app.register_schema(create_model("ServerEvents", **server_events), "serialization")
    app.register_schema(create_model("ClientEvents", **payloads), "validation")
    app.register_schema(create_model("ClientEventResults", **results), "serialization")
    app.register_schema(EventFailure, "serialization")


def _merge_socket_declarations(variable_name: str) -> dict[str, Any]:
    """Merge the dict `variable_name`, keyed by event name, of each sockets.py that has it."""
    return {
        event_name: declaration
        for sockets in import_module_files("sockets")
        for event_name, declaration in getattr(sockets, variable_name, {}).items()
    }


def start_jobs(app: Flask) -> None:
    """Start the periodic jobs of every module. Only a serving process calls this."""
    module_jobs = [job for jobs in import_module_files("jobs") for job in jobs.JOBS]
    start_scheduler(app, [PURGE_JOB, *module_jobs])
