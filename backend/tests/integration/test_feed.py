from datetime import date
from functools import partial
from uuid import uuid4

import pytest

from chalkline.infra.scheduler import run_job
from chalkline.modules.feed.schemas import AbsenceFeedEvent
from chalkline.modules.feed.service import append_feed_events
from tests.attendance.support import record_late_arrival, reopen_sheet, submit_status
from tests.chat.support import open_guardian_chat, send_message
from tests.support.attachments import upload_image
from tests.support.clients import run_concurrently
from tests.support.database import capture_statements
from tests.support.factories import create_school
from tests.support.feed import get_feed_page, list_feed_events
from tests.support.polling import wait_until


def create_event():
    return AbsenceFeedEvent(
        type="absence", student_id=uuid4(), date=date(2026, 3, 2), class_id=None, status="absent"
    )


def commit_events(app, school, *events):
    """Append each of `events` with a call of its own, in one transaction."""

    def append_events():
        for event in events:
            append_feed_events(school.id, [event])

    run_job(app, append_events)


def list_absences(client):
    return [(event["type"], event["status"]) for event in list_feed_events(client)]


def test_calls_of_a_transaction_append_in_order_with_one_statement(app, school, parent_client):
    events = [create_event() for _ in range(3)]

    with capture_statements(app) as statements:
        commit_events(app, school, *events)

    assert len(statements) == 1
    assert list_feed_events(parent_client) == [event.model_dump(mode="json") for event in events]


def test_empty_page_repeats_the_cursor(app, school, parent_client):
    commit_events(app, school, create_event())

    assert get_feed_page(parent_client, 1) == {"items": [], "nextCursor": 1}


def test_events_of_another_school_are_not_listed(app, parent_client):
    commit_events(app, create_school(), create_event())

    assert list_feed_events(parent_client) == []


def test_reader_misses_nothing_during_concurrent_commits(app, school, parent_client):
    sequences = []

    def write_events():
        for _ in range(5):
            commit_events(app, school, create_event(), create_event())

    def read_next_page():
        page = get_feed_page(parent_client, max(sequences, default=0))
        sequences.extend(entry["sequence"] for entry in page["items"])
        return page["nextCursor"] == 80

    run_concurrently([*[write_events] * 8, partial(wait_until, read_next_page, 30)])

    assert sequences == list(range(1, 81))


def test_staff_message_is_listed_with_its_files(
    parent_client, guardian, teacher_client, teacher_socket
):
    thread = open_guardian_chat(teacher_client, guardian).json

    send_message(teacher_socket, thread, attachments=[upload_image(teacher_client)])

    [event] = list_feed_events(parent_client)
    assert (event["type"], event["guardianId"]) == ("message", str(guardian.id))
    assert [file["name"] for file in event["message"]["attachments"]] == ["photo.jpg"]


def test_message_between_staff_is_not_listed(parent_client, group, teacher_socket):
    send_message(teacher_socket, group)

    assert list_feed_events(parent_client) == []


@pytest.mark.parametrize(
    ("statuses", "expected_events"),
    [
        (["present", "late"], []),
        (["absent", "absent"], [("absence", "absent")]),
        (["absent", "excused"], [("absence", "absent"), ("absence", "excused")]),
        (["absent", "present"], [("absence", "absent"), ("absence_correction", "present")]),
    ],
)
def test_attendance_changes(parent_client, admin_client, rider, statuses, expected_events):
    for status in statuses:
        submit_status(admin_client, rider, status)
        reopen_sheet(admin_client, rider.class_id)

    assert list_absences(parent_client) == expected_events


def test_late_arrival_corrects_an_absence_once(parent_client, officer_client, rider):
    submit_status(officer_client, rider, "absent")

    record_late_arrival(officer_client, rider)

    assert list_absences(parent_client) == [("absence", "absent"), ("absence_correction", "late")]
