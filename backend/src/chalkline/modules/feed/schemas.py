import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from chalkline.common.schemas import QuerySchema, Schema
from chalkline.modules.attendance.models import AttendanceStatus
from chalkline.modules.chat.schemas import MessageResponse
from chalkline.modules.trips.models import TripDirection, TripEventKind


class MessageFeedEvent(Schema):
    """A staff member's message, or a system message in their name, to a guardian."""

    type: Literal["message"] = "message"
    guardian_id: UUID
    message: MessageResponse


class AbsenceFeedEvent(Schema):
    """A student was marked absent or excused, or such a mark became present or late."""

    type: Literal["absence", "absence_correction"]
    student_id: UUID
    date: dt.date
    class_id: UUID | None = Field(description="Null for the gate sheet.")
    status: AttendanceStatus


class BusFeedEvent(Schema):
    """A student was marked on a bus. A correction voids the event with its trip and event ids."""

    type: Literal["bus_event", "bus_event_correction"]
    trip_id: UUID
    event_id: UUID
    student_id: UUID
    kind: TripEventKind
    at: dt.datetime = Field(description="When the mark was made or, in a correction, undone.")
    route_name: str
    direction: TripDirection


FeedEvent = MessageFeedEvent | AbsenceFeedEvent | BusFeedEvent


class FeedQuery(QuerySchema):
    cursor: int = Field(default=0, ge=0, le=2**53, description="The previous `nextCursor`.")
    limit: int = Field(default=100, ge=1, le=200)


class FeedEntryResponse(Schema):
    sequence: int
    created_at: dt.datetime
    event: FeedEvent


class FeedPage(Schema):
    items: list[FeedEntryResponse]
    next_cursor: int = Field(description="Never null: the feed has no last page.")
