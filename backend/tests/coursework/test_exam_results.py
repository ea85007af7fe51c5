from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from chalkline.infra.scheduler import run_job
from chalkline.modules.exams.jobs import send_grading_notices
from chalkline.modules.exams.results import calculate_distribution
from tests.coursework.support import (
    build_student_path,
    list_notice_titles,
    post_record,
    submit_attempt,
)
from tests.support.clients import run_concurrently
from tests.support.database import capture_statements
from tests.support.factories import create_guardian, create_student


@pytest.fixture
def exam(teacher_client, school_class):
    return post_record(teacher_client, "exams", school_class, opensAt="2027-01-12T09:00").json


@pytest.fixture
def add_attempt(parent_client, school_class, exam):
    return partial(create_student_attempt, parent_client, school_class, exam)


def create_student_attempt(client, school_class, exam, **answers):
    student = create_student(school_class)
    submit_attempt(client, build_student_path(create_guardian(student), student), exam, **answers)


def get_results(client, exam):
    return client.get(f"/api/v1/exams/{exam['id']}/results").json


def get_first_result(client, exam):
    attempt = get_results(client, exam)["students"][0]["attempt"]
    return attempt["status"], attempt["score"]


def build_score_path(client, exam, question_index=1):
    attempt_id = get_results(client, exam)["students"][0]["attempt"]["id"]
    question_id = exam["questions"][question_index]["id"]
    return f"/api/v1/exams/{exam['id']}/attempts/{attempt_id}/scores/{question_id}"


def grade_answer(client, exam, score, question_index=1):
    return client.put(build_score_path(client, exam, question_index), json={"score": score})


def add_to_marks(client, exam):
    return client.put(f"/api/v1/exams/{exam['id']}/assessment")


def list_mark_columns(client, exam):
    columns = client.get(f"/api/v1/classes/{exam['classId']}/marks").json["assessments"]
    return [(column["title"], column["maxScore"], column["scores"]) for column in columns]


@pytest.mark.parametrize(("selected_index", "expected_score"), [(1, 2), (0, 0), (None, 0)])
def test_mcq_is_marked_automatically(
    teacher_client, exam, add_attempt, selected_index, expected_score
):
    add_attempt(selected_index=selected_index)

    assert get_first_result(teacher_client, exam) == ("graded", expected_score)


def test_short_answer_keeps_the_result_pending(teacher_client, exam, add_attempt):
    add_attempt(text="Little friction")

    assert get_first_result(teacher_client, exam) == ("pending", None)


def test_grade_completes_the_result(teacher_client, exam, add_attempt):
    add_attempt(text="Little friction")

    grade_answer(teacher_client, exam, 2.5)

    assert get_first_result(teacher_client, exam) == ("graded", 4.5)


def test_timed_out_attempt_is_scored_from_its_last_save(teacher_client, exam, add_attempt, clock):
    add_attempt(is_final=False)

    clock.shift(timedelta(minutes=5))

    assert get_first_result(teacher_client, exam) == ("graded", 2)


@pytest.mark.parametrize(
    ("question_index", "score", "expected_message"),
    [
        (1, 3.5, "Enter a mark from 0 to 3."),
        (1, -1, "Enter a mark from 0 to 3."),
        (0, 1, "Multiple-choice answers are marked automatically."),
    ],
)
def test_invalid_grade_is_refused(
    teacher_client, exam, add_attempt, question_index, score, expected_message
):
    add_attempt(text="Little friction")

    response = grade_answer(teacher_client, exam, score, question_index)

    assert response.json["fields"] == {"score": expected_message}


def test_attempt_in_progress_cannot_be_graded(teacher_client, exam, add_attempt):
    add_attempt(text="Little", is_final=False)

    assert grade_answer(teacher_client, exam, 1).json["code"] == "attempt_in_progress"


def test_another_school_cannot_reach_results(
    teacher_client, other_school_client, exam, add_attempt
):
    add_attempt(text="Little friction")
    score_path = build_score_path(teacher_client, exam)

    assert get_results(other_school_client, exam)["code"] == "not_found"
    assert other_school_client.put(score_path, json={"score": 1}).status_code == 404
    assert add_to_marks(other_school_client, exam).status_code == 404


def test_question_statistics_count_only_ended_attempts(teacher_client, exam, add_attempt):
    add_attempt(selected_index=0)
    add_attempt(text="Little friction")
    add_attempt(is_final=False)

    questions = get_results(teacher_client, exam)["questions"]

    assert [
        (item["correctCount"], item["gradedCount"], item["optionCounts"]) for item in questions
    ] == [(1, 2, [1, 1, 0]), (0, 1, [])]


def test_average_omits_pending_results(teacher_client, exam, add_attempt):
    add_attempt()
    add_attempt(selected_index=0, text="Little friction")

    assert get_results(teacher_client, exam)["average"] == 40


def test_distribution_rounds_percentages_down():
    scores = [Decimal(text) for text in ["0", "1.99", "2", "7.99", "8", "10"]]

    bands = calculate_distribution(scores, Decimal(10))

    assert [band.student_count for band in bands] == [2, 1, 0, 1, 2]


def test_statement_count_is_independent_of_attempt_count(app, teacher_client, exam, add_attempt):
    statement_counts = []
    for _ in range(2):
        add_attempt()
        with capture_statements(app) as statements:
            get_results(teacher_client, exam)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_add_to_marks_needs_a_graded_result(teacher_client, exam, add_attempt):
    add_attempt(text="Little friction")

    assert add_to_marks(teacher_client, exam).json["code"] == "no_graded_results"


def test_add_to_marks_updates_its_assessment(teacher_client, exam, add_attempt):
    add_attempt(text="Little friction")
    grade_answer(teacher_client, exam, 1)
    add_to_marks(teacher_client, exam)
    grade_answer(teacher_client, exam, 2)

    add_to_marks(teacher_client, exam)

    assert list_mark_columns(teacher_client, exam) == [("Forces", 5, [4])]


def test_concurrent_additions_create_one_assessment(teacher_client, exam, add_attempt):
    add_attempt()

    run_concurrently([lambda: add_to_marks(teacher_client, exam)] * 3)

    assert list_mark_columns(teacher_client, exam) == [("Forces", 5, [2])]


def test_deleted_assessment_can_be_added_again(teacher_client, exam, add_attempt):
    add_attempt()
    assessment_id = add_to_marks(teacher_client, exam).json["assessmentId"]
    teacher_client.delete(f"/api/v1/assessments/{assessment_id}")

    assert add_to_marks(teacher_client, exam).json["assessmentId"] not in {None, assessment_id}


@pytest.mark.parametrize(
    ("text", "elapsed_minutes", "expected_titles"),
    [("Ice", 11, ["Exam closed: 1 answer to grade"]), ("Ice", 10, []), ("", 11, [])],
)
def test_closing_with_ungraded_answers_notifies_once(
    app, teacher, add_attempt, clock, text, elapsed_minutes, expected_titles
):
    add_attempt(text=text)
    clock.shift(timedelta(minutes=elapsed_minutes))

    run_job(app, send_grading_notices)
    run_job(app, send_grading_notices)

    assert list_notice_titles(teacher.id) == expected_titles
