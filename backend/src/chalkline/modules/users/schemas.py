import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.common.current_user import Role
from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import Name, PathSchema, RequestSchema, Schema, remove_duplicates
from chalkline.common.search import SearchQuery


def normalize_username(username: str) -> str:
    return unicodedata.normalize("NFC", username.strip().lower())


Username = Annotated[Name, AfterValidator(normalize_username)]


class UserPath(PathSchema):
    user_id: UUID


class UserQuery(SearchQuery):
    is_active: bool = True


class CreateUserRequest(RequestSchema):
    username: Username
    display_name: Name
    roles: Annotated[
        list[Role], Field(min_length=1, max_length=len(Role)), AfterValidator(remove_duplicates)
    ]


class UpdateUserRequest(CreateUserRequest):
    pass


class UserStatusRequest(RequestSchema):
    is_active: bool


class UserResponse(Schema):
    id: UUID
    school_id: UUID
    username: str
    display_name: str
    roles: list[Role]
    is_active: bool
    must_change_password: bool
    tour_seen: bool


class UserPage(PageResponse[UserResponse]):
    pass


class CredentialsResponse(Schema):
    user: UserResponse
    temporary_password: str = Field(description="Returned once; only its hash is stored.")


class StaffMemberResponse(Schema):
    id: UUID
    display_name: str
    roles: list[Role]


class StaffPage(PageResponse[StaffMemberResponse]):
    pass
