from datetime import UTC, date, datetime, timedelta

import time_machine

from chalkline.common.current_user import Role
from chalkline.modules.trips.models import Trip, TripStatus
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import list_records, update_record
from tests.support.factories import create_user
from tests.trips.support import create_trip

URL = "/api/v1/driver/schedule"


@time_machine.travel(datetime(2027, 3, 1, 19, 10, tzinfo=UTC))
def test_schedule_has_two_trips_a_day_for_7_days_from_the_school_date(app, school, driver, route):
    update_record(school, time_zone="Pacific/Auckland")

    trips = create_user_client(app, driver).get(URL).json["trips"]

    assert [(trip["date"], trip["direction"]) for trip in trips] == [
        (f"2027-03-0{day}", direction) for day in range(2, 9) for direction in ["am", "pm"]
    ]


def test_concurrent_schedule_requests_create_each_trip_once(driver_client, route):
    responses = run_concurrently([lambda: driver_client.get(URL)] * 5)

    assert [len(response.json["trips"]) for response in responses] == [14] * 5
    assert len(list_records(Trip)) == 14


def test_schedule_includes_the_roster_of_each_route(driver_client, rider):
    [route] = driver_client.get(URL).json["routes"]

    assert [stop["name"] for stop in route["stops"]] == ["Orchard Way"]
    assert [rider["fullName"] for rider in route["riders"]] == ["Adam Reed"]


def test_schedule_is_empty_without_a_route(driver_client):
    assert driver_client.get(URL).json == {"trips": [], "routes": [], "contactAdminId": None}


def test_schedule_omits_an_archived_route(driver_client, route):
    update_record(route, is_archived=True)

    assert driver_client.get(URL).json["trips"] == []


def test_schedule_includes_earlier_trips_only_while_active(driver_client, route):
    earlier_date = date(2026, 1, 5)
    active_trip = create_trip(route, date=earlier_date, status=TripStatus.ACTIVE)
    create_trip(route, date=earlier_date + timedelta(days=1), status=TripStatus.ENDED)

    trips = driver_client.get(URL).json["trips"]

    assert (trips[0]["id"], len(trips)) == (str(active_trip.id), 15)


def test_replaced_driver_keeps_only_the_started_trip(driver_client, school, route, active_trip):
    update_record(route, driver_id=create_user(school, Role.DRIVER).id)

    trips = driver_client.get(URL).json["trips"]

    assert [trip["id"] for trip in trips] == [str(active_trip.id)]
