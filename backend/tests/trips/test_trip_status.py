from datetime import datetime, timedelta

from chalkline.common.clock import get_current_time
from chalkline.modules.trips.models import TripStatus
from tests.support.clients import run_concurrently
from tests.support.database import reload_record
from tests.support.factories import create_student
from tests.trips.support import create_trip, list_event_kinds, post_action, post_event


def test_start_stores_the_action_time_and_driver(driver_client, driver, planned_trip):
    response = post_action(driver_client, planned_trip, "start", startedAt="2026-01-05T07:32:00Z")

    trip = response.json["trip"]
    assert (trip["status"], trip["startedAt"], trip["startedBy"]) == (
        "active",
        "2026-01-05T07:32:00Z",
        str(driver.id),
    )


def test_start_clamps_a_future_time_to_now(driver_client, planned_trip):
    response = post_action(driver_client, planned_trip, "start", startedAt="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(response.json["trip"]["startedAt"]) <= get_current_time()


def test_repeated_start_changes_nothing(driver_client, active_trip):
    started_at = active_trip.started_at

    response = post_action(driver_client, active_trip, "start")

    assert response.status_code == 200
    assert reload_record(active_trip).started_at == started_at


def test_start_refuses_a_trip_of_a_later_date(driver_client, route):
    trip = create_trip(route, date=get_current_time().date() + timedelta(days=2))

    assert post_action(driver_client, trip, "start").json["code"] == "trip_in_future"


def test_end_returns_422_naming_boarded_students(
    driver_client, active_trip, rider, school_class, stop
):
    for student in [create_student(school_class, "Zoe Hart", stop=stop), rider]:
        post_event(driver_client, active_trip, student, "boarded")

    response = post_action(driver_client, active_trip, "end")

    assert response.status_code == 422
    assert response.json["message"] == "Still on board: Adam Reed, Zoe Hart."


def test_end_succeeds_once_every_boarded_student_is_dropped(driver_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded")
    post_event(driver_client, active_trip, rider, "dropped")

    assert post_action(driver_client, active_trip, "end").json["status"] == "ended"


def test_end_leaves_unmarked_students_unmarked(driver_client, active_trip):
    post_action(driver_client, active_trip, "end")

    assert list_event_kinds(driver_client, active_trip) == []


def test_repeated_end_changes_nothing(driver_client, active_trip):
    first_response = post_action(driver_client, active_trip, "end")

    assert post_action(driver_client, active_trip, "end").json == first_response.json


def test_end_refuses_a_planned_trip(driver_client, planned_trip):
    assert post_action(driver_client, planned_trip, "end").json["code"] == "trip_not_started"


def test_end_racing_a_boarding_leaves_the_trip_active(
    driver_client, admin_client, active_trip, rider
):
    run_concurrently(
        [
            lambda: post_action(admin_client, active_trip, "end"),
            lambda: post_event(driver_client, active_trip, rider, "boarded"),
        ]
    )

    assert reload_record(active_trip).status is TripStatus.ACTIVE


def test_resume_reactivates_a_trip_on_its_date(driver_client, active_trip):
    post_action(driver_client, active_trip, "end")

    response = post_action(driver_client, active_trip, "resume")

    assert (response.json["status"], response.json["endedAt"]) == ("active", None)


def test_resume_refuses_a_trip_of_an_earlier_date(driver_client, route):
    yesterday = get_current_time().date() - timedelta(days=1)
    trip = create_trip(route, date=yesterday, status=TripStatus.ENDED)

    assert post_action(driver_client, trip, "resume").json["code"] == "trip_expired"


def test_resume_queued_on_the_trips_date_is_accepted_later(driver_client, route):
    resumed_at = get_current_time() - timedelta(days=1)
    trip = create_trip(route, date=resumed_at.date(), status=TripStatus.ENDED)

    response = post_action(driver_client, trip, "resume", resumedAt=resumed_at.isoformat())

    assert response.json["status"] == "active"
