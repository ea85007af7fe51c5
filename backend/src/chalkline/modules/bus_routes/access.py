"""Loads routes and stops for an admin. An archived one is visible only through its trips."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route, Stop

# The ids of the current stops of the enclosing statement's route, in morning order.
ROUTE_STOP_IDS = func.array(
    select(Stop.id)
    .where(Stop.route_id == Route.id, ~Stop.is_archived)
    .order_by(Stop.order)
    .scalar_subquery()
).label("stop_ids")


def get_route(route_id: UUID) -> Route:
    route = get_session().get(Route, route_id)
    if route is None or route.is_archived:
        raise NotFoundError
    return route


def get_stop(stop_id: UUID) -> Stop:
    stop = get_session().scalar(
        select(Stop).join(Route).where(Stop.id == stop_id, ~Stop.is_archived, ~Route.is_archived)
    )
    if stop is None:
        raise NotFoundError
    return stop


def list_route_stops(route_id: UUID) -> list[Stop]:
    """Return the current stops of `route_id`, in morning order."""
    statement = select(Stop).where(Stop.route_id == route_id, ~Stop.is_archived)
    return list(get_session().scalars(statement.order_by(Stop.order)))


def load_stop_ids_by_route(*conditions: ColumnElement[bool]) -> dict[UUID, list[UUID]]:
    """Return the stop ids of the current routes that meet `conditions`, in one statement."""
    statement = select(Route.id, ROUTE_STOP_IDS).where(~Route.is_archived, *conditions)
    return {route.id: route.stop_ids for route in get_session().execute(statement)}
