from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class Student(TenantModel):
    __tablename__ = "students"
    __table_args__ = (
        # Together, these two constraints keep a student's stop on the student's route.
        ForeignKeyConstraint(["route_id", "stop_id"], ["stops.route_id", "stops.id"]),
        CheckConstraint("stop_id IS NULL OR route_id IS NOT NULL", name="stop_has_route"),
        UniqueConstraint("school_id", "external_id"),
        Index(None, "school_id", "full_name", "id"),
    )

    id: Mapped[PrimaryKey]
    full_name: Mapped[SortedText]
    external_id: Mapped[str | None]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    route_id: Mapped[UUID | None] = mapped_column(ForeignKey("routes.id"), index=True)
    stop_id: Mapped[UUID | None]
    transport_note: Mapped[str] = mapped_column(default="")
    is_active: Mapped[bool] = mapped_column(default=True)
