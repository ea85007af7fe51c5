from datetime import timedelta

import pytest

from chalkline.modules.exams.models import ExamQuestion
from tests.coursework.support import (
    CHOICE_QUESTION,
    SHORT_QUESTION,
    post_record,
    put_record,
    submit_attempt,
)
from tests.support.database import list_records


@pytest.fixture
def exam(teacher_client, school_class):
    return post_record(teacher_client, "exams", school_class).json


def test_edit_replaces_the_questions_in_order(teacher_client, exam):
    questions = [SHORT_QUESTION | {"points": 0.5}, CHOICE_QUESTION]

    updated_exam = put_record(teacher_client, "exams", exam, questions=questions).json

    assert [question["type"] for question in updated_exam["questions"]] == ["short", "mcq"]
    assert (updated_exam["totalPoints"], len(list_records(ExamQuestion))) == (2.5, 2)


def test_edit_is_refused_from_opens_at(teacher_client, exam, clock):
    clock.shift(timedelta(minutes=1))

    response = put_record(teacher_client, "exams", exam, opensAt="2027-01-12T09:05")

    assert response.status_code == 422
    assert response.json == {
        "code": "exam_locked",
        "message": "This exam has opened, so it can’t be changed.",
        "fields": {},
    }


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"opensAt": "2027-01-12T08:00"}, {"opensAt": "This time has passed."}),
        ({"closesAt": "2027-01-12T09:01"}, {"closesAt": "Choose a time after the exam opens."}),
        ({"durationMin": 11}, {"durationMin": "The exam is only open for 10 min."}),
        ({"durationMin": 0}, {"durationMin": "Enter 1 or more."}),
        ({"questions": []}, {"questions": "Choose at least 1."}),
        (
            {"questions": [CHOICE_QUESTION | {"correctIndex": 3}]},
            {"questions.0.mcq": "Choose the correct answer."},
        ),
        (
            {"questions": [SHORT_QUESTION | {"points": 0}]},
            {"questions.0.short.points": "Enter a number above 0, up to 100."},
        ),
    ],
)
def test_invalid_exam_is_refused(teacher_client, school_class, values, expected_fields):
    response = post_record(teacher_client, "exams", school_class, **values)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


def test_deletion_removes_the_questions(teacher_client, exam):
    response = teacher_client.delete(f"/api/v1/exams/{exam['id']}")

    assert (response.status_code, list_records(ExamQuestion)) == (204, [])


def test_exam_with_an_attempt_cannot_be_deleted(
    teacher_client, parent_client, student_path, exam, clock
):
    clock.shift(timedelta(minutes=1))
    submit_attempt(parent_client, student_path, exam)

    response = teacher_client.delete(f"/api/v1/exams/{exam['id']}")

    assert (response.status_code, response.json["code"]) == (422, "exam_has_attempts")
