from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from chalkline.common.clock import get_current_time
from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.jobs import deliver_pushes
from chalkline.modules.notices.push import PushDeliveryError
from tests.notices.support import notify_users, put_preferences
from tests.support.clients import run_concurrently


@pytest.fixture
def send_push(push_gateway, monkeypatch):
    monkeypatch.setattr(push_gateway, "send", Mock())
    return push_gateway.send


def deliver_after(app, **delay):
    with time_machine.travel(get_current_time() + timedelta(**delay)):
        run_job(app, deliver_pushes)


def test_notice_is_pushed_once(app, teacher, send_push):
    notify_users(app, teacher)

    deliver_after(app, seconds=1)
    deliver_after(app, hours=1)

    assert send_push.call_count == 1


def test_concurrent_processes_push_each_notice_once(app, teacher, push_gateway):
    for title in "ABCDEF":
        notify_users(app, teacher, title=title)

    run_concurrently([lambda: run_job(app, deliver_pushes)] * 3)

    assert sorted(notice.title for notice in push_gateway.list_notices(teacher.id)) == list(
        "ABCDEF"
    )


@pytest.mark.parametrize(("seconds", "expected_count"), [(30, 1), (61, 2)])
def test_failed_push_is_retried_after_a_minute(app, teacher, send_push, seconds, expected_count):
    send_push.side_effect = PushDeliveryError
    notify_users(app, teacher)
    run_job(app, deliver_pushes)

    deliver_after(app, seconds=seconds)

    assert send_push.call_count == expected_count


def test_push_is_abandoned_after_six_attempts(app, teacher, send_push):
    send_push.side_effect = PushDeliveryError
    notify_users(app, teacher)

    for day_count in range(1, 9):
        deliver_after(app, days=day_count)

    assert send_push.call_count == 6


def test_push_is_dropped_if_silenced_before_delivery(app, teacher, teacher_client, send_push):
    notify_users(app, teacher)
    put_preferences(teacher_client, academic=False)

    run_job(app, deliver_pushes)

    assert send_push.call_count == 0


def test_notice_collapsed_during_a_push_gets_its_own_push(app, teacher, send_push):
    def replace_notice(_user_id, notice):
        if notice.body == "First":
            notify_users(app, teacher, body="Second", collapse_key="chat:1")

    send_push.side_effect = replace_notice
    notify_users(app, teacher, body="First", collapse_key="chat:1")

    run_job(app, deliver_pushes)

    assert [call.args[1].body for call in send_push.call_args_list] == ["First", "Second"]
