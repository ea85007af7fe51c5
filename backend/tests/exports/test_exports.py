from datetime import time
from io import BytesIO

import pytest
from openpyxl import load_workbook

from chalkline.common.clock import get_current_time
from tests.attendance.support import submit_status
from tests.marks.support import create_assessment, create_mark
from tests.support.database import update_record
from tests.support.factories import create_class, create_student
from tests.trips.support import post_event


def read_sheet(response):
    return load_workbook(BytesIO(response.data)).active


def export_dates(client, name, first_date=None, last_date=None):
    today = get_current_time().date()
    return client.get(
        f"/api/v1/exports/{name}?firstDate={first_date or today}&lastDate={last_date or today}"
    )


@pytest.mark.parametrize("full_name", ["=SUM(A1)", "+1", "#N/A"])
def test_name_opens_as_text(admin_client, rider, full_name):
    submit_status(admin_client, update_record(rider, full_name=full_name), "present")

    cell = read_sheet(export_dates(admin_client, "attendance"))["A2"]

    assert (cell.value, cell.data_type) == (full_name, "s")


def test_attendance_has_totals_and_a_column_per_date_in_range(admin_client, rider):
    for day, status in [("01", "present"), ("02", "late"), ("03", "absent")]:
        submit_status(admin_client, rider, status, taken_at=f"2026-03-{day}T08:05:00Z")

    sheet = read_sheet(export_dates(admin_client, "attendance", "2026-03-02", "2026-03-03"))

    assert list(sheet.values)[1:] == [("Adam Reed", None, "5B", 0, 1, 1, 0, "Late", "Absent")]


def test_marks_average_counts_only_graded_assessments(admin_client, school):
    school_class = create_class(school)
    student = create_student(school_class, full_name="Adam Reed")
    create_mark(create_assessment(school_class), student, 15)
    create_assessment(school_class, "Science")

    sheet = read_sheet(admin_client.get(f"/api/v1/exports/marks?classId={school_class.id}"))

    assert list(sheet.values) == [
        ("Student", "Average (%)", "Mathematics: Quiz (of 20)", "Science: Quiz (of 20)"),
        ("Adam Reed", 75, 15, None),
    ]


def test_teacher_exports_only_own_classes(admin_client, teacher_client, school):
    submit_status(admin_client, create_student(create_class(school, name="6A")), "present")

    assert read_sheet(export_dates(teacher_client, "attendance")).max_row == 1


def test_trip_event_has_the_schools_time(admin_client, driver_client, school, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded", at="2026-01-05T07:33:00Z")
    update_record(school, time_zone="Europe/Paris")

    [row] = list(read_sheet(export_dates(admin_client, "trip-events")).values)[1:]

    assert row[1:8] == (
        time(8, 33),
        "North Loop",
        "Morning",
        "Adam Reed",
        None,
        "Orchard Way",
        "Boarded",
    )


def test_other_school_exports_nothing(driver_client, other_school_client, active_trip, rider):
    post_event(driver_client, active_trip, rider, "boarded")

    assert read_sheet(export_dates(other_school_client, "trip-events")).max_row == 1


@pytest.mark.parametrize("last_date", ["2025-12-31", "2027-06-01"])
def test_reversed_or_overlong_range_is_refused(admin_client, last_date):
    assert list(
        export_dates(admin_client, "attendance", "2026-01-01", last_date).json["fields"]
    ) == ["lastDate"]
