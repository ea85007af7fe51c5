from datetime import datetime

from sqlalchemy import Label, func, select

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import fetch_rows
from chalkline.modules.coursework.listing import (
    build_list_condition,
    fetch_period_page,
    select_coursework,
)
from chalkline.modules.coursework.schemas import CourseworkQuery
from chalkline.modules.exams.models import Exam, ExamAnswer, ExamAttempt
from chalkline.modules.exams.schemas import ExamPage, ExamResponse

SORT_COLUMNS = (Exam.opens_at, Exam.id)
SELECT_EXAMS = select_coursework(Exam).add_columns(
    Exam.duration_min, Exam.opens_at, Exam.closes_at, Exam.question_count, Exam.total_points
)
SELECT_SUMMARIES = SELECT_EXAMS.add_columns(
    Exam.assessment_id,
    select(func.count(ExamAttempt.id)).where(ExamAttempt.exam_id == Exam.id).label("attempt_count"),
)


def select_ungraded_count(now: datetime) -> Label[int]:
    """Return the subquery that counts an exam's ungraded answers in attempts ended by `now`."""
    return (
        select(func.count(ExamAnswer.question_id))
        .join_from(ExamAnswer, ExamAttempt)
        .where(ExamAttempt.exam_id == Exam.id, ExamAttempt.ends_at <= now)
        .where(ExamAnswer.score.is_(None))
        .label("ungraded_count")
    )


def list_exams(user: CurrentUser, query: CourseworkQuery) -> ExamPage:
    statement = SELECT_SUMMARIES.add_columns(select_ungraded_count(get_current_time())).where(
        build_list_condition(user, Exam, query)
    )
    page = fetch_period_page(statement, query, SORT_COLUMNS, end_column=Exam.closes_at)
    return ExamPage.model_validate(page)


def serialize_exam(exam: Exam) -> ExamResponse:
    statement = SELECT_SUMMARIES.add_columns(select_ungraded_count(get_current_time()))
    [row] = fetch_rows(statement.where(Exam.id == exam.id))
    return ExamResponse.model_validate(row | {"questions": exam.questions})
