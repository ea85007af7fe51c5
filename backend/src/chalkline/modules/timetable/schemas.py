import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import (
    ClockTime,
    Name,
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
    Weekday,
    constrain_text,
)


class SlotPath(PathSchema):
    slot_id: UUID


class SlotQuery(PageQuery):
    class_id: UUID | None = None
    teacher_id: UUID | None = None


class HolidayQuery(QuerySchema):
    year: int = Field(ge=1970, le=2200)


class SlotRequest(RequestSchema):
    class_id: UUID
    teacher_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    subject: Name = Field(description="A new name creates the subject.")
    weekday: Weekday
    start: ClockTime
    end: ClockTime
    room: Annotated[str, constrain_text(max_length=60)] = ""


class SlotResponse(Schema):
    id: UUID
    class_id: UUID
    class_name: str
    teacher_id: UUID
    teacher_name: str
    subject: str
    weekday: int
    start: ClockTime
    end: ClockTime
    room: str


class SlotPage(PageResponse[SlotResponse]):
    pass


class ClassNameResponse(Schema):
    id: UUID
    name: str
    homeroom_teacher_id: UUID


class ClassNamePage(PageResponse[ClassNameResponse]):
    pass


class HolidayResponse(Schema):
    date: dt.date
    name: str


class HolidayPage(PageResponse[HolidayResponse]):
    pass
