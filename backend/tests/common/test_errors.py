import socket

from chalkline.app import create_app
from chalkline.common.access_rules import allow_public
from chalkline.common.application import Application
from dev.server.settings import create_dev_settings
from tests.auth.support import sign_in


def test_unknown_url_uses_the_error_format(anonymous_client):
    response = anonymous_client.get("/api/v1/nowhere")

    assert (response.status_code, sorted(response.json)) == (404, ["code", "fields", "message"])


def test_invalid_body_gets_field_messages_without_its_input(anonymous_client):
    response = sign_in(anonymous_client, school_code=" ", username="a\0b", password="x" * 300)

    assert response.status_code == 422
    assert response.json["fields"] == {
        "schoolCode": "Fill this in.",
        "username": "This has a character that can’t be used here.",
        "password": "Use at most 256 characters.",
    }


def test_body_over_1_mb_returns_413(anonymous_client):
    assert sign_in(anonymous_client, password="x" * 1024 * 1024).status_code == 413


def test_unhandled_exception_hides_its_text():
    app = Application()
    app.add_url_rule("/broken", view_func=allow_public(lambda: {}["secret"]))

    response = app.test_client().get("/broken")

    assert response.status_code == 500
    assert response.json["message"] == "Something went wrong on our side. Try again."


def test_health_check_succeeds_with_a_database(anonymous_client):
    assert anonymous_client.get("/healthz").json == {"status": "ok"}


def test_unreachable_database_returns_503():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        app = create_app(create_dev_settings(f"postgresql://127.0.0.1:{port}/chalkline"))

        assert app.test_client().get("/healthz").status_code == 503
