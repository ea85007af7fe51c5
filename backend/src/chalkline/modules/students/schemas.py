import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import Name, PathSchema, RequestSchema, Schema, constrain_text
from chalkline.common.search import SearchQuery

MAX_GUARDIAN_COUNT = 10
MAX_BULK_STUDENT_COUNT = 500
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")


def _validate_email(email: str) -> str:
    if not EMAIL_PATTERN.fullmatch(email):
        raise ValueError("Enter an email address such as name@example.org.")
    return email


Email = Annotated[str, constrain_text(max_length=254), AfterValidator(_validate_email)]
ExternalId = Annotated[str, constrain_text(min_length=1, max_length=64)]
StudentIds = Annotated[list[UUID], Field(max_length=MAX_BULK_STUDENT_COUNT)]


class StudentPath(PathSchema):
    student_id: UUID


class StudentQuery(SearchQuery):
    class_id: UUID | None = None
    is_active: bool = True


class GuardianRequest(RequestSchema):
    id: UUID | None = Field(default=None, description="An existing guardian to link and update.")
    name: Name
    email: Email | None = None
    external_id: ExternalId | None = None


class StudentRequest(RequestSchema):
    full_name: Name
    class_id: UUID
    external_id: ExternalId | None = None
    route_id: UUID | None = None
    stop_id: UUID | None = None
    transport_note: Annotated[str, constrain_text(max_length=300)] = ""
    guardians: list[GuardianRequest] = Field(
        default_factory=list,
        max_length=MAX_GUARDIAN_COUNT,
        description="Replaces the student's guardians.",
    )


class StudentStatusRequest(RequestSchema):
    is_active: bool


class MoveStudentsRequest(RequestSchema):
    student_ids: StudentIds = Field(min_length=1)
    class_id: UUID


class GuardianResponse(Schema):
    id: UUID
    name: str
    email: str | None = Field(default=None, description="Null unless the caller is an admin.")
    external_id: str | None = Field(default=None, description="Null unless the caller is an admin.")


class GuardianMatchResponse(GuardianResponse):
    student_names: list[str]


class GuardianPage(PageResponse[GuardianMatchResponse]):
    pass


class StudentSummaryResponse(Schema):
    id: UUID
    full_name: str
    class_id: UUID
    class_name: str
    route_id: UUID | None
    route_name: str | None
    stop_id: UUID | None
    stop_name: str | None
    is_active: bool


class StudentPage(PageResponse[StudentSummaryResponse]):
    pass


class StudentResponse(StudentSummaryResponse):
    external_id: str | None
    transport_note: str
    guardians: list[GuardianResponse]
    guardian_chat_ids: list[UUID]
    is_teaching: bool = Field(
        description="Whether the caller teaches the student's class or is an admin."
    )
