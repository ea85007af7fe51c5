"""Which staff members and guardians may message each other. The rule is symmetric."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, tuple_, union_all

from chalkline.common.clock import get_current_time_zone, get_school_date
from chalkline.common.current_user import Role
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student, StudentGuardian
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.trips.models import Rider, Trip, TripStatus
from chalkline.modules.users.access import OFFICE_ROLES, build_active_role_condition
from chalkline.modules.users.models import User

TEACHES_STUDENT = tuple_(User.id, Student.class_id).in_(
    union_all(
        select(SchoolClass.homeroom_teacher_id, SchoolClass.id),
        select(TimetableSlot.teacher_id, TimetableSlot.class_id),
    )
)
DRIVES_STUDENT_ROUTE = tuple_(User.id, Student.route_id).in_(select(Route.driver_id, Route.id))


def build_contact_condition(known_roles: Collection[Role] = ()) -> ColumnElement[bool]:
    """Return the join condition that `User` may message the guardians of `Student`.

    An office role in `known_roles` omits the other roles' subqueries, whose estimated cost makes
    the planner read every guardian of the school for one page.
    """
    conditions = [build_active_role_condition(*OFFICE_ROLES)]
    if set(known_roles).isdisjoint(OFFICE_ROLES):
        drives_student = or_(DRIVES_STUDENT_ROUTE, _build_rider_condition())
        conditions += [
            and_(build_active_role_condition(Role.TEACHER), TEACHES_STUDENT),
            and_(build_active_role_condition(Role.DRIVER), drives_student),
        ]
    return and_(Student.is_active, or_(*conditions))


def select_guardian_ids(user_id: UUID, known_roles: Collection[Role] = ()) -> Select[UUID]:
    """Return the statement that selects the guardians of `user_id`, once per student."""
    return (
        select(StudentGuardian.guardian_id)
        .join_from(StudentGuardian, Student)
        .join(User, build_contact_condition(known_roles))
        .where(User.id == user_id)
    )


def can_message_guardian(user_id: UUID, guardian_id: UUID) -> bool:
    return bool(load_guardian_student_names(user_id, [guardian_id]))


def load_guardian_student_names(user_id: UUID, guardian_ids: list[UUID]) -> dict[UUID, list[str]]:
    """Return, by guardian id, the students through whom `user_id` may message that guardian."""
    names: dict[UUID, list[str]] = {}
    if guardian_ids:
        statement = (
            select_guardian_ids(user_id)
            .add_columns(Student.full_name)
            .where(StudentGuardian.guardian_id.in_(guardian_ids))
            .order_by(Student.full_name)
        )
        for guardian_id, full_name in get_session().execute(statement):
            names.setdefault(guardian_id, []).append(full_name)
    return names


def _build_rider_condition() -> ColumnElement[bool]:
    """Return the condition that `Student` rides a trip of `User` that is active or dated today."""
    today = get_school_date(get_current_time_zone().key)
    riders = (
        select(Rider.student_id)
        .join_from(Rider, Trip)
        .join(Route, Route.id == Trip.route_id)
        .where(or_(Trip.status == TripStatus.ACTIVE, Trip.date == today))
    )
    driver_columns = [Route.driver_id, Trip.started_by, Trip.also_started_by]
    return tuple_(Student.id, User.id).in_(
        union_all(*(riders.add_columns(column) for column in driver_columns))
    )
