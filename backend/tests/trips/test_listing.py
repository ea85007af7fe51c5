from datetime import timedelta

import pytest

from chalkline.common.current_user import Role
from chalkline.modules.trips.models import TripDirection, TripStatus
from tests.chat.support import open_direct_chat, send_message
from tests.support.clients import connect_user_socket, create_user_client, receive_events
from tests.support.database import capture_statements, update_record
from tests.support.factories import create_route, create_school, create_student, create_user
from tests.trips.support import (
    create_trip,
    post_action,
    post_event,
    post_position,
    put_location_status,
)


def list_active_trips(client):
    return client.get("/api/v1/trips/active").json["items"]


def get_contact_admin_id(client):
    return client.get("/api/v1/driver/schedule").json["contactAdminId"]


def test_active_trip_has_its_route_driver_and_position(admin_client, driver_client, active_trip):
    post_position(driver_client, active_trip)

    [trip] = list_active_trips(admin_client)

    assert (trip["routeName"], trip["startedByName"]) == ("North Loop", "Sam Ortiz")
    assert (trip["position"]["lat"], trip["position"]["lng"]) == (24.71, 46.67)


def test_counts_follow_each_riders_state(
    admin_client, driver_client, active_trip, school_class, stop
):
    for kinds in [["boarded"], ["absent", "boarded"], ["boarded", "dropped"], ["absent"]]:
        student = create_student(school_class, stop=stop)
        for kind in kinds:
            post_event(driver_client, active_trip, student, kind)

    assert list_active_trips(admin_client)[0]["counts"] == {"boarded": 2, "dropped": 1, "absent": 1}


def test_ended_and_planned_trips_are_not_active(admin_client, driver_client, route, active_trip):
    create_trip(route, direction=TripDirection.PM)
    post_action(driver_client, active_trip, "end")

    assert list_active_trips(admin_client) == []


def test_trip_that_was_never_ended_stays_active(admin_client, active_trip):
    update_record(active_trip, date=active_trip.date - timedelta(days=2))

    assert len(list_active_trips(admin_client)) == 1


def test_start_stores_that_location_is_off(admin_client, driver_client, planned_trip):
    post_action(driver_client, planned_trip, "start", isLocationEnabled=False)

    assert list_active_trips(admin_client)[0]["isLocationEnabled"] is False


def test_location_off_hides_the_last_position(admin_client, driver_client, active_trip):
    post_position(driver_client, active_trip)

    put_location_status(driver_client, active_trip, is_enabled=False)

    assert list_active_trips(admin_client)[0]["position"] is None


def test_only_the_driver_sets_the_location_status(app, school, other_school_client, active_trip):
    client = create_user_client(app, create_user(school, Role.ADMIN, Role.DRIVER))

    assert put_location_status(client, active_trip, is_enabled=False).status_code == 403
    assert (
        put_location_status(other_school_client, active_trip, is_enabled=False).status_code == 404
    )


@pytest.mark.parametrize("trip_count", [1, 8])
def test_active_trips_take_3_statements(app, admin_client, driver, trip_count):
    for index in range(trip_count):
        create_trip(create_route(driver, name=f"Route {index}"), status=TripStatus.ACTIVE)

    with capture_statements(app) as statements:
        trips = list_active_trips(admin_client)

    assert (len(trips), len(statements)) == (trip_count, 3)


def test_history_pages_the_started_trips_of_one_date(admin_client, driver, route, active_trip):
    afternoon_trip = create_trip(route, direction=TripDirection.PM, status=TripStatus.ENDED)
    create_trip(route, date=active_trip.date - timedelta(days=1), status=TripStatus.ENDED)
    create_trip(create_route(driver, name="Riverside"))
    url = f"/api/v1/trips?date={active_trip.date}&limit=1"

    first_page = admin_client.get(url).json
    last_page = admin_client.get(f"{url}&cursor={first_page['nextCursor']}").json

    trip_ids = [trip["id"] for trip in first_page["items"] + last_page["items"]]
    assert trip_ids == [str(active_trip.id), str(afternoon_trip.id)]
    assert last_page["nextCursor"] is None


def test_details_keep_a_voided_event_out_of_the_counts(
    admin_client, driver_client, active_trip, rider
):
    event = post_event(driver_client, active_trip, rider, "boarded").json["event"]
    post_action(driver_client, active_trip, "undo", eventId=event["id"])

    details = admin_client.get(f"/api/v1/trips/{active_trip.id}").json

    [entry] = details["history"]
    assert (entry["fullName"], entry["stopName"]) == ("Adam Reed", "Orchard Way")
    assert entry["voidedAt"] is not None
    assert details["counts"]["boarded"] == 0


def test_details_name_the_admin_who_finished_the_trip(
    admin_client, driver_client, active_trip, rider
):
    post_event(driver_client, active_trip, rider, "boarded")
    post_event(admin_client, active_trip, rider, "dropped")
    post_action(admin_client, active_trip, "end")

    details = admin_client.get(f"/api/v1/trips/{active_trip.id}").json

    assert [item["recordedByName"] for item in details["history"]] == ["Sam Ortiz", "Grace Okafor"]
    assert details["endedByName"] == "Grace Okafor"


@pytest.mark.parametrize("role", [Role.DRIVER, Role.TEACHER, Role.OFFICER])
def test_only_admins_read_trips(request, active_trip, role):
    client = request.getfixturevalue(f"{role}_client")

    for suffix in ["/active", f"/{active_trip.id}", f"?date={active_trip.date}"]:
        assert client.get(f"/api/v1/trips{suffix}").status_code == 403


def test_another_school_sees_no_trip(other_school_client, active_trip):
    assert list_active_trips(other_school_client) == []
    assert other_school_client.get(f"/api/v1/trips?date={active_trip.date}").json["items"] == []
    assert other_school_client.get(f"/api/v1/trips/{active_trip.id}").status_code == 404


def test_change_reaches_only_admins_and_the_trips_driver(
    app, school, admin, admin_client, driver, active_trip
):
    users = [admin, driver, create_user(school, Role.DRIVER), create_user(create_school(), *Role)]
    sockets = [connect_user_socket(app, user) for user in users]

    post_action(admin_client, active_trip, "end")

    event = {"tripId": str(active_trip.id), "actorId": str(admin.id)}
    assert [receive_events(item, "trip:changed") for item in sockets] == [[event], [event], [], []]


def test_contact_admin_is_the_first_active_one_by_name(school, admin, driver_client):
    create_user(school, Role.ADMIN, display_name="Ada Cole", is_active=False)
    create_user(school, Role.ADMIN, display_name="Helen Marsh")

    assert get_contact_admin_id(driver_client) == str(admin.id)


def test_contact_admin_is_the_one_last_chatted_with(app, school, admin, driver, driver_client):
    other_admin = create_user(school, Role.ADMIN, display_name="Helen Marsh")
    socket = connect_user_socket(app, driver)
    for user in [admin, other_admin]:
        send_message(socket, open_direct_chat(driver_client, user).json)

    assert get_contact_admin_id(driver_client) == str(other_admin.id)
