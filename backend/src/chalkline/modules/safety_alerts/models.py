import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class SafetyAlertKind(StrEnum):
    NOT_IN_CLASS = "not_in_class"
    NOT_ON_BUS = "not_on_bus"


class SafetyAlert(TenantModel):
    __tablename__ = "safety_alerts"
    __table_args__ = (
        UniqueConstraint("student_id", "date", "kind"),
        Index("ix_safety_alerts_open", "school_id", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    date: Mapped[dt.date]
    kind: Mapped[SafetyAlertKind]
    title: Mapped[str]
    description: Mapped[str]
    raised_at: Mapped[dt.datetime]
    resolved_at: Mapped[dt.datetime | None]
    # NULL if corrected records, not a user, resolved the alert.
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolution_note: Mapped[str | None]
