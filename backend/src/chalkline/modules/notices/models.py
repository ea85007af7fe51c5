from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class NoticeCategory(StrEnum):
    CHAT = "chat"
    ROUTE = "route"
    APPROVALS = "approvals"
    REMINDERS = "reminders"
    ACADEMIC = "academic"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notice(TenantModel):
    """One row of a user's in-app list. The table is also the push outbox."""

    __tablename__ = "notices"
    __table_args__ = (
        UniqueConstraint("user_id", "collapse_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notices_unread", "user_id", postgresql_where=text("NOT is_read")),
        Index("ix_notices_outbox", "push_at", postgresql_where=text("push_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[NoticeCategory]
    title: Mapped[str]
    body: Mapped[str]
    deep_link: Mapped[str]
    url: Mapped[str | None]
    collapse_key: Mapped[str | None]
    created_at: Mapped[datetime]
    is_read: Mapped[bool] = mapped_column(default=False)
    # The time of the next push attempt, or NULL if there is none.
    push_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)


class NoticePreferences(TenantModel):
    """A user's `notifPrefs`. A user without a row has the defaults."""

    __tablename__ = "notice_preferences"
    __table_args__ = (CheckConstraint("(quiet_from IS NULL) = (quiet_to IS NULL)", "quiet_hours"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    chat: Mapped[bool]
    route: Mapped[bool]
    approvals: Mapped[bool]
    reminders: Mapped[bool]
    academic: Mapped[bool]
    quiet_from: Mapped[str | None]
    quiet_to: Mapped[str | None]


class PushDevice(TenantModel):
    """A phone's APNs or FCM token. Revoking its session deletes it, which stops its pushes."""

    __tablename__ = "push_devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
