from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.clock import get_current_time
from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class ExamSchedule(TenantModel):
    """A file for a class. The file is this record's only attachment."""

    __tablename__ = "exam_schedules"
    __table_args__ = (Index(None, "school_id", "uploaded_at", "id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
