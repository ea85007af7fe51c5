from datetime import timedelta

import pytest
import time_machine

from chalkline.modules.auth.models import SocketConnection
from tests.auth.support import sign_in
from tests.support.clients import connect_socket, issue_access_token
from tests.support.database import list_records, update_record
from tests.support.polling import wait_until


def test_valid_token_connects(app, driver):
    assert connect_socket(app, issue_access_token(app, driver)).is_connected()


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 5}])
def test_invalid_handshake_is_refused(app, auth):
    assert not app.extensions["socketio"].test_client(app, auth=auth).is_connected()


@pytest.mark.parametrize("values", [{"is_active": False}, {"must_change_password": True}])
def test_deactivated_user_or_temporary_password_is_refused(app, driver, values):
    access_token = issue_access_token(app, driver)
    update_record(driver, **values)

    assert not connect_socket(app, access_token).is_connected()


def test_sign_out_closes_only_that_phones_socket(app, anonymous_client, driver):
    tokens = sign_in(anonymous_client).json
    socket = connect_socket(app, tokens["accessToken"])
    other_socket = connect_socket(app, issue_access_token(app, driver))

    anonymous_client.post("/api/v1/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert (socket.is_connected(), other_socket.is_connected()) == (False, True)


def test_socket_closes_when_its_token_expires(app, driver):
    with time_machine.travel(1_800_000_000, tick=False) as clock:
        access_token = issue_access_token(app, driver)
        clock.shift(timedelta(minutes=15, milliseconds=-500))
        socket = connect_socket(app, access_token)
    assert socket.is_connected()

    wait_until(lambda: not socket.is_connected())


def test_disconnect_deletes_the_connection_record(app, driver):
    connect_socket(app, issue_access_token(app, driver)).disconnect()

    assert list_records(SocketConnection) == []
