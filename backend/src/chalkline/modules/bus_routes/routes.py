from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.common.schemas import DeletionResponse
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth.access import require_roles
from chalkline.modules.bus_routes import access, listing, service
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.bus_routes.schemas import (
    RoutePage,
    RoutePath,
    RouteRequest,
    RouteResponse,
    StopOrderRequest,
    StopPath,
    StopRequest,
    StopResponse,
    StopStudentsRequest,
)

blueprint = create_blueprint("bus_routes")


@blueprint.get("/routes", responses={200: RoutePage})
@require_roles(Role.ADMIN)
def list_routes(query: PageQuery) -> RoutePage:
    return listing.list_routes(query)


@blueprint.get("/routes/<uuid:route_id>", responses={200: RouteResponse})
@require_roles(Role.ADMIN)
def get_route(path: RoutePath) -> RouteResponse:
    return listing.serialize_route(access.get_route(path.route_id))


@blueprint.post("/routes", responses={200: RouteResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def create_route(body: RouteRequest) -> RouteResponse:
    route = Route()
    service.save_route(route, body, actor_id=get_current_user().id)
    return listing.serialize_route(route)


@blueprint.put("/routes/<uuid:route_id>", responses={200: RouteResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_route(path: RoutePath, body: RouteRequest) -> RouteResponse:
    route = access.get_route(path.route_id)
    service.save_route(route, body, actor_id=get_current_user().id)
    return listing.serialize_route(route)


@blueprint.delete("/routes/<uuid:route_id>", responses={200: DeletionResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def delete_route(path: RoutePath) -> DeletionResponse:
    return service.delete_route(access.get_route(path.route_id))


@blueprint.post("/routes/<uuid:route_id>/stops", responses={200: StopResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def create_stop(path: RoutePath, body: StopRequest) -> StopResponse:
    return StopResponse.model_validate(service.create_stop(access.get_route(path.route_id), body))


@blueprint.put("/routes/<uuid:route_id>/stop-order", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def reorder_stops(path: RoutePath, body: StopOrderRequest) -> None:
    service.reorder_stops(access.get_route(path.route_id), body.stop_ids)


@blueprint.put("/stops/<uuid:stop_id>", responses={200: StopResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_stop(path: StopPath, body: StopRequest) -> StopResponse:
    stop = access.get_stop(path.stop_id)
    service.update_stop(stop, body)
    return StopResponse.model_validate(stop)


@blueprint.delete("/stops/<uuid:stop_id>", responses={200: DeletionResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def delete_stop(path: StopPath) -> DeletionResponse:
    return service.delete_stop(access.get_stop(path.stop_id))


@blueprint.post("/stops/<uuid:stop_id>/students", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def assign_stop_students(path: StopPath, body: StopStudentsRequest) -> None:
    """Put students on a stop and its route, and take others off the bus."""
    service.assign_students(access.get_stop(path.stop_id), body)
