"""The rules of a student. They run no SQL, so a bulk write can check many students in memory."""

from collections.abc import Collection, Mapping
from uuid import UUID

from chalkline.common.errors import FieldError


def validate_transport(
    route_id: UUID | None, stop_id: UUID | None, stop_ids_by_route: Mapping[UUID, Collection[UUID]]
) -> None:
    """Raise `FieldError` unless `route_id` is a current route and `stop_id` is one of its stops."""
    if route_id and route_id not in stop_ids_by_route:
        raise FieldError("routeId", "Choose a current route.")
    if stop_id and (route_id is None or stop_id not in stop_ids_by_route[route_id]):
        raise FieldError("stopId", "Choose a stop on the student’s route.")
