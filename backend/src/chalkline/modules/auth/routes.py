from chalkline.common.access_rules import allow_public
from chalkline.common.application import create_blueprint
from chalkline.common.clock import get_current_time
from chalkline.common.current_user import get_current_user
from chalkline.common.idempotency import skip_idempotency
from chalkline.modules.auth import service
from chalkline.modules.auth.access import allow_temporary_password, require_staff
from chalkline.modules.auth.schemas import (
    AccessTokenResponse,
    AccountResponse,
    ChangePasswordRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
)
from chalkline.modules.auth.tokens import ACCESS_TOKEN_LIFETIME_SECONDS, create_access_token
from chalkline.modules.schools.access import get_school
from chalkline.modules.schools.schemas import SchoolResponse
from chalkline.modules.users.access import get_user
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import UserResponse

blueprint = create_blueprint("auth")


@blueprint.post("/auth/sign-in", responses={200: SignInResponse})
@allow_public
def sign_in(body: SignInRequest) -> SignInResponse:
    user = service.verify_credentials(body)
    return _start_session(user)


@blueprint.post("/auth/refresh", responses={200: AccessTokenResponse})
@allow_public
def refresh_access_token(body: RefreshTokenRequest) -> AccessTokenResponse:
    auth_session = service.extend_auth_session(body.refresh_token)
    return AccessTokenResponse(
        access_token=create_access_token(auth_session.id),
        expires_in_seconds=ACCESS_TOKEN_LIFETIME_SECONDS,
    )


@blueprint.post("/auth/sign-out", responses={204: None})
@allow_public
def sign_out(body: RefreshTokenRequest) -> None:
    service.revoke_refresh_token(body.refresh_token)


@blueprint.get("/account", responses={200: AccountResponse})
@allow_temporary_password
def get_account() -> AccountResponse:
    return _serialize_account(get_user(get_current_user().id))


@blueprint.put("/account/tour-seen", responses={204: None})
@require_staff
def mark_tour_seen() -> None:
    get_user(get_current_user().id).tour_seen = True


@blueprint.put("/account/password", responses={200: SignInResponse})
@allow_temporary_password
@skip_idempotency
def change_password(body: ChangePasswordRequest) -> SignInResponse:
    """Set a new password, revoke all of the user's tokens and issue new ones to the caller."""
    user = get_user(get_current_user().id)
    service.change_password(user, body)
    return _start_session(user)


def _start_session(user: User) -> SignInResponse:
    auth_session, refresh_token = service.create_auth_session(user)
    return SignInResponse(
        access_token=create_access_token(auth_session.id),
        expires_in_seconds=ACCESS_TOKEN_LIFETIME_SECONDS,
        refresh_token=refresh_token,
        account=_serialize_account(user),
    )


def _serialize_account(user: User) -> AccountResponse:
    return AccountResponse(
        user=UserResponse.model_validate(user),
        school=SchoolResponse.model_validate(get_school(user.school_id)),
        server_time=get_current_time(),
    )
