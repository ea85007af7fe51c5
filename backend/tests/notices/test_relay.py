"""Tests `RelayPushGateway` against a local mock of gorush's `POST /api/push`."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.jobs import deliver_pushes
from chalkline.modules.notices.models import Notice, PushDevice
from chalkline.modules.notices.relay import RelayPushGateway
from tests.auth.support import sign_in
from tests.notices.support import notify_users
from tests.support.clients import create_token_client
from tests.support.database import list_records


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.notifications += body["notifications"]
        logs = [{"type": "failed-push", "error": error} for error in self.server.errors]
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps({"success": "ok", "counts": 1, "logs": logs}).encode())


@pytest.fixture(autouse=True)
def relay(app, monkeypatch):
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.notifications, server.errors, server.status = [], [], 200
        relay_url = f"http://127.0.0.1:{server.server_port}/api/push"
        settings = app.extensions["settings"].model_copy(update={"push_relay_url": relay_url})
        monkeypatch.setitem(app.extensions, "push_gateway", RelayPushGateway(settings))
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def register_token(client, platform="ios", token="token-1"):
    client.put("/api/v1/account/push-token", json={"token": token, "platform": platform})


def push_notice(app, user):
    notify_users(app, user)
    run_job(app, deliver_pushes)
    return list_records(Notice)[0]


def test_ios_push_has_its_target_as_an_object(app, relay, teacher, teacher_client):
    register_token(teacher_client, "ios")

    notice_id = str(push_notice(app, teacher).id)

    assert relay.notifications == [
        {
            "tokens": ["token-1"],
            "platform": 1,
            "priority": "high",
            "topic": "app.chalkline.staff",
            "title": "New course",
            "message": "First aid",
            "sound": "default",
            "collapse_id": notice_id,
            "data": {"body": {"noticeId": notice_id, "deepLink": "app://learning", "url": None}},
        }
    ]


def test_android_push_is_data_only_with_its_target_as_json(app, relay, teacher, teacher_client):
    register_token(teacher_client, "android")

    notice_id = str(push_notice(app, teacher).id)

    expected_data = {
        "title": "New course",
        "message": "First aid",
        "channelId": "academic",
        "tag": notice_id,
        "body": json.dumps({"noticeId": notice_id, "deepLink": "app://learning", "url": None}),
    }
    assert relay.notifications == [
        {"tokens": ["token-1"], "platform": 2, "priority": "high", "data": expected_data}
    ]


@pytest.mark.parametrize(("status", "errors"), [(503, []), (200, ["max capacity reached"])])
def test_relay_failure_schedules_a_retry(app, relay, teacher, teacher_client, status, errors):
    register_token(teacher_client)
    relay.status, relay.errors = status, errors

    assert push_notice(app, teacher).push_at is not None


def test_invalid_token_is_deleted_without_a_retry(app, relay, teacher, teacher_client):
    register_token(teacher_client)
    relay.errors = ["Unregistered"]

    notice = push_notice(app, teacher)

    assert (notice.push_at, list_records(PushDevice)) == (None, [])


def test_token_moves_to_the_phones_next_user(
    app, relay, teacher, teacher_client, other_school_client
):
    register_token(teacher_client)
    register_token(other_school_client)

    push_notice(app, teacher)

    assert relay.notifications == []


def test_new_token_replaces_the_sessions_previous_one(teacher_client):
    register_token(teacher_client, token="token-1")
    register_token(teacher_client, token="token-2")

    assert [device.token for device in list_records(PushDevice)] == ["token-2"]


def test_sign_out_deletes_the_token(app, anonymous_client, driver):
    tokens = sign_in(anonymous_client).json
    register_token(create_token_client(app, tokens["accessToken"]))

    anonymous_client.post("/api/v1/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert list_records(PushDevice) == []


def test_outbox_empties_without_a_relay_url(app, monkeypatch, teacher, teacher_client):
    settings = app.extensions["settings"].model_copy(update={"push_relay_url": None})
    monkeypatch.setitem(app.extensions, "push_gateway", RelayPushGateway(settings))
    register_token(teacher_client)

    assert push_notice(app, teacher).push_at is None
