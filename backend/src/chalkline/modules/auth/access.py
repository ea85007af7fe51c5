"""Authentication of staff tokens, and the access rules built on it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from flask import request
from sqlalchemy import bindparam, select

from chalkline.common.access_rules import View, declare_access_rule
from chalkline.common.current_user import CurrentUser, Role, set_current_user
from chalkline.common.errors import ForbiddenError, UnauthorizedError
from chalkline.infra.database import get_session
from chalkline.modules.auth.models import AuthSession
from chalkline.modules.auth.tokens import decode_access_token
from chalkline.modules.schools.models import School
from chalkline.modules.users.models import User

# Every request runs this statement, so revocation and role changes apply at once.
SELECT_CURRENT_USER = (
    select(
        User.id,
        User.school_id,
        User.display_name,
        User.roles,
        User.must_change_password,
        School.time_zone,
        School.plan,
    )
    .join_from(AuthSession, User, User.id == AuthSession.user_id)
    .join(School, School.id == User.school_id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.is_active)
)


class PasswordChangeRequiredError(ForbiddenError):
    code = "password_change_required"
    message = "Choose a new password first."


def authenticate_user(auth_session_id: UUID) -> CurrentUser:
    """Set and return the current user. Raise `UnauthorizedError` if the session is revoked."""
    connection = get_session().connection()
    row = connection.execute(SELECT_CURRENT_USER, {"auth_session_id": auth_session_id}).first()
    if row is None:
        raise UnauthorizedError
    user = CurrentUser(**row._asdict())
    set_current_user(user)
    return user


def get_auth_session_id() -> UUID:
    """Return the session id in the request's access token, or raise `UnauthorizedError`."""
    authorization = request.authorization
    if authorization is None or authorization.token is None:
        raise UnauthorizedError
    return decode_access_token(authorization.token).auth_session_id


@dataclass(frozen=True)
class RoleRule:
    roles: tuple[Role, ...]
    allows_temporary_password: bool = False

    def authorize_request(self) -> UUID:
        user = authenticate_user(get_auth_session_id())
        if user.must_change_password and not self.allows_temporary_password:
            raise PasswordChangeRequiredError
        if not user.has_role(*self.roles):
            raise ForbiddenError
        return user.id


def require_roles(*roles: Role) -> Callable[[View], View]:
    """Allow users who have at least one of `roles`."""
    return declare_access_rule(RoleRule(roles))


def require_staff(view: View) -> View:
    """Allow every role."""
    return require_roles(*Role)(view)


def allow_temporary_password(view: View) -> View:
    """Allow every role, including users who have yet to replace a temporary password."""
    return declare_access_rule(RoleRule(tuple(Role), allows_temporary_password=True))(view)
