from datetime import datetime

from chalkline.common.clock import get_current_time
from chalkline.modules.coursework.listing import fetch_period_page
from chalkline.modules.coursework.schemas import PeriodQuery
from chalkline.modules.exam_attempts.schemas import (
    StudentAttemptResponse,
    StudentAttemptSummaryResponse,
    StudentExamPage,
    StudentExamResponse,
)
from chalkline.modules.exams.listing import SELECT_EXAMS, SORT_COLUMNS
from chalkline.modules.exams.models import Exam, ExamAttempt
from chalkline.modules.exams.results import load_attempts
from chalkline.modules.exams.schemas import (
    ExamAttemptResponse,
    StudentAnswerResponse,
    StudentQuestionResponse,
)
from chalkline.modules.students.models import Student


def list_student_exams(student: Student, query: PeriodQuery) -> StudentExamPage:
    statement = SELECT_EXAMS.where(Exam.class_id == student.class_id)
    page = fetch_period_page(statement, query, SORT_COLUMNS, end_column=Exam.closes_at)
    attempts = load_attempts(
        ExamAttempt.exam_id.in_([row["id"] for row in page.items]),
        ExamAttempt.student_id == student.id,
    )
    items = []
    for row in page.items:
        attempt = attempts.get((row["id"], student.id))
        summary = _summarize_attempt(attempt, row["closes_at"]) if attempt else None
        items.append(StudentExamResponse(**row, attempt=summary))
    return StudentExamPage(items=items, next_cursor=page.next_cursor)


def serialize_student_attempt(exam: Exam, student: Student) -> StudentAttemptResponse:
    attempts = load_attempts(ExamAttempt.exam_id == exam.id, ExamAttempt.student_id == student.id)
    attempt = attempts[exam.id, student.id]
    return StudentAttemptResponse(
        **dict(_summarize_attempt(attempt, exam.closes_at)),
        questions=[StudentQuestionResponse.model_validate(question) for question in exam.questions],
        answers=[StudentAnswerResponse(**dict(answer)) for answer in attempt.answers],
    )


def _summarize_attempt(
    attempt: ExamAttemptResponse, closes_at: datetime
) -> StudentAttemptSummaryResponse:
    """Withhold the score until `closes_at`, as it could reveal correct answers to classmates."""
    return StudentAttemptSummaryResponse(
        status=attempt.status,
        started_at=attempt.started_at,
        ends_at=attempt.ends_at,
        score=attempt.score if closes_at <= get_current_time() else None,
    )
