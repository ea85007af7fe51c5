import secrets
from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.common.pagination import Page, PageQuery, fetch_page
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.integration.access import HAS_ACTIVE_STUDENT
from chalkline.modules.integration.models import IntegrationKey, hash_secret
from chalkline.modules.integration.schemas import (
    LinkedGuardianPage,
    LinkedGuardianResponse,
    LinkedStudentResponse,
)
from chalkline.modules.students.contacts import build_contact_condition
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.users.models import User

SUFFIX_LENGTH = 4


def find_key() -> IntegrationKey | None:
    return get_session().scalar(select(IntegrationKey))


def generate_secret() -> str:
    return f"chalkline_{secrets.token_hex(32)}"


def replace_key(school_id: UUID, secret: str) -> None:
    """Make `secret` the only key of `school_id`."""
    values = {
        "secret_hash": hash_secret(secret),
        "suffix": secret[-SUFFIX_LENGTH:],
        "created_at": get_current_time(),
    }
    get_session().execute(
        insert(IntegrationKey)
        .values(school_id=school_id, **values)
        .on_conflict_do_update(index_elements=[IntegrationKey.school_id], set_=values)
    )


def revoke_key(school_id: UUID) -> None:
    get_session().execute(delete(IntegrationKey).filter_by(school_id=school_id))


def list_guardians(query: PageQuery) -> LinkedGuardianPage:
    statement = select(Guardian.id, Guardian.name, Guardian.email, Guardian.external_id)
    page = fetch_page(statement.where(HAS_ACTIVE_STUDENT), query, [Guardian.name, Guardian.id])
    students = _load_students([row["id"] for row in page.items])
    guardians = [LinkedGuardianResponse(**row, students=students[row["id"]]) for row in page.items]
    return LinkedGuardianPage(items=guardians, next_cursor=page.next_cursor)


def list_student_contacts(student: Student, query: PageQuery) -> Page:
    statement = (
        select(User.id, User.display_name, User.roles)
        .join_from(User, Student, build_contact_condition())
        .where(Student.id == student.id)
    )
    return fetch_page(statement, query, [User.display_name, User.id])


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
