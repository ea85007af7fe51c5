from uuid import uuid4

import pytest

from chalkline.modules.trips.models import TripEvent
from tests.support.database import list_records
from tests.trips.support import list_event_kinds, post_action, post_event


@pytest.fixture
def boarded_event_id(driver_client, active_trip, rider):
    return post_event(driver_client, active_trip, rider, "boarded").json["event"]["id"]


def test_undo_removes_the_event_from_the_roster(driver_client, active_trip, boarded_event_id):
    post_action(driver_client, active_trip, "undo", eventId=boarded_event_id)

    assert list_event_kinds(driver_client, active_trip) == []


def test_undo_keeps_the_voided_event_in_the_history(driver_client, active_trip, boarded_event_id):
    at = "2026-01-05T07:34:00+00:00"

    post_action(driver_client, active_trip, "undo", eventId=boarded_event_id, at=at)

    assert [event.voided_at.isoformat() for event in list_records(TripEvent)] == [at]


def test_undo_of_an_unknown_id_changes_nothing(driver_client, active_trip, boarded_event_id):
    response = post_action(driver_client, active_trip, "undo", eventId=str(uuid4()))

    assert response.status_code == 200
    assert list_event_kinds(driver_client, active_trip) == ["boarded"]


def test_repeated_undo_spares_a_later_event(driver_client, active_trip, rider, boarded_event_id):
    post_action(driver_client, active_trip, "undo", eventId=boarded_event_id)
    post_event(driver_client, active_trip, rider, "boarded")

    post_action(driver_client, active_trip, "undo", eventId=boarded_event_id)

    assert list_event_kinds(driver_client, active_trip) == ["boarded"]


def test_resent_event_stays_voided(driver_client, active_trip, rider, boarded_event_id):
    post_action(driver_client, active_trip, "undo", eventId=boarded_event_id)

    post_event(driver_client, active_trip, rider, "boarded", id=boarded_event_id)

    assert list_event_kinds(driver_client, active_trip) == []


def test_undo_of_an_earlier_event_returns_422(driver_client, active_trip, rider, boarded_event_id):
    post_event(driver_client, active_trip, rider, "dropped")

    response = post_action(driver_client, active_trip, "undo", eventId=boarded_event_id)

    assert (response.status_code, response.json["code"]) == (422, "event_not_latest")


def test_undo_of_a_drop_reactivates_an_ended_trip(
    driver_client, admin_client, active_trip, rider, boarded_event_id
):
    event = post_event(driver_client, active_trip, rider, "dropped").json["event"]
    post_action(admin_client, active_trip, "end")

    response = post_action(driver_client, active_trip, "undo", eventId=event["id"])

    assert response.json["trip"]["status"] == "active"
