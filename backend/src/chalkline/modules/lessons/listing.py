"""Reads daily lessons. The caller has already authorized each class or lesson."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from chalkline.infra.database import fetch_rows
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.lessons.models import Lesson
from chalkline.modules.lessons.schemas import LessonResponse, LessonSummaryResponse
from chalkline.modules.users.models import User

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
