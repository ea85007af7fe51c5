"""Two server processes that share PostgreSQL and Redis."""

import os
from contextlib import ExitStack
from uuid import uuid4

import pytest
import requests
from socketio import Client

from chalkline.common.clock import get_current_time
from chalkline.modules.notices.models import Notice
from tests.support.clients import issue_access_token
from tests.support.database import list_records
from tests.support.live_server import run_live_server
from tests.support.polling import wait_until

pytestmark = pytest.mark.cluster

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


@pytest.fixture(scope="module")
def servers(app):
    with ExitStack() as stack:
        yield [stack.enter_context(run_live_server(app, REDIS_URL=REDIS_URL)) for _ in range(2)]


@pytest.fixture
def connect_user(app):
    """Return a function that connects a user. The socket's `events` lists the names it receives."""
    with ExitStack() as stack:

        def connect_socket(server, user):
            socket = Client(reconnection=False, handle_sigint=False)
            socket.events = []
            socket.on("*", lambda name, _payload: socket.events.append(name))
            socket.connect(
                server.url,
                auth={"token": issue_access_token(app, user)},
                transports=["websocket"],
                wait_timeout=10,
            )
            stack.callback(socket.disconnect)
            return socket

        yield connect_socket


def send_message(socket, group):
    socket.call(
        "message:send", {"conversationId": group["id"], "clientId": str(uuid4()), "text": "Hello"}
    )


def test_message_and_its_notice_reach_the_other_process_once(
    servers, connect_user, teacher, officer, group
):
    recipient = connect_user(servers[1], officer)
    sender = connect_user(servers[0], teacher)

    send_message(sender, group)
    sender.call("typing", {"conversationId": group["id"]})

    wait_until(lambda: "typing" in recipient.events)
    assert sorted(recipient.events) == ["message:new", "notice:new", "typing"]


def test_position_reaches_an_admin_on_the_other_process(
    servers, connect_user, driver, admin, active_trip
):
    recipient = connect_user(servers[1], admin)
    position = {
        "tripId": str(active_trip.id),
        "lat": 51.4,
        "lng": -2.6,
        "speed": 8,
        "at": get_current_time().isoformat(),
    }

    connect_user(servers[0], driver).call("bus:position", position)

    wait_until(lambda: recipient.events == ["bus:update"])


def test_each_push_is_claimed_by_one_process(servers, admin_client, officer):
    body = {
        "officerId": str(officer.id),
        "date": "2027-01-12",
        "place": "Gate",
        "from": "08:00",
        "to": "09:00",
    }
    for _ in range(40):
        admin_client.post("/api/v1/duties", json=body)

    wait_until(
        lambda: all(notice.push_at is None for notice in list_records(Notice)), timeout_seconds=20
    )

    assert [notice.push_attempt_count for notice in list_records(Notice)] == [1] * 40


def test_deactivation_closes_the_socket_on_the_other_process(
    app, servers, connect_user, teacher, admin
):
    socket = connect_user(servers[1], teacher)
    headers = {
        "Authorization": f"Bearer {issue_access_token(app, admin)}",
        "Idempotency-Key": str(uuid4()),
    }

    requests.put(
        f"{servers[0].url}/api/v1/users/{teacher.id}/status",
        json={"isActive": False},
        headers=headers,
        timeout=10,
    ).raise_for_status()

    wait_until(lambda: not socket.connected)
