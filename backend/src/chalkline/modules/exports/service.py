"""Builds the tables of the exports. The first row of each is its header."""

from collections import Counter, defaultdict
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from chalkline.common.clock import convert_to_school_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.modules.attendance.models import AttendanceRecord, AttendanceSheet, AttendanceStatus
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.access import build_readable_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.exports.schemas import DateRangeQuery
from chalkline.modules.marks.listing import load_mark_sheet
from chalkline.modules.marks.rules import calculate_average
from chalkline.modules.students.models import Student
from chalkline.modules.trips.guardians import DIRECTION_NAMES
from chalkline.modules.trips.models import Rider, Trip, TripEvent
from chalkline.modules.users.models import User

MAX_RANGE = timedelta(days=366)
MAX_ATTENDANCE_RECORD_COUNT = 200_000
MAX_TRIP_EVENT_COUNT = 50_000
TRIP_EVENT_HEADINGS = [
    "Date",
    "Time",
    "Route",
    "Trip",
    "Student",
    "Student ID",
    "Stop",
    "Mark",
    "Marked by",
    "Undone",
    "Latitude",
    "Longitude",
]

TableRows = list[list[object]]


def build_attendance_table(user: CurrentUser, query: DateRangeQuery) -> TableRows:
    """Return one row per student and class, with totals and one column per date."""
    statement = (
        select(
            SchoolClass.name,
            Student.id,
            Student.full_name,
            Student.external_id,
            AttendanceSheet.date,
            AttendanceRecord.status,
        )
        .join_from(AttendanceRecord, Student)
        .join(AttendanceSheet, AttendanceSheet.id == AttendanceRecord.sheet_id)
        .join(SchoolClass, SchoolClass.id == AttendanceSheet.class_id)
        .where(
            AttendanceSheet.date.between(query.first_date, query.last_date),
            build_readable_condition(user, SchoolClass.id),
        )
    )
    _validate_size(query, statement, MAX_ATTENDANCE_RECORD_COUNT)

    students: defaultdict[tuple[str, UUID, str, str | None], dict[date, str]] = defaultdict(dict)
    records = get_session().execute(statement.order_by(SchoolClass.name, Student.full_name))
    for class_name, student_id, full_name, external_id, day, status in records:
        students[class_name, student_id, full_name, external_id][day] = status.capitalize()
    dates = sorted({day for statuses in students.values() for day in statuses})
    status_names = [status.capitalize() for status in AttendanceStatus]

    rows: TableRows = [["Student", "Student ID", "Class", *status_names, *dates]]
    for (class_name, _, full_name, external_id), statuses in students.items():
        counts = Counter(statuses.values())
        totals = [counts[name] for name in status_names]
        rows.append([full_name, external_id, class_name, *totals, *map(statuses.get, dates)])
    return rows


def build_marks_table(school_class: SchoolClass) -> TableRows:
    """Return one row per student, with the average and one column per assessment."""
    sheet = load_mark_sheet(school_class.id)
    columns = sorted(sheet.assessments, key=lambda column: column.subject)
    headings = [
        f"{column.subject}: {column.title} (of {float(column.max_score):g})" for column in columns
    ]
    rows: TableRows = [["Student", "Average (%)", *headings]]
    for index, student in enumerate(sheet.students):
        marks = [(column.scores[index], column.max_score) for column in columns]
        rows.append([student.full_name, calculate_average(marks), *(score for score, _ in marks)])
    return rows


def build_trip_event_table(user: CurrentUser, query: DateRangeQuery) -> TableRows:
    """Return one row per event, including the events that were undone."""
    statement = (
        select(
            TripEvent,
            Trip.direction,
            Route.name,
            Student.full_name,
            Student.external_id,
            Stop.name,
            User.display_name,
        )
        .join_from(TripEvent, Rider)
        .join(Trip, Trip.id == Rider.trip_id)
        .join(Route, Route.id == Trip.route_id)
        .join(Student, Student.id == Rider.student_id)
        .join(User, User.id == TripEvent.recorded_by)
        .outerjoin(Stop, Stop.id == Rider.stop_id)
        .where(Trip.date.between(query.first_date, query.last_date))
    )
    _validate_size(query, statement, MAX_TRIP_EVENT_COUNT)

    rows: TableRows = [[*TRIP_EVENT_HEADINGS]]
    for event, direction, route_name, *rider_cells, driver_name in get_session().execute(
        statement.order_by(TripEvent.at)
    ):
        local_time = convert_to_school_time(event.at, user.time_zone).replace(microsecond=0)
        direction_name = DIRECTION_NAMES[direction].capitalize()
        trip_cells = [local_time.date(), local_time.time(), route_name, direction_name]
        mark_cells = [event.kind.capitalize(), driver_name, "Yes" if event.voided_at else None]
        rows.append([*trip_cells, *rider_cells, *mark_cells, event.lat, event.lng])
    return rows


def _validate_size(
    query: DateRangeQuery, statement: Select[*tuple[Any, ...]], max_count: int
) -> None:
    if not query.first_date <= query.last_date <= query.first_date + MAX_RANGE:
        raise FieldError("lastDate", "Choose a last day in the year after the first day.")
    record_count = (
        get_session().execute(select(func.count()).select_from(statement.subquery())).scalar_one()
    )
    if record_count > max_count:
        raise FieldError(
            "lastDate", f"These days have more than {max_count:,} records. Choose fewer days."
        )
