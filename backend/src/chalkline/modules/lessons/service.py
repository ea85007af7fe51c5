"""Changes daily lessons."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.modules.attachments.service import delete_attachments, set_attachments
from chalkline.modules.lessons.models import Lesson
from chalkline.modules.lessons.schemas import LessonRequest
from chalkline.modules.subjects.access import resolve_subject_name

MAX_LESSONS_PER_DAY = 30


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
