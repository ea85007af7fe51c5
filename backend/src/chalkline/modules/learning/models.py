from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.common.clock import get_current_time
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class QuizQuestion(TypedDict):
    text: str
    options: list[str]
    correct_index: int


class BadgeCode(StrEnum):
    FIRST_COURSE = "first_course"
    FIVE_COURSES = "five_courses"
    ATTENDANCE_30_DAYS = "attendance_30_days"


class CourseLesson(TenantModel):
    __tablename__ = "course_lessons"

    id: Mapped[PrimaryKey]
    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]


class Course(TenantModel):
    __tablename__ = "courses"
    __table_args__ = (Index(None, "school_id", "title", "id"),)

    id: Mapped[PrimaryKey]
    title: Mapped[SortedText]
    description: Mapped[str]
    # A percentage.
    pass_score: Mapped[int]
    questions: Mapped[list[QuizQuestion]] = mapped_column(JSONB)
    # Incremented when `questions` changes, so that answers to an older quiz are refused.
    quiz_version: Mapped[int] = mapped_column(default=1)
    is_published: Mapped[bool]
    # Staff are notified only at the first publication.
    first_published_at: Mapped[datetime | None]
    # The admin who first published the course, until staff have been notified.
    pending_announcer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)

    lessons: Mapped[list[CourseLesson]] = relationship(
        order_by=CourseLesson.order, cascade="all, delete-orphan", passive_deletes=True
    )


class CourseProgress(TenantModel):
    __tablename__ = "course_progress"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # May hold the ids of lessons that have since been removed.
    completed_lesson_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The best score so far, as a percentage.
    quiz_score: Mapped[float | None]
    completed_at: Mapped[datetime | None]


class Certificate(TenantModel):
    __tablename__ = "certificates"
    __table_args__ = (UniqueConstraint("user_id", "course_id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # NULL for a certificate that an admin awarded for an achievement.
    course_id: Mapped[UUID | None] = mapped_column(ForeignKey("courses.id"))
    title: Mapped[str]
    serial: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime]


class Badge(TenantModel):
    __tablename__ = "badges"
    __table_args__ = (UniqueConstraint("user_id", "code"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code: Mapped[BadgeCode]
    awarded_at: Mapped[datetime] = mapped_column(default=get_current_time)
