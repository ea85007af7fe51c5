from datetime import date

from chalkline.common.clock import get_current_time
from chalkline.modules.trips.models import TripDirection
from tests.attendance.support import (
    MONDAY,
    get_sheet_url,
    record_late_arrival,
    submit_sheet,
    submit_status,
)
from tests.support.database import update_record
from tests.support.factories import create_class, create_slot, create_student
from tests.trips.support import create_trip, post_event


def get_overview(client):
    return client.get(f"/api/v1/attendance/{get_current_time().date()}/overview").json


def list_absent_rider_ids(client, trip):
    return client.get(f"/api/v1/trips/{trip.id}/absences").json["studentIds"]


def test_overview_counts_each_sheet(officer_client, school_class, rider):
    zoe = create_student(school_class, "Zoe Hart")
    submit_sheet(officer_client, school_class.id, {rider: "present", zoe: "absent"})

    sheets = get_overview(officer_client)["sheets"]

    assert [(sheet["name"], sheet["status"], sheet["counts"]["absent"]) for sheet in sheets] == [
        ("Gate", "not_taken", 0),
        ("5B", "submitted", 1),
    ]


def test_overview_exceptions_come_from_class_sheets(officer_client, rider):
    submit_sheet(officer_client, "gate", {rider: "absent"})
    submit_status(officer_client, rider, "late")

    assert [record["status"] for record in get_overview(officer_client)["exceptions"]] == ["late"]


def test_teacher_sees_only_own_classes(teacher_client, officer_client, school, rider):
    submit_status(officer_client, create_student(create_class(school, name="6A")), "absent")

    overview = get_overview(teacher_client)

    assert ([sheet["name"] for sheet in overview["sheets"]], overview["exceptions"]) == (["5B"], [])


def test_roster_has_first_starts_by_weekday(teacher_client, school_class, teacher):
    create_slot(school_class, teacher)

    [roster_class] = teacher_client.get("/api/v1/attendance/roster").json["classes"]

    assert roster_class["firstStarts"] == ["08:00", None, None, None, None, None, None]


def test_boarding_is_a_hint_and_sets_no_attendance(
    driver_client, teacher_client, active_trip, rider
):
    post_event(driver_client, active_trip, rider, "boarded")

    sheet = teacher_client.get(get_sheet_url(rider.class_id)).json

    assert (sheet["busHints"], sheet["records"]) == (
        [{"studentId": str(rider.id), "hasBoarded": True}],
        [],
    )


def test_student_today_joins_bus_gate_and_class(driver_client, officer_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded")
    submit_sheet(officer_client, "gate", {rider: "present"})
    submit_status(officer_client, rider, "present")

    today = officer_client.get(f"/api/v1/students/{rider.id}/today").json

    assert [event["stopName"] for event in today["busEvents"]] == ["Orchard Way"]
    assert [event["className"] for event in today["registerEvents"]] == [None, "5B"]


def test_student_rate_covers_all_dates_and_days_cover_one_month(officer_client, rider):
    for day, status in [
        ("02-26", "present"),
        ("02-27", "late"),
        ("03-02", "absent"),
        ("03-03", "present"),
    ]:
        submit_status(officer_client, rider, status, taken_at=f"2026-{day}T08:05:00Z")

    attendance = officer_client.get(f"/api/v1/students/{rider.id}/attendance?date=2026-03-15").json

    assert attendance["rate"] == 75
    assert [day["status"] for day in attendance["days"]] == ["absent", "present"]


def test_driver_sees_only_own_riders_absences(
    driver_client, officer_client, school_class, route, rider
):
    submit_sheet(
        officer_client, school_class.id, {rider: "absent", create_student(school_class): "absent"}
    )
    trip = create_trip(route, direction=TripDirection.PM)

    assert list_absent_rider_ids(driver_client, trip) == [str(rider.id)]


def test_later_record_in_a_new_class_ends_a_riders_absence(
    driver_client, officer_client, school, planned_trip, rider
):
    submit_status(officer_client, rider, "absent")
    update_record(rider, class_id=create_class(school, name="6A").id)

    record_late_arrival(officer_client, rider)

    assert list_absent_rider_ids(driver_client, planned_trip) == []


def test_driver_sees_no_absences_of_an_earlier_date(driver_client, officer_client, route, rider):
    submit_status(officer_client, rider, "absent", taken_at=f"{MONDAY}T08:05:00Z")
    trip = create_trip(route, date=date.fromisoformat(MONDAY))

    assert list_absent_rider_ids(driver_client, trip) == []
