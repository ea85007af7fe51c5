from datetime import datetime
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import PathSchema, Schema
from chalkline.modules.chat.schemas import MessageContent

# The URL rules of `GuardianPath` and `GuardianStudentPath`.
GUARDIAN_RULE = "/integration/guardians/<uuid:guardian_id>"
GUARDIAN_STUDENT_RULE = f"{GUARDIAN_RULE}/students/<uuid:student_id>"


class GuardianPath(PathSchema):
    guardian_id: UUID


class GuardianStudentPath(GuardianPath):
    student_id: UUID


class GuardianAttachmentPath(GuardianPath):
    attachment_id: UUID


class IntegrationKeyResponse(Schema):
    suffix: str
    created_at: datetime


class IntegrationStatusResponse(Schema):
    key: IntegrationKeyResponse | None


class IntegrationSecretResponse(Schema):
    secret: str = Field(description="Returned once; only its hash is stored.")


class LinkedStudentResponse(Schema):
    id: UUID
    full_name: str
    external_id: str | None
    class_id: UUID
    class_name: str


class LinkedGuardianResponse(Schema):
    id: UUID
    name: str
    email: str | None
    external_id: str | None
    students: list[LinkedStudentResponse]


class LinkedGuardianPage(PageResponse[LinkedGuardianResponse]):
    pass


class GuardianMessageRequest(MessageContent):
    staff_id: UUID = Field(description="A contact of one of the guardian's students.")
