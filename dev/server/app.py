"""The server's development entry point."""

from uuid import UUID

from flask_cors import CORS

from chalkline.app import create_app, start_jobs
from chalkline.common.access_rules import allow_public
from chalkline.common.application import Application
from dev.server.fake_push_gateway import FakePushGateway
from dev.server.fake_receipt_verifier import FakeReceiptVerifier
from dev.server.scenario_routes import blueprint as scenario_blueprint
from dev.server.settings import create_dev_settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"

push_gateway = FakePushGateway()


def create_dev_app() -> Application:
    app = create_app(create_dev_settings(), push_gateway, FakeReceiptVerifier())
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    start_jobs(app)
    return app


def create_test_app() -> Application:
    """Return the development app with the routes that create test schools and list pushes."""
    app = create_dev_app()
    app.register_blueprint(scenario_blueprint)
    app.add_url_rule("/dev/pushes/<uuid:user_id>", view_func=list_pushes)
    return app


@allow_public
def list_pushes(user_id: UUID) -> list[dict[str, object]]:
    return [notice.model_dump(mode="json") for notice in push_gateway.list_notices(user_id)]
