from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from chalkline.common.schemas import NO_NUL_PATTERN, Name, RequestSchema, Schema
from chalkline.modules.auth.passwords import MAX_PASSWORD_BYTES
from chalkline.modules.schools.schemas import SchoolResponse
from chalkline.modules.users.schemas import Username, UserResponse


def _validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError("This password is too long. Use a shorter one.")
    return password


Secret = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[Secret, Field(min_length=8), AfterValidator(_validate_password_size)]


class SignInRequest(RequestSchema):
    school_code: Name
    username: Username
    password: Secret


class RefreshTokenRequest(RequestSchema):
    refresh_token: Secret


class ChangePasswordRequest(RequestSchema):
    current_password: Secret | None = Field(
        default=None, description="Required unless the current password is temporary."
    )
    new_password: NewPassword


class SocketHandshake(Schema):
    token: str


class AccountResponse(Schema):
    user: UserResponse
    school: SchoolResponse
    server_time: datetime


class AccessTokenResponse(Schema):
    access_token: str
    expires_in_seconds: int


class SignInResponse(AccessTokenResponse):
    refresh_token: str
    account: AccountResponse
