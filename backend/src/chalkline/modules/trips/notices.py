"""Tells admins and drivers what has happened to a trip."""

from uuid import UUID

from sqlalchemy import select

from chalkline.common.current_user import CurrentUser, Role
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_role_room, get_user_room
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.trips.models import Trip
from chalkline.modules.trips.schemas import TripChangeEvent
from chalkline.modules.users.access import build_active_role_condition
from chalkline.modules.users.models import User


def emit_trip_change(trip: Trip, actor: CurrentUser) -> None:
    rooms = [get_role_room(trip.school_id, Role.ADMIN), *map(get_user_room, trip.driver_ids)]
    emit_after_commit("trip:changed", TripChangeEvent(trip_id=trip.id, actor_id=actor.id), rooms)


def notify_admins(trip: Trip, *, title: str, body: str, actor_id: UUID | None = None) -> None:
    """Send a notice that opens `trip` to the admins of its school. Needs no tenant scope."""
    admin_ids = get_session().scalars(
        select(User.id).where(
            User.school_id == trip.school_id, build_active_role_condition(Role.ADMIN)
        )
    )
    send_notice(
        admin_ids,
        category=NoticeCategory.ROUTE,
        title=title,
        body=body,
        deep_link=DeepLink("trip", trip.id),
        actor_id=actor_id,
    )
