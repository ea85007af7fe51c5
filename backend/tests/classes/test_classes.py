import pytest

from chalkline.common.current_user import Role
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.timetable.models import TimetableSlot
from tests.support.clients import create_user_client, run_concurrently
from tests.support.database import capture_statements, list_records, reload_record
from tests.support.factories import (
    create_class,
    create_school,
    create_slot,
    create_student,
    create_user,
)


def post_class(client, name, **values):
    return client.post("/api/v1/classes", json={"name": name, **values})


def put_status(client, school_class, *, is_archived):
    return client.put(f"/api/v1/classes/{school_class.id}/status", json={"isArchived": is_archived})


def list_class_names(client, query=""):
    return [item["name"] for item in client.get(f"/api/v1/classes?{query}").json["items"]]


def test_homeroom_teacher_defaults_to_the_creator(admin_client):
    assert post_class(admin_client, "1A").json["homeroomTeacherName"] == "Grace Okafor"


def test_homeroom_teacher_must_be_an_active_teacher_of_the_school(admin_client, school, driver):
    users = [
        driver,
        create_user(school, Role.TEACHER, is_active=False),
        create_user(create_school(), Role.TEACHER),
    ]

    responses = [post_class(admin_client, "1A", homeroomTeacherId=user.id) for user in users]

    assert [response.json["fields"] for response in responses] == 3 * [
        {"homeroomTeacherId": "Choose an active teacher or administrator."}
    ]


def test_duplicate_name_in_any_case_is_a_field_error(admin_client, school_class):
    assert post_class(admin_client, "5b").json["fields"] == {
        "name": "There is already a class with this name."
    }


def test_update_renames_the_class(admin_client, school_class):
    admin_client.put(f"/api/v1/classes/{school_class.id}", json={"name": "6B"})

    assert list_class_names(admin_client) == ["6B"]


def test_roster_lists_active_students_alphabetically(teacher_client, school_class):
    for name in ["Zoe", "de Wit", "Émile", "adam", "Emma", "Øystein", "Łucja"]:
        create_student(school_class, name)
    create_student(school_class, "Bea", is_active=False)

    students = teacher_client.get(f"/api/v1/classes/{school_class.id}").json["students"]

    names = [student["fullName"] for student in students]
    assert names == ["adam", "de Wit", "Émile", "Emma", "Łucja", "Øystein", "Zoe"]


def test_class_list_takes_2_statements(app, admin_client, school):
    for index in range(5):
        school_class = create_class(school, name=f"Class {index}")
        create_slot(school_class)
        create_student(school_class)

    with capture_statements(app) as statements:
        classes = admin_client.get("/api/v1/classes").json["items"]

    assert [item["studentCount"] for item in classes] == [1] * 5
    assert len(statements) == 2


@pytest.mark.parametrize(("student_count", "expected_text"), [(1, "1 student"), (2, "2 students")])
def test_class_with_students_cannot_be_deleted(
    admin_client, school_class, student_count, expected_text
):
    for _ in range(student_count):
        create_student(school_class)

    assert admin_client.delete(f"/api/v1/classes/{school_class.id}").json == {
        "code": "has_students",
        "message": f"5B still has {expected_text}. Move them first.",
        "fields": {},
    }


def test_class_without_history_is_deleted(admin_client, school_class):
    create_slot(school_class)

    response = admin_client.delete(f"/api/v1/classes/{school_class.id}")

    assert (response.json, list_records(SchoolClass)) == ({"isArchived": False}, [])


def test_class_with_history_is_archived_instead(admin_client, school_class):
    create_student(school_class, is_active=False)

    response = admin_client.delete(f"/api/v1/classes/{school_class.id}")

    assert response.json == {"isArchived": True}
    assert list_class_names(admin_client) == []
    assert list_class_names(admin_client, "isArchived=true") == ["5B"]


def test_archiving_deletes_the_slots(admin_client, school_class):
    create_slot(school_class)

    put_status(admin_client, school_class, is_archived=True)

    assert list_records(TimetableSlot) == []


def test_restore_is_refused_once_the_name_is_reused(admin_client, school_class):
    put_status(admin_client, school_class, is_archived=True)
    post_class(admin_client, "5B")

    response = put_status(admin_client, school_class, is_archived=False)

    assert response.json["message"] == "There is already a class with this name."


def test_concurrent_archive_and_enrolment_leave_no_student_in_an_archived_class(
    app, admin, admin_client, school_class
):
    other_client = create_user_client(app, admin)
    body = {"fullName": "Adam Reed", "classId": school_class.id}

    run_concurrently(
        [
            lambda: put_status(admin_client, school_class, is_archived=True),
            lambda: other_client.post("/api/v1/students", json=body),
        ]
    )

    outcome = (reload_record(school_class).is_archived, len(list_records(Student)))
    assert outcome in {(True, 0), (False, 1)}
