"""The application factory."""

from flask import Flask

from chalkline.commands import blueprint as commands_blueprint
from chalkline.common.application import Application
from chalkline.common.idempotency import PURGE_JOB
from chalkline.infra.database import init_database
from chalkline.infra.scheduler import start_scheduler
from chalkline.infra.socket_server import init_socket_server
from chalkline.modules import import_module_files
from chalkline.settings import Settings, load_settings


def create_app(settings: Settings | None = None) -> Application:
    """Create the app. An omitted argument takes its production value."""
    settings = settings or load_settings()
    app = Application()
    app.extensions["settings"] = settings

    import_module_files("models")
    init_database(app, settings.database_url)

    for routes in import_module_files("routes"):
        app.register_api(routes.blueprint)
    app.register_blueprint(commands_blueprint)

    socket_server = init_socket_server(app, settings.redis_url)
    for sockets in import_module_files("sockets"):
        for event_name, handler in sockets.HANDLERS.items():
            socket_server.on_event(event_name, handler)
    return app


def start_jobs(app: Flask) -> None:
    """Start the periodic jobs of every module. Only a serving process calls this."""
    module_jobs = [job for jobs in import_module_files("jobs") for job in jobs.JOBS]
    start_scheduler(app, [PURGE_JOB, *module_jobs])
