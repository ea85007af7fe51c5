import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from chalkline.common.clock import get_current_time
from chalkline.common.errors import FieldError, UnauthorizedError
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import disconnect_after_commit
from chalkline.infra.tenancy import set_tenant
from chalkline.modules.auth import passwords, rate_limit
from chalkline.modules.auth.models import AuthSession, SocketConnection
from chalkline.modules.auth.schemas import ChangePasswordRequest, SignInRequest
from chalkline.modules.auth.tokens import hash_secret
from chalkline.modules.schools.access import find_school_by_code
from chalkline.modules.schools.models import School
from chalkline.modules.users.access import find_user_by_username
from chalkline.modules.users.models import User

REFRESH_TOKEN_LIFETIME = timedelta(days=30)


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    message = "That username and password don’t match."


def verify_credentials(request: SignInRequest) -> User:
    """Return the active user that `request` identifies, or raise `InvalidCredentialsError`."""
    user = None
    if school := find_school_by_code(request.school_code):
        set_tenant(school.id)
        user = find_user_by_username(request.username)
    password_hash = user.password_hash if user else None

    rate_limit.record_attempt(request.school_code, request.username)
    if not passwords.verify_password(request.password, password_hash) or user is None:
        raise InvalidCredentialsError

    # A password reset may have committed while bcrypt ran.
    get_session().refresh(user, with_for_update={"read": True})
    if not user.is_active or user.password_hash != password_hash:
        raise InvalidCredentialsError
    rate_limit.clear_attempts(request.school_code, request.username)
    return user


def create_auth_session(user: User) -> tuple[AuthSession, str]:
    """Return a new session for `user` and its refresh token, of which only a hash is stored."""
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        school_id=user.school_id,
        user_id=user.id,
        refresh_token_hash=hash_secret(refresh_token),
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
    )
    get_session().add(auth_session)
    get_session().flush()
    return auth_session, refresh_token


def extend_auth_session(refresh_token: str) -> AuthSession:
    """Restart the lifetime of `refresh_token`.

    The token is not rotated: a lost response would otherwise sign a driver out mid-route.
    """
    now = get_current_time()
    auth_session = get_session().scalar(
        select(AuthSession)
        .join(User, User.id == AuthSession.user_id)
        .where(
            AuthSession.refresh_token_hash == hash_secret(refresh_token),
            AuthSession.expires_at > now,
            User.is_active,
        )
        .with_for_update(of=AuthSession, key_share=True)
    )
    if auth_session is None:
        raise UnauthorizedError
    auth_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return auth_session


def change_password(user: User, request: ChangePasswordRequest) -> None:
    """Set the password of `user` and revoke all of the user's sessions."""
    if not user.must_change_password:
        _verify_current_password(user, request.current_password or "")
    if passwords.verify_password(request.new_password, user.password_hash):
        raise FieldError("newPassword", "Choose a password that differs from your current one.")

    user.password_hash = passwords.hash_password(request.new_password)
    user.must_change_password = False
    revoke_user_sessions(user.id)


def reset_password(user: User) -> str:
    """Revoke the sessions of `user`, lift a sign-in block and return a temporary password."""
    temporary_password = passwords.generate_temporary_password()
    user.password_hash = passwords.hash_password(temporary_password)
    user.must_change_password = True
    revoke_user_sessions(user.id)
    rate_limit.clear_attempts(_get_school_code(user), user.username)
    return temporary_password


def revoke_refresh_token(refresh_token: str) -> None:
    _revoke_sessions(AuthSession.refresh_token_hash == hash_secret(refresh_token))


def revoke_user_sessions(user_id: UUID) -> None:
    _revoke_sessions(AuthSession.user_id == user_id)


def disconnect_user_sockets(*user_ids: UUID) -> None:
    """Close the sockets of `user_ids` after the commit, without signing the users out."""
    _disconnect_sockets(AuthSession.user_id.in_(user_ids))


def _verify_current_password(user: User, password: str) -> None:
    school_code = _get_school_code(user)
    rate_limit.record_attempt(school_code, user.username)
    if not passwords.verify_password(password, user.password_hash):
        raise FieldError("currentPassword", "That isn’t your current password.")
    rate_limit.clear_attempts(school_code, user.username)


def _revoke_sessions(condition: ColumnElement[bool]) -> None:
    _disconnect_sockets(condition)
    get_session().execute(delete(AuthSession).where(condition))


def _disconnect_sockets(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    disconnect_after_commit(get_session().scalars(socket_ids))


def _get_school_code(user: User) -> str:
    return get_session().get_one(School, user.school_id).code
