import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.common.current_user import Role
from chalkline.common.schemas import Name, RequestSchema, Schema


def normalize_username(username: str) -> str:
    return unicodedata.normalize("NFC", username.strip().lower())


Username = Annotated[Name, AfterValidator(normalize_username)]


class CreateUserRequest(RequestSchema):
    username: Username
    display_name: Name
    roles: list[Role] = Field(min_length=1, max_length=len(Role))


class UserResponse(Schema):
    id: UUID
    school_id: UUID
    username: str
    display_name: str
    roles: list[Role]
    is_active: bool
    must_change_password: bool
    tour_seen: bool
