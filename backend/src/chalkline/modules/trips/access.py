from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import contains_eager

from chalkline.common.clock import convert_to_school_time
from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import ForbiddenError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.trips.models import Trip

SELECT_TRIP = (
    select(Trip)
    .join(Trip.route)
    .options(contains_eager(Trip.route))
    .where(Trip.id == bindparam("trip_id"))
)
LOCK_TRIP = SELECT_TRIP.with_for_update(of=Trip, key_share=True)
# `is_trip_driver` as a condition on `Trip` joined to `Route`, for the driver `user_id`.
IS_TRIP_DRIVER = or_(
    Route.driver_id == bindparam("user_id"),
    Trip.started_by == bindparam("user_id"),
    Trip.also_started_by == bindparam("user_id"),
)


def is_trip_driver(user: CurrentUser, trip: Trip) -> bool:
    """Return whether `user` drives the route of `trip` or started `trip`."""
    return user.has_role(Role.DRIVER) and user.id in trip.driver_ids


def assert_trip_driver(user: CurrentUser, trip: Trip, *, action: str) -> None:
    """Raise `ForbiddenError` unless `is_trip_driver`. `action` completes its message."""
    if not is_trip_driver(user, trip):
        raise ForbiddenError(f"Only this route’s driver can {action}.")


def get_readable_trip(user: CurrentUser, trip_id: UUID) -> Trip:
    return _authorize_trip(user, get_session().scalar(SELECT_TRIP, {"trip_id": trip_id}))


def lock_writable_trip(user: CurrentUser, trip_id: UUID) -> Trip:
    """Return the trip with its row locked, which serializes all writes to it."""
    return _authorize_trip(user, get_session().scalar(LOCK_TRIP, {"trip_id": trip_id}))


def lock_startable_trip(driver: CurrentUser, trip_id: UUID, *, started_at: datetime) -> Trip:
    """Like `lock_writable_trip`, for the trip's driver or the route's driver at `started_at`."""
    trip = get_session().scalar(LOCK_TRIP, {"trip_id": trip_id})
    if trip and _is_start_before_driver_change(driver, trip, started_at):
        return trip
    trip = _authorize_trip(driver, trip)
    assert_trip_driver(driver, trip, action="start it")
    return trip


def _is_start_before_driver_change(driver: CurrentUser, trip: Trip, started_at: datetime) -> bool:
    changed_at = trip.route.driver_changed_at
    return (
        trip.route.previous_driver_id == driver.id
        and changed_at is not None
        and (trip.started_at is None or trip.started_at >= changed_at)
        and started_at < changed_at
        and convert_to_school_time(started_at, driver.time_zone).date() == trip.date
    )


def _authorize_trip(user: CurrentUser, trip: Trip | None) -> Trip:
    if trip is None or not (user.has_role(Role.ADMIN) or is_trip_driver(user, trip)):
        raise NotFoundError
    return trip
