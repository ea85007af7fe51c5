"""Creates and changes groups. The caller holds the row lock of an existing group."""

from uuid import UUID

from sqlalchemy import delete

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_user_room
from chalkline.modules.chat import access
from chalkline.modules.chat.conversations import get_notice_key
from chalkline.modules.chat.models import Conversation, ConversationKind, ConversationMember
from chalkline.modules.chat.schemas import (
    MAX_MEMBER_COUNT,
    ConversationReference,
    CreateGroupRequest,
)
from chalkline.modules.chat.service import post_group_change
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.service import mark_notices_read
from chalkline.modules.users.models import User

MAX_LISTED_NAME_COUNT = 3


def create_group(user: CurrentUser, request: CreateGroupRequest) -> Conversation:
    if set(request.member_ids) == {user.id}:
        raise FieldError("memberIds", "Choose at least one colleague.")
    group = Conversation(kind=ConversationKind.GROUP, name=request.name, creator_id=user.id)
    get_session().add(group)
    get_session().flush()
    _insert_members(group, [user.id, *request.member_ids])
    post_group_change(user, group, "created the group")
    return group


def rename_group(user: CurrentUser, group: Conversation, name: str) -> None:
    if name != group.name:
        group.name = name
        _announce_change(user, group, f"renamed the group to “{name}”")


def add_members(user: CurrentUser, group: Conversation, user_ids: list[UUID]) -> None:
    """Add those of `user_ids` who are not members yet. They can read the group's history."""
    names = [member.display_name for member in _insert_members(group, user_ids)]
    if len(names) > MAX_LISTED_NAME_COUNT:
        _announce_change(user, group, f"added {len(names)} people")
    elif names:
        _announce_change(user, group, f"added {', '.join(names)}")


def remove_member(user: CurrentUser, group: Conversation, member_id: UUID) -> None:
    names = {member.id: member.display_name for member in access.list_members(group.id)}
    if member_id not in names:
        raise NotFoundError
    get_session().execute(
        delete(ConversationMember).filter_by(conversation_id=group.id, user_id=member_id)
    )
    mark_notices_read(member_id, Notice.collapse_key == get_notice_key(group))
    _emit_change(group, [member_id])
    _announce_change(user, group, "left" if member_id == user.id else f"removed {names[member_id]}")


def _insert_members(group: Conversation, user_ids: list[UUID]) -> list[User]:
    member_ids = {member.id for member in access.list_members(group.id)}
    new_members = access.get_assignable_members(set(user_ids) - member_ids)
    if len(member_ids) + len(new_members) > MAX_MEMBER_COUNT:
        raise FieldError("memberIds", f"A group can have up to {MAX_MEMBER_COUNT} members.")
    get_session().add_all(
        ConversationMember(
            conversation_id=group.id, user_id=member.id, last_read_sequence=group.last_sequence
        )
        for member in new_members
    )
    return new_members


def _announce_change(user: CurrentUser, group: Conversation, action: str) -> None:
    post_group_change(user, group, action)
    _emit_change(group, [member.id for member in access.list_members(group.id)])


def _emit_change(group: Conversation, user_ids: list[UUID]) -> None:
    event = ConversationReference(conversation_id=group.id)
    emit_after_commit("conversation:changed", event, map(get_user_room, user_ids))
