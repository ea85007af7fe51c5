"""Daily lessons."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import func, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.attachments.service import (
    delete_attachments,
    serialize_attachments,
    set_attachments,
)
from chalkline.modules.lessons.models import Lesson
from chalkline.modules.lessons.schemas import LessonRequest, LessonResponse, LessonSummaryResponse
from chalkline.modules.subjects.access import resolve_subject_name
from chalkline.modules.users.models import User

MAX_LESSONS_PER_DAY = 30
SELECT_LESSONS = select(
    Lesson.id,
    Lesson.class_id,
    Lesson.teacher_id,
    User.display_name.label("teacher_name"),
    Lesson.date,
    Lesson.subject,
    Lesson.title,
).join_from(Lesson, User)


def list_lessons(class_id: UUID, week_start: date) -> list[LessonSummaryResponse]:
    statement = SELECT_LESSONS.where(
        Lesson.class_id == class_id, Lesson.date.between(week_start, week_start + timedelta(days=6))
    ).order_by(Lesson.date, Lesson.subject, Lesson.title, Lesson.id)
    return [LessonSummaryResponse.model_validate(row) for row in fetch_rows(statement)]


def serialize_lesson(lesson: Lesson) -> LessonResponse:
    [row] = fetch_rows(SELECT_LESSONS.where(Lesson.id == lesson.id))
    attachments = serialize_attachments(Lesson, [lesson.id])[lesson.id]
    return LessonResponse(**row, notes=lesson.notes, attachments=attachments)


def save_lesson(lesson: Lesson, user: CurrentUser, request: LessonRequest) -> None:
    if request.date != lesson.date:
        _validate_lesson_count(lesson.class_id, request.date)
    lesson.subject = resolve_subject_name(user.school_id, request.subject)
    lesson.date = request.date
    lesson.title = request.title
    lesson.notes = request.notes
    get_session().add(lesson)
    get_session().flush()
    set_attachments(lesson, request.attachments, uploader_id=user.id)


def delete_lesson(lesson: Lesson) -> None:
    delete_attachments(Lesson, [lesson.id])
    get_session().delete(lesson)


def _validate_lesson_count(class_id: UUID, lesson_date: date) -> None:
    statement = select(func.count(Lesson.id)).where(
        Lesson.class_id == class_id, Lesson.date == lesson_date
    )
    if get_session().scalars(statement).one() >= MAX_LESSONS_PER_DAY:
        raise FieldError("date", f"A class can have up to {MAX_LESSONS_PER_DAY} lessons a day.")
