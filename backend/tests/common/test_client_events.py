import pytest

from chalkline.common.client_events import define_client_event
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.schemas import RequestSchema
from tests.support.clients import connect_user_socket
from tests.support.database import capture_statements


class Greeting(RequestSchema):
    text: str


@define_client_event(Role.DRIVER)
def greet_user(payload: Greeting) -> Greeting:
    return Greeting(text=f"{payload.text}, {get_current_user().display_name}")


@pytest.fixture(autouse=True)
def register_event(app):
    app.extensions["socketio"].on_event("greet", greet_user.dispatch_event)


def test_result_is_acknowledged_without_any_statement(app, driver):
    socket = connect_user_socket(app, driver)

    with capture_statements(app) as statements:
        acknowledgement = socket.emit("greet", {"text": "Hello"}, callback=True)

    assert acknowledgement == {"result": {"text": "Hello, Sam Ortiz"}}
    assert statements == []


def test_other_role_is_refused(teacher_socket):
    assert teacher_socket.emit("greet", {"text": "Hello"}, callback=True) == {
        "status": 403,
        "error": {"code": "forbidden", "message": "Your role doesn’t allow this.", "fields": {}},
    }


@pytest.mark.parametrize("arguments", [[], ["Hello"], [{}], [{"text": 5}, "extra"]])
def test_invalid_payload_is_refused(app, driver, arguments):
    socket = connect_user_socket(app, driver)

    assert socket.emit("greet", *arguments, callback=True)["status"] == 422
