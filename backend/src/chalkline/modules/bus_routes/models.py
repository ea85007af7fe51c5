from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class Route(TenantModel):
    __tablename__ = "routes"
    __table_args__ = (Index(None, "school_id", "name"),)

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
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
