import pytest

from tests.marks.support import create_assessment, post_assessment, post_mark, put_assessment
from tests.support.database import update_record
from tests.support.factories import create_class, create_slot, create_student


@pytest.fixture
def science_class(school, teacher):
    """A class in which `teacher` teaches only Science."""
    school_class = create_class(school, name="5A")
    create_slot(school_class, teacher, subject="Science")
    return school_class


def send_reads(client, school_class):
    paths = [f"classes/{school_class.id}", f"students/{create_student(school_class).id}"]
    return {client.get(f"/api/v1/{path}/marks").status_code for path in paths}


def send_writes(client, school_class, subject="Mathematics"):
    assessment = create_assessment(school_class, subject)
    responses = [
        post_mark(client, assessment, create_student(school_class), 1),
        post_assessment(client, school_class, subject=subject),
        put_assessment(client, assessment, subject=subject),
        client.delete(f"/api/v1/assessments/{assessment.id}"),
    ]
    return {response.status_code for response in responses}


@pytest.mark.parametrize("send_requests", [send_reads, send_writes])
@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [
        ("driver_client", 403),
        ("officer_client", 403),
        ("teacher_client", 404),
        ("other_school_client", 404),
    ],
)
def test_user_who_does_not_teach_the_class_is_refused(
    request, school, send_requests, client_name, expected_status
):
    client = request.getfixturevalue(client_name)

    assert send_requests(client, create_class(school)) == {expected_status}


def test_subject_teacher_reads_the_class(teacher_client, science_class):
    assert send_reads(teacher_client, science_class) == {200}


def test_subject_teacher_writes_their_subject(teacher_client, science_class):
    assert send_writes(teacher_client, science_class, "Science") == {200, 204}


def test_subject_teacher_cannot_write_another_subject(teacher_client, science_class):
    assert send_writes(teacher_client, science_class, "Art") == {403}


def test_assessment_cannot_move_to_a_colleagues_subject(teacher_client, science_class):
    assessment = create_assessment(science_class, "Science")

    assert put_assessment(teacher_client, assessment, subject="Art").status_code == 403


def test_archived_class_is_read_only(admin_client, school_class):
    update_record(school_class, is_archived=True)

    assert send_writes(admin_client, school_class) == {422}
