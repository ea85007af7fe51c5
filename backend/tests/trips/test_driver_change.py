"""An admin gives a route another driver while its driver's phone is offline."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from chalkline.common.current_user import Role
from chalkline.modules.trips.models import TripStatus
from tests.support.clients import create_user_client
from tests.support.factories import create_user
from tests.trips.support import (
    create_trip,
    get_past_time,
    get_roster,
    list_event_kinds,
    post_action,
    post_event,
)


@pytest.fixture(autouse=True)
def freeze_clock():
    with time_machine.travel(datetime(2027, 1, 12, 8, tzinfo=UTC), tick=False):
        yield


@pytest.fixture(autouse=True)
def cover_client(freeze_clock, app, admin_client, school, route):
    cover_driver = create_user(school, Role.DRIVER)
    body = {"name": route.name, "driverId": str(cover_driver.id)}
    admin_client.put(f"/api/v1/routes/{route.id}", json=body)
    return create_user_client(app, cover_driver)


def post_queued_start(client, trip):
    return post_action(client, trip, "start", startedAt=get_past_time(minutes=20).isoformat())


def test_marks_of_a_trip_started_before_the_change_are_accepted(driver_client, planned_trip, rider):
    post_queued_start(driver_client, planned_trip)

    assert post_event(driver_client, planned_trip, rider, "boarded").status_code == 200


def test_queued_marks_reach_a_trip_that_the_cover_driver_has_started(
    driver_client, cover_client, planned_trip, rider
):
    post_action(cover_client, planned_trip, "start")

    post_queued_start(driver_client, planned_trip)
    post_event(driver_client, planned_trip, rider, "boarded")

    assert list_event_kinds(cover_client, planned_trip) == ["boarded"]


def test_trip_that_both_drivers_started_stays_in_the_previous_drivers_schedule(
    driver_client, cover_client, planned_trip
):
    post_action(cover_client, planned_trip, "start")

    post_queued_start(driver_client, planned_trip)

    trips = driver_client.get("/api/v1/driver/schedule").json["trips"]
    assert [trip["id"] for trip in trips] == [str(planned_trip.id)]


def test_queued_start_leaves_the_cover_driver_as_the_starter(
    driver_client, cover_client, planned_trip
):
    started_trip = post_action(cover_client, planned_trip, "start").json["trip"]

    assert post_queued_start(driver_client, planned_trip).json["trip"] == started_trip


def test_queued_start_of_a_trip_that_another_driver_ran_before_the_change_returns_404(
    driver_client, school, route
):
    trip = create_trip(
        route,
        status=TripStatus.ACTIVE,
        started_at=get_past_time(hours=1),
        started_by=create_user(school, Role.DRIVER).id,
    )

    assert post_queued_start(driver_client, trip).status_code == 404


def test_start_after_the_change_returns_404(driver_client, planned_trip):
    assert post_action(driver_client, planned_trip, "start").status_code == 404


def test_queued_start_of_another_dates_trip_returns_404(driver_client, route, planned_trip):
    trip = create_trip(route, date=planned_trip.date - timedelta(days=1))

    assert post_queued_start(driver_client, trip).status_code == 404


def test_previous_driver_cannot_read_a_planned_trip(driver_client, planned_trip):
    assert get_roster(driver_client, planned_trip).status_code == 404
