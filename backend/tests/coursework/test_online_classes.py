from datetime import timedelta

import pytest

from chalkline.common.current_user import Plan
from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.models import Notice
from chalkline.modules.online_classes.jobs import send_start_notices
from tests.coursework.support import list_notice_titles, list_titles, post_record, put_record
from tests.support.clients import receive_events
from tests.support.database import list_records, update_record

RESOURCE = "online-classes"


@pytest.fixture
def online_class(teacher_client, school_class):
    """Starts in 11 minutes and lasts 2."""
    return post_record(teacher_client, RESOURCE, school_class).json


def cancel_class(client, online_class):
    return client.post(f"/api/v1/online-classes/{online_class['id']}/cancel")


@pytest.mark.parametrize(
    "url",
    [
        "http://meet.example.org",
        "javascript:alert(1)",
        "https://",
        "https://[",
        "https://example.org/a b",
    ],
)
def test_meeting_url_must_be_https(teacher_client, school_class, url):
    response = post_record(teacher_client, RESOURCE, school_class, meetingUrl=url)

    assert response.json["fields"] == {"meetingUrl": "Enter the full https:// link."}


def test_duration_is_elapsed_time_across_an_offset_change(teacher_client, school, school_class):
    update_record(school, time_zone="Europe/London")

    response = post_record(
        teacher_client, RESOURCE, school_class, startsAt="2027-03-28T00:30", durationMin=120
    )

    assert response.json["endsAt"] == "2027-03-28T03:30:00+01:00"


@pytest.mark.parametrize(("elapsed_minutes", "period"), [(12, "upcoming"), (13, "past")])
def test_class_is_past_from_its_end(teacher_client, online_class, clock, elapsed_minutes, period):
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert list_titles(teacher_client, RESOURCE, period=period) == ["Forces"]


def test_parent_sees_a_cancelled_class_without_its_url(
    teacher_client, parent_client, student_path, online_class
):
    cancel_class(teacher_client, online_class)

    [item] = parent_client.get(f"{student_path}/online-classes").json["items"]

    assert (item["isCancelled"], item["meetingUrl"]) == (True, None)


def test_cancelled_class_cannot_be_edited(teacher_client, online_class):
    cancel_class(teacher_client, online_class)

    assert (
        put_record(teacher_client, RESOURCE, online_class).json["code"] == "online_class_cancelled"
    )


def test_ended_class_is_read_only(teacher_client, online_class, clock):
    clock.shift(timedelta(minutes=13))

    assert put_record(teacher_client, RESOURCE, online_class).json["code"] == "online_class_ended"
    assert cancel_class(teacher_client, online_class).json["code"] == "online_class_ended"


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(0, 0), (1, 1), (13, 0)])
def test_start_notice_is_sent_once_from_10_minutes_before(
    app, teacher_socket, online_class, clock, elapsed_minutes, expected_count
):
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_job(app, send_start_notices)
    run_job(app, send_start_notices)

    assert len(receive_events(teacher_socket, "notice:new")) == expected_count


def test_start_notice_links_to_the_class_and_its_meeting(app, teacher, online_class, clock):
    clock.shift(timedelta(minutes=1))

    run_job(app, send_start_notices)

    [notice] = list_records(Notice, user_id=teacher.id)
    assert notice.deep_link == f"app://online-class/{online_class['id']}"
    assert notice.url == "https://meet.example.org/5b"


def test_rescheduling_replaces_the_start_notice(app, teacher, teacher_client, online_class, clock):
    clock.shift(timedelta(minutes=1))
    run_job(app, send_start_notices)
    put_record(teacher_client, RESOURCE, online_class, startsAt="2027-01-12T09:08")

    run_job(app, send_start_notices)

    assert list_notice_titles(teacher.id) == ["Online class starts at 09:08"]


def test_cancelled_class_sends_no_notice(app, teacher_client, online_class, clock):
    cancel_class(teacher_client, online_class)
    clock.shift(timedelta(minutes=1))

    run_job(app, send_start_notices)

    assert list_records(Notice) == []


def test_free_school_gets_no_notice(app, school, online_class, clock):
    update_record(school, plan=Plan.FREE)
    clock.shift(timedelta(minutes=1))

    run_job(app, send_start_notices)

    assert list_records(Notice) == []


def test_teacher_of_another_subject_gets_no_notice(app, admin, admin_client, school_class):
    post_record(admin_client, RESOURCE, school_class, subject="Art", startsAt="2027-01-12T09:05")

    run_job(app, send_start_notices)

    recipient_ids = {notice.user_id for notice in list_records(Notice)}
    assert recipient_ids == {admin.id, school_class.homeroom_teacher_id}
