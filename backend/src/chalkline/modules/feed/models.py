from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.tenancy import TenantModel


class FeedCounter(TenantModel):
    """Its row lock makes a school's entries commit in sequence order, so a cursor skips none."""

    __tablename__ = "feed_counters"
    __table_args__ = (PrimaryKeyConstraint("school_id"),)

    last_sequence: Mapped[int] = mapped_column(BigInteger)


class FeedEntry(TenantModel):
    __tablename__ = "feed_entries"
    __table_args__ = (PrimaryKeyConstraint("school_id", "sequence"),)

    sequence: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    # A serialized `FeedEvent`.
    event: Mapped[dict[str, Any]] = mapped_column(JSONB)
