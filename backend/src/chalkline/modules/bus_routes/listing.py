"""Reads routes with their drivers, stops and students."""

from sqlalchemy import and_, select

from chalkline.common.current_user import Role
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import fetch_rows
from chalkline.modules.bus_routes.access import ROUTE_STOP_IDS, list_route_stops
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.bus_routes.schemas import RoutePage, RouteResponse, StopResponse
from chalkline.modules.students.access import list_active_students, select_student_count
from chalkline.modules.students.models import Student
from chalkline.modules.users.access import build_active_role_condition
from chalkline.modules.users.models import User

SELECT_ROUTES = (
    select(
        Route.id,
        Route.name,
        User.id.label("driver_id"),
        User.display_name.label("driver_name"),
        ROUTE_STOP_IDS,
        select_student_count(Student.route_id == Route.id).label("student_count"),
    )
    .outerjoin_from(
        Route, User, and_(User.id == Route.driver_id, build_active_role_condition(Role.DRIVER))
    )
    .where(~Route.is_archived)
)


def list_routes(query: PageQuery) -> RoutePage:
    page = fetch_page(SELECT_ROUTES, query, [Route.name, Route.id])
    return RoutePage.model_validate(page)


def serialize_route(route: Route) -> RouteResponse:
    [row] = fetch_rows(SELECT_ROUTES.where(Route.id == route.id))
    return RouteResponse(
        **row,
        stops=[StopResponse.model_validate(stop) for stop in list_route_stops(route.id)],
        students=list_active_students(Student.route_id == route.id),
    )
