import logging

import pytest

from chalkline.common.access_rules import allow_public
from chalkline.common.application import Application
from chalkline.infra.request_log import RedactingFormatter


@pytest.fixture(autouse=True)
def capture_production_log(caplog):
    caplog.set_level(logging.INFO, "chalkline.request")
    caplog.handler.setFormatter(RedactingFormatter())


def test_log_line_has_the_request_id_and_the_rule(caplog, admin_client):
    response = admin_client.get("/api/v1/students?search=Adam")

    assert f"[{response.headers['X-Request-Id']}] GET /api/v1/students 200 " in caplog.text
    assert "Adam" not in caplog.text


def test_unhandled_exception_is_logged_without_its_message(caplog):
    app = Application()
    app.add_url_rule("/<name>", view_func=allow_public(lambda name: {}[name]))

    app.test_client().get("/Adam")

    assert "KeyError" in caplog.text
    assert "Adam" not in caplog.text
