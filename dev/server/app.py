"""The server's development entry point."""

from flask_cors import CORS

from chalkline.app import create_app, start_jobs
from chalkline.common.application import Application
from dev.server.scenario_routes import blueprint as scenario_blueprint
from dev.server.settings import create_dev_settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app() -> Application:
    app = create_app(create_dev_settings())
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    start_jobs(app)
    return app


def create_test_app() -> Application:
    """Return the development app with the routes through which tests create their schools."""
    app = create_dev_app()
    app.register_blueprint(scenario_blueprint)
    return app
