from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    PathSchema,
    RequestSchema,
    Schema,
    SchoolTimestamp,
    constrain_text,
)
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse
from chalkline.modules.coursework.schemas import CourseworkRequest, CourseworkResponse
from chalkline.modules.integration.schemas import GuardianStudentPath

LongText = Annotated[str, constrain_text(max_length=10_000)]


class AssignmentPath(PathSchema):
    assignment_id: UUID


class StudentAssignmentPath(GuardianStudentPath):
    assignment_id: UUID


class AssignmentRequest(CourseworkRequest):
    body: LongText
    due_at: SchoolTimestamp
    attachments: AttachmentReferences


class SubmissionRequest(RequestSchema):
    text: LongText = ""
    attachments: AttachmentReferences = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.text and not self.attachments:
            raise ValueError("text and attachments cannot both be empty.")
        return self


class SubmissionResponse(Schema):
    text: str
    attachments: list[AttachmentResponse]
    submitted_at: SchoolTimestamp
    is_late: bool = Field(description="Whether `submittedAt` is after the current `dueAt`.")


class AssignmentStudentResponse(Schema):
    id: UUID
    full_name: str
    submission: SubmissionResponse | None


class AssignmentSummaryResponse(CourseworkResponse):
    due_at: SchoolTimestamp
    submission_count: int
    missing_count: int = Field(description="The class's active students without a submission.")


class AssignmentPage(PageResponse[AssignmentSummaryResponse]):
    pass


class AssignmentContent(CourseworkResponse):
    body: str
    due_at: SchoolTimestamp
    attachments: list[AttachmentResponse]


class AssignmentResponse(AssignmentContent):
    students: list[AssignmentStudentResponse] = Field(
        description="The roster and any former student with a submission, in alphabetical order."
    )


class StudentAssignmentResponse(AssignmentContent):
    submission: SubmissionResponse | None


class StudentAssignmentPage(PageResponse[StudentAssignmentResponse]):
    pass
