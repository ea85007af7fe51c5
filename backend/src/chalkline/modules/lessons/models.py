import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.subjects.models import create_subject_reference


class Lesson(TenantModel):
    __tablename__ = "lessons"
    __table_args__ = (*create_subject_reference(), Index(None, "class_id", "date"))

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    subject: Mapped[SortedText]
    title: Mapped[str]
    notes: Mapped[str]


class WeeklyPlanCell(TenantModel):
    """A non-empty cell. It stores a date, so it survives a change of the school's first weekday."""

    __tablename__ = "weekly_plan_cells"
    __table_args__ = (*create_subject_reference(), UniqueConstraint("class_id", "date", "subject"))

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    date: Mapped[dt.date]
    subject: Mapped[SortedText]
    text: Mapped[str]
