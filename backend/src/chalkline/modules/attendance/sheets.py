"""Reads the roster, one sheet, and a date's overview."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, or_, select

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import build_any_condition, fetch_rows, get_session
from chalkline.modules.attendance.access import can_submit_class
from chalkline.modules.attendance.late_rule import load_first_starts
from chalkline.modules.attendance.models import (
    AttendanceRecord,
    AttendanceSheet,
    AttendanceStatus,
    SheetStatus,
)
from chalkline.modules.attendance.schemas import (
    GATE,
    AttendanceClassResponse,
    AttendanceOverviewResponse,
    AttendanceRosterResponse,
    AttendanceSheetResponse,
)
from chalkline.modules.classes.access import build_readable_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import Rider, Trip, TripDirection, TripEvent, TripEventKind
from chalkline.modules.users.access import OFFICE_ROLES
from chalkline.modules.users.models import User

MISSING_SHEET = {
    "id": None,
    "status": SheetStatus.NOT_TAKEN,
    "submitted_at": None,
    "submitted_by_name": None,
}
GATE_NAME = "Gate"
# With EXISTS, the planner hashes every student of the school instead of reading one per class.
HAS_STUDENTS = (
    select(Student.id)
    .where(Student.class_id == SchoolClass.id, Student.is_active)
    .limit(1)
    .scalar_subquery()
    .is_not(None)
)
SELECT_SHEETS = select(
    AttendanceSheet.id,
    AttendanceSheet.class_id,
    AttendanceSheet.status,
    AttendanceSheet.submitted_at,
    User.display_name.label("submitted_by_name"),
).outerjoin_from(AttendanceSheet, User, User.id == AttendanceSheet.submitted_by)
SELECT_RECORDS = (
    select(
        AttendanceRecord.student_id,
        Student.full_name,
        func.coalesce(AttendanceSheet.class_id, Student.class_id).label("class_id"),
        AttendanceRecord.status,
        case((AttendanceRecord.is_late_arrival, AttendanceRecord.taken_at)).label("arrived_at"),
    )
    .join_from(AttendanceRecord, Student)
    .join(AttendanceSheet, AttendanceSheet.id == AttendanceRecord.sheet_id)
    .order_by(Student.full_name, Student.id)
)


def get_roster(user: CurrentUser) -> AttendanceRosterResponse:
    """Return what a phone needs to take the attendance of any date without a connection."""
    classes = get_session().scalars(_select_classes(user).where(~SchoolClass.is_archived)).all()
    first_starts = load_first_starts(school_class.id for school_class in classes)
    students = fetch_rows(
        select(Student.id.label("student_id"), Student.full_name, Student.class_id)
        .where(Student.is_active, build_readable_condition(user, Student.class_id))
        .order_by(Student.full_name, Student.id)
    )
    class_responses = [
        AttendanceClassResponse(
            id=school_class.id,
            name=school_class.name,
            can_submit=can_submit_class(user, school_class),
            first_starts=[first_starts.get((school_class.id, weekday)) for weekday in range(1, 8)],
        )
        for school_class in classes
    ]
    return AttendanceRosterResponse.model_validate(
        {"classes": class_responses, "students": students}
    )


def get_sheet(school_class: SchoolClass | None, sheet_date: date) -> AttendanceSheetResponse:
    class_id = school_class.id if school_class else None
    rows = fetch_rows(
        SELECT_SHEETS.where(
            AttendanceSheet.date == sheet_date, AttendanceSheet.class_id == class_id
        )
    )
    name = school_class.name if school_class else GATE_NAME
    sheet = _describe_sheet(class_id, name, rows[0] if rows else None)
    records = fetch_rows(SELECT_RECORDS.where(AttendanceSheet.id == sheet["id"])) if rows else []
    return AttendanceSheetResponse.model_validate(
        {**sheet, "records": records, "bus_hints": _list_bus_hints(class_id, sheet_date)}
    )


def get_overview(user: CurrentUser, sheet_date: date) -> AttendanceOverviewResponse:
    rows = {
        row["class_id"]: row
        for row in fetch_rows(SELECT_SHEETS.where(AttendanceSheet.date == sheet_date))
    }
    has_sheet = build_any_condition(SchoolClass.id, rows)
    classes = get_session().execute(
        _select_classes(user)
        .with_only_columns(SchoolClass.id, SchoolClass.name)
        .where(or_(has_sheet, HAS_STUDENTS))
    )
    class_sheets = [
        _describe_sheet(class_id, name, rows.get(class_id)) for class_id, name in classes
    ]
    has_gate = bool(class_sheets) and user.has_role(*OFFICE_ROLES)
    gate_sheet = _describe_sheet(None, GATE_NAME, rows.get(None))
    sheets = [gate_sheet, *class_sheets] if has_gate else class_sheets

    counts = _count_records([sheet["id"] for sheet in sheets if sheet["id"]])
    class_sheet_ids = [sheet["id"] for sheet in class_sheets if sheet["id"]]
    exceptions = fetch_rows(
        SELECT_RECORDS.where(
            build_any_condition(AttendanceRecord.sheet_id, class_sheet_ids),
            AttendanceRecord.status != AttendanceStatus.PRESENT,
        )
    )
    summaries = [{**sheet, "counts": counts[sheet["id"]]} for sheet in sheets]
    return AttendanceOverviewResponse.model_validate(
        {"sheets": summaries, "exceptions": exceptions}
    )


def _select_classes(user: CurrentUser) -> Select[SchoolClass]:
    is_readable = build_readable_condition(user, SchoolClass.id)
    return select(SchoolClass).where(is_readable).order_by(SchoolClass.name)


def _describe_sheet(class_id: UUID | None, name: str, row: dict[str, Any] | None) -> dict[str, Any]:
    return {**(row or MISSING_SHEET), "class_id": class_id or GATE, "name": name}


def _count_records(sheet_ids: list[UUID]) -> defaultdict[UUID, dict[str, int]]:
    rows = get_session().execute(
        select(AttendanceRecord.sheet_id, AttendanceRecord.status, func.count())
        .where(build_any_condition(AttendanceRecord.sheet_id, sheet_ids))
        .group_by(AttendanceRecord.sheet_id, AttendanceRecord.status)
    )
    counts: defaultdict[UUID, dict[str, int]] = defaultdict(dict)
    for sheet_id, status, count in rows:
        counts[sheet_id][status] = count
    return counts


def _list_bus_hints(class_id: UUID | None, sheet_date: date) -> list[dict[str, Any]]:
    statement = (
        select(
            TripEvent.student_id,
            func.bool_or(TripEvent.kind == TripEventKind.BOARDED).label("has_boarded"),
        )
        .join_from(TripEvent, Rider)
        .join(Trip, Trip.id == Rider.trip_id)
        .where(
            Trip.date == sheet_date,
            Trip.direction == TripDirection.AM,
            TripEvent.voided_at.is_(None),
        )
        .group_by(TripEvent.student_id)
    )
    if class_id:
        # With a subquery instead of ids, the planner scans the events of the whole school.
        student_ids = get_session().scalars(select(Student.id).filter_by(class_id=class_id))
        statement = statement.where(Rider.student_id.in_(list(student_ids)))
    return fetch_rows(statement)
