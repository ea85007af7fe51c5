from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.errors import ValidationError
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.pagination import PageQuery
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth import service as auth_service
from chalkline.modules.auth.access import require_roles, require_staff
from chalkline.modules.users import access, listing, service
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import (
    CreateUserRequest,
    CredentialsResponse,
    StaffPage,
    UpdateUserRequest,
    UserPage,
    UserPath,
    UserQuery,
    UserResponse,
    UserStatusRequest,
)

blueprint = create_blueprint("users")


@blueprint.get("/staff", responses={200: StaffPage})
@require_staff
def list_staff(query: PageQuery) -> StaffPage:
    """List the names and roles of the school's active users."""
    return listing.list_staff(query)


@blueprint.get("/users", responses={200: UserPage})
@require_roles(Role.ADMIN)
def list_users(query: UserQuery) -> UserPage:
    return listing.list_users(query)


@blueprint.get("/users/<uuid:user_id>", responses={200: UserResponse})
@require_roles(Role.ADMIN)
def get_user(path: UserPath) -> UserResponse:
    return UserResponse.model_validate(access.get_user(path.user_id))


@blueprint.post("/users", responses={200: CredentialsResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
def create_user(body: CreateUserRequest) -> CredentialsResponse:
    return _issue_credentials(service.create_user(body))


@blueprint.put("/users/<uuid:user_id>", responses={200: UserResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_user(path: UserPath, body: UpdateUserRequest) -> UserResponse:
    """Update a user. A role change closes their sockets, which reconnect with the new roles."""
    user = access.get_user(path.user_id)
    previous_roles = set(user.roles)
    service.update_user(user, body)
    if set(user.roles) != previous_roles:
        auth_service.disconnect_user_sockets(user.id)
    return UserResponse.model_validate(user)


@blueprint.put("/users/<uuid:user_id>/status", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def set_user_status(path: UserPath, body: UserStatusRequest) -> None:
    """Deactivate a user, which signs them out everywhere, or reactivate them."""
    user = access.get_user(path.user_id)
    service.set_user_status(user, is_active=body.is_active)
    if not user.is_active:
        auth_service.revoke_user_sessions(user.id)


@blueprint.post("/users/<uuid:user_id>/password-reset", responses={200: CredentialsResponse})
@require_roles(Role.ADMIN)
@skip_idempotency
def reset_user_password(path: UserPath) -> CredentialsResponse:
    # A reset would sign the caller out before they could read the temporary password.
    if path.user_id == get_current_user().id:
        raise ValidationError("Change your own password in Account.", code="own_password_reset")
    return _issue_credentials(access.get_user(path.user_id))


def _issue_credentials(user: User) -> CredentialsResponse:
    temporary_password = auth_service.reset_password(user)
    return CredentialsResponse(
        user=UserResponse.model_validate(user), temporary_password=temporary_password
    )
