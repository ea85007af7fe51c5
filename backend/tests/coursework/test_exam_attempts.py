from datetime import timedelta
from uuid import uuid4

import pytest

from chalkline.modules.exams.models import ExamAttempt
from tests.coursework.support import SHORT_QUESTION, post_record, submit_attempt
from tests.support.clients import run_concurrently
from tests.support.database import list_records


@pytest.fixture
def exam(teacher_client, school_class, clock):
    """An exam of 5 minutes, at the start of its window of 10 minutes."""
    exam = post_record(teacher_client, "exams", school_class).json
    clock.shift(timedelta(minutes=1))
    return exam


@pytest.fixture
def attempt_path(student_path, exam):
    return f"{student_path}/exams/{exam['id']}/attempt"


@pytest.mark.parametrize("elapsed_seconds", [-1, 600])
def test_start_outside_the_window_is_refused(parent_client, attempt_path, clock, elapsed_seconds):
    clock.shift(elapsed_seconds)

    response = parent_client.post(attempt_path)

    assert (response.status_code, response.json["code"]) == (422, "exam_not_open")


@pytest.mark.parametrize(("elapsed_minutes", "expected_time"), [(0, "09:06"), (8, "09:11")])
def test_attempt_ends_at_the_earlier_of_duration_and_closing(
    parent_client, attempt_path, clock, elapsed_minutes, expected_time
):
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert parent_client.post(attempt_path).json["endsAt"] == f"2027-01-12T{expected_time}:00Z"


def test_second_start_resumes_the_attempt(parent_client, student_path, exam, attempt_path, clock):
    saved_attempt = submit_attempt(parent_client, student_path, exam, is_final=False).json
    clock.shift(timedelta(minutes=2))

    assert parent_client.post(attempt_path).json == saved_attempt


def test_finished_attempt_cannot_restart(parent_client, student_path, exam, attempt_path):
    submit_attempt(parent_client, student_path, exam)

    assert parent_client.post(attempt_path).json["code"] == "attempt_ended"


def test_concurrent_starts_create_one_attempt(parent_client, attempt_path):
    responses = run_concurrently([lambda: parent_client.post(attempt_path)] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_records(ExamAttempt)) == 1


def test_save_before_start_is_refused(parent_client, attempt_path):
    response = parent_client.put(attempt_path, json={"answers": [], "isFinal": True})

    assert response.json["code"] == "attempt_not_started"


def test_save_at_the_deadline_is_refused(parent_client, attempt_path, clock):
    parent_client.post(attempt_path)
    clock.shift(timedelta(minutes=5))

    response = parent_client.put(attempt_path, json={"answers": [], "isFinal": True})

    assert (response.status_code, response.json["code"]) == (422, "attempt_ended")


@pytest.mark.parametrize(
    ("question_index", "values", "expected_message"),
    [
        (0, {"selectedIndex": 3}, "selectedIndex must be from 0 to 2, got 3."),
        (0, {"text": "Friction"}, "An mcq question takes only selectedIndex."),
        (1, {"selectedIndex": 0}, "A short question takes only text."),
    ],
)
def test_answer_must_fit_its_question(
    parent_client, exam, attempt_path, question_index, values, expected_message
):
    parent_client.post(attempt_path)
    answer = {"questionId": exam["questions"][question_index]["id"]} | values

    response = parent_client.put(attempt_path, json={"answers": [answer], "isFinal": True})

    assert response.json["fields"] == {"answers.0": expected_message}


def test_unknown_question_is_refused(parent_client, exam, attempt_path):
    parent_client.post(attempt_path)
    question_id = str(uuid4())

    response = parent_client.put(
        attempt_path, json={"answers": [{"questionId": question_id}], "isFinal": True}
    )

    assert response.json["message"] == f"questionId {question_id} is not in exam_id {exam['id']}."


def test_list_withholds_the_questions(parent_client, student_path, exam):
    response = parent_client.get(f"{student_path}/exams")

    assert response.json["items"][0]["questionCount"] == 2
    assert SHORT_QUESTION["text"] not in response.text


def test_no_response_holds_correct_index(parent_client, student_path, exam, attempt_path, clock):
    responses = [
        parent_client.post(attempt_path),
        submit_attempt(parent_client, student_path, exam),
        parent_client.get(f"{student_path}/exams"),
    ]
    clock.shift(timedelta(minutes=10))
    responses.append(parent_client.get(f"{student_path}/exams?period=past"))

    assert [response.status_code for response in responses] == [200] * 4
    assert not any("correct" in response.text.lower() for response in responses)


def test_saved_answers_hold_no_score(parent_client, student_path, exam):
    [answer] = submit_attempt(parent_client, student_path, exam, is_final=False).json["answers"]

    assert answer == {"questionId": exam["questions"][0]["id"], "selectedIndex": 1, "text": None}


def test_score_is_withheld_until_the_exam_closes(parent_client, student_path, exam, clock):
    early_score = submit_attempt(parent_client, student_path, exam).json["score"]
    clock.shift(timedelta(minutes=10))

    [closed_exam] = parent_client.get(f"{student_path}/exams?period=past").json["items"]

    assert (early_score, closed_exam["attempt"]["score"]) == (None, 2)
