import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.clock import get_current_time
from chalkline.common.pagination import PageQuery, PageResponse
from chalkline.common.schemas import (
    ActionTime,
    CalendarDate,
    Latitude,
    Longitude,
    PathSchema,
    RequestSchema,
    Schema,
)
from chalkline.modules.bus_routes.schemas import StopResponse
from chalkline.modules.trips.models import TripDirection, TripEventKind, TripStatus

Speed = Annotated[float, Field(ge=0, le=1000, description="In metres per second.")]


class TripPath(PathSchema):
    trip_id: UUID


class TripQuery(PageQuery):
    date: CalendarDate


class StartTripRequest(RequestSchema):
    started_at: ActionTime = Field(default_factory=get_current_time)
    is_location_enabled: bool = True


class LocationStatusRequest(RequestSchema):
    is_location_enabled: bool


class BusPositionRequest(RequestSchema):
    trip_id: UUID
    lat: Latitude
    lng: Longitude
    speed: Speed | None = None
    at: ActionTime

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if self.lat == 0 and self.lng == 0:
            raise ValueError("lat and lng are both 0, which a receiver without a fix reports.")
        return self


class ReportDelayRequest(RequestSchema):
    minutes: int = Field(ge=5, le=120)
    at: ActionTime = Field(default_factory=get_current_time)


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
    is_location_enabled: bool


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
    contact_admin_id: UUID | None = Field(
        description="The admin to message from Route Today; null if there is no other admin."
    )


class RiderGuardianResponse(Schema):
    student_id: UUID
    guardian_id: UUID
    name: str


class TripGuardiansResponse(Schema):
    guardians: list[RiderGuardianResponse] = Field(description="Once per student, by name.")


class DelayReportResponse(Schema):
    guardian_count: int


class BusPositionResponse(Schema):
    trip_id: UUID
    lat: float
    lng: float
    speed: Speed | None
    at: dt.datetime


class RiderCounts(Schema):
    """The number of riders in each state."""

    boarded: int = 0
    dropped: int = 0
    absent: int = 0


class TripSummaryResponse(TripResponse):
    route_name: str
    started_by_name: str | None
    counts: RiderCounts
    position: BusPositionResponse | None = Field(
        description="Null unless the trip is active, has location enabled and has sent one."
    )


class TripPage(PageResponse[TripSummaryResponse]):
    pass


class TripHistoryEntry(Schema):
    kind: TripEventKind
    at: dt.datetime
    voided_at: dt.datetime | None
    full_name: str
    stop_name: str | None
    recorded_by: UUID
    recorded_by_name: str


class TripDetailsResponse(TripSummaryResponse):
    ended_by_name: str | None
    history: list[TripHistoryEntry] = Field(description="Every event, voided or not, by `at`.")


class TripChangeEvent(Schema):
    trip_id: UUID
    actor_id: UUID
