import pytest

from tests.marks.support import create_assessment, create_mark
from tests.support.database import capture_statements
from tests.support.factories import create_class, create_student


def test_scores_follow_the_alphabetical_order_of_students(teacher_client, school_class, assessment):
    create_mark(assessment, create_student(school_class, "Zoe"), 12.5)
    create_mark(assessment, create_student(school_class, "adam"), 0)
    create_student(school_class, "Émile")

    sheet = teacher_client.get(f"/api/v1/classes/{school_class.id}/marks").json

    assert [student["fullName"] for student in sheet["students"]] == ["adam", "Émile", "Zoe"]
    assert sheet["assessments"][0]["scores"] == [0, None, 12.5]


def test_student_average_rounds_half_up_and_skips_ungraded_marks(
    teacher_client, school_class, student
):
    create_mark(create_assessment(school_class, max_score=16), student, 13)
    create_mark(create_assessment(school_class), student, None)

    assert teacher_client.get(f"/api/v1/students/{student.id}/marks").json["average"] == 81.3


@pytest.mark.parametrize(
    ("client_name", "expected"), [("admin_client", [75]), ("teacher_client", [])]
)
def test_earlier_averages_need_access_to_the_earlier_class(
    request, school, student, client_name, expected
):
    create_mark(create_assessment(create_class(school, name="4A")), student, 15)

    response = request.getfixturevalue(client_name).get(f"/api/v1/students/{student.id}/marks")

    assert [item["average"] for item in response.json["earlierAverages"]] == expected


@pytest.mark.parametrize("resource", ["rosters", "marks"])
def test_admin_prefetches_only_the_classes_that_they_teach(admin_client, admin, school, resource):
    create_student(create_class(school, admin, name="6A"), "Zoe Hart")
    create_student(create_class(school, name="6B"))
    create_class(school, admin, name="5A", is_archived=True)

    [item] = admin_client.get(f"/api/v1/own-classes/{resource}").json["items"]

    assert [student["fullName"] for student in item["students"]] == ["Zoe Hart"]


@pytest.mark.parametrize("class_count", [1, 4])
@pytest.mark.parametrize(("resource", "expected_count"), [("rosters", 3), ("marks", 5)])
def test_prefetch_runs_a_fixed_number_of_statements(
    app, teacher_client, teacher, school, class_count, resource, expected_count
):
    for index in range(class_count):
        school_class = create_class(school, teacher, name=f"Class {index}")
        create_mark(create_assessment(school_class), create_student(school_class), 1)

    with capture_statements(app) as statements:
        teacher_client.get(f"/api/v1/own-classes/{resource}")

    assert len(statements) == expected_count
