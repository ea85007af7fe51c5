import pytest

from chalkline.modules.trips.models import TripDirection
from tests.attendance.support import record_late_arrival, submit_sheet, submit_status
from tests.support.clients import run_concurrently
from tests.support.factories import create_student
from tests.trips.support import create_trip, post_action, post_event

NOT_IN_CLASS = "Adam Reed isn’t in class"
NOT_ON_BUS = "Adam Reed isn’t on the bus home"


def run_in_order(functions):
    for function in functions:
        function()


def run_in_reverse(functions):
    run_in_order(reversed(functions))


parametrize_arrival_order = pytest.mark.parametrize(
    "run_writes", [run_in_order, run_in_reverse, run_concurrently]
)


def list_titles(client, resource="safety-alerts"):
    return [item["title"] for item in client.get(f"/api/v1/{resource}").json["items"]]


@pytest.fixture
def afternoon_trip(driver_client, route, rider):
    trip = create_trip(route, direction=TripDirection.PM)
    post_action(driver_client, trip, "start")
    return trip


@pytest.fixture
def resolve_url(driver_client, officer_client, afternoon_trip, rider):
    submit_status(officer_client, rider, "present")
    post_event(driver_client, afternoon_trip, rider, "absent")
    [alert] = officer_client.get("/api/v1/safety-alerts").json["items"]
    return f"/api/v1/safety-alerts/{alert['id']}/resolve"


@parametrize_arrival_order
def test_boarded_but_absent_in_class_raises_one_alert(
    driver_client, teacher_client, officer_client, active_trip, rider, run_writes
):
    run_writes(
        [
            lambda: post_event(driver_client, active_trip, rider, "boarded"),
            lambda: submit_status(teacher_client, rider, "absent"),
        ]
    )

    assert list_titles(officer_client) == list_titles(officer_client, "notices") == [NOT_IN_CLASS]


@parametrize_arrival_order
def test_in_class_but_absent_for_the_bus_raises_one_alert(
    driver_client, teacher_client, admin_client, afternoon_trip, rider, run_writes
):
    run_writes(
        [
            lambda: submit_status(teacher_client, rider, "present"),
            lambda: post_event(driver_client, afternoon_trip, rider, "absent"),
        ]
    )
    post_action(driver_client, afternoon_trip, "end")

    assert list_titles(admin_client) == list_titles(admin_client, "notices") == [NOT_ON_BUS]


@parametrize_arrival_order
def test_unmarked_at_the_first_drop_raises_one_alert(
    driver_client, officer_client, afternoon_trip, school_class, stop, rider, run_writes
):
    zoe = create_student(school_class, "Zoe Hart", stop=stop)
    post_event(driver_client, afternoon_trip, zoe, "boarded")

    run_writes(
        [
            lambda: submit_sheet(officer_client, school_class.id, {rider: "late", zoe: "present"}),
            lambda: post_event(driver_client, afternoon_trip, zoe, "dropped"),
        ]
    )

    assert list_titles(officer_client) == list_titles(officer_client, "notices") == [NOT_ON_BUS]


@parametrize_arrival_order
def test_unmarked_at_the_end_raises_one_alert(
    driver_client, officer_client, afternoon_trip, rider, run_writes
):
    run_writes(
        [
            lambda: submit_status(officer_client, rider, "present"),
            lambda: post_action(driver_client, afternoon_trip, "end"),
        ]
    )

    assert list_titles(officer_client) == list_titles(officer_client, "notices") == [NOT_ON_BUS]


def test_student_added_after_start_raises_an_alert_at_the_first_drop(
    driver_client, officer_client, afternoon_trip, school_class, stop, rider
):
    submit_status(officer_client, create_student(school_class, "Zoe Hart", stop=stop), "present")
    post_event(driver_client, afternoon_trip, rider, "boarded")

    post_event(driver_client, afternoon_trip, rider, "dropped")

    assert list_titles(officer_client) == ["Zoe Hart isn’t on the bus home"]


def test_unmarked_while_the_bus_is_boarding_raises_nothing(officer_client, afternoon_trip, rider):
    submit_status(officer_client, rider, "present")

    assert list_titles(officer_client) == []


def test_absence_from_school_and_bus_raises_nothing(
    driver_client, officer_client, afternoon_trip, rider
):
    submit_status(officer_client, rider, "absent")
    post_event(driver_client, afternoon_trip, rider, "absent")

    assert list_titles(officer_client) == []


def test_late_arrival_resolves_the_alert(driver_client, officer_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded")
    submit_status(officer_client, rider, "absent")

    record_late_arrival(officer_client, rider)

    assert list_titles(officer_client) == []


def test_boarding_resolves_the_alert(
    driver_client, officer_client, afternoon_trip, rider, resolve_url
):
    post_event(driver_client, afternoon_trip, rider, "boarded")

    assert list_titles(officer_client) == []


def test_resuming_a_trip_resolves_the_alert_of_its_end(
    driver_client, officer_client, afternoon_trip, rider
):
    submit_status(officer_client, rider, "present")
    post_action(driver_client, afternoon_trip, "end")

    post_action(driver_client, afternoon_trip, "resume")

    assert list_titles(officer_client) == []


def test_resuming_a_trip_keeps_the_alert_of_an_absent_rider(
    driver_client, officer_client, afternoon_trip, resolve_url
):
    post_action(driver_client, afternoon_trip, "end")

    post_action(driver_client, afternoon_trip, "resume")

    assert list_titles(officer_client) == [NOT_ON_BUS]


def test_undoing_a_correction_reopens_the_alert(
    driver_client, officer_client, afternoon_trip, rider, resolve_url
):
    event = post_event(driver_client, afternoon_trip, rider, "boarded").json["event"]

    post_action(driver_client, afternoon_trip, "undo", eventId=event["id"])

    assert list_titles(officer_client) == [NOT_ON_BUS]


def test_alert_resolved_with_a_note_stays_resolved(
    driver_client, officer_client, afternoon_trip, resolve_url
):
    officer_client.post(resolve_url, json={"note": "Collected by his mother."})

    post_action(driver_client, afternoon_trip, "end")

    assert list_titles(officer_client) == []


def test_resolution_needs_a_note(officer_client, resolve_url):
    assert officer_client.post(resolve_url, json={"note": " "}).json["fields"] == {
        "note": "Fill this in."
    }


def test_other_school_cannot_resolve_the_alert(other_school_client, resolve_url):
    assert other_school_client.post(resolve_url, json={"note": "Found."}).status_code == 404
