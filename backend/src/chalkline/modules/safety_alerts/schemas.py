import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import PathSchema, RequestSchema, Schema, constrain_text
from chalkline.modules.safety_alerts.models import SafetyAlertKind


class SafetyAlertPath(PathSchema):
    alert_id: UUID


class SafetyAlertQuery(PageQuery):
    student_id: UUID | None = Field(
        default=None,
        description="Lists one student's alerts, with those that staff resolved today.",
    )


class ResolveSafetyAlertRequest(RequestSchema):
    note: Annotated[str, constrain_text(min_length=1, max_length=500)]


class SafetyAlertResponse(Schema):
    id: UUID
    student_id: UUID
    date: dt.date
    kind: SafetyAlertKind
    title: str
    description: str
    raised_at: dt.datetime
    resolved_at: dt.datetime | None
    resolution_note: str | None


class SafetyAlertPage(PageResponse[SafetyAlertResponse]):
    pass


class SafetyAlertEvent(Schema):
    student_ids: list[UUID] = Field(description="The students whose alerts changed.")
