from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, sql
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class Approval(StrEnum):
    NONE = "none"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Reminder(TenantModel):
    __tablename__ = "reminders"
    __table_args__ = (
        CheckConstraint("(approval = 'none') = (approver_id IS NULL)", "approver"),
        CheckConstraint("(approval = 'rejected') = (reject_reason IS NOT NULL)", "reject_reason"),
        CheckConstraint(
            "(approval IN ('approved', 'rejected')) = (decided_at IS NOT NULL)", "decided_at"
        ),
        Index(None, "owner_id", "done_at", "due_at"),
        Index(None, "approver_id", "decided_at", "due_at"),
        Index(
            "ix_reminders_awaiting_notice",
            "due_at",
            postgresql_where=sql.text("NOT is_due_notice_sent AND done_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    due_at: Mapped[datetime]
    done_at: Mapped[datetime | None]
    is_due_notice_sent: Mapped[bool] = mapped_column(default=False)
    # Each edit increments it. A decision names the version that the approver read.
    version: Mapped[int] = mapped_column(default=1)
    approval: Mapped[Approval] = mapped_column(default=Approval.NONE)
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
