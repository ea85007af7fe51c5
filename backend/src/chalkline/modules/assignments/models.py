from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.coursework.models import Coursework
from chalkline.modules.subjects.models import create_subject_reference


class Assignment(Coursework):
    __tablename__ = "assignments"
    __table_args__ = (
        *create_subject_reference(),
        Index(None, "school_id", "due_at", "id"),
        Index(None, "class_id", "due_at"),
    )

    body: Mapped[str]
    due_at: Mapped[datetime]


class Submission(TenantModel):
    """A student's latest work for an assignment."""

    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("assignment_id", "student_id"),)

    id: Mapped[PrimaryKey]
    assignment_id: Mapped[UUID] = mapped_column(ForeignKey("assignments.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), index=True)
    text: Mapped[str]
    submitted_at: Mapped[datetime]
