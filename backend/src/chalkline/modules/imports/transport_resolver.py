"""Resolves a row's route and stop by name. A file has no coordinates, so it creates neither."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from chalkline.common.errors import FieldError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.imports.importer import RowValues, collect_cells, normalize_name


class TransportResolver:
    def __init__(self, rows: Sequence[RowValues]) -> None:
        session = get_session()
        routes = session.execute(select(Route.id, Route.name).where(~Route.is_archived))
        self._route_ids = {normalize_name(name): route_id for route_id, name in routes}
        self._stops: defaultdict[str, list[tuple[UUID, UUID]]] = defaultdict(list)
        for route_id, stop_id, name in session.execute(
            select(Stop.route_id, Stop.id, Stop.name).where(
                ~Stop.is_archived, build_any_condition(Stop.route_id, self._list_route_ids(rows))
            )
        ):
            self._stops[normalize_name(name)].append((route_id, stop_id))

    def resolve_transport(self, values: RowValues) -> tuple[UUID | None, UUID | None]:
        """Return the ids of the row's route and stop. A stop's name alone suffices if unique."""
        route_name, stop_name = values.get("routeId", ""), values.get("stopId", "")
        route_id = self._route_ids.get(normalize_name(route_name))
        if route_name and route_id is None:
            raise FieldError(
                "routeId", f"No route is called {route_name}. Add it in Bus routes first."
            )
        if not stop_name:
            return route_id, None

        stops = [
            stop for stop in self._stops[normalize_name(stop_name)] if route_id in {None, stop[0]}
        ]
        if not stops:
            raise FieldError(
                "stopId", f"{route_name or 'The school'} has no stop called {stop_name}."
            )
        if len(stops) > 1:
            raise FieldError("stopId", f"More than one stop is called {stop_name}.")
        return stops[0]

    def _list_route_ids(self, rows: Sequence[RowValues]) -> list[UUID]:
        """Return the routes on which the stops of `rows` can be."""
        if any("stopId" in values and "routeId" not in values for values in rows):
            return list(self._route_ids.values())
        keys = {normalize_name(name) for name in collect_cells(rows, "routeId")}
        return [self._route_ids[key] for key in keys & self._route_ids.keys()]
