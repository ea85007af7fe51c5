"""Loads students and guardians. A driver sees students only through a trip's roster."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, NotFoundError, ValidationError
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.access import build_readable_condition, build_teaching_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.students.schemas import StudentSummaryResponse

SELECT_STUDENT_SUMMARIES = (
    select(
        Student.id,
        Student.full_name,
        Student.class_id,
        SchoolClass.name.label("class_name"),
        Student.route_id,
        Route.name.label("route_name"),
        Student.stop_id,
        Stop.name.label("stop_name"),
        Student.is_active,
    )
    .join_from(Student, SchoolClass)
    .outerjoin(Route, Route.id == Student.route_id)
    .outerjoin(Stop, Stop.id == Student.stop_id)
)


def get_readable_student(user: CurrentUser, student_id: UUID) -> Student:
    """Return a student of a teacher's class, or any student for an officer or an admin."""
    return _get_student(student_id, build_readable_condition(user, Student.class_id))


def get_teaching_student(user: CurrentUser, student_id: UUID) -> Student:
    """Return a student whose marks and behaviour `user` may see, which excludes officers."""
    return _get_student(student_id, build_teaching_condition(user, Student.class_id))


def get_assignable_students(student_ids: Collection[UUID], *, field: str) -> list[Student]:
    """Return the students in an admin's request field `field`, all of whom must exist."""
    students = list(get_session().scalars(select(Student).where(Student.id.in_(student_ids))))
    if len(students) != len(set(student_ids)):
        raise FieldError(field, "One of these students is no longer available.")
    return students


def list_student_guardians(student_id: UUID) -> list[Guardian]:
    """Return the guardians of a student whom the caller has already authorized, by name."""
    statement = (
        select(Guardian)
        .join(StudentGuardian)
        .where(StudentGuardian.student_id == student_id)
        .order_by(Guardian.name, Guardian.id)
    )
    return list(get_session().scalars(statement))


def list_active_students(condition: ColumnElement[bool]) -> list[StudentSummaryResponse]:
    """Return the active students who meet `condition`, in alphabetical order."""
    statement = SELECT_STUDENT_SUMMARIES.where(Student.is_active, condition)
    rows = fetch_rows(statement.order_by(Student.full_name, Student.id))
    return [StudentSummaryResponse.model_validate(row) for row in rows]


def select_student_count(*conditions: ColumnElement[bool]) -> Select[int]:
    """Return the statement that counts the active students who meet `conditions`."""
    return select(func.count(Student.id)).where(Student.is_active, *conditions)


def assert_no_students(record_name: str, condition: ColumnElement[bool]) -> None:
    """Refuse the removal of a class, route or stop while an active student meets `condition`."""
    if student_count := get_session().scalar(select_student_count(condition)):
        noun = "student" if student_count == 1 else "students"
        raise ValidationError(
            f"{record_name} still has {student_count} {noun}. Move them first.", code="has_students"
        )


def _get_student(student_id: UUID, condition: ColumnElement[bool]) -> Student:
    student = get_session().scalar(select(Student).where(Student.id == student_id, condition))
    if student is None:
        raise NotFoundError
    return student
