from datetime import timedelta

import pytest

from chalkline.common.clock import get_current_time
from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.models import Notice
from chalkline.modules.reminders.jobs import send_due_notices
from tests.notices.support import put_preferences
from tests.reminders.support import (
    create_body,
    create_reminder,
    list_texts,
    post_reminder,
    put_reminder,
)
from tests.support.attachments import upload_image
from tests.support.database import capture_statements, list_records, update_record


def put_done(client, reminder, is_done):
    return client.put(f"/api/v1/reminders/{reminder.id}/done", json={"isDone": is_done})


@pytest.mark.parametrize("role", ["driver", "teacher", "officer", "admin"])
def test_every_role_creates_reminders(request, role):
    client = request.getfixturevalue(f"{role}_client")

    post_reminder(client)

    assert list_texts(client, "/reminders") == ["Book the coach"]


def test_due_time_is_the_schools_local_time(school, teacher_client):
    update_record(school, time_zone="Pacific/Auckland")

    assert post_reminder(teacher_client).json["dueAt"] == "2099-01-12T12:30:00+13:00"


def test_blank_text_is_refused(teacher_client):
    assert post_reminder(teacher_client, text="  ").json["fields"] == {"text": "Fill this in."}


@pytest.mark.parametrize(
    ("status", "expected_texts"),
    [("open", ["Overdue", "Later"]), ("upcoming", ["Later"]), ("done", ["Done"])],
)
def test_list_filters_by_status(teacher, driver, teacher_client, status, expected_texts):
    now = get_current_time()
    create_reminder(teacher, text="Later", due_at=now + timedelta(days=1))
    create_reminder(teacher, text="Overdue", due_at=now - timedelta(days=1))
    create_reminder(teacher, text="Done", done_at=now)
    create_reminder(driver, text="Another user’s")

    assert list_texts(teacher_client, f"/reminders?status={status}") == expected_texts


@pytest.mark.parametrize("reminder_count", [1, 5])
def test_list_runs_five_statements(app, admin, teacher_client, reminder_count):
    for _ in range(reminder_count):
        post_reminder(teacher_client, admin, images=[upload_image(teacher_client)])

    with capture_statements(app) as statements:
        teacher_client.get("/api/v1/reminders")

    assert len(statements) == 5


@pytest.mark.parametrize("client_name", ["admin_client", "driver_client", "other_school_client"])
@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", create_body()),
        ("PUT", "/done", {"isDone": True}),
        ("DELETE", "", None),
    ],
)
def test_only_the_owner_reaches_a_reminder(
    request, teacher, admin, client_name, method, suffix, body
):
    reminder = create_reminder(teacher, admin, "pending")
    client = request.getfixturevalue(client_name)

    response = client.open(f"/api/v1/reminders/{reminder.id}{suffix}", method=method, json=body)

    assert response.status_code == 404


def test_done_reminder_has_no_notify_time(teacher, teacher_client):
    assert put_done(teacher_client, create_reminder(teacher), True).json["notifyAt"] is None


def test_done_reminder_can_be_reopened(teacher, teacher_client):
    reminder = create_reminder(teacher, done_at=get_current_time())

    assert put_done(teacher_client, reminder, False).json["doneAt"] is None


def test_marking_done_keeps_the_approval(teacher, admin, teacher_client):
    reminder = create_reminder(teacher, admin, "approved")

    assert put_done(teacher_client, reminder, True).json["approval"] == "approved"


def test_rejected_reminder_has_no_notify_time(teacher, admin, teacher_client):
    reminder = create_reminder(teacher, admin, "rejected")

    assert teacher_client.get(f"/api/v1/reminders/{reminder.id}").json["notifyAt"] is None


@pytest.mark.parametrize(
    ("preferences", "expected_time"),
    [
        ({"chat": False}, "2099-01-12T12:30:00Z"),
        ({"reminders": False}, None),
        ({"quietFrom": "12:00", "quietTo": "13:00"}, None),
        ({"quietFrom": "12:00", "quietTo": "12:30"}, "2099-01-12T12:30:00Z"),
    ],
)
def test_notify_time_follows_the_preferences(teacher_client, preferences, expected_time):
    put_preferences(teacher_client, **preferences)

    assert post_reminder(teacher_client).json["notifyAt"] == expected_time


def test_due_reminder_is_listed_once_and_not_pushed(app, teacher):
    reminder = create_reminder(teacher)

    run_job(app, send_due_notices)
    run_job(app, send_due_notices)

    [notice] = list_records(Notice, user_id=teacher.id)
    assert (notice.deep_link, notice.push_at) == (f"app://reminder/{reminder.id}", None)


def test_future_done_and_rejected_reminders_send_no_notice(app, teacher, admin):
    create_reminder(teacher, due_at=get_current_time() + timedelta(minutes=5))
    create_reminder(teacher, done_at=get_current_time())
    create_reminder(teacher, admin, "rejected")

    run_job(app, send_due_notices)

    assert list_records(Notice) == []


def test_new_due_time_sends_another_notice(app, teacher, teacher_client):
    reminder = create_reminder(teacher, is_due_notice_sent=True)
    put_reminder(teacher_client, reminder.id, dueAt="2020-01-01T09:00")

    run_job(app, send_due_notices)

    assert len(list_records(Notice)) == 1
