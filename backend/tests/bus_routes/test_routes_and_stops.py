from chalkline.common.current_user import Role
from chalkline.modules.bus_routes.models import Route, Stop
from tests.support.database import capture_statements, list_records, reload_record, update_record
from tests.support.factories import (
    create_class,
    create_route,
    create_school,
    create_stop,
    create_student,
    create_user,
)
from tests.trips.support import create_trip, get_roster


def post_stop(client, route, name, **values):
    return client.post(
        f"/api/v1/routes/{route.id}/stops", json={"name": name, "lat": 51.4, "lng": -2.6} | values
    )


def put_order(client, route, stops):
    return client.put(
        f"/api/v1/routes/{route.id}/stop-order", json={"stopIds": [stop.id for stop in stops]}
    )


def list_driver_stops(driver_client):
    [route] = driver_client.get("/api/v1/driver/schedule").json["routes"]
    return [(stop["order"], stop["name"]) for stop in route["stops"]]


def test_new_route_has_trips_at_once(admin_client, driver_client, driver):
    admin_client.post("/api/v1/routes", json={"name": "Riverside", "driverId": driver.id})

    assert len(driver_client.get("/api/v1/driver/schedule").json["trips"]) == 14


def test_driver_must_be_a_driver_of_the_school(admin_client, route, teacher):
    users = [teacher, create_user(create_school(), Role.DRIVER)]

    responses = [
        admin_client.put(f"/api/v1/routes/{route.id}", json={"name": "A", "driverId": user.id})
        for user in users
    ]

    assert [response.json["fields"] for response in responses] == 2 * [
        {"driverId": "Choose an active driver."}
    ]


def test_duplicate_name_is_a_field_error(admin_client, route):
    response = admin_client.post("/api/v1/routes", json={"name": "north loop"})

    assert response.json["fields"] == {"name": "There is already a route with this name."}


def test_route_of_a_deactivated_driver_has_no_driver(admin_client, route, driver):
    update_record(driver, is_active=False)

    [item] = admin_client.get("/api/v1/routes").json["items"]

    assert (item["driverId"], item["driverName"]) == (None, None)


def test_route_list_takes_2_statements(app, admin_client, driver, school_class):
    for index in range(3):
        create_student(school_class, stop=create_stop(create_route(driver, name=f"Route {index}")))

    with capture_statements(app) as statements:
        routes = admin_client.get("/api/v1/routes").json["items"]

    assert [(len(item["stopIds"]), item["studentCount"]) for item in routes] == [(1, 1)] * 3
    assert len(statements) == 2


def test_new_stop_goes_last(admin_client, driver_client, route, stop):
    post_stop(admin_client, route, "Mill Lane")

    assert list_driver_stops(driver_client) == [(0, "Orchard Way"), (1, "Mill Lane")]


def test_update_changes_a_stop(admin_client, stop):
    admin_client.put(
        f"/api/v1/stops/{stop.id}", json={"name": "A", "lat": 0, "lng": 32.58, "notes": "Gate"}
    )

    assert (reload_record(stop).lng, stop.notes) == (32.58, "Gate")


def test_latitude_out_of_range_is_a_field_error(admin_client, route):
    assert list(post_stop(admin_client, route, "Mill Lane", lat=91).json["fields"]) == ["lat"]


def test_reorder_reaches_the_driver(admin_client, driver_client, route, stop):
    second_stop = create_stop(route, name="Mill Lane", order=1)

    put_order(admin_client, route, [second_stop, stop])

    assert list_driver_stops(driver_client) == [(0, "Mill Lane"), (1, "Orchard Way")]


def test_reorder_must_list_every_stop_once(admin_client, route, stop):
    create_stop(route, order=1)

    assert put_order(admin_client, route, [stop, stop]).json["code"] == "stops_changed"


def test_assignment_adds_and_removes_students(admin_client, school_class, route, stop, rider):
    body = {
        "addedStudentIds": [create_student(school_class, "Zoe Hart").id],
        "removedStudentIds": [rider.id],
    }

    admin_client.post(f"/api/v1/stops/{stop.id}/students", json=body)

    [student] = admin_client.get(f"/api/v1/routes/{route.id}").json["students"]
    assert (student["fullName"], student["stopName"]) == ("Zoe Hart", "Orchard Way")


def test_removal_ignores_a_student_of_another_stop(admin_client, route, stop, rider):
    other_stop = create_stop(route, order=1)

    admin_client.post(
        f"/api/v1/stops/{other_stop.id}/students", json={"removedStudentIds": [rider.id]}
    )

    assert reload_record(rider).stop_id == stop.id


def test_student_of_another_school_cannot_be_assigned(admin_client, stop):
    student = create_student(create_class(create_school()))

    response = admin_client.post(
        f"/api/v1/stops/{stop.id}/students", json={"addedStudentIds": [student.id]}
    )

    assert list(response.json["fields"]) == ["addedStudentIds"]


def test_stop_with_students_cannot_be_deleted(admin_client, stop, rider):
    response = admin_client.delete(f"/api/v1/stops/{stop.id}")

    assert response.json["message"] == "Orchard Way still has 1 student. Move them first."


def test_stop_of_a_withdrawn_student_is_deleted(admin_client, stop, rider):
    update_record(rider, is_active=False)

    admin_client.delete(f"/api/v1/stops/{stop.id}")

    assert list_records(Stop) == []


def test_stop_with_history_stays_only_on_its_trips(
    admin_client, driver_client, route, stop, rider, active_trip
):
    update_record(rider, stop_id=create_stop(route, name="Mill Lane", order=1).id)

    response = admin_client.delete(f"/api/v1/stops/{stop.id}")

    assert response.json == {"isArchived": True}
    assert list_driver_stops(driver_client) == [(0, "Mill Lane")]
    assert len(get_roster(driver_client, active_trip).json["stops"]) == 2


def test_route_with_students_cannot_be_deleted(admin_client, route, rider):
    response = admin_client.delete(f"/api/v1/routes/{route.id}")

    assert response.json["message"] == "North Loop still has 1 student. Move them first."


def test_route_with_an_active_trip_cannot_be_deleted(admin_client, route, rider, active_trip):
    update_record(rider, route_id=None, stop_id=None)

    assert admin_client.delete(f"/api/v1/routes/{route.id}").json["code"] == "trip_active"


def test_route_without_history_is_deleted_with_its_stops(admin_client, route, stop):
    admin_client.delete(f"/api/v1/routes/{route.id}")

    assert (list_records(Route), list_records(Stop)) == ([], [])


def test_route_with_trips_is_archived(admin_client, driver_client, route):
    create_trip(route)

    response = admin_client.delete(f"/api/v1/routes/{route.id}")

    assert response.json == {"isArchived": True}
    assert admin_client.get("/api/v1/routes").json["items"] == []
    assert driver_client.get("/api/v1/driver/schedule").json["trips"] == []
