from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import PathSchema, RequestSchema, Schema, SchoolTimestamp
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse


class ExamSchedulePath(PathSchema):
    schedule_id: UUID


class ExamScheduleQuery(PageQuery):
    class_id: UUID | None = Field(default=None, description="Defaults to the caller's classes.")


class CreateExamSchedulesRequest(RequestSchema):
    class_id: UUID
    attachments: AttachmentReferences = Field(min_length=1, description="One per schedule.")


class ExamScheduleResponse(Schema):
    id: UUID
    class_id: UUID
    class_name: str
    uploader_id: UUID
    uploader_name: str
    uploaded_at: SchoolTimestamp
    file_name: str
    file_url: str
    attachment: AttachmentResponse = Field(description="The same file, with its type and size.")


class ExamSchedulePage(PageResponse[ExamScheduleResponse]):
    pass
