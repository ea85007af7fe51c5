from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.coursework.models import Coursework
from chalkline.modules.subjects.models import create_subject_reference


class QuestionType(StrEnum):
    MCQ = "mcq"
    SHORT = "short"


class ExamQuestion(TenantModel):
    __tablename__ = "exam_questions"

    id: Mapped[PrimaryKey]
    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    type: Mapped[QuestionType]
    text: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    correct_index: Mapped[int | None]
    points: Mapped[Decimal] = mapped_column(Numeric(7, 2))


class Exam(Coursework):
    __tablename__ = "exams"
    __table_args__ = (
        *create_subject_reference(),
        CheckConstraint("closes_at > opens_at", name="window_order"),
        Index(None, "school_id", "opens_at", "id"),
        Index(None, "class_id", "closes_at"),
        Index("ix_exams_unprocessed", "closes_at", postgresql_where=text("NOT is_close_processed")),
    )

    duration_min: Mapped[int]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    # These two summarize `questions`, so that a list does not load them.
    question_count: Mapped[int]
    total_points: Mapped[Decimal] = mapped_column(Numeric(7, 2))
    assessment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("assessments.id", ondelete="SET NULL"), index=True
    )
    is_close_processed: Mapped[bool] = mapped_column(default=False)

    questions: Mapped[list[ExamQuestion]] = relationship(
        order_by=ExamQuestion.order, cascade="all, delete-orphan", passive_deletes=True
    )


class ExamAttempt(TenantModel):
    """A student's only attempt at an exam. Its row lock guards its answers."""

    __tablename__ = "exam_attempts"
    __table_args__ = (UniqueConstraint("exam_id", "student_id"),)

    id: Mapped[PrimaryKey]
    exam_id: Mapped[UUID] = mapped_column(ForeignKey("exams.id"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), index=True)
    started_at: Mapped[datetime]
    # The deadline, or the time of the final save if the student finished before it.
    ends_at: Mapped[datetime]


class ExamAnswer(TenantModel):
    """An unanswered question has no row, and scores 0."""

    __tablename__ = "exam_answers"
    __table_args__ = (
        Index("ix_exam_answers_ungraded", "attempt_id", postgresql_where=text("score IS NULL")),
    )

    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("exam_attempts.id"), primary_key=True)
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("exam_questions.id"), primary_key=True, index=True
    )
    selected_index: Mapped[int | None]
    text: Mapped[str | None]
    # NULL while a short answer is not graded.
    score: Mapped[Decimal | None] = mapped_column(Numeric(7, 2))
