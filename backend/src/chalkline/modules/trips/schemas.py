import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.clock import get_current_time
from chalkline.common.schemas import (
    ActionTime,
    Latitude,
    Longitude,
    PathSchema,
    RequestSchema,
    Schema,
)
from chalkline.modules.bus_routes.schemas import StopResponse
from chalkline.modules.trips.models import TripDirection, TripEventKind, TripStatus


class TripPath(PathSchema):
    trip_id: UUID


class StartTripRequest(RequestSchema):
    started_at: ActionTime = Field(default_factory=get_current_time)


class EndTripRequest(RequestSchema):
    ended_at: ActionTime = Field(default_factory=get_current_time)


class ResumeTripRequest(RequestSchema):
    resumed_at: ActionTime = Field(default_factory=get_current_time)


class RecordTripEventRequest(RequestSchema):
    id: UUID
    student_id: UUID
    kind: TripEventKind
    at: ActionTime
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be numbers or both be null.")
        return self


class UndoTripEventRequest(RequestSchema):
    event_id: UUID
    at: ActionTime = Field(default_factory=get_current_time)


class TripResponse(Schema):
    id: UUID
    route_id: UUID
    date: dt.date
    direction: TripDirection
    status: TripStatus
    started_at: dt.datetime | None
    started_by: UUID | None
    ended_at: dt.datetime | None


class RiderResponse(Schema):
    student_id: UUID
    full_name: str
    class_name: str
    stop_id: UUID | None
    transport_note: str


class TripEventResponse(Schema):
    id: UUID
    student_id: UUID
    kind: TripEventKind
    at: dt.datetime


class RouteRosterResponse(Schema):
    route_id: UUID
    route_name: str
    stops: list[StopResponse] = Field(description="In morning order.")
    riders: list[RiderResponse] = Field(description="In alphabetical order.")


class TripRosterResponse(RouteRosterResponse):
    trip: TripResponse
    events: list[TripEventResponse] = Field(description="Events that are not voided.")


class TripChangeResponse(Schema):
    trip: TripResponse
    event: TripEventResponse | None = Field(
        description="The event that was recorded, repeated or voided; null if there is none."
    )


class DriverScheduleResponse(Schema):
    trips: list[TripResponse]
    routes: list[RouteRosterResponse] = Field(
        description="The routes of `trips`. A planned trip has its route's roster."
    )
