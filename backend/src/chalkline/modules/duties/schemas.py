import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import (
    CalendarDate,
    ClockTime,
    Name,
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
)


class DutyPath(PathSchema):
    duty_id: UUID


class DutyQuery(PageQuery):
    period: Literal["today", "upcoming", "past"] = Field(
        default="upcoming", description="`upcoming` includes today."
    )
    own_only: bool = Field(default=False, description="An officer always sees only their own.")


class DeleteDutyQuery(QuerySchema):
    includes_later_weeks: bool = False


class UpdateDutyRequest(RequestSchema):
    officer_id: UUID
    date: CalendarDate
    place: Name
    start_time: ClockTime = Field(alias="from")
    end_time: ClockTime = Field(alias="to")


class CreateDutiesRequest(UpdateDutyRequest):
    repeat_until: CalendarDate | None = Field(
        default=None, description="Repeats weekly up to this date."
    )


class SetDutyDoneRequest(RequestSchema):
    done: bool


class DutyResponse(Schema):
    id: UUID
    officer_id: UUID
    officer_name: str
    date: dt.date
    place: str
    start_time: str = Field(alias="from")
    end_time: str = Field(alias="to")
    done: bool
    series_id: UUID | None


class DutyPage(PageResponse[DutyResponse]):
    pass
