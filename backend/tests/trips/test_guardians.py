from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from chalkline.common.current_user import Role
from chalkline.modules.trips.models import TripEvent
from tests.chat.support import list_messages, open_guardian_chat
from tests.support.clients import create_user_client
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import create_guardian, create_student, create_user
from tests.support.feed import list_feed_events
from tests.trips.support import create_event_body, get_past_time, post_action, post_event

BUS = "the North Loop morning bus"
ABSENT_TEXT = f"Adam Reed was marked absent for {BUS} at 07:45."


@pytest.fixture(autouse=True)
def freeze_clock():
    with time_machine.travel(datetime(2027, 1, 12, 7, 45, tzinfo=UTC), tick=False):
        yield


def list_texts(client, guardian):
    thread = open_guardian_chat(client, guardian).json
    return [message["text"] for message in list_messages(client, thread)]


def post_and_undo_event(client, trip, student, kind):
    event = post_event(client, trip, student, kind).json["event"]
    post_action(client, trip, "undo", eventId=event["id"])


def test_absent_messages_each_guardian(driver_client, active_trip, rider, guardian):
    second_guardian = create_guardian(rider, name="Martin Reed")

    post_event(driver_client, active_trip, rider, "absent")

    assert list_texts(driver_client, guardian) == [ABSENT_TEXT]
    assert list_texts(driver_client, second_guardian) == [ABSENT_TEXT]


@pytest.mark.parametrize(
    ("at", "expected_time"),
    [("2027-01-12T06:41:00Z", "07:41"), ("2027-01-11T06:41:00Z", "07:41 on 11 January")],
)
def test_message_has_the_events_school_time(
    school, driver_client, active_trip, rider, guardian, at, expected_time
):
    update_record(school, time_zone="Europe/Paris")

    post_event(driver_client, active_trip, rider, "absent", at=at)

    assert list_texts(driver_client, guardian) == [ABSENT_TEXT.replace("07:45", expected_time)]


@pytest.mark.parametrize("headers", [{"Idempotency-Key": str(uuid4())}, {}])
def test_replayed_absent_stores_one_event_and_one_message(
    driver_client, active_trip, rider, guardian, headers
):
    body = create_event_body(rider, "absent")

    for _ in range(4):
        driver_client.post(f"/api/v1/trips/{active_trip.id}/events", json=body, headers=headers)

    assert len(list_records(TripEvent)) == 1
    assert list_texts(driver_client, guardian) == [ABSENT_TEXT]


def test_undoing_absent_posts_a_correction(driver_client, active_trip, rider, guardian):
    post_and_undo_event(driver_client, active_trip, rider, "absent")

    assert list_texts(driver_client, guardian) == [
        ABSENT_TEXT,
        f"Correction at 07:45: Adam Reed is no longer marked absent for {BUS}.",
    ]


def test_boarded_after_absent_and_its_undo_post_corrections(
    driver_client, active_trip, rider, guardian
):
    post_event(driver_client, active_trip, rider, "absent")

    post_and_undo_event(driver_client, active_trip, rider, "boarded")

    assert list_texts(driver_client, guardian)[1:] == [
        f"Correction at 07:45: Adam Reed boarded {BUS}.",
        f"Correction at 07:45: Adam Reed did not board {BUS}.",
    ]


def test_boarded_and_dropped_reach_the_feed_without_a_message(
    driver_client, parent_client, active_trip, rider, guardian
):
    events = [
        post_event(driver_client, active_trip, rider, kind).json["event"]
        for kind in ["boarded", "dropped"]
    ]

    assert list_feed_events(parent_client) == [
        {
            "type": "bus_event",
            "tripId": str(active_trip.id),
            "eventId": event["id"],
            "studentId": str(rider.id),
            "kind": event["kind"],
            "at": "2027-01-12T07:45:00Z",
            "routeName": "North Loop",
            "direction": "am",
        }
        for event in events
    ]


def test_undo_reaches_the_feed_as_a_correction(driver_client, parent_client, active_trip, rider):
    post_and_undo_event(driver_client, active_trip, rider, "boarded")

    event, correction = list_feed_events(parent_client)
    assert correction == event | {"type": "bus_event_correction"}


@pytest.mark.parametrize("direction", ["am", "pm"])
def test_boarded_and_dropped_take_at_most_10_statements(
    app, driver_client, active_trip, rider, guardian, direction
):
    update_record(active_trip, direction=direction)

    for kind in ["boarded", "dropped"]:
        with capture_statements(app) as statements:
            assert post_event(driver_client, active_trip, rider, kind).status_code == 200
        assert len(statements) <= 10


def test_guardian_of_siblings_gets_one_delay_message(
    driver_client, planned_trip, rider, school_class, stop
):
    guardian = create_guardian(rider, create_student(school_class, "Eve Reed", stop=stop))

    response = post_action(driver_client, planned_trip, "delay", minutes=10)

    assert response.json == {"guardianCount": 1}
    assert list_texts(driver_client, guardian) == [
        f"Please note: {BUS} is running about 10 minutes late."
    ]


@pytest.mark.parametrize(
    ("kinds", "expected_count"),
    [([], 1), (["boarded"], 1), (["boarded", "dropped"], 0), (["absent"], 0)],
)
def test_delay_concerns_waiting_and_boarded_riders(
    driver_client, active_trip, rider, guardian, kinds, expected_count
):
    for kind in kinds:
        post_event(driver_client, active_trip, rider, kind)

    response = post_action(driver_client, active_trip, "delay", minutes=10)

    assert response.json == {"guardianCount": expected_count}


def test_delay_on_an_ended_trip_returns_422(driver_client, active_trip):
    post_action(driver_client, active_trip, "end")

    assert post_action(driver_client, active_trip, "delay", minutes=10).json["code"] == "trip_ended"


def test_delay_on_tomorrows_trip_returns_422(driver_client, planned_trip):
    update_record(planned_trip, date=planned_trip.date + timedelta(days=1))

    response = post_action(driver_client, planned_trip, "delay", minutes=10)

    assert response.json["code"] == "trip_not_today"


def test_delay_that_was_queued_for_too_long_returns_422(driver_client, active_trip):
    at = get_past_time(minutes=31).isoformat()

    response = post_action(driver_client, active_trip, "delay", minutes=10, at=at)

    assert response.json["code"] == "delay_expired"


def test_driver_sees_only_the_names_of_riders_guardians(
    driver_client, planned_trip, rider, guardian, school_class
):
    create_guardian(create_student(school_class, "Zoe Hart"), name="Paula Hart")

    response = driver_client.get(f"/api/v1/trips/{planned_trip.id}/guardians")

    assert response.json["guardians"] == [
        {"studentId": str(rider.id), "guardianId": str(guardian.id), "name": "Julia Reed"}
    ]


def test_other_drivers_and_schools_cannot_reach_the_guardians(
    app, school, other_school_client, active_trip
):
    for client in [create_user_client(app, create_user(school, Role.DRIVER)), other_school_client]:
        assert client.get(f"/api/v1/trips/{active_trip.id}/guardians").status_code == 404
        assert post_action(client, active_trip, "delay", minutes=10).status_code == 404
