from datetime import time
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, literal_column
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.subjects.models import create_subject_reference

# PostgreSQL has no range of times, so both bounds are put on one arbitrary date.
TIME_RANGE_SQL = """tsrange(DATE '2000-01-01' + start, DATE '2000-01-01' + "end")"""


def _create_overlap_constraint(column_name: str, message: str) -> ExcludeConstraint:
    constraint = ExcludeConstraint(
        (column_name, "="),
        ("weekday", "="),
        (literal_column(TIME_RANGE_SQL), "&&"),
        name=f"ex_timetable_slots_{column_name}",
    )
    constraint.info.update(describe_violation("start", message))
    return constraint


class TimetableSlot(TenantModel):
    """A weekly lesson in the half-open interval [start, end). An archived class has no slots."""

    __tablename__ = "timetable_slots"
    __table_args__ = (
        *create_subject_reference(),
        CheckConstraint("weekday BETWEEN 1 AND 7", name="weekday_range"),
        CheckConstraint('"end" > start', name="end_after_start"),
        _create_overlap_constraint("class_id", "This class already has a lesson at this time."),
        _create_overlap_constraint("teacher_id", "This teacher already has a lesson at this time."),
    )

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id", ondelete="CASCADE"), index=True)
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    subject: Mapped[SortedText]
    # ISO weekday (1 = Monday).
    weekday: Mapped[int] = mapped_column(SmallInteger)
    start: Mapped[time]
    end: Mapped[time]
    room: Mapped[str] = mapped_column(default="")
