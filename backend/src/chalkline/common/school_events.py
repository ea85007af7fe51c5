"""Tells a school's open apps that an admin changed records which every role reads."""

from uuid import UUID

from chalkline.common.current_user import Role, get_current_user
from chalkline.common.schemas import Schema
from chalkline.infra.socket_server import emit_after_commit, get_role_room


class SchoolChangedEvent(Schema):
    actor_id: UUID


def emit_school_change() -> None:
    actor = get_current_user()
    rooms = [get_role_room(actor.school_id, role) for role in Role]
    emit_after_commit("school:changed", SchoolChangedEvent(actor_id=actor.id), rooms)
