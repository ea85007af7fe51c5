"""A driver's upcoming trips, created ahead so that the phone has their ids offline."""

from datetime import date, timedelta
from itertools import product

from sqlalchemy import and_, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from chalkline.common.clock import get_school_date
from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.trips.models import Trip, TripDirection, TripStatus

SCHEDULE_DAY_COUNT = 7


def list_driver_trips(driver: CurrentUser) -> list[Trip]:
    """Return the trips of `driver` from today on, and earlier ones that are still active.

    Creates the trips that are missing from the `SCHEDULE_DAY_COUNT` dates that start today.
    """
    session = get_session()
    today = get_school_date(driver.time_zone)
    dates = [today + timedelta(days=offset) for offset in range(SCHEDULE_DAY_COUNT)]
    route_ids = session.scalars(
        select(Route.id).where(Route.driver_id == driver.id, ~Route.is_archived).order_by(Route.id)
    ).all()

    trips = _load_trips(driver, today)
    existing_keys = {(trip.route_id, trip.date, trip.direction) for trip in trips}
    missing_trips = [
        {"school_id": driver.school_id, "route_id": route_id, "date": day, "direction": direction}
        for route_id, day, direction in product(route_ids, dates, TripDirection)
        if (route_id, day, direction) not in existing_keys
    ]
    if not missing_trips:
        return trips
    session.execute(insert(Trip).values(missing_trips).on_conflict_do_nothing())
    return _load_trips(driver, today)


def _load_trips(driver: CurrentUser, today: date) -> list[Trip]:
    drives_route = and_(Route.driver_id == driver.id, ~Route.is_archived)
    trips = get_session().scalars(
        select(Trip)
        .join(Trip.route)
        .options(contains_eager(Trip.route))
        .where(
            or_(drives_route, Trip.started_by == driver.id, Trip.also_started_by == driver.id),
            or_(Trip.date >= today, Trip.status == TripStatus.ACTIVE),
        )
        .order_by(Trip.date, Route.name, Route.id, Trip.direction)
    )
    return list(trips)
