"""A conversation is visible only to its members, whatever their role."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, ForbiddenError, NotFoundError
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.chat.models import Conversation, ConversationKind, ConversationMember
from chalkline.modules.chat.schemas import MemberResponse
from chalkline.modules.students.contacts import can_message_guardian
from chalkline.modules.users.access import TEACHING_ROLES
from chalkline.modules.users.models import User

SELECT_CONVERSATION = (
    select(Conversation)
    .join(ConversationMember)
    .where(
        Conversation.id == bindparam("conversation_id"),
        ConversationMember.user_id == bindparam("user_id"),
    )
)
# Locks the membership row too, so that a removal which commits during the wait denies access.
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(key_share=True)
SELECT_MEMBERS = (
    select(User.id, User.display_name, User.roles)
    .join(ConversationMember)
    .where(ConversationMember.conversation_id == bindparam("conversation_id"), User.is_active)
    .order_by(User.display_name, User.id)
)


def get_readable_conversation(user: CurrentUser, conversation_id: UUID) -> Conversation:
    return _get_conversation(SELECT_CONVERSATION, user, conversation_id)


def lock_writable_conversation(user: CurrentUser, conversation_id: UUID) -> Conversation:
    return _get_conversation(LOCK_CONVERSATION, user, conversation_id)


def lock_writable_group(user: CurrentUser, conversation_id: UUID) -> Conversation:
    conversation = lock_writable_conversation(user, conversation_id)
    if conversation.kind is not ConversationKind.GROUP:
        raise NotFoundError
    return conversation


def lock_managed_group(user: CurrentUser, conversation_id: UUID) -> Conversation:
    group = lock_writable_group(user, conversation_id)
    if not can_manage_group(user, group, list_members(group.id)):
        raise ForbiddenError("Only the person who created this group can change it.")
    return group


def list_members(conversation_id: UUID) -> list[MemberResponse]:
    """Return the active members of a conversation that the caller has already authorized."""
    rows = fetch_rows(SELECT_MEMBERS, {"conversation_id": conversation_id})
    return [MemberResponse.model_validate(row) for row in rows]


def can_manage_group(
    user: CurrentUser, conversation: Conversation, members: list[MemberResponse]
) -> bool:
    """The creator manages a group. If the creator is gone, its teachers and admins do."""
    if conversation.kind is not ConversationKind.GROUP:
        return False
    if any(member.id == conversation.creator_id for member in members):
        return user.id == conversation.creator_id
    return user.has_role(*TEACHING_ROLES)


def can_send_message(user: CurrentUser, conversation: Conversation) -> bool:
    """Return False if the other participant is deactivated or no longer a contact of `user`."""
    if conversation.guardian_id:
        return can_message_guardian(user.id, conversation.guardian_id)
    return conversation.kind is ConversationKind.GROUP or len(list_members(conversation.id)) == 2


def get_assignable_members(user_ids: Collection[UUID]) -> list[User]:
    """Return the users in the request field `memberIds`, all of whom must be active."""
    statement = select(User).where(User.id.in_(user_ids), User.is_active)
    users = list(get_session().scalars(statement.order_by(User.display_name)))
    if len(users) != len(set(user_ids)):
        raise FieldError("memberIds", "One of these people is no longer available.")
    return users


def _get_conversation(
    statement: Select[Conversation], user: CurrentUser, conversation_id: UUID
) -> Conversation:
    parameters = {"conversation_id": conversation_id, "user_id": user.id}
    conversation = get_session().scalar(statement, parameters)
    if conversation is None:
        raise NotFoundError
    return conversation
