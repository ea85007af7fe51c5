from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import Role
from chalkline.infra.scheduler import run_job
from chalkline.infra.socket_server import emit_after_commit
from chalkline.modules.notices.jobs import deliver_pushes, purge_old_notices
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.schemas import UnreadNoticeCountResponse
from chalkline.modules.notices.service import send_notice
from tests.notices.support import NOTICE_OPTIONS, notify_users, put_preferences
from tests.support.clients import connect_user_socket, receive_events
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import create_user
from tests.support.notices import list_notices


def count_unread(client):
    return client.get("/api/v1/notices/unread-count").json["count"]


def mark_read(client, notice):
    return client.post("/api/v1/notices/read", json={"noticeId": notice["id"]})


def test_list_has_only_the_callers_notices_newest_first(app, teacher, driver, teacher_client):
    notify_users(app, teacher, title="First")
    notify_users(app, driver, title="Another user’s")
    notify_users(app, teacher, title="Second")

    assert [notice["title"] for notice in list_notices(teacher_client)] == ["Second", "First"]


def test_actor_and_deactivated_users_are_not_notified(app, school, teacher, admin):
    deactivated_user = create_user(school, Role.TEACHER, is_active=False)

    notify_users(app, teacher, admin, deactivated_user, actor_id=admin.id)

    assert [notice.user_id for notice in list_records(Notice)] == [teacher.id]


@pytest.mark.parametrize("recipient_count", [1, 30])
def test_sending_runs_two_statements(app, school, recipient_count):
    users = [create_user(school, Role.TEACHER) for _ in range(recipient_count)]

    with capture_statements(app) as statements:
        notify_users(app, *users)

    assert len(statements) == 2


def test_event_reaches_only_the_recipient(app, teacher, driver, teacher_client):
    sockets = [connect_user_socket(app, teacher), connect_user_socket(app, driver)]

    notify_users(app, teacher)

    expected_event = {"notice": list_notices(teacher_client)[0], "isSilent": False}
    assert [receive_events(socket, "notice:new") for socket in sockets] == [[expected_event], []]


def test_rolled_back_notice_emits_nothing(app, teacher):
    socket = connect_user_socket(app, teacher)

    with app.app_context():
        send_notice([teacher.id], **NOTICE_OPTIONS)

    assert socket.get_received() == []


def test_event_without_rooms_reaches_no_socket(app, teacher):
    socket = connect_user_socket(app, teacher)

    run_job(app, lambda: emit_after_commit("event", UnreadNoticeCountResponse(count=1), []))

    assert socket.get_received() == []


def test_disabled_category_is_listed_silently(app, teacher, teacher_client):
    put_preferences(teacher_client, academic=False)
    socket = connect_user_socket(app, teacher)

    notify_users(app, teacher)

    assert receive_events(socket, "notice:new")[0]["isSilent"]
    assert count_unread(teacher_client) == 1


def test_quiet_hours_cross_midnight_in_the_schools_zone(
    app, school, teacher, teacher_client, push_gateway
):
    update_record(school, time_zone="Pacific/Auckland")
    put_preferences(teacher_client, quietFrom="21:30", quietTo="06:15")

    for clock_time in ["21:29", "21:30", "00:00", "06:14", "06:15"]:
        local_time = datetime.fromisoformat(f"2027-03-02T{clock_time}")
        instant = local_time.replace(tzinfo=ZoneInfo("Pacific/Auckland"))
        with time_machine.travel(instant.timestamp(), tick=False):
            notify_users(app, teacher, title=clock_time)
            run_job(app, deliver_pushes)

    assert [notice.title for notice in push_gateway.list_notices(teacher.id)] == ["21:29", "06:15"]
    assert len(list_notices(teacher_client)) == 5


def test_collapse_key_replaces_a_read_notice_with_an_unread_one(app, teacher, teacher_client):
    notify_users(app, teacher, body="First", collapse_key="chat:1")
    mark_read(teacher_client, list_notices(teacher_client)[0])

    notify_users(app, teacher, body="Second", collapse_key="chat:1")

    [notice] = list_notices(teacher_client)
    assert (notice["body"], notice["isRead"]) == ("Second", False)


def test_long_body_is_truncated(app, teacher):
    notify_users(app, teacher, body="a" * 1000)

    assert list_records(Notice)[0].body == "a" * 239 + "…"


def test_url_must_be_https(app, teacher):
    with pytest.raises(ValueError, match="url must start with https://"):
        notify_users(app, teacher, url="http://example.org")


def test_reading_a_notice_lowers_the_unread_count(app, teacher, teacher_client):
    notify_users(app, teacher)
    notify_users(app, teacher)

    mark_read(teacher_client, list_notices(teacher_client)[0])

    assert count_unread(teacher_client) == 1


@pytest.mark.parametrize("client_name", ["admin_client", "other_school_client"])
def test_another_user_cannot_mark_a_notice_read(request, app, teacher, teacher_client, client_name):
    notify_users(app, teacher)

    mark_read(request.getfixturevalue(client_name), list_notices(teacher_client)[0])

    assert count_unread(teacher_client) == 1


def test_read_all_leaves_a_newer_notice_unread(app, teacher, teacher_client):
    notify_users(app, teacher)
    until = list_notices(teacher_client)[0]["createdAt"]
    notify_users(app, teacher)

    teacher_client.post("/api/v1/notices/read-all", json={"until": until})

    assert [notice["isRead"] for notice in list_notices(teacher_client)] == [False, True]


@pytest.mark.parametrize(("day_count", "expected_count"), [(179, 1), (181, 0)])
def test_notice_is_purged_after_180_days(app, teacher, day_count, expected_count):
    notify_users(app, teacher)

    with time_machine.travel(get_current_time() + timedelta(days=day_count)):
        run_job(app, purge_old_notices)

    assert len(list_records(Notice)) == expected_count


def test_preferences_belong_to_one_user(teacher_client, driver_client):
    put_preferences(teacher_client, chat=False)

    responses = [
        client.get("/api/v1/account/notification-settings")
        for client in (teacher_client, driver_client)
    ]

    assert [response.json["notifPrefs"]["chat"] for response in responses] == [False, True]


@pytest.mark.parametrize(
    ("quiet_to", "expected_message"),
    [
        (None, "Quiet hours need a start and an end."),
        ("21:00", "Quiet hours can’t start and end at the same time."),
    ],
)
def test_invalid_quiet_hours_are_refused(teacher_client, quiet_to, expected_message):
    response = put_preferences(teacher_client, quietFrom="21:00", quietTo=quiet_to)

    assert response.json["fields"] == {"notifPrefs": expected_message}
