import pytest

from tests.learning.support import (
    complete_course,
    complete_lesson,
    complete_lessons,
    create_course,
    list_certificate_titles,
    submit_quiz,
    update_course,
)


def test_quiz_finished_last_completes_the_course(teacher_client, course):
    assert complete_course(teacher_client, course).json["step"]["completesCourse"] is True


def test_lesson_finished_last_completes_the_course(teacher_client, course):
    submit_quiz(teacher_client, course)

    assert complete_lessons(teacher_client, course).json["completesCourse"] is True


def test_unread_lesson_prevents_completion(teacher_client, course):
    complete_lesson(teacher_client, course, course["lessons"][0])

    assert submit_quiz(teacher_client, course).json["step"]["progress"]["completedAt"] is None


@pytest.mark.parametrize(("correct_count", "expected_titles"), [(2, []), (3, ["Bus safety"])])
def test_score_equal_to_the_pass_score_passes(
    teacher_client, course, correct_count, expected_titles
):
    complete_lessons(teacher_client, course)

    submit_quiz(teacher_client, course, correct_count)

    assert list_certificate_titles(teacher_client) == expected_titles


def test_best_score_counts(teacher_client, course):
    submit_quiz(teacher_client, course, correct_count=2)

    result = submit_quiz(teacher_client, course, correct_count=1).json

    assert (result["score"], result["step"]["progress"]["quizScore"]) == (25, 50)


def test_learner_responses_hold_no_answer_key(teacher_client, course):
    responses = [
        teacher_client.get("/api/v1/courses"),
        teacher_client.get(f"/api/v1/courses/{course['id']}"),
        complete_lessons(teacher_client, course),
        submit_quiz(teacher_client, course),
    ]

    assert {(item.status_code, "correctIndex" in item.text) for item in responses} == {(200, False)}


def test_answers_to_an_edited_quiz_are_refused(admin_client, teacher_client, course):
    questions = [{"text": "Which?", "options": ["Yes", "No"], "correctIndex": 0}] * 4
    update_course(admin_client, course, questions=questions)

    assert submit_quiz(teacher_client, course).json["code"] == "quiz_changed"


def test_lesson_of_another_course_returns_404(admin_client, teacher_client, course):
    other_lesson = create_course(admin_client)["lessons"][0]

    assert complete_lesson(teacher_client, course, other_lesson).status_code == 404


def test_progress_is_private_to_its_user(teacher_client, driver_client, course):
    complete_course(teacher_client, course)

    [item] = driver_client.get("/api/v1/courses").json["items"]

    assert item["progress"] == {"completedLessonIds": [], "quizScore": None, "completedAt": None}


def test_other_school_cannot_take_the_course(other_school_client, course):
    assert submit_quiz(other_school_client, course).status_code == 404
