from sqlalchemy import select

from chalkline.common.current_user import Role
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.modules.users.access import build_active_role_condition
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import CreateUserRequest, UpdateUserRequest


def create_user(request: CreateUserRequest) -> User:
    """Create a user without a password in the current tenant."""
    user = User(username=request.username, display_name=request.display_name, roles=request.roles)
    get_session().add(user)
    get_session().flush()
    return user


def update_user(user: User, request: UpdateUserRequest) -> None:
    """Apply `request`. The caller holds the set-up lock."""
    if Role.ADMIN not in request.roles:
        _assert_not_last_admin(user, field="roles")
    user.username = request.username
    user.display_name = request.display_name
    user.roles = request.roles


def set_user_status(user: User, *, is_active: bool) -> None:
    """Deactivate or reactivate `user`. The caller holds the set-up lock."""
    if not is_active:
        _assert_not_last_admin(user, field="isActive")
    user.is_active = is_active


def _assert_not_last_admin(user: User, *, field: str) -> None:
    admin_ids = get_session().scalars(
        select(User.id).where(build_active_role_condition(Role.ADMIN))
    )
    if list(admin_ids) == [user.id]:
        raise FieldError(field, "A school needs an administrator. Add another one first.")
