import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.bus_routes.models import Route


class TripDirection(StrEnum):
    AM = "am"
    PM = "pm"


class TripStatus(StrEnum):
    PLANNED = "planned"
    ACTIVE = "active"
    ENDED = "ended"


class TripEventKind(StrEnum):
    """Members are in the only order in which a rider's events can occur."""

    ABSENT = "absent"
    BOARDED = "boarded"
    DROPPED = "dropped"


class Trip(TenantModel):
    __tablename__ = "trips"
    __table_args__ = (
        UniqueConstraint("route_id", "date", "direction"),
        Index(None, "school_id", "date"),
        Index("ix_trips_active", "school_id", postgresql_where=text("status = 'active'")),
    )

    id: Mapped[PrimaryKey]
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id"))
    date: Mapped[dt.date]
    direction: Mapped[TripDirection]
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.PLANNED)
    started_at: Mapped[dt.datetime | None]
    started_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The route's previous driver, if their queued Start arrived after that of `started_by`.
    also_started_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ended_at: Mapped[dt.datetime | None]
    ended_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_location_enabled: Mapped[bool] = mapped_column(default=True, server_default="true")
    # When the trip was last reactivated or had location enabled again.
    tracking_resumed_at: Mapped[dt.datetime | None]
    is_timeout_notice_sent: Mapped[bool] = mapped_column(default=False, server_default="false")
    is_overrun_notice_sent: Mapped[bool] = mapped_column(default=False, server_default="false")

    route: Mapped[Route] = relationship(lazy="raise")

    @property
    def driver_ids(self) -> set[UUID]:
        return set(filter(None, [self.route.driver_id, self.started_by, self.also_started_by]))


class BusPosition(TenantModel):
    """A trip's newest position. Updating it does not wait for the trip's row lock."""

    __tablename__ = "bus_positions"

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # In metres per second; NULL if unknown.
    speed: Mapped[float | None]
    at: Mapped[dt.datetime]


class Rider(TenantModel):
    """A student's membership of a started trip, which later route changes do not affect."""

    __tablename__ = "riders"

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), primary_key=True)
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id"), primary_key=True, index=True
    )
    stop_id: Mapped[UUID | None] = mapped_column(ForeignKey("stops.id"), index=True)


class TripEvent(TenantModel):
    __tablename__ = "trip_events"
    __table_args__ = (
        ForeignKeyConstraint(["trip_id", "student_id"], ["riders.trip_id", "riders.student_id"]),
        Index(
            "uq_trip_events_effective_kind",
            "trip_id",
            "student_id",
            "kind",
            unique=True,
            postgresql_where=text("voided_at IS NULL"),
        ),
    )

    # The phone generates `id`, so it is unique only within its trip.
    trip_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    student_id: Mapped[UUID]
    kind: Mapped[TripEventKind]
    at: Mapped[dt.datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    recorded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set by Undo. An event is effective while this is NULL.
    voided_at: Mapped[dt.datetime | None]
