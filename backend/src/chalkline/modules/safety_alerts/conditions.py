"""Compares students' class records with their bus events."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Exists, Select, any_, bindparam, exists, func, or_, select, union_all

from chalkline.common.clock import get_current_time_zone
from chalkline.infra.database import get_session
from chalkline.modules.attendance.models import (
    ATTENDED_STATUSES,
    AttendanceRecord,
    AttendanceSheet,
    AttendanceStatus,
)
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.safety_alerts.models import SafetyAlert, SafetyAlertKind
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import (
    Rider,
    Trip,
    TripDirection,
    TripEvent,
    TripEventKind,
    TripStatus,
)


@dataclass(frozen=True)
class StudentDay:
    student_id: UUID
    full_name: str
    class_name: str
    status: AttendanceStatus
    taken_at: datetime
    boarded_am_route_name: str | None
    boarded_pm_route_name: str | None
    # Set if the student is marked absent for an afternoon bus, or that bus has left the school.
    departed_pm_route_name: str | None
    open_alert_kinds: list[str] | None


def _build_trip_event_condition(kind: TripEventKind) -> Exists:
    return exists().where(
        TripEvent.trip_id == Trip.id, TripEvent.kind == kind, TripEvent.voided_at.is_(None)
    )


def _build_rider_event_condition(kind: TripEventKind) -> Exists:
    return _build_trip_event_condition(kind).where(TripEvent.student_id == Rider.student_id)


def _select_route_name(direction: TripDirection) -> Select[str]:
    return (
        select(func.min(Route.name))
        .join_from(Rider, Trip)
        .join(Route, Route.id == Trip.route_id)
        .where(
            Rider.student_id == Student.id,
            Trip.school_id == bindparam("school_id"),
            Trip.date == bindparam("date"),
            Trip.direction == direction,
        )
    )


HAS_BOARDED = _build_rider_event_condition(TripEventKind.BOARDED)
HAS_DEPARTED = or_(
    Trip.status == TripStatus.ENDED,
    _build_rider_event_condition(TripEventKind.ABSENT),
    _build_trip_event_condition(TripEventKind.DROPPED),
)
# A student who joins a route after Start has no `Rider` row until their first event or the End.
SELECT_DEPARTED_ASSIGNED_ROUTE_NAME = (
    select(Route.name)
    .join_from(Trip, Route)
    .where(
        Student.is_active,
        Trip.route_id == Student.route_id,
        Trip.date == bindparam("date"),
        Trip.direction == TripDirection.PM,
        Trip.status == TripStatus.ACTIVE,
        _build_trip_event_condition(TripEventKind.DROPPED),
    )
)
SELECT_OPEN_ALERT_KINDS = select(func.array_agg(SafetyAlert.kind)).where(
    SafetyAlert.student_id == Student.id,
    SafetyAlert.date == bindparam("date"),
    SafetyAlert.resolved_at.is_(None),
)
SELECT_STUDENT_DAYS = (
    select(
        Student.id.label("student_id"),
        Student.full_name,
        SchoolClass.name.label("class_name"),
        AttendanceRecord.status,
        AttendanceRecord.taken_at,
        _select_route_name(TripDirection.AM).where(HAS_BOARDED).label("boarded_am_route_name"),
        _select_route_name(TripDirection.PM).where(HAS_BOARDED).label("boarded_pm_route_name"),
        func.coalesce(
            _select_route_name(TripDirection.PM).where(HAS_DEPARTED).scalar_subquery(),
            SELECT_DEPARTED_ASSIGNED_ROUTE_NAME.scalar_subquery(),
        ).label("departed_pm_route_name"),
        SELECT_OPEN_ALERT_KINDS.label("open_alert_kinds"),
    )
    .join_from(AttendanceRecord, Student)
    .join(AttendanceSheet, AttendanceSheet.id == AttendanceRecord.sheet_id)
    .join(SchoolClass, SchoolClass.id == AttendanceSheet.class_id)
    .where(
        AttendanceSheet.school_id == bindparam("school_id"),
        AttendanceSheet.date == bindparam("date"),
    )
    .order_by(AttendanceRecord.taken_at)
)
SELECT_BY_STUDENT_IDS = SELECT_STUDENT_DAYS.where(Student.id == any_(bindparam("student_ids")))
SELECT_BY_TRIP_ID = SELECT_STUDENT_DAYS.where(
    Student.id.in_(
        union_all(
            select(Rider.student_id).where(Rider.trip_id == bindparam("trip_id")),
            select(Student.id).where(Student.route_id == bindparam("route_id")).correlate(None),
        )
    )
)


def load_student_days(
    statement: Select[*tuple[Any, ...]], parameters: Mapping[str, object]
) -> list[StudentDay]:
    """Return the students who have a class record. Of two records on one date, the later counts."""
    # Every trip event runs this. `statement` names its school, so it skips the tenant hook.
    rows = get_session().connection().execute(statement, parameters)
    return list({row.student_id: StudentDay(**row._asdict()) for row in rows}.values())


def describe_alerts(day: StudentDay) -> dict[SafetyAlertKind, tuple[str, str]]:
    """Return the title and description of each alert that the records of `day` call for."""
    register_text = (
        f"in {day.class_name} at {day.taken_at.astimezone(get_current_time_zone()):%H:%M}"
    )
    alerts = {}
    if day.status is AttendanceStatus.ABSENT and day.boarded_am_route_name:
        alerts[SafetyAlertKind.NOT_IN_CLASS] = (
            f"{day.full_name} isn’t in class",
            f"Boarded {day.boarded_am_route_name}, then was marked absent {register_text}.",
        )
    if (
        day.status in ATTENDED_STATUSES
        and day.departed_pm_route_name
        and not day.boarded_pm_route_name
    ):
        alerts[SafetyAlertKind.NOT_ON_BUS] = (
            f"{day.full_name} isn’t on the bus home",
            f"Was {register_text}, but didn’t board {day.departed_pm_route_name}.",
        )
    return alerts
