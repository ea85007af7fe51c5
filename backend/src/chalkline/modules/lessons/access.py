from uuid import UUID

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import get_teaching_class, get_writable_class
from chalkline.modules.lessons.models import Lesson


def get_readable_lesson(user: CurrentUser, lesson_id: UUID) -> Lesson:
    lesson = get_session().get(Lesson, lesson_id)
    if lesson is None:
        raise NotFoundError
    get_teaching_class(user, lesson.class_id)
    return lesson


def lock_writable_lesson(user: CurrentUser, lesson_id: UUID) -> Lesson:
    lesson = get_session().get(Lesson, lesson_id, with_for_update=True)
    if lesson is None:
        raise NotFoundError
    get_writable_class(user, lesson.class_id, lesson.subject)
    return lesson
