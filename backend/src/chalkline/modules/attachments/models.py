from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.clock import get_current_time
from chalkline.infra.tenancy import TenantModel


class Attachment(TenantModel):
    """An uploaded file. It belongs to at most one record, of any table."""

    __tablename__ = "attachments"
    __table_args__ = (
        # The client generates `id`, so it is unique only within its school.
        PrimaryKeyConstraint("school_id", "id"),
        Index(
            "ix_attachments_unattached", "created_at", postgresql_where=text("record_id IS NULL")
        ),
    )

    id: Mapped[UUID]
    # The id of a user or of a guardian.
    uploader_id: Mapped[UUID]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    file_name: Mapped[str]
    # These three are set for raster images only.
    thumbnail_file_name: Mapped[str | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    record_table: Mapped[str | None]
    record_id: Mapped[UUID | None] = mapped_column(index=True)
    order: Mapped[int] = mapped_column(default=0)
    description: Mapped[str | None]
