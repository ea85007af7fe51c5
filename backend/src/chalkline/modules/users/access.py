from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from chalkline.common.current_user import Role
from chalkline.common.errors import FieldError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import normalize_username

TEACHING_ROLES = (Role.TEACHER, Role.ADMIN)
# These roles reach every student of the school, and take or amend any attendance.
OFFICE_ROLES = (Role.OFFICER, Role.ADMIN)


def get_user(user_id: UUID) -> User:
    user = get_session().get(User, user_id)
    if user is None:
        raise NotFoundError
    return user


def find_user_by_username(username: str) -> User | None:
    """Return the current tenant's user with `username`, ignoring case and outer spaces."""
    return get_session().scalar(select(User).where(User.username == normalize_username(username)))


def build_active_role_condition(*roles: Role) -> ColumnElement[bool]:
    """Return the condition that a user is active and has at least one of `roles`."""
    return and_(User.is_active, User.roles.overlap(list(roles)))


def get_assignable_teacher(user_id: UUID, *, field: str) -> User:
    """Return the active teacher or admin in the request field `field`."""
    teacher = find_active_user(user_id, *TEACHING_ROLES)
    if teacher is None:
        raise FieldError(field, "Choose an active teacher or administrator.")
    return teacher


def get_assignable_driver(user_id: UUID) -> User:
    """Return the active driver in the request field `driverId`."""
    driver = find_active_user(user_id, Role.DRIVER)
    if driver is None:
        raise FieldError("driverId", "Choose an active driver.")
    return driver


def find_active_user(user_id: UUID, *roles: Role) -> User | None:
    """Return the user with `user_id` if they are active and have at least one of `roles`."""
    return get_session().scalar(
        select(User).where(User.id == user_id, build_active_role_condition(*roles))
    )
