from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import assert_subject_writable
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.coursework.access import get_requested_class
from chalkline.modules.coursework.models import Coursework
from chalkline.modules.coursework.schemas import CourseworkRequest
from chalkline.modules.subjects.access import resolve_subject_name
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.access import TEACHING_ROLES, build_active_role_condition
from chalkline.modules.users.models import User

# Lets a user pick the current minute and then finish the form.
PAST_TIME_TOLERANCE = timedelta(minutes=5)


def set_coursework_fields(
    record: Coursework, user: CurrentUser, request: CourseworkRequest
) -> None:
    """Set the class, subject and title. Raise unless `user` may write that class and subject."""
    school_class = get_requested_class(user, request.class_id)
    assert_subject_writable(user, school_class, request.subject)
    record.subject = resolve_subject_name(user.school_id, request.subject)
    record.class_id = school_class.id
    record.title = request.title


def validate_future_time(field_name: str, value: datetime) -> None:
    if value < get_current_time() - PAST_TIME_TOLERANCE:
        raise FieldError(field_name, "This time has passed.")


def describe_coursework(record: Coursework) -> str:
    """Return the body of a notice about `record`: "Fractions quiz · 5B"."""
    return f"{record.title} · {get_session().get_one(SchoolClass, record.class_id).name}"


def list_coursework_teacher_ids(record: Coursework) -> list[UUID]:
    """Return the homeroom teacher, the subject's teachers, and the author if they keep access."""
    homeroom_teacher_ids = select(SchoolClass.homeroom_teacher_id).where(
        SchoolClass.id == record.class_id
    )
    slot_teacher_ids = select(TimetableSlot.teacher_id).where(
        TimetableSlot.class_id == record.class_id
    )
    has_access = or_(User.id.in_(slot_teacher_ids), build_active_role_condition(Role.ADMIN))
    statement = select(User.id).where(
        User.school_id == record.school_id,
        build_active_role_condition(*TEACHING_ROLES),
        or_(
            User.id.in_(homeroom_teacher_ids),
            User.id.in_(slot_teacher_ids.where(TimetableSlot.subject == record.subject)),
            and_(User.id == record.author_id, has_access),
        ),
    )
    return list(get_session().scalars(statement))
