"""Changes routes and stops. Callers hold the set-up lock."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from chalkline.common.clock import get_current_time
from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.errors import ValidationError
from chalkline.common.schemas import DeletionResponse
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.access import list_route_stops
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.bus_routes.schemas import (
    MAX_STOP_COUNT,
    RouteRequest,
    StopRequest,
    StopStudentsRequest,
)
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.students.access import assert_no_students, get_assignable_students
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import Trip, TripStatus
from chalkline.modules.users.access import get_assignable_driver


def save_route(route: Route, request: RouteRequest, *, actor_id: UUID) -> None:
    """Save `route`, and notify its driver if `request` assigns a new one."""
    previous_driver_id = route.driver_id
    route.driver_id = get_assignable_driver(request.driver_id).id if request.driver_id else None
    if previous_driver_id and previous_driver_id != route.driver_id:
        route.previous_driver_id = previous_driver_id
        route.driver_changed_at = get_current_time()
    route.name = request.name
    get_session().add(route)
    get_session().flush()
    if route.driver_id and route.driver_id != previous_driver_id:
        send_notice(
            [route.driver_id],
            category=NoticeCategory.ROUTE,
            title="Route assigned",
            body=f"You now drive {route.name}.",
            deep_link=DeepLink("route", route.id),
            actor_id=actor_id,
        )


def delete_route(route: Route) -> DeletionResponse:
    """Delete a route without students. One with history stays, archived.

    A planned trip counts as history, because a phone may have started it offline.
    """
    _release_students(route.name, Student.route_id == route.id)
    active_trip_ids = select(Trip.id).where(
        Trip.route_id == route.id, Trip.status == TripStatus.ACTIVE
    )
    if get_session().scalar(active_trip_ids.limit(1)):
        raise ValidationError(
            f"{route.name} is on the road. End its trip first.", code="trip_active"
        )
    route.is_archived = True
    return DeletionResponse(is_archived=not delete_unless_referenced(route))


def create_stop(route: Route, request: StopRequest) -> Stop:
    """Add a stop at the end of the morning order of `route`."""
    stop_count = len(list_route_stops(route.id))
    if stop_count >= MAX_STOP_COUNT:
        raise ValidationError(
            f"A route can have up to {MAX_STOP_COUNT} stops.", code="too_many_stops"
        )
    stop = Stop(route_id=route.id, order=stop_count)
    update_stop(stop, request)
    get_session().add(stop)
    get_session().flush()
    return stop


def update_stop(stop: Stop, request: StopRequest) -> None:
    stop.name = request.name
    stop.lat = request.lat
    stop.lng = request.lng
    stop.notes = request.notes


def reorder_stops(route: Route, stop_ids: list[UUID]) -> None:
    stops = {stop.id: stop for stop in list_route_stops(route.id)}
    if sorted(stop_ids) != sorted(stops):
        raise ValidationError(
            "This route’s stops have changed. Go back and try again.", code="stops_changed"
        )
    _renumber_stops(stops[stop_id] for stop_id in stop_ids)


def delete_stop(stop: Stop) -> DeletionResponse:
    """Delete a stop without students. One with history stays, archived."""
    _release_students(stop.name, Student.stop_id == stop.id)
    stop.is_archived = True
    _renumber_stops(list_route_stops(stop.route_id))
    return DeletionResponse(is_archived=not delete_unless_referenced(stop))


def assign_students(stop: Stop, request: StopStudentsRequest) -> None:
    """Apply `request`. A removed student who has since moved to another stop is not changed."""
    removed_students = get_assignable_students(
        request.removed_student_ids, field="removedStudentIds"
    )
    added_students = get_assignable_students(request.added_student_ids, field="addedStudentIds")
    for student in removed_students:
        if student.stop_id == stop.id:
            student.route_id, student.stop_id = None, None
    for student in added_students:
        student.route_id, student.stop_id = stop.route_id, stop.id


def _release_students(record_name: str, condition: ColumnElement[bool]) -> None:
    """Take the withdrawn students who meet `condition` off the bus. Refuse if any is active."""
    assert_no_students(record_name, condition)
    get_session().execute(update(Student).where(condition).values(route_id=None, stop_id=None))


def _renumber_stops(stops: Iterable[Stop]) -> None:
    for index, stop in enumerate(stops):
        stop.order = index
