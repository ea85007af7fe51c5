from typing import Annotated
from uuid import UUID

from pydantic import Field

from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    Latitude,
    Longitude,
    Name,
    PathSchema,
    RequestSchema,
    Schema,
    constrain_text,
)
from chalkline.modules.students.schemas import StudentIds, StudentSummaryResponse

MAX_STOP_COUNT = 100


class RoutePath(PathSchema):
    route_id: UUID


class StopPath(PathSchema):
    stop_id: UUID


class RouteRequest(RequestSchema):
    name: Name
    driver_id: UUID | None = None


class StopRequest(RequestSchema):
    name: Name
    lat: Latitude
    lng: Longitude
    notes: Annotated[str, constrain_text(max_length=500)] = ""


class StopOrderRequest(RequestSchema):
    stop_ids: list[UUID] = Field(
        max_length=MAX_STOP_COUNT, description="All of the route's stops, in morning order."
    )


class StopStudentsRequest(RequestSchema):
    added_student_ids: StudentIds = Field(default_factory=list)
    removed_student_ids: StudentIds = Field(default_factory=list)


class StopResponse(Schema):
    id: UUID
    route_id: UUID
    name: str
    lat: float
    lng: float
    order: int
    notes: str


class RouteSummaryResponse(Schema):
    id: UUID
    name: str
    driver_id: UUID | None = Field(description="Null unless an active driver is assigned.")
    driver_name: str | None
    stop_ids: list[UUID] = Field(description="In morning order.")
    student_count: int


class RoutePage(PageResponse[RouteSummaryResponse]):
    pass


class RouteResponse(RouteSummaryResponse):
    stops: list[StopResponse] = Field(description="In morning order.")
    students: list[StudentSummaryResponse] = Field(description="Active, in alphabetical order.")
