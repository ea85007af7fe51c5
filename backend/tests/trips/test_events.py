from functools import partial
from uuid import uuid4

import pytest

from chalkline.modules.trips.models import TripEvent
from tests.support.clients import run_concurrently
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import create_class, create_school, create_student
from tests.trips.support import list_event_kinds, list_rider_names, post_action, post_event


def test_event_keeps_its_id_time_and_coordinates(driver_client, active_trip, rider):
    event_id = uuid4()
    values = {"id": str(event_id), "at": "2026-01-05T08:33:00+01:00", "lat": 51.5, "lng": -2.6}

    post_event(driver_client, active_trip, rider, "boarded", **values)

    [event] = list_records(TripEvent)
    assert (event.id, event.lat, event.lng) == (event_id, 51.5, -2.6)
    assert event.at.isoformat() == "2026-01-05T07:33:00+00:00"


@pytest.mark.parametrize(
    ("previous_kinds", "kind"),
    [
        ([], "dropped"),
        (["absent"], "dropped"),
        (["boarded"], "absent"),
        (["boarded", "dropped"], "boarded"),
        (["boarded", "dropped"], "absent"),
    ],
)
def test_invalid_transition_returns_422(driver_client, active_trip, rider, previous_kinds, kind):
    for previous_kind in previous_kinds:
        post_event(driver_client, active_trip, rider, previous_kind)

    response = post_event(driver_client, active_trip, rider, kind)

    assert (response.status_code, response.json["code"]) == (422, "invalid_transition")


@pytest.mark.parametrize(("lng", "expected_coordinates"), [(0, (None, None)), (32.58, (0, 32.58))])
def test_only_an_event_without_a_gps_fix_has_null_coordinates(
    driver_client, active_trip, rider, lng, expected_coordinates
):
    post_event(driver_client, active_trip, rider, "boarded", lat=0, lng=lng)

    assert [(event.lat, event.lng) for event in list_records(TripEvent)] == [expected_coordinates]


def test_absent_student_can_board(driver_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "absent")
    post_event(driver_client, active_trip, rider, "boarded")

    assert list_event_kinds(driver_client, active_trip) == ["absent", "boarded"]


def test_event_on_a_planned_trip_returns_422(driver_client, planned_trip, rider):
    response = post_event(driver_client, planned_trip, rider, "boarded")

    assert (response.status_code, response.json["message"]) == (422, "Start the route first.")


def test_concurrent_double_taps_store_one_event_per_student(
    driver_client, active_trip, school_class, stop
):
    students = [create_student(school_class, f"Student {index}", stop=stop) for index in range(10)]
    taps = [
        partial(post_event, driver_client, active_trip, student, "boarded") for student in students
    ]

    responses = run_concurrently(taps * 2)

    assert {response.status_code for response in responses} == {200}
    assert sorted(event.student_id for event in list_records(TripEvent)) == sorted(
        student.id for student in students
    )


def test_boarded_adds_a_student_who_is_not_a_rider(driver_client, active_trip, school_class):
    post_event(driver_client, active_trip, create_student(school_class, "Zoe Hart"), "boarded")

    assert list_rider_names(driver_client, active_trip) == ["Adam Reed", "Zoe Hart"]


def test_absent_refuses_a_student_who_is_not_a_rider(driver_client, active_trip, school_class):
    response = post_event(driver_client, active_trip, create_student(school_class), "absent")

    assert response.json["code"] == "not_a_rider"


def test_other_schools_student_cannot_board(driver_client, active_trip):
    student = create_student(create_class(create_school()))

    assert post_event(driver_client, active_trip, student, "boarded").status_code == 404


def test_withdrawn_student_on_board_can_be_dropped(driver_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded")
    update_record(rider, is_active=False, route_id=None, stop_id=None)

    assert post_event(driver_client, active_trip, rider, "dropped").status_code == 200


@pytest.mark.parametrize(("kind", "expected_status"), [("boarded", "active"), ("absent", "ended")])
def test_drivers_event_is_accepted_after_an_admin_ended_the_trip(
    driver_client, admin_client, active_trip, rider, kind, expected_status
):
    post_action(admin_client, active_trip, "end")

    response = post_event(driver_client, active_trip, rider, kind)

    assert response.json["event"]["kind"] == kind
    assert response.json["trip"]["status"] == expected_status


def test_admins_event_on_an_ended_trip_returns_422(admin_client, active_trip, rider):
    post_action(admin_client, active_trip, "end")

    assert post_event(admin_client, active_trip, rider, "boarded").json["code"] == "trip_ended"


def test_event_takes_at_most_10_statements(app, driver_client, active_trip, rider):
    with capture_statements(app) as statements:
        response = post_event(driver_client, active_trip, rider, "boarded")

    assert response.status_code == 200
    assert len(statements) <= 10
