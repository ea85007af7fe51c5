"""Reads trips for admins: Live Buses, the history and one trip's details."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import BusPosition, Rider, Trip, TripEvent, TripStatus
from chalkline.modules.trips.schemas import TripDetailsResponse, TripPage, TripResponse
from chalkline.modules.trips.transitions import RiderState, get_rider_state
from chalkline.modules.users.models import User

Position = aliased(BusPosition, name="position")
EndingUser = aliased(User)

SELECT_SUMMARIES = (
    select(
        *(getattr(Trip, name) for name in TripResponse.model_fields),
        Route.name.label("route_name"),
        User.display_name.label("started_by_name"),
        Position,
    )
    .join_from(Trip, Route)
    .outerjoin(User, User.id == Trip.started_by)
    .outerjoin(
        Position,
        and_(
            Position.trip_id == Trip.id, Trip.status == TripStatus.ACTIVE, Trip.is_location_enabled
        ),
    )
)
SELECT_DETAILS = (
    SELECT_SUMMARIES.add_columns(EndingUser.display_name.label("ended_by_name"))
    .outerjoin(EndingUser, EndingUser.id == Trip.ended_by)
    .where(Trip.id == bindparam("trip_id"))
)
SELECT_HISTORY = (
    select(
        TripEvent.kind,
        TripEvent.at,
        TripEvent.voided_at,
        TripEvent.recorded_by,
        User.display_name.label("recorded_by_name"),
        Student.full_name,
        Stop.name.label("stop_name"),
    )
    .join_from(TripEvent, Rider)
    .join(Student, Student.id == Rider.student_id)
    .join(User, User.id == TripEvent.recorded_by)
    .outerjoin(Stop, Stop.id == Rider.stop_id)
    .where(TripEvent.trip_id == bindparam("trip_id"))
    .order_by(TripEvent.at, Student.full_name)
)
RIDER_KINDS = (
    select(TripEvent.trip_id, func.array_agg(TripEvent.kind).label("kinds"))
    .where(TripEvent.trip_id.in_(bindparam("trip_ids")), TripEvent.voided_at.is_(None))
    .group_by(TripEvent.trip_id, TripEvent.student_id)
    .subquery()
)
COUNT_RIDERS_BY_KINDS = select(RIDER_KINDS.c.trip_id, RIDER_KINDS.c.kinds, func.count()).group_by(
    *RIDER_KINDS.c
)


def list_active_trips(query: PageQuery) -> TripPage:
    return _fetch_trip_page(query, Trip.status == TripStatus.ACTIVE)


def list_started_trips(query: PageQuery, trip_date: date) -> TripPage:
    return _fetch_trip_page(query, Trip.date == trip_date, Trip.status != TripStatus.PLANNED)


def get_trip_details(trip: Trip) -> TripDetailsResponse:
    parameters = {"trip_id": trip.id}
    [summary] = _add_rider_counts(fetch_rows(SELECT_DETAILS, parameters))
    history = fetch_rows(SELECT_HISTORY, parameters)
    return TripDetailsResponse.model_validate(summary | {"history": history})


def _fetch_trip_page(query: PageQuery, *conditions: ColumnElement[bool]) -> TripPage:
    statement = SELECT_SUMMARIES.where(*conditions)
    page = fetch_page(statement, query, [Trip.direction, Route.name, Trip.id])
    return TripPage.model_validate(
        {"items": _add_rider_counts(page.items), "next_cursor": page.next_cursor}
    )


def _add_rider_counts(summaries: Sequence[dict[str, Any]]) -> list[dict[str, Any]]:
    counts: defaultdict[UUID, Counter[RiderState]] = defaultdict(Counter)
    parameters = {"trip_ids": [summary["id"] for summary in summaries]}
    for trip_id, kinds, rider_count in get_session().execute(COUNT_RIDERS_BY_KINDS, parameters):
        counts[trip_id][get_rider_state(kinds)] += rider_count
    return [summary | {"counts": counts[summary["id"]]} for summary in summaries]
