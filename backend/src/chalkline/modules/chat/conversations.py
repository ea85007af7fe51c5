"""Creates two-party conversations, and tracks what each member views and has read."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_user_room
from chalkline.modules.auth.models import SocketConnection
from chalkline.modules.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    ConversationViewer,
    create_pair_key,
)
from chalkline.modules.chat.schemas import ReadPosition
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.service import mark_notices_read


def get_notice_key(conversation: Conversation) -> str:
    """Return the `collapse_key` that keeps one notice per conversation."""
    return f"conversation:{conversation.id}"


def open_direct_chat(school_id: UUID, user_id: UUID, other_user_id: UUID) -> Conversation:
    """Return the locked chat of two users, creating it if it is missing."""
    row = {"kind": ConversationKind.DIRECT, "pair_key": create_pair_key(user_id, other_user_id)}
    [conversation] = _upsert_conversations(school_id, [user_id, other_user_id], [row])
    return conversation


def open_guardian_threads(
    school_id: UUID, user_id: UUID, guardian_ids: Collection[UUID]
) -> list[Conversation]:
    """Return the locked thread of `user_id` with each guardian, creating the missing ones."""
    rows = [
        {
            "kind": ConversationKind.GUARDIAN,
            "pair_key": create_pair_key(user_id, guardian_id),
            "guardian_id": guardian_id,
        }
        # A fixed lock order keeps concurrent calls from deadlocking.
        for guardian_id in sorted(set(guardian_ids))
    ]
    return _upsert_conversations(school_id, [user_id], rows) if rows else []


def mark_conversation_read(conversation: Conversation, user_id: UUID, sequence: int) -> None:
    """Advance the read position of `user_id` to `sequence`. It never moves back."""
    sequence = min(sequence, conversation.last_sequence)
    statement = (
        update(ConversationMember)
        .filter_by(conversation_id=conversation.id, user_id=user_id)
        .values(last_read_sequence=func.greatest(ConversationMember.last_read_sequence, sequence))
        .returning(ConversationMember.last_read_sequence)
    )
    # The row is missing if the member was removed after the access check.
    last_read_sequence = get_session().scalar(statement) or 0
    if last_read_sequence == conversation.last_sequence:
        mark_notices_read(user_id, Notice.collapse_key == get_notice_key(conversation))
    position = ReadPosition(conversation_id=conversation.id, last_read_sequence=last_read_sequence)
    emit_after_commit("conversation:read", position, [get_user_room(user_id)])


def start_viewing(conversation: Conversation, user_id: UUID, socket_id: str) -> None:
    values = {"conversation_id": conversation.id}
    get_session().execute(
        insert(ConversationViewer)
        .values(school_id=conversation.school_id, socket_id=socket_id, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[ConversationViewer.socket_id], set_=values)
    )


def stop_viewing(conversation_id: UUID, socket_id: str) -> None:
    get_session().execute(
        delete(ConversationViewer).filter_by(socket_id=socket_id, conversation_id=conversation_id)
    )


def list_viewer_ids(conversation: Conversation) -> set[UUID]:
    statement = (
        select(ConversationViewer.user_id)
        .join(SocketConnection)
        .where(
            ConversationViewer.conversation_id == conversation.id,
            # A crashed process leaves its rows behind until they are purged.
            SocketConnection.expires_at > get_current_time(),
        )
    )
    return set(get_session().scalars(statement))


def _upsert_conversations(
    school_id: UUID, member_ids: list[UUID], rows: Sequence[Mapping[str, object]]
) -> list[Conversation]:
    session = get_session()
    new_rows = [
        {**row, "id": uuid4(), "school_id": school_id, "creator_id": member_ids[0]} for row in rows
    ]
    # Unlike DO NOTHING, an update that changes nothing locks and returns the existing row.
    upsert = (
        insert(Conversation)
        .values(new_rows)
        .on_conflict_do_update(
            index_elements=[Conversation.pair_key],
            set_={"last_sequence": Conversation.last_sequence},
        )
        .returning(Conversation)
        .execution_options(populate_existing=True)
    )
    conversations = list(session.scalars(upsert))
    new_ids = {row["id"] for row in new_rows}
    session.add_all(
        ConversationMember(school_id=school_id, conversation_id=conversation.id, user_id=user_id)
        for conversation in conversations
        if conversation.id in new_ids
        for user_id in member_ids
    )
    return conversations
