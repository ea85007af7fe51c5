from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import (
    PathSchema,
    RequestSchema,
    Schema,
    SchoolTimestamp,
    constrain_text,
)
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse
from chalkline.modules.reminders.models import Approval


class ReminderPath(PathSchema):
    reminder_id: UUID


class ReminderQuery(PageQuery):
    status: Literal["open", "upcoming", "done"] = Field(
        default="open", description="`upcoming` is the open reminders that are not yet due."
    )


class ApprovalQuery(PageQuery):
    status: Literal["pending", "decided"] = "pending"


class SaveReminderRequest(RequestSchema):
    text: Annotated[str, constrain_text(min_length=1, max_length=1000)]
    due_at: SchoolTimestamp
    images: AttachmentReferences
    needs_approval: bool
    approver_id: UUID | None = Field(default=None, description="Required with `needsApproval`.")


class SetReminderDoneRequest(RequestSchema):
    is_done: bool


class DecisionRequest(RequestSchema):
    version: int = Field(description="The `version` of the reminder that the approver read.")


class RejectReminderRequest(DecisionRequest):
    reason: Annotated[str, constrain_text(min_length=1, max_length=500)]


class ReminderResponse(Schema):
    id: UUID
    owner_id: UUID
    owner_name: str
    text: str
    due_at: SchoolTimestamp
    notify_at: datetime | None = Field(
        description="When the caller's phone shows it. Null if done, rejected or silenced."
    )
    done_at: datetime | None
    images: list[AttachmentResponse]
    version: int
    needs_approval: bool
    approval: Approval
    approver_id: UUID | None
    approver_name: str | None
    decided_at: datetime | None
    reject_reason: str | None


class ReminderPage(PageResponse[ReminderResponse]):
    pass


class ApproverResponse(Schema):
    id: UUID
    display_name: str


class ApproverPage(PageResponse[ApproverResponse]):
    pass


class ReminderChangedEvent(Schema):
    reminder_id: UUID
