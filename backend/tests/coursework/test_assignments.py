from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest

from chalkline.modules.assignments.models import Submission
from chalkline.modules.attachments.models import Attachment
from tests.coursework.support import list_notice_titles, list_titles, post_record, put_record
from tests.support.attachments import upload_image
from tests.support.clients import run_concurrently
from tests.support.database import list_records, update_record
from tests.support.factories import create_class, create_student


@pytest.fixture
def assignment(teacher_client, school_class):
    return post_record(teacher_client, "assignments", school_class).json


@pytest.fixture
def submit_work(parent_client, student_path, assignment):
    path = f"{student_path}/assignments/{assignment['id']}/submission"
    return lambda **values: parent_client.put(path, json={"text": "Done"} | values)


@pytest.fixture
def guardian_upload(parent_client, student_path):
    path = f"{student_path.partition('/students/')[0]}/attachments/{uuid4()}"
    response = parent_client.put(path, data={"file": (BytesIO(b"%PDF-1.7"), "Answers.pdf")})
    return {"id": response.json["id"]}


def list_students(client, assignment):
    return client.get(f"/api/v1/assignments/{assignment['id']}").json["students"]


def test_periods_divide_at_the_due_time(teacher_client, school_class, clock):
    for time in ["09:03", "09:01", "09:04", "09:02"]:
        post_record(
            teacher_client, "assignments", school_class, title=time, dueAt=f"2027-01-12T{time}"
        )

    clock.shift(timedelta(minutes=2))

    assert list_titles(teacher_client, "assignments") == ["09:03", "09:04"]
    assert list_titles(teacher_client, "assignments", period="past") == ["09:02", "09:01"]


def test_past_due_time_is_refused(teacher_client, school_class):
    response = post_record(teacher_client, "assignments", school_class, dueAt="2027-01-11T09:00")

    assert response.json["fields"] == {"dueAt": "This time has passed."}


def test_overdue_assignment_can_be_edited(teacher_client, assignment, clock):
    clock.shift(timedelta(minutes=14))

    assert put_record(teacher_client, "assignments", assignment, title="Levers").status_code == 200


def test_creation_notifies_only_colleagues(teacher, school_class, assignment):
    assert list_notice_titles(school_class.homeroom_teacher_id) == ["Nadia Karim set an assignment"]
    assert list_notice_titles(teacher.id) == []


def test_submissions_share_one_notice_to_the_author(teacher, submit_work):
    submit_work()
    submit_work()

    assert list_notice_titles(teacher.id) == ["Adam Reed handed in work"]


def test_homeroom_teacher_is_notified_for_a_deactivated_author(teacher, school_class, submit_work):
    update_record(teacher, is_active=False)

    submit_work()

    assert "Adam Reed handed in work" in list_notice_titles(school_class.homeroom_teacher_id)


def test_students_cover_the_roster_alphabetically(
    teacher_client, school_class, assignment, submit_work
):
    for name in ["Zoe", "Émile"]:
        create_student(school_class, name)
    submit_work()

    students = list_students(teacher_client, assignment)

    assert [(item["fullName"], bool(item["submission"])) for item in students] == [
        ("Adam Reed", True),
        ("Émile", False),
        ("Zoe", False),
    ]


def test_list_counts_each_assignments_submissions(teacher_client, school_class, submit_work):
    create_student(school_class, "Zoe Hart")
    create_student(school_class, "Lina Koss", is_active=False)
    post_record(teacher_client, "assignments", school_class, dueAt="2027-01-13T09:00")
    submit_work()

    items = teacher_client.get("/api/v1/assignments").json["items"]

    assert [(item["submissionCount"], item["missingCount"]) for item in items] == [(1, 1), (0, 2)]


def test_moved_student_keeps_their_submission(
    teacher_client, school, student, assignment, submit_work
):
    submit_work()

    update_record(student, class_id=create_class(school, name="6A").id)

    assert list_students(teacher_client, assignment)[0]["submission"]["text"] == "Done"


def test_student_of_another_class_cannot_submit(school, student, submit_work):
    update_record(student, class_id=create_class(school, name="6A").id)

    assert submit_work().status_code == 404


@pytest.mark.parametrize(("elapsed_seconds", "is_late"), [(300, False), (301, True)])
def test_submission_is_late_after_the_due_time(submit_work, clock, elapsed_seconds, is_late):
    clock.shift(elapsed_seconds)

    assert submit_work().json["isLate"] is is_late


def test_empty_submission_is_refused(submit_work):
    assert submit_work(text=" ").json["fields"] == {
        "body": "text and attachments cannot both be empty."
    }


def test_concurrent_submissions_store_one_row(submit_work):
    responses = run_concurrently([submit_work] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_records(Submission)) == 1


def test_teacher_sees_submitted_files(teacher_client, assignment, submit_work, guardian_upload):
    submit_work(attachments=[guardian_upload])

    [student] = list_students(teacher_client, assignment)

    assert [file["name"] for file in student["submission"]["attachments"]] == ["Answers.pdf"]


def test_guardian_cannot_submit_a_teachers_upload(teacher_client, submit_work):
    assert submit_work(attachments=[upload_image(teacher_client)]).status_code == 422


def test_class_cannot_change_after_a_submission(admin_client, school, assignment, submit_work):
    class_id = str(create_class(school, name="6A").id)
    submit_work()

    response = put_record(admin_client, "assignments", assignment, classId=class_id)

    assert response.json["fields"] == {
        "classId": "Work has been handed in, so the class can’t change."
    }


def test_deletion_removes_submissions_and_files(
    teacher_client, assignment, submit_work, guardian_upload
):
    put_record(
        teacher_client, "assignments", assignment, attachments=[upload_image(teacher_client)]
    )
    submit_work(attachments=[guardian_upload])

    teacher_client.delete(f"/api/v1/assignments/{assignment['id']}")

    assert (list_records(Submission), list_records(Attachment)) == ([], [])
