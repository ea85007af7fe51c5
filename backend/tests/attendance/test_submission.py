from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine

from chalkline.common.current_user import Role
from chalkline.modules.attendance.models import AttendanceRecord, AttendanceSheet
from tests.attendance.support import (
    MONDAY,
    get_sheet_url,
    list_statuses,
    reopen_sheet,
    submit_sheet,
    submit_status,
)
from tests.learning.support import list_earned_badge_codes
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import (
    create_class,
    create_school,
    create_slot,
    create_student,
    create_user,
)


def test_unsubmitted_sheet_is_not_taken_and_has_no_records(officer_client, rider):
    sheet = officer_client.get(get_sheet_url(rider.class_id)).json

    assert (sheet["status"], sheet["records"]) == ("not_taken", [])


def test_second_submission_names_the_first_submitter(teacher_client, officer_client, rider):
    submit_status(teacher_client, rider, "present")

    response = submit_status(officer_client, rider, "absent")

    assert response.status_code == 422
    assert response.json["message"] == "Nadia Karim has already submitted this register."


def test_concurrent_submissions_store_one_record_per_student(teacher_client, officer_client, rider):
    responses = run_concurrently(
        [
            lambda: submit_status(teacher_client, rider, "present"),
            lambda: submit_status(officer_client, rider, "absent"),
        ]
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert refused.json["message"].startswith(accepted.json["submittedByName"])
    assert len(list_records(AttendanceRecord)) == 1


@time_machine.travel(datetime(2027, 3, 3, 1, tzinfo=UTC))
def test_queued_sheet_keeps_the_school_date_on_which_it_was_taken(app, school, officer, rider):
    update_record(school, time_zone="Pacific/Auckland")
    client = create_user_client(app, officer)

    submit_status(client, rider, "present", taken_at="2027-03-01T19:10:00Z", date="2027-03-02")

    assert [sheet.date for sheet in list_records(AttendanceSheet)] == [date(2027, 3, 2)]


def test_sheet_cannot_be_first_taken_on_another_date(officer_client, rider):
    assert submit_status(officer_client, rider, "present", date=MONDAY).json["code"] == "wrong_date"


def test_student_who_joined_meanwhile_is_not_assumed_present(officer_client, school_class, rider):
    create_student(school_class, "Zoe Hart")

    submit_status(officer_client, rider, "present")

    assert list_statuses(officer_client, school_class.id) == {"Adam Reed": "present"}


def test_teachers_queued_sheet_records_a_student_who_has_since_moved(
    teacher_client, admin_client, school, school_class, rider
):
    body = {"studentIds": [str(rider.id)], "classId": str(create_class(school, name="6A").id)}
    admin_client.post("/api/v1/students/move", json=body)

    submit_sheet(teacher_client, school_class.id, {rider: "absent"})

    assert list_statuses(teacher_client, school_class.id) == {"Adam Reed": "absent"}


def test_teacher_cannot_record_a_student_of_another_class(teacher_client, school, school_class):
    student = create_student(create_class(school, name="6A"))

    response = submit_sheet(teacher_client, school_class.id, {student: "absent"})

    assert response.json["fields"] == {"records": "This register lists a student of another class."}


def test_other_schools_student_is_refused(officer_client):
    student = create_student(create_class(create_school()))

    assert submit_sheet(officer_client, "gate", {student: "present"}).status_code == 422


def test_other_school_cannot_submit_the_class(other_school_client, rider):
    assert submit_status(other_school_client, rider, "present").status_code == 404


def test_subject_teacher_reads_but_cannot_submit(app, school, school_class, rider):
    subject_teacher = create_user(school, Role.TEACHER)
    create_slot(school_class, subject_teacher)
    client = create_user_client(app, subject_teacher)

    assert client.get(get_sheet_url(school_class.id)).status_code == 200
    assert submit_status(client, rider, "present").status_code == 403


def test_teacher_cannot_read_the_gate(teacher_client):
    assert teacher_client.get(get_sheet_url("gate")).status_code == 404


def test_reopening_keeps_the_values_and_that_days_students(admin_client, school_class, rider):
    submit_status(admin_client, rider, "absent")
    update_record(rider, is_active=False)

    reopen_sheet(admin_client, school_class.id)

    assert list_statuses(admin_client, school_class.id) == {"Adam Reed": "absent"}


def test_reopening_allows_exactly_one_more_submission(admin_client, rider):
    submit_status(admin_client, rider, "absent")
    reopen_sheet(admin_client, rider.class_id)

    responses = [submit_status(admin_client, rider, "excused") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


def test_reopening_notifies_the_submitter(teacher_client, admin_client, rider):
    submit_status(teacher_client, rider, "absent", taken_at=f"{MONDAY}T08:05:00Z")

    reopen_sheet(admin_client, rider.class_id, MONDAY)

    [notice] = teacher_client.get("/api/v1/notices").json["items"]
    assert notice["deepLink"] == f"app://attendance/{rider.class_id}_{MONDAY}"


def test_officer_cannot_reopen(officer_client, rider):
    submit_status(officer_client, rider, "absent")

    assert reopen_sheet(officer_client, rider.class_id).status_code == 403


@pytest.mark.parametrize(("day_count", "expected_codes"), [(29, []), (30, ["attendance_30_days"])])
def test_badge_counts_distinct_dates(officer_client, rider, day_count, expected_codes):
    submit_sheet(officer_client, "gate", {rider: "present"}, taken_at=f"{MONDAY}T08:00:00Z")
    for offset in range(day_count):
        day = date.fromisoformat(MONDAY) + timedelta(days=offset)
        submit_status(officer_client, rider, "present", taken_at=f"{day}T08:00:00Z")

    assert list_earned_badge_codes(officer_client) == expected_codes


def test_statement_count_is_independent_of_class_size(app, officer_client, school):
    statement_counts = []
    for size in [2, 30]:
        school_class = create_class(school, name=f"Class of {size}")
        statuses = {create_student(school_class): "absent" for _ in range(size)}
        with capture_statements(app) as statements:
            assert submit_sheet(officer_client, school_class.id, statuses).status_code == 200
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
