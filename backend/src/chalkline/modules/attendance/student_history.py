"""Reads individual students' attendance."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import or_, select

from chalkline.common.clock import get_school_date
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.attendance.models import ATTENDED_STATUSES, AttendanceRecord, AttendanceSheet
from chalkline.modules.attendance.schemas import (
    AttendanceCounts,
    StudentAttendanceResponse,
    StudentDayResponse,
    StudentTodayResponse,
)
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import Rider, Trip, TripEvent
from chalkline.modules.users.models import User


def get_student_attendance(student: Student, month_date: date) -> StudentAttendanceResponse:
    """Return totals over all class sheets, and the days in the month of `month_date`."""
    rows = get_session().execute(
        select(AttendanceSheet.date, AttendanceRecord.status)
        .join_from(AttendanceRecord, AttendanceSheet)
        .where(AttendanceRecord.student_id == student.id, AttendanceSheet.class_id.is_not(None))
        .order_by(AttendanceSheet.date, AttendanceRecord.taken_at)
    )
    # A student who changed class has two records on that date; the later one counts.
    statuses = dict(rows.all())
    counts = Counter(statuses.values())
    attended_count = sum(counts[status] for status in ATTENDED_STATUSES)
    return StudentAttendanceResponse(
        counts=AttendanceCounts.model_validate(counts),
        rate=attended_count * 100 // len(statuses) if statuses else None,
        days=[
            StudentDayResponse(date=day, status=status)
            for day, status in statuses.items()
            if day.replace(day=1) == month_date.replace(day=1)
        ],
    )


def get_student_day(student: Student, day: date) -> StudentTodayResponse:
    bus_events = fetch_rows(
        select(
            TripEvent.kind,
            TripEvent.at,
            Trip.direction,
            Route.name.label("route_name"),
            Stop.name.label("stop_name"),
            User.display_name.label("recorded_by_name"),
        )
        .join_from(TripEvent, Rider)
        .join(Trip, Trip.id == Rider.trip_id)
        .join(Route, Route.id == Trip.route_id)
        .join(User, User.id == TripEvent.recorded_by)
        .outerjoin(Stop, Stop.id == Rider.stop_id)
        .where(TripEvent.student_id == student.id, Trip.date == day, TripEvent.voided_at.is_(None))
        .order_by(TripEvent.at)
    )
    register_events = fetch_rows(
        select(
            AttendanceRecord.status,
            AttendanceRecord.taken_at.label("at"),
            AttendanceRecord.is_late_arrival,
            SchoolClass.name.label("class_name"),
            User.display_name.label("recorded_by_name"),
        )
        .join_from(AttendanceRecord, AttendanceSheet)
        .join(User, User.id == AttendanceRecord.taken_by)
        .outerjoin(SchoolClass, SchoolClass.id == AttendanceSheet.class_id)
        .where(AttendanceRecord.student_id == student.id, AttendanceSheet.date == day)
        .order_by(AttendanceRecord.taken_at)
    )
    return StudentTodayResponse.model_validate(
        {"bus_events": bus_events, "register_events": register_events}
    )


def list_absent_rider_ids(trip: Trip, time_zone: str) -> list[UUID]:
    """Return the riders of `trip` whose latest class record is ABSENT or EXCUSED."""
    # A driver may read only today's attendance.
    if trip.date != get_school_date(time_zone):
        return []

    is_rider = Student.id.in_(select(Rider.student_id).where(Rider.trip_id == trip.id))
    statement = (
        select(Student.id, AttendanceRecord.status)
        .join_from(AttendanceRecord, Student)
        .join(AttendanceSheet, AttendanceSheet.id == AttendanceRecord.sheet_id)
        .where(
            AttendanceSheet.date == trip.date,
            AttendanceSheet.class_id.is_not(None),
            or_(Student.route_id == trip.route_id, is_rider),
        )
        .order_by(AttendanceRecord.taken_at)
    )
    statuses = dict(get_session().execute(statement).all())
    return [
        student_id for student_id, status in statuses.items() if status not in ATTENDED_STATUSES
    ]
