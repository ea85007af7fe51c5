import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class AttendanceStatus(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"
    LATE = "late"
    EXCUSED = "excused"


ATTENDED_STATUSES = (AttendanceStatus.PRESENT, AttendanceStatus.LATE)


class SheetStatus(StrEnum):
    NOT_TAKEN = "not_taken"
    SUBMITTED = "submitted"
    REOPENED = "reopened"


class AttendanceSheet(TenantModel):
    """Created by the first submission or late arrival. A sheet without a row is NOT_TAKEN."""

    __tablename__ = "attendance_sheets"
    __table_args__ = (
        UniqueConstraint("school_id", "date", "class_id", postgresql_nulls_not_distinct=True),
    )

    id: Mapped[PrimaryKey]
    # NULL for the gate sheet.
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"))
    date: Mapped[dt.date]
    status: Mapped[SheetStatus] = mapped_column(default=SheetStatus.NOT_TAKEN)
    # These describe the latest submission, and survive reopening.
    submitted_at: Mapped[dt.datetime | None]
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class AttendanceRecord(TenantModel):
    __tablename__ = "attendance_records"

    sheet_id: Mapped[UUID] = mapped_column(ForeignKey("attendance_sheets.id"), primary_key=True)
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id"), primary_key=True, index=True
    )
    status: Mapped[AttendanceStatus]
    taken_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    taken_at: Mapped[dt.datetime]
    # True if "Record late arrival" made the record; `taken_at` is then the time of arrival.
    is_late_arrival: Mapped[bool] = mapped_column(default=False)


class AttendanceDay(TenantModel):
    """A date for which a user submitted a sheet, even if someone else later resubmitted it."""

    __tablename__ = "attendance_days"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
