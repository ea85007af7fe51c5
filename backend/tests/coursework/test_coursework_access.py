import re
from uuid import uuid4

import pytest

from chalkline.common.current_user import Plan
from tests.coursework.support import (
    RESOURCES,
    build_student_path,
    list_titles,
    post_record,
    put_record,
)
from tests.support.database import capture_statements, update_record
from tests.support.factories import create_class, create_guardian, create_student


@pytest.fixture(params=RESOURCES)
def resource(request):
    return request.param


@pytest.mark.parametrize("client_name", ["driver_client", "officer_client"])
@pytest.mark.parametrize("list_name", [*RESOURCES, "exam-schedules"])
def test_drivers_and_officers_get_403(request, client_name, list_name):
    assert request.getfixturevalue(client_name).get(f"/api/v1/{list_name}").status_code == 403


def test_teacher_cannot_create_in_a_colleagues_subject(teacher_client, school_class, resource):
    response = post_record(teacher_client, resource, school_class, subject="Art")

    assert response.status_code == 403
    assert response.json["fields"] == {"subject": "You don’t teach Art to 5B."}


def test_colleagues_subject_is_read_only(teacher_client, admin_client, school_class, resource):
    record = post_record(admin_client, resource, school_class, subject="Art").json

    assert teacher_client.get(f"/api/v1/{resource}/{record['id']}").status_code == 200
    assert put_record(teacher_client, resource, record).status_code == 403


def test_another_class_is_hidden_from_a_teacher(teacher_client, admin_client, school, resource):
    record = post_record(admin_client, resource, create_class(school, name="6A")).json

    assert list_titles(teacher_client, resource) == []
    assert teacher_client.get(f"/api/v1/{resource}/{record['id']}").status_code == 404


def test_record_is_hidden_from_another_school(
    teacher_client, other_school_client, school_class, resource
):
    record = post_record(teacher_client, resource, school_class).json

    assert list_titles(other_school_client, resource) == []
    assert other_school_client.get(f"/api/v1/{resource}/{record['id']}").status_code == 404
    assert put_record(other_school_client, resource, record).status_code == 404


def test_another_schools_class_id_is_refused(other_school_client, school_class, resource):
    response = post_record(other_school_client, resource, school_class)

    assert response.json["fields"] == {"classId": "Choose one of your current classes."}


def test_archived_class_is_read_only(admin_client, school_class, resource):
    record = post_record(admin_client, resource, school_class).json
    update_record(school_class, is_archived=True)

    assert put_record(admin_client, resource, record).json["code"] == "class_archived"


def test_list_filters_by_class(admin_client, school, school_class, resource):
    post_record(admin_client, resource, school_class)
    post_record(admin_client, resource, create_class(school, name="6A"), title="Levers")

    assert list_titles(admin_client, resource, classId=school_class.id) == ["Forces"]


def test_search_ignores_case_and_accents(teacher_client, school_class, resource):
    for title in ["Énergie", "Forces"]:
        post_record(teacher_client, resource, school_class, title=title)

    assert list_titles(teacher_client, resource, search="ener") == ["Énergie"]


def test_list_statement_count_is_independent_of_row_count(
    app, teacher_client, parent_client, student_path, school_class, resource
):
    statement_counts = []
    for _ in range(2):
        post_record(teacher_client, resource, school_class)
        with capture_statements(app) as statements:
            teacher_client.get(f"/api/v1/{resource}")
            parent_client.get(f"{student_path}/{resource}")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_parent_list_holds_only_the_students_class(
    admin_client, parent_client, student_path, school, school_class, resource
):
    post_record(admin_client, resource, school_class)
    post_record(admin_client, resource, create_class(school, name="6A"), title="Levers")

    items = parent_client.get(f"{student_path}/{resource}").json["items"]

    assert [item["title"] for item in items] == ["Forces"]


@pytest.mark.parametrize(
    ("method", "path_template", "body"),
    [
        *(("GET", list_name, None) for list_name in [*RESOURCES, "exam-schedules"]),
        ("PUT", "assignments/{assignment_id}/submission", {"text": "Done"}),
        ("POST", "exams/{exam_id}/attempt", None),
        ("PUT", "exams/{exam_id}/attempt", {"answers": [], "isFinal": True}),
    ],
)
def test_guardian_cannot_act_for_another_guardians_child(
    teacher_client, parent_client, school_class, student, method, path_template, body
):
    guardian = create_guardian(create_student(school_class, "Zoe Hart"))
    path = path_template.format(
        assignment_id=post_record(teacher_client, "assignments", school_class).json["id"],
        exam_id=post_record(teacher_client, "exams", school_class).json["id"],
    )

    response = parent_client.open(
        f"{build_student_path(guardian, student)}/{path}", method=method, json=body
    )

    assert response.status_code == 404
    assert response.json["message"] == (
        f"student_id {student.id} is not an enrolled student of guardian_id {guardian.id}."
    )


def test_every_exam_and_online_class_route_is_402_on_the_free_plan(
    app, admin_client, parent_client, school
):
    update_record(school, plan=Plan.FREE)
    statuses = []

    for rule in app.url_map.iter_rules():
        if re.search("/exams|/online-classes", rule.rule):
            client = parent_client if "/integration/" in rule.rule else admin_client
            [method] = rule.methods - {"HEAD", "OPTIONS"}
            path = re.sub("<[^>]+>", str(uuid4()), rule.rule)
            statuses.append(client.open(path, method=method).status_code)

    assert set(statuses) == {402}


@pytest.mark.parametrize("list_name", ["assignments", "exam-schedules"])
def test_assignments_and_schedules_are_free(
    teacher_client, parent_client, student_path, school, list_name
):
    update_record(school, plan=Plan.FREE)

    assert teacher_client.get(f"/api/v1/{list_name}").status_code == 200
    assert parent_client.get(f"{student_path}/{list_name}").status_code == 200
