"""Reads and searches students and guardians."""

from sqlalchemy import func, or_, select

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.pagination import fetch_page
from chalkline.common.search import SearchQuery, build_search_condition
from chalkline.infra.database import fetch_rows
from chalkline.modules.classes.access import build_readable_condition, build_teaching_condition
from chalkline.modules.students.access import SELECT_STUDENT_SUMMARIES, list_student_guardians
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.students.schemas import (
    GuardianPage,
    GuardianResponse,
    StudentPage,
    StudentQuery,
    StudentResponse,
)

SELECT_GUARDIAN_STUDENT_NAMES = (
    select(Student.full_name)
    .join(StudentGuardian)
    .where(StudentGuardian.guardian_id == Guardian.id)
    .order_by(Student.full_name)
)
SELECT_GUARDIANS = select(
    Guardian.id,
    Guardian.name,
    Guardian.email,
    Guardian.external_id,
    func.array(SELECT_GUARDIAN_STUDENT_NAMES.scalar_subquery()).label("student_names"),
)


def list_students(user: CurrentUser, query: StudentQuery) -> StudentPage:
    statement = SELECT_STUDENT_SUMMARIES.where(
        build_readable_condition(user, Student.class_id), Student.is_active == query.is_active
    )
    if query.class_id:
        statement = statement.where(Student.class_id == query.class_id)
    if query.search:
        matches_name = build_search_condition(Student.search_text, query.search)
        statement = statement.where(or_(matches_name, Student.external_id == query.search))
    page = fetch_page(statement, query, [Student.full_name, Student.id])
    return StudentPage.model_validate(page)


def list_guardians(query: SearchQuery) -> GuardianPage:
    statement = SELECT_GUARDIANS.where(build_search_condition(Guardian.search_text, query.search))
    page = fetch_page(statement, query, [Guardian.name, Guardian.id])
    return GuardianPage.model_validate(page)


def serialize_student(user: CurrentUser, student: Student) -> StudentResponse:
    statement = SELECT_STUDENT_SUMMARIES.add_columns(
        Student.external_id,
        Student.transport_note,
        build_teaching_condition(user, Student.class_id).label("is_teaching"),
    )
    [row] = fetch_rows(statement.where(Student.id == student.id))
    guardians = list_student_guardians(student.id)
    return StudentResponse(
        **row,
        guardians=[_serialize_guardian(user, guardian) for guardian in guardians],
        guardian_chat_ids=[guardian.id for guardian in guardians],
    )


def _serialize_guardian(user: CurrentUser, guardian: Guardian) -> GuardianResponse:
    if user.has_role(Role.ADMIN):
        return GuardianResponse.model_validate(guardian)
    return GuardianResponse(id=guardian.id, name=guardian.name)
