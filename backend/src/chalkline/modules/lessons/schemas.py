import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.common.schemas import (
    CalendarDate,
    Name,
    PathSchema,
    RequestSchema,
    Schema,
    Weekday,
    constrain_text,
)
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse


class LessonPath(PathSchema):
    lesson_id: UUID


class LessonPlanPath(PathSchema):
    class_id: UUID
    week_start: CalendarDate = Field(description="The first of the plan's seven dates.")


class LessonRequest(RequestSchema):
    date: CalendarDate
    subject: Name
    title: Name
    notes: Annotated[str, constrain_text(max_length=10_000)]
    attachments: AttachmentReferences


class PlanCellRequest(RequestSchema):
    weekday: Weekday
    subject: Name
    text: Annotated[str, constrain_text(max_length=500)] = Field(
        description="An empty text clears the cell."
    )


class LessonSummaryResponse(Schema):
    id: UUID
    class_id: UUID
    teacher_id: UUID
    teacher_name: str
    date: dt.date
    subject: str
    title: str


class LessonResponse(LessonSummaryResponse):
    notes: str
    attachments: list[AttachmentResponse]


class PlanCellResponse(Schema):
    id: UUID
    class_id: UUID
    week_start: dt.date
    weekday: Weekday
    subject: str
    text: str


class LessonPlanResponse(Schema):
    lessons: list[LessonSummaryResponse] = Field(description="By date, then subject.")
    cells: list[PlanCellResponse]


class PlanCopyResponse(Schema):
    copied_count: int
