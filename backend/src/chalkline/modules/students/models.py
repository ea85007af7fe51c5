from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.common.search import create_search_index
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class Student(TenantModel):
    __tablename__ = "students"
    __table_args__ = (
        # Together, these two constraints keep a student's stop on the student's route.
        ForeignKeyConstraint(["route_id", "stop_id"], ["stops.route_id", "stops.id"]),
        CheckConstraint("stop_id IS NULL OR route_id IS NOT NULL", name="stop_has_route"),
        UniqueConstraint(
            "school_id",
            "external_id",
            info=describe_violation("externalId", "Another student already has this ID."),
        ),
        Index(None, "school_id", "full_name", "id"),
        create_search_index("search_text"),
    )

    id: Mapped[PrimaryKey]
    full_name: Mapped[SortedText]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(full_name)", persisted=True)
    )
    external_id: Mapped[str | None]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    # The class before the last move. A sheet that was queued on a phone may still list the student.
    previous_class_id: Mapped[UUID | None]
    route_id: Mapped[UUID | None] = mapped_column(ForeignKey("routes.id"), index=True)
    stop_id: Mapped[UUID | None]
    transport_note: Mapped[str] = mapped_column(default="")
    is_active: Mapped[bool] = mapped_column(default=True)


class Guardian(TenantModel):
    __tablename__ = "guardians"
    __table_args__ = (
        UniqueConstraint(
            "school_id",
            "external_id",
            info=describe_violation(
                "guardians.externalId", "Another guardian already has this ID."
            ),
        ),
        Index(None, "school_id", "name", "id"),
        Index(None, "school_id", "lowercase_email"),
        create_search_index("search_text"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True)
    )
    email: Mapped[str | None]
    lowercase_email: Mapped[str | None] = mapped_column(
        Computed('lower(email COLLATE "und-x-icu")', persisted=True)
    )
    external_id: Mapped[str | None]


class StudentGuardian(TenantModel):
    __tablename__ = "student_guardians"

    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"), primary_key=True)
    guardian_id: Mapped[UUID] = mapped_column(
        ForeignKey("guardians.id"), primary_key=True, index=True
    )
