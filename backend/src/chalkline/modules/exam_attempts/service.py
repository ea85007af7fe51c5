"""Runs a student's attempt. The `Exam` argument must hold a shared lock."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.exam_attempts.schemas import AnswerRequest, SaveAttemptRequest
from chalkline.modules.exams.models import (
    Exam,
    ExamAnswer,
    ExamAttempt,
    ExamQuestion,
    QuestionType,
)
from chalkline.modules.students.models import Student


def start_attempt(exam: Exam, student: Student) -> None:
    """Start the attempt of `student`. One that is in progress keeps its deadline."""
    now = get_current_time()
    if not exam.opens_at <= now < exam.closes_at:
        raise ValidationError(
            f"exam_id {exam.id} is open from {exam.opens_at.isoformat()} "
            f"until {exam.closes_at.isoformat()}.",
            code="exam_not_open",
        )
    get_session().execute(
        insert(ExamAttempt)
        .values(
            school_id=exam.school_id,
            exam_id=exam.id,
            student_id=student.id,
            started_at=now,
            ends_at=min(now + timedelta(minutes=exam.duration_min), exam.closes_at),
        )
        .on_conflict_do_nothing()
    )
    _lock_running_attempt(exam, student)


def save_attempt(exam: Exam, student: Student, request: SaveAttemptRequest) -> None:
    attempt = _lock_running_attempt(exam, student)
    answers = build_answers(exam, attempt, request.answers)
    get_session().execute(delete(ExamAnswer).where(ExamAnswer.attempt_id == attempt.id))
    get_session().add_all(answers)
    if request.is_final:
        attempt.ends_at = min(attempt.ends_at, get_current_time())


def build_answers(
    exam: Exam, attempt: ExamAttempt, requests: Sequence[AnswerRequest]
) -> list[ExamAnswer]:
    """Validate `requests` and return a row for each non-blank one, with MCQ answers scored."""
    questions = {question.id: question for question in exam.questions}
    answers = []
    for index, request in enumerate(requests):
        question = questions.get(request.question_id)
        if question is None:
            message = f"questionId {request.question_id} is not in exam_id {exam.id}."
            raise FieldError(f"answers.{index}", message)
        if error_message := _find_answer_error(question, request):
            raise FieldError(f"answers.{index}", error_message)
        if request.text or request.selected_index is not None:
            answers.append(
                ExamAnswer(
                    attempt_id=attempt.id,
                    question_id=question.id,
                    selected_index=request.selected_index,
                    text=request.text or None,
                    score=_calculate_automatic_score(question, request),
                )
            )
    return answers


def _find_answer_error(question: ExamQuestion, answer: AnswerRequest) -> str | None:
    if question.type is QuestionType.SHORT:
        return None if answer.selected_index is None else "A short question takes only text."
    if answer.text:
        return "An mcq question takes only selectedIndex."
    last_index = len(question.options) - 1
    if answer.selected_index is not None and not 0 <= answer.selected_index <= last_index:
        return f"selectedIndex must be from 0 to {last_index}, got {answer.selected_index}."
    return None


def _calculate_automatic_score(question: ExamQuestion, answer: AnswerRequest) -> Decimal | None:
    if question.type is QuestionType.SHORT:
        return None
    return question.points if answer.selected_index == question.correct_index else Decimal(0)


def _lock_running_attempt(exam: Exam, student: Student) -> ExamAttempt:
    """Return the attempt of `student`. Raise `ValidationError` unless it is in progress."""
    attempt = get_session().scalar(
        select(ExamAttempt).filter_by(exam_id=exam.id, student_id=student.id).with_for_update()
    )
    if attempt is None:
        raise ValidationError(
            f"student_id {student.id} has not started exam_id {exam.id}.",
            code="attempt_not_started",
        )
    if attempt.ends_at <= get_current_time():
        raise ValidationError(
            f"The attempt of student_id {student.id} ended at {attempt.ends_at.isoformat()}.",
            code="attempt_ended",
        )
    return attempt
