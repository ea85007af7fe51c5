from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class Route(TenantModel):
    __tablename__ = "routes"
    __table_args__ = (
        Index(None, "school_id", "name"),
        Index(
            "uq_routes_current_name",
            "school_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("NOT is_archived"),
            info=describe_violation("name", "There is already a route with this name."),
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Who drove until `driver_changed_at`, and may still have a Start queued on their phone.
    previous_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    driver_changed_at: Mapped[datetime | None]
    is_archived: Mapped[bool] = mapped_column(default=False)


class Stop(TenantModel):
    __tablename__ = "stops"
    __table_args__ = (UniqueConstraint("route_id", "id"),)

    id: Mapped[PrimaryKey]
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # Zero-based index in the morning direction.
    order: Mapped[int]
    notes: Mapped[str] = mapped_column(default="")
    is_archived: Mapped[bool] = mapped_column(default=False, server_default="false")
