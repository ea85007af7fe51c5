"""Submits, reopens and amends sheets."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import convert_to_school_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.attendance.late_rule import validate_late_students
from chalkline.modules.attendance.models import (
    AttendanceDay,
    AttendanceRecord,
    AttendanceSheet,
    AttendanceStatus,
    SheetStatus,
)
from chalkline.modules.attendance.schemas import SubmitAttendanceRequest
from chalkline.modules.students.models import Student
from chalkline.modules.users.access import OFFICE_ROLES
from chalkline.modules.users.models import User

StudentRow = Row[UUID, str, UUID, UUID | None]

INSERT_RECORD = insert(AttendanceRecord)
UPSERT_RECORD = INSERT_RECORD.on_conflict_do_update(
    index_elements=[AttendanceRecord.sheet_id, AttendanceRecord.student_id],
    set_={
        name: INSERT_RECORD.excluded[name]
        for name in ["status", "taken_by", "taken_at", "is_late_arrival"]
    },
)


@dataclass(frozen=True)
class StatusChange:
    sheet: AttendanceSheet
    student_id: UUID
    previous_status: AttendanceStatus | None
    status: AttendanceStatus


def lock_sheet(user: CurrentUser, class_id: UUID | None, sheet_date: date) -> AttendanceSheet:
    """Return the sheet with its row locked, creating it as NOT_TAKEN if it is missing."""
    session = get_session()
    key = {"school_id": user.school_id, "class_id": class_id, "date": sheet_date}
    session.execute(insert(AttendanceSheet).values(key).on_conflict_do_nothing())
    return session.scalars(
        select(AttendanceSheet).filter_by(**key).with_for_update(key_share=True)
    ).one()


def submit_sheet(
    sheet: AttendanceSheet, user: CurrentUser, request: SubmitAttendanceRequest
) -> list[StatusChange]:
    """Store one record per student of `request`.

    The students are those whom the phone listed: one who has since moved is recorded, and one who
    has since joined is not assumed to be present.
    """
    session = get_session()
    statuses = {record.student_id: record.status for record in request.records}
    previous_records = {
        record.student_id: record
        for record in session.scalars(select(AttendanceRecord).filter_by(sheet_id=sheet.id))
    }
    _validate_sheet_is_open(sheet, user, request.taken_at)
    students = _load_students(request)
    if not user.has_role(*OFFICE_ROLES):
        new_students = [student for student in students if student.id not in previous_records]
        _validate_class_membership(sheet, new_students)
    late_students = [
        (student.full_name, student.class_id)
        for student in students
        if statuses[student.id] is AttendanceStatus.LATE
    ]
    validate_late_students(late_students, sheet.date, request.taken_at)
    if sheet.status is SheetStatus.REOPENED and not statuses.keys() <= previous_records.keys():
        raise FieldError("records", "A reopened register keeps the students it was taken with.")

    new_statuses = {
        student_id: status
        for student_id, status in statuses.items()
        if _replaces_record(sheet, previous_records.get(student_id), status, request.taken_at)
    }
    changes = [
        StatusChange(sheet, student_id, _get_status(previous_records.get(student_id)), status)
        for student_id, status in new_statuses.items()
    ]
    _store_changes(changes, user, request.taken_at, is_late_arrival=False)

    sheet.status = SheetStatus.SUBMITTED
    sheet.submitted_at = request.taken_at
    sheet.submitted_by = user.id
    day = {"school_id": user.school_id, "user_id": user.id, "date": sheet.date}
    session.execute(insert(AttendanceDay).values(day).on_conflict_do_nothing())
    return changes


def reopen_sheet(sheet: AttendanceSheet) -> None:
    if sheet.status is not SheetStatus.SUBMITTED:
        raise ValidationError("This register is already open.", code="sheet_not_submitted")
    sheet.status = SheetStatus.REOPENED


def record_late_arrival(
    student: Student, user: CurrentUser, arrival_date: date, arrived_at: datetime
) -> list[StatusChange]:
    """Amend the class and gate records of `student` to Late, submitted or not."""
    validate_late_students([(student.full_name, student.class_id)], arrival_date, arrived_at)
    changes = []
    for class_id in [student.class_id, None]:
        sheet = lock_sheet(user, class_id, arrival_date)
        record = get_session().get(
            AttendanceRecord, {"sheet_id": sheet.id, "student_id": student.id}
        )
        changes.append(StatusChange(sheet, student.id, _get_status(record), AttendanceStatus.LATE))
    _store_changes(changes, user, arrived_at, is_late_arrival=True)
    return changes


def _validate_sheet_is_open(sheet: AttendanceSheet, user: CurrentUser, taken_at: datetime) -> None:
    if sheet.status is SheetStatus.SUBMITTED:
        submitter = get_session().get_one(User, sheet.submitted_by)
        raise ValidationError(
            f"{submitter.display_name} has already submitted this register.",
            code="already_submitted",
        )
    taken_date = convert_to_school_time(taken_at, user.time_zone).date()
    if sheet.status is SheetStatus.NOT_TAKEN and taken_date != sheet.date:
        raise ValidationError("A register can only be taken on its own day.", code="wrong_date")


def _load_students(request: SubmitAttendanceRequest) -> Sequence[StudentRow]:
    statement = select(Student.id, Student.full_name, Student.class_id, Student.previous_class_id)
    is_listed = build_any_condition(Student.id, (record.student_id for record in request.records))
    students = get_session().execute(statement.where(is_listed)).all()
    if len(students) != len(request.records):
        raise FieldError("records", "records must name students of this school, each once.")
    return students


def _validate_class_membership(sheet: AttendanceSheet, students: Sequence[StudentRow]) -> None:
    for student in students:
        if sheet.class_id not in {student.class_id, student.previous_class_id}:
            raise FieldError("records", "This register lists a student of another class.")


def _replaces_record(
    sheet: AttendanceSheet,
    record: AttendanceRecord | None,
    status: AttendanceStatus,
    taken_at: datetime,
) -> bool:
    if record is None:
        return True
    if record.status is status:
        return False
    if not record.is_late_arrival:
        return True
    # Present is the default, so on a first submission it only means that the phone had not yet
    # heard of the late arrival.
    is_deliberate = status is not AttendanceStatus.PRESENT or sheet.status is SheetStatus.REOPENED
    return is_deliberate and taken_at > record.taken_at


def _get_status(record: AttendanceRecord | None) -> AttendanceStatus | None:
    return record.status if record else None


def _store_changes(
    changes: list[StatusChange], user: CurrentUser, taken_at: datetime, *, is_late_arrival: bool
) -> None:
    rows = [
        {
            "school_id": user.school_id,
            "sheet_id": change.sheet.id,
            "student_id": change.student_id,
            "status": change.status,
            "taken_by": user.id,
            "taken_at": taken_at,
            "is_late_arrival": is_late_arrival,
        }
        for change in changes
    ]
    if rows:
        get_session().connection().execute(UPSERT_RECORD, rows)
