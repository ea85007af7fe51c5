"""Reads who rides a trip or a route. These hot paths select columns, not ORM objects."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select, union_all

from chalkline.infra.database import fetch_rows, fetch_unscoped_rows
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import Rider, Trip, TripEvent, TripEventKind, TripStatus
from chalkline.modules.trips.schemas import RiderResponse, RouteRosterResponse, TripRosterResponse
from chalkline.modules.trips.transitions import RiderState, get_rider_state

SELECT_STUDENTS = (
    select(
        Student.id.label("student_id"),
        Student.full_name,
        Student.transport_note,
        SchoolClass.name.label("class_name"),
    )
    .join_from(Student, SchoolClass)
    .order_by(Student.full_name, Student.id)
)
SELECT_STOPS = select(
    Stop.id, Stop.route_id, Stop.name, Stop.lat, Stop.lng, Stop.order, Stop.notes
).order_by(Stop.order)

# Students of route `route_id` who are not yet riders of trip `trip_id`.
SELECT_UNLISTED_STUDENTS = select(Student.id.label("student_id"), Student.stop_id).where(
    Student.route_id == bindparam("route_id"),
    Student.is_active,
    ~exists().where(Rider.trip_id == bindparam("trip_id"), Rider.student_id == Student.id),
)
TRIP_MEMBERS = union_all(
    select(Rider.student_id, Rider.stop_id).where(Rider.trip_id == bindparam("trip_id")),
    SELECT_UNLISTED_STUDENTS.where(bindparam("includes_unlisted_students")),
).subquery()

SELECT_TRIP_RIDERS = SELECT_STUDENTS.add_columns(TRIP_MEMBERS.c.stop_id).join(
    TRIP_MEMBERS, TRIP_MEMBERS.c.student_id == Student.id
)
# An archived stop stays on the trips that had a rider at it.
SELECT_TRIP_STOPS = SELECT_STOPS.where(
    Stop.route_id == bindparam("route_id"),
    or_(
        ~Stop.is_archived,
        exists().where(Rider.trip_id == bindparam("trip_id"), Rider.stop_id == Stop.id),
    ),
)
SELECT_TRIP_EVENTS = select(TripEvent.id, TripEvent.student_id, TripEvent.kind, TripEvent.at).where(
    TripEvent.trip_id == bindparam("trip_id"), TripEvent.voided_at.is_(None)
)


def create_roster_parameters(trip: Trip) -> dict[str, object]:
    """Return the bind parameters of `TRIP_MEMBERS` and of the `SELECT_TRIP_*` statements."""
    return {
        "trip_id": trip.id,
        "route_id": trip.route_id,
        "includes_unlisted_students": trip.status is not TripStatus.ENDED,
    }


def get_trip_roster(trip: Trip) -> TripRosterResponse:
    """Return the riders fixed at Start and, until `trip` ends, its route's other students."""
    parameters = create_roster_parameters(trip)
    return TripRosterResponse.model_validate(
        {
            "trip": trip,
            "route_id": trip.route_id,
            "route_name": trip.route.name,
            "stops": fetch_unscoped_rows(SELECT_TRIP_STOPS, parameters),
            "riders": fetch_unscoped_rows(SELECT_TRIP_RIDERS, parameters),
            "events": fetch_unscoped_rows(SELECT_TRIP_EVENTS, parameters),
        }
    )


def list_route_rosters(routes: Sequence[Route], *, driver_id: UUID) -> list[RouteRosterResponse]:
    """Return the rosters of `routes`, with riders only for those that `driver_id` drives."""
    driven_route_ids = [route.id for route in routes if route.driver_id == driver_id]
    route_ids = [route.id for route in routes]
    stops = fetch_rows(SELECT_STOPS.where(Stop.route_id.in_(route_ids), ~Stop.is_archived))
    students = fetch_rows(
        SELECT_STUDENTS.add_columns(Student.route_id, Student.stop_id).where(
            Student.route_id.in_(driven_route_ids), Student.is_active
        )
    )
    return [
        RouteRosterResponse.model_validate(
            {
                "route_id": route.id,
                "route_name": route.name,
                "stops": [stop for stop in stops if stop["route_id"] == route.id],
                "riders": [student for student in students if student["route_id"] == route.id],
            }
        )
        for route in routes
    ]


def list_riders_by_state(trip: Trip, *states: RiderState) -> list[RiderResponse]:
    """Return the riders whose state is one of `states`, in alphabetical order."""
    roster = get_trip_roster(trip)
    kinds_by_student_id: defaultdict[UUID, list[TripEventKind]] = defaultdict(list)
    for event in roster.events:
        kinds_by_student_id[event.student_id].append(event.kind)
    return [
        rider
        for rider in roster.riders
        if get_rider_state(kinds_by_student_id[rider.student_id]) in states
    ]
