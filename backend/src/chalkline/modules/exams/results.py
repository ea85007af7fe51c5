"""Scores attempts and summarizes them. The caller has already authorized each exam."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select

from chalkline.common.clock import get_current_time
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.coursework.listing import load_student_names
from chalkline.modules.exams.models import Exam, ExamAnswer, ExamAttempt, ExamQuestion
from chalkline.modules.exams.schemas import (
    AttemptStatus,
    ExamAnswerResponse,
    ExamAttemptResponse,
    ExamResultsResponse,
    ExamStudentResponse,
    QuestionStatisticsResponse,
    ScoreBandResponse,
)
from chalkline.modules.marks.rules import calculate_average

# Inclusive ranges of percentages, which are rounded down.
SCORE_BANDS = [(0, 19), (20, 39), (40, 59), (60, 79), (80, 100)]


def load_attempts(*conditions: ColumnElement[bool]) -> dict[tuple[UUID, UUID], ExamAttemptResponse]:
    """Return the matching attempts, keyed by (exam id, student id)."""
    attempts = get_session().scalars(select(ExamAttempt).where(*conditions)).all()
    rows = fetch_rows(
        select(
            ExamAnswer.attempt_id,
            ExamAnswer.question_id,
            ExamAnswer.selected_index,
            ExamAnswer.text,
            ExamAnswer.score,
        )
        .join_from(ExamAnswer, ExamQuestion)
        .where(ExamAnswer.attempt_id.in_([attempt.id for attempt in attempts]))
        .order_by(ExamQuestion.order)
    )
    answers = defaultdict(list)
    for row in rows:
        answers[row["attempt_id"]].append(ExamAnswerResponse.model_validate(row))
    return {
        (attempt.exam_id, attempt.student_id): _serialize_attempt(attempt, answers[attempt.id])
        for attempt in attempts
    }


def load_results(exam: Exam) -> ExamResultsResponse:
    attempts = load_attempts(ExamAttempt.exam_id == exam.id)
    names = load_student_names(exam, [student_id for _, student_id in attempts])
    ended_attempts = [
        attempt for attempt in attempts.values() if attempt.status is not AttemptStatus.IN_PROGRESS
    ]
    scores = [attempt.score for attempt in ended_attempts if attempt.score is not None]
    answers_by_question = defaultdict(list)
    for attempt in ended_attempts:
        for answer in attempt.answers:
            answers_by_question[answer.question_id].append(answer)

    return ExamResultsResponse(
        students=[
            ExamStudentResponse(
                id=student_id, full_name=name, attempt=attempts.get((exam.id, student_id))
            )
            for student_id, name in names.items()
        ],
        average=calculate_average([(score, exam.total_points) for score in scores]),
        distribution=calculate_distribution(scores, exam.total_points),
        questions=[
            _calculate_statistics(question, answers_by_question[question.id], len(ended_attempts))
            for question in exam.questions
        ],
    )


def calculate_distribution(
    scores: Sequence[Decimal], total_points: Decimal
) -> list[ScoreBandResponse]:
    percentages = [score * 100 // total_points for score in scores]
    return [
        ScoreBandResponse(
            min_percentage=minimum,
            max_percentage=maximum,
            student_count=sum(minimum <= percentage <= maximum for percentage in percentages),
        )
        for minimum, maximum in SCORE_BANDS
    ]


def _serialize_attempt(
    attempt: ExamAttempt, answers: list[ExamAnswerResponse]
) -> ExamAttemptResponse:
    scores = [answer.score for answer in answers if answer.score is not None]
    if get_current_time() < attempt.ends_at:
        status = AttemptStatus.IN_PROGRESS
    elif len(scores) < len(answers):
        status = AttemptStatus.PENDING
    else:
        status = AttemptStatus.GRADED
    return ExamAttemptResponse(
        id=attempt.id,
        status=status,
        started_at=attempt.started_at,
        ends_at=attempt.ends_at,
        score=sum(scores, Decimal(0)) if status is AttemptStatus.GRADED else None,
        answers=answers,
    )


def _calculate_statistics(
    question: ExamQuestion, answers: Sequence[ExamAnswerResponse], attempt_count: int
) -> QuestionStatisticsResponse:
    selection_counts = Counter(answer.selected_index for answer in answers)
    return QuestionStatisticsResponse(
        question_id=question.id,
        graded_count=attempt_count - sum(answer.score is None for answer in answers),
        correct_count=sum(answer.score == question.points for answer in answers),
        option_counts=[selection_counts[index] for index in range(len(question.options))],
    )
