"""Reads classes together with what the caller may do in them."""

from typing import Any

from sqlalchemy import Select, func, select

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import fetch_rows
from chalkline.modules.classes.access import (
    build_own_class_condition,
    build_readable_condition,
    can_write_all_subjects,
)
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.classes.schemas import (
    ClassPage,
    ClassQuery,
    ClassResponse,
    ClassRosterPage,
    ClassRosterResponse,
)
from chalkline.modules.students.access import list_active_students, select_student_count
from chalkline.modules.students.models import Student
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.models import User

SELECT_CLASS_SUBJECTS = (
    select(TimetableSlot.subject)
    .where(TimetableSlot.class_id == SchoolClass.id)
    .distinct()
    .order_by(TimetableSlot.subject)
)
SELECT_CLASSES = select(
    SchoolClass.id,
    SchoolClass.name,
    SchoolClass.homeroom_teacher_id,
    User.display_name.label("homeroom_teacher_name"),
    SchoolClass.is_archived,
    select_student_count(Student.class_id == SchoolClass.id).label("student_count"),
    func.array(SELECT_CLASS_SUBJECTS.scalar_subquery()).label("subjects"),
).join_from(SchoolClass, User)


def list_classes(user: CurrentUser, query: ClassQuery) -> ClassPage:
    statement = _select_classes(user).where(
        build_readable_condition(user, SchoolClass.id), SchoolClass.is_archived == query.is_archived
    )
    page = fetch_page(statement, query, [SchoolClass.name, SchoolClass.id])
    items = [_serialize_class(user, row) for row in page.items]
    return ClassPage(items=items, next_cursor=page.next_cursor)


def serialize_class_roster(user: CurrentUser, school_class: SchoolClass) -> ClassRosterResponse:
    [row] = fetch_rows(_select_classes(user).where(SchoolClass.id == school_class.id))
    students = list_active_students(Student.class_id == school_class.id)
    return ClassRosterResponse(**dict(_serialize_class(user, row)), students=students)


def list_own_rosters(user: CurrentUser, query: PageQuery) -> ClassRosterPage:
    statement = _select_classes(user).where(build_own_class_condition(user))
    page = fetch_page(statement, query, [SchoolClass.name, SchoolClass.id])
    rosters = {
        row["id"]: ClassRosterResponse(**dict(_serialize_class(user, row)), students=[])
        for row in page.items
    }
    for student in list_active_students(Student.class_id.in_(rosters.keys())):
        rosters[student.class_id].students.append(student)
    return ClassRosterPage(items=list(rosters.values()), next_cursor=page.next_cursor)


def _select_classes(user: CurrentUser) -> Select[*tuple[Any, ...]]:
    own_subjects = SELECT_CLASS_SUBJECTS.where(TimetableSlot.teacher_id == user.id)
    return SELECT_CLASSES.add_columns(
        func.array(own_subjects.scalar_subquery()).label("own_subjects")
    )


def _serialize_class(user: CurrentUser, row: dict[str, Any]) -> ClassResponse:
    can_write_all = can_write_all_subjects(user, row["homeroom_teacher_id"])
    own_subjects = row["own_subjects"] if user.has_role(Role.TEACHER) else []
    permissions = {
        "is_teaching": can_write_all or bool(own_subjects),
        "writable_subjects": row["subjects"] if can_write_all else own_subjects,
        "can_write_all_subjects": can_write_all,
    }
    return ClassResponse.model_validate(row | permissions)
