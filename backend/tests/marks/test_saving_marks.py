from decimal import Decimal
from functools import partial

import pytest

from chalkline.modules.marks.rules import calculate_average
from tests.marks.support import (
    build_change,
    create_assessment,
    create_mark,
    list_scores,
    post_mark,
    post_marks,
)
from tests.support.clients import run_concurrently
from tests.support.database import capture_statements, update_record
from tests.support.factories import create_class, create_school, create_student
from tests.support.rule_cases import load_rule_cases


@pytest.mark.parametrize("case", load_rule_cases("markAverage"))
def test_average_matches_the_shared_case(case):
    def convert_number(number):
        return None if number is None else Decimal(str(number))

    marks = list(
        zip(
            map(convert_number, case["scores"]), map(convert_number, case["maxScores"]), strict=True
        )
    )

    assert calculate_average(marks) == convert_number(case["average"])


@pytest.mark.parametrize("case", load_rule_cases("markRange"))
def test_score_range_matches_the_shared_case(teacher_client, school_class, student, case):
    assessment = create_assessment(school_class, max_score=case["maxScore"])

    response = post_mark(teacher_client, assessment, student, case["score"])

    assert (response.json["message"] if response.is_json else None) == case["message"]


def test_one_score_out_of_range_refuses_every_change(
    teacher_client, school_class, assessment, student
):
    response = post_marks(
        teacher_client,
        school_class.id,
        build_change(assessment, student, 12),
        build_change(assessment, create_student(school_class, "Zoe Hart"), 25),
    )

    assert response.status_code == 422
    assert response.json == {
        "code": "validation_failed",
        "message": "Enter a mark from 0 to 20.",
        "fields": {"changes.1.score": "Enter a mark from 0 to 20."},
    }
    assert list_scores() == []


@pytest.mark.parametrize("score", ["NaN", "12,5,1", float("nan"), 1e300, True])
def test_malformed_score_is_a_field_error(teacher_client, assessment, student, score):
    response = post_mark(teacher_client, assessment, student, score)

    assert list(response.json["fields"]) == ["changes.0.score"]


def test_null_score_clears_a_mark(teacher_client, assessment, student):
    create_mark(assessment, student, 12.35)

    post_mark(teacher_client, assessment, student, None, previous_score=12.35)

    assert list_scores() == [None]


def test_outdated_previous_score_is_a_conflict(teacher_client, assessment, student):
    create_mark(assessment, student, 17)

    response = post_mark(teacher_client, assessment, student, 14, previous_score=12)

    assert response.json == {
        "code": "mark_conflict",
        "message": "Someone else changed 1 of these marks. Choose which to keep.",
        "fields": {"changes.0.previousScore": "This mark is now 17."},
    }
    assert list_scores() == [17]


def test_score_equal_to_the_stored_score_is_not_a_conflict(teacher_client, assessment, student):
    create_mark(assessment, student, 17)

    assert post_mark(teacher_client, assessment, student, 17, previous_score=12).status_code == 204


def test_only_one_of_two_concurrent_changes_applies(
    teacher_client, admin_client, assessment, student
):
    responses = run_concurrently(
        [
            partial(post_mark, teacher_client, assessment, student, 14),
            partial(post_mark, admin_client, assessment, student, 17),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 422]


def test_repeated_cell_is_refused(teacher_client, assessment, student):
    change = build_change(assessment, student, 14)

    response = post_marks(teacher_client, assessment.class_id, change, change)

    assert list(response.json["fields"]) == ["changes"]


def test_mark_of_a_withdrawn_student_is_accepted(teacher_client, assessment, student):
    update_record(student, is_active=False)

    assert post_mark(teacher_client, assessment, student, 14).status_code == 204


def test_ids_of_another_school_are_refused(admin_client, assessment, student):
    other_class = create_class(create_school())

    response = post_marks(
        admin_client,
        assessment.class_id,
        build_change(create_assessment(other_class), student, 1),
        build_change(assessment, create_student(other_class), 1),
    )

    assert response.json["fields"] == {
        "changes.0.assessmentId": "An assessment has been deleted.",
        "changes.1.studentId": "A student is no longer in 5B.",
    }


@pytest.mark.parametrize("row_count", [1, 6])
def test_saving_runs_a_fixed_number_of_statements(app, teacher_client, school_class, row_count):
    changes = [
        build_change(create_assessment(school_class), create_student(school_class), 1)
        for _ in range(row_count)
    ]

    with capture_statements(app) as statements:
        post_marks(teacher_client, school_class.id, *changes)

    assert len(statements) == 8
