from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.modules.coursework.models import Coursework
from chalkline.modules.subjects.models import create_subject_reference


class OnlineClass(Coursework):
    __tablename__ = "online_classes"
    __table_args__ = (
        *create_subject_reference(),
        Index(None, "school_id", "starts_at", "id"),
        Index(None, "class_id", "ends_at"),
        Index(
            "ix_online_classes_unprocessed",
            "starts_at",
            postgresql_where=text("NOT is_start_processed"),
        ),
    )

    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    # `starts_at` plus `duration_min`, stored so that it can be indexed.
    ends_at: Mapped[datetime]
    meeting_url: Mapped[str]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    is_start_processed: Mapped[bool] = mapped_column(default=False)
