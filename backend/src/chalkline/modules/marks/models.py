from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.clock import get_current_time
from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.subjects.models import create_subject_reference


class Assessment(TenantModel):
    """A column of a class's mark sheet. Its row lock guards its marks and its `max_score`."""

    __tablename__ = "assessments"
    __table_args__ = (
        PrimaryKeyConstraint("id", info=describe_violation("id", "id is already in use.")),
        *create_subject_reference(),
        CheckConstraint("max_score > 0", name="max_score_positive"),
    )

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    subject: Mapped[SortedText]
    title: Mapped[str]
    max_score: Mapped[Decimal] = mapped_column(Numeric(7, 2))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Mark(TenantModel):
    """A student's score. A null `score` and a missing row both mean not graded."""

    __tablename__ = "marks"
    __table_args__ = (CheckConstraint("score >= 0", name="score_not_negative"),)

    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id"), primary_key=True, index=True
    )
    score: Mapped[Decimal | None] = mapped_column(Numeric(7, 2))
