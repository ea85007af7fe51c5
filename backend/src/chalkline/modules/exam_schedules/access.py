from uuid import UUID

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import ForbiddenError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import (
    assert_class_current,
    can_write_all_subjects,
    get_teaching_class,
)
from chalkline.modules.exam_schedules.models import ExamSchedule


def get_readable_schedule(user: CurrentUser, schedule_id: UUID) -> ExamSchedule:
    schedule = get_session().get(ExamSchedule, schedule_id)
    if schedule is None:
        raise NotFoundError
    get_teaching_class(user, schedule.class_id)
    return schedule


def lock_deletable_schedule(user: CurrentUser, schedule_id: UUID) -> ExamSchedule:
    """Return a schedule for its uploader, the homeroom teacher or an admin."""
    schedule = get_session().get(ExamSchedule, schedule_id, with_for_update=True)
    if schedule is None:
        raise NotFoundError
    school_class = get_teaching_class(user, schedule.class_id)
    assert_class_current(school_class)
    is_uploader = schedule.uploader_id == user.id
    if not (is_uploader or can_write_all_subjects(user, school_class.homeroom_teacher_id)):
        raise ForbiddenError("You can only delete schedules that you uploaded.")
    return schedule
