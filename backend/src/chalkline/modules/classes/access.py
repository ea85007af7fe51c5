"""Who may read and write a class's records.

A teacher's classes are those of which they are the homeroom teacher or in which they have a slot.
"Teaching" access is theirs and an admin's. "Readable" access adds officers, for every class.
"""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    and_,
    false,
    or_,
    select,
    true,
    union,
)

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import FieldError, ForbiddenError, NotFoundError, ValidationError
from chalkline.common.pagination import Page, PageQuery, fetch_page
from chalkline.infra.database import get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.subjects.models import normalize_subject_name
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.access import TEACHING_ROLES, build_active_role_condition
from chalkline.modules.users.models import User


def select_teacher_class_ids(teacher_id: UUID) -> CompoundSelect[UUID]:
    """Return the statement that selects the ids of the classes of `teacher_id`."""
    return union(
        select(SchoolClass.id).where(SchoolClass.homeroom_teacher_id == teacher_id).correlate(None),
        select(TimetableSlot.class_id)
        .where(TimetableSlot.teacher_id == teacher_id)
        .correlate(None),
    )


def build_teaching_condition(
    user: CurrentUser, class_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return the condition that `user` has teaching access to the class in column `class_id`."""
    if user.has_role(Role.ADMIN):
        return true()
    if user.has_role(Role.TEACHER):
        return class_id.in_(select_teacher_class_ids(user.id))
    return false()


def build_readable_condition(
    user: CurrentUser, class_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Return the condition that `user` may read the class in column `class_id`."""
    return true() if user.has_role(Role.OFFICER) else build_teaching_condition(user, class_id)


def build_own_class_condition(user: CurrentUser) -> ColumnElement[bool]:
    """Return the condition that a class is current and that `user` personally teaches it."""
    return and_(SchoolClass.id.in_(select_teacher_class_ids(user.id)), ~SchoolClass.is_archived)


def fetch_own_class_ids(user: CurrentUser, query: PageQuery) -> Page:
    statement = select(SchoolClass.id).where(build_own_class_condition(user))
    return fetch_page(statement, query, [SchoolClass.name, SchoolClass.id])


def get_readable_class(user: CurrentUser, class_id: UUID) -> SchoolClass:
    return _get_class(class_id, build_readable_condition(user, SchoolClass.id))


def get_teaching_class(user: CurrentUser, class_id: UUID) -> SchoolClass:
    return _get_class(class_id, build_teaching_condition(user, SchoolClass.id))


def get_writable_class(user: CurrentUser, class_id: UUID, subject: str) -> SchoolClass:
    """Return a class in which `user` may write records of `subject`, or else raise."""
    school_class = get_teaching_class(user, class_id)
    assert_subject_writable(user, school_class, subject)
    return school_class


def get_assignable_class(class_id: UUID) -> SchoolClass:
    """Return the class in an admin's request field `classId`, which must not be archived."""
    school_class = get_session().get(SchoolClass, class_id)
    if school_class is None or school_class.is_archived:
        raise FieldError("classId", "Choose a current class.")
    return school_class


def can_write_all_subjects(user: CurrentUser, homeroom_teacher_id: UUID) -> bool:
    is_homeroom_teacher = user.has_role(Role.TEACHER) and user.id == homeroom_teacher_id
    return is_homeroom_teacher or user.has_role(Role.ADMIN)


def assert_class_current(school_class: SchoolClass) -> None:
    if school_class.is_archived:
        raise ValidationError(f"{school_class.name} is archived.", code="class_archived")


def build_writable_subject_condition(
    user: CurrentUser, school_class: SchoolClass, subject: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Return the condition that `user`, who has teaching access, may write column `subject`."""
    if can_write_all_subjects(user, school_class.homeroom_teacher_id):
        return true()
    return subject.in_(_select_taught_subjects(user, school_class))


def assert_subject_writable(user: CurrentUser, school_class: SchoolClass, subject: str) -> None:
    """Raise unless `user` may write records of `subject`, in any case, in `school_class`."""
    assert_class_current(school_class)
    if can_write_all_subjects(user, school_class.homeroom_teacher_id):
        return
    taught_subjects = get_session().scalars(_select_taught_subjects(user, school_class))
    is_taught = normalize_subject_name(subject) in map(normalize_subject_name, taught_subjects)
    if not (is_taught and user.has_role(Role.TEACHER)):
        message = f"You don’t teach {subject} to {school_class.name}."
        raise ForbiddenError(message, fields={"subject": message})


def list_class_teacher_ids(school_class: SchoolClass) -> list[UUID]:
    """Return the active users who teach `school_class`, including its homeroom teacher."""
    slot_teacher_ids = select(TimetableSlot.teacher_id).where(
        TimetableSlot.class_id == school_class.id
    )
    statement = select(User.id).where(
        or_(User.id == school_class.homeroom_teacher_id, User.id.in_(slot_teacher_ids)),
        build_active_role_condition(*TEACHING_ROLES),
    )
    return list(get_session().scalars(statement))


def _select_taught_subjects(user: CurrentUser, school_class: SchoolClass) -> Select[str]:
    return select(TimetableSlot.subject).where(
        TimetableSlot.class_id == school_class.id, TimetableSlot.teacher_id == user.id
    )


def _get_class(class_id: UUID, condition: ColumnElement[bool]) -> SchoolClass:
    school_class = get_session().scalar(
        select(SchoolClass).where(SchoolClass.id == class_id, condition)
    )
    if school_class is None:
        raise NotFoundError
    return school_class
