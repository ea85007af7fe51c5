"""Authenticates the parent product, and checks the guardians for whom it acts."""

from uuid import UUID

from flask import request
from sqlalchemy import select

from chalkline.common.access_rules import View, declare_access_rule
from chalkline.common.current_user import set_current_school
from chalkline.common.errors import NotFoundError, UnauthorizedError
from chalkline.infra.database import get_session
from chalkline.modules.auth.tokens import hash_secret
from chalkline.modules.integration.models import IntegrationKey
from chalkline.modules.schools.models import School
from chalkline.modules.students.models import Guardian, Student, StudentGuardian

SELECT_LINKED_STUDENTS = select(Student).join(StudentGuardian).where(Student.is_active)
HAS_ACTIVE_STUDENT = SELECT_LINKED_STUDENTS.where(
    StudentGuardian.guardian_id == Guardian.id
).exists()


class InvalidIntegrationKeyError(UnauthorizedError):
    code = "invalid_integration_key"
    message = "Header Authorization must be 'Bearer <key>' with a current integration key."


class IntegrationKeyRule:
    def authorize_request(self) -> UUID:
        """Return the school's id, so that idempotency keys outlive a replaced integration key."""
        authorization = request.authorization
        if authorization is None or authorization.token is None:
            raise InvalidIntegrationKeyError
        school = get_session().scalar(
            select(School)
            .join(IntegrationKey)
            .where(IntegrationKey.secret_hash == hash_secret(authorization.token))
        )
        if school is None:
            raise InvalidIntegrationKeyError
        set_current_school(school.id, school.time_zone, school.plan)
        return school.id


def require_integration_key(view: View) -> View:
    """Allow only the parent product. The view has a current school but no current user."""
    return declare_access_rule(IntegrationKeyRule())(view)


def get_linked_guardian(guardian_id: UUID) -> Guardian:
    """Return the guardian if they have at least one enrolled student."""
    statement = select(Guardian).where(Guardian.id == guardian_id, HAS_ACTIVE_STUDENT)
    guardian = get_session().scalar(statement)
    if guardian is None:
        raise NotFoundError(f"guardian_id {guardian_id} has no enrolled student.")
    return guardian


def get_linked_student(guardian_id: UUID, student_id: UUID) -> Student:
    """Return the student if they are enrolled and linked to `guardian_id`."""
    student = get_session().scalar(
        SELECT_LINKED_STUDENTS.where(
            Student.id == student_id, StudentGuardian.guardian_id == guardian_id
        )
    )
    if student is None:
        raise NotFoundError(
            f"student_id {student_id} is not an enrolled student of guardian_id {guardian_id}."
        )
    return student
