"""Reads guardians, their students and their staff contacts for the parent product."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import fetch_rows
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.integration.access import HAS_ACTIVE_STUDENT
from chalkline.modules.integration.schemas import (
    LinkedGuardianPage,
    LinkedGuardianResponse,
    LinkedStudentResponse,
)
from chalkline.modules.students.contacts import build_contact_condition
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import StaffPage


def list_guardians(query: PageQuery) -> LinkedGuardianPage:
    statement = select(Guardian.id, Guardian.name, Guardian.email, Guardian.external_id)
    page = fetch_page(statement.where(HAS_ACTIVE_STUDENT), query, [Guardian.name, Guardian.id])
    students = _load_students([row["id"] for row in page.items])
    guardians = [LinkedGuardianResponse(**row, students=students[row["id"]]) for row in page.items]
    return LinkedGuardianPage(items=guardians, next_cursor=page.next_cursor)


def list_student_contacts(student: Student, query: PageQuery) -> StaffPage:
    statement = (
        select(User.id, User.display_name, User.roles)
        .join_from(User, Student, build_contact_condition())
        .where(Student.id == student.id)
    )
    page = fetch_page(statement, query, [User.display_name, User.id])
    return StaffPage.model_validate(page)


def _load_students(guardian_ids: list[UUID]) -> dict[UUID, list[LinkedStudentResponse]]:
    rows = fetch_rows(
        select(
            StudentGuardian.guardian_id,
            Student.id,
            Student.full_name,
            Student.external_id,
            Student.class_id,
            SchoolClass.name.label("class_name"),
        )
        .join_from(StudentGuardian, Student)
        .join(SchoolClass, SchoolClass.id == Student.class_id)
        .where(StudentGuardian.guardian_id.in_(guardian_ids), Student.is_active)
        .order_by(Student.full_name, Student.id)
    )
    students = defaultdict(list)
    for row in rows:
        students[row["guardian_id"]].append(LinkedStudentResponse.model_validate(row))
    return students
