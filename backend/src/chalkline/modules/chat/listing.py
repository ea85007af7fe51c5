"""Reads conversations, messages and contacts."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import aliased

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.common.search import SearchQuery, build_search_condition
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.chat import access
from chalkline.modules.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    Message,
)
from chalkline.modules.chat.schemas import (
    ConversationPage,
    ConversationResponse,
    ConversationSummaryResponse,
    GuardianContactPage,
    GuardianContactResponse,
    MessagePage,
    MessageQuery,
    MessageResponse,
    MessageSummaryResponse,
)
from chalkline.modules.students.contacts import load_guardian_student_names, select_guardian_ids
from chalkline.modules.students.models import Guardian, Student
from chalkline.modules.users.access import build_active_role_condition
from chalkline.modules.users.models import User

MAX_UNREAD_COUNT = 100

OtherMember = aliased(ConversationMember)
UnreadMessage = aliased(Message)

SENDER_NAME = func.coalesce(
    select(User.display_name).where(User.id == Message.sender_id).scalar_subquery(),
    select(Guardian.name).where(Guardian.id == Message.sender_id).scalar_subquery(),
)
# The title as the user of the enclosing statement's `ConversationMember` sees it.
TITLE = func.coalesce(
    Conversation.name,
    select(Guardian.name).where(Guardian.id == Conversation.guardian_id).scalar_subquery(),
    select(User.display_name)
    .join(OtherMember, OtherMember.user_id == User.id)
    .where(
        OtherMember.conversation_id == Conversation.id,
        OtherMember.user_id != ConversationMember.user_id,
    )
    .scalar_subquery(),
)
UNREAD_COUNT = (
    select(func.count(UnreadMessage.id))
    .where(
        UnreadMessage.conversation_id == Conversation.id,
        UnreadMessage.sequence > ConversationMember.last_read_sequence,
        UnreadMessage.sequence > Conversation.last_sequence - MAX_UNREAD_COUNT,
        UnreadMessage.sequence <= Conversation.last_sequence,
        UnreadMessage.sender_id != ConversationMember.user_id,
    )
    .scalar_subquery()
)
MESSAGE_SUMMARY_COLUMNS = (
    Message.sequence,
    Message.sender_id,
    SENDER_NAME.label("sender_name"),
    Message.kind,
    Message.preview,
    Message.sent_at,
)
SELECT_MESSAGES = select(
    *MESSAGE_SUMMARY_COLUMNS,
    Message.id,
    Message.conversation_id,
    Message.client_id,
    Message.text,
    Message.voice,
).order_by(Message.sequence)
SELECT_SUMMARIES = (
    select(
        *MESSAGE_SUMMARY_COLUMNS,
        Conversation.id,
        Conversation.kind.label("conversation_kind"),
        Conversation.guardian_id,
        TITLE.label("title"),
        ConversationMember.last_read_sequence,
        UNREAD_COUNT.label("unread_count"),
    )
    .join_from(ConversationMember, Conversation)
    .join(
        Message,
        and_(
            Message.conversation_id == Conversation.id,
            Message.sequence == Conversation.last_sequence,
        ),
    )
)


def list_conversations(user: CurrentUser, query: PageQuery) -> ConversationPage:
    statement = SELECT_SUMMARIES.where(ConversationMember.user_id == user.id)
    page = fetch_page(statement, query, [Message.sent_at, Message.id], is_descending=True)
    guardian_ids = [row["guardian_id"] for row in page.items if row["guardian_id"]]
    student_names = load_guardian_student_names(user.id, guardian_ids)
    summaries = [
        ConversationSummaryResponse(
            id=row["id"],
            kind=row["conversation_kind"],
            title=row["title"],
            student_names=student_names.get(row["guardian_id"], []),
            last_message=MessageSummaryResponse.model_validate(row),
            last_read_sequence=row["last_read_sequence"],
            unread_count=row["unread_count"],
        )
        for row in page.items
    ]
    return ConversationPage(items=summaries, next_cursor=page.next_cursor)


def serialize_conversation(user: CurrentUser, conversation: Conversation) -> ConversationResponse:
    members = access.list_members(conversation.id)
    select_title = (
        select(TITLE)
        .join_from(ConversationMember, Conversation)
        .where(Conversation.id == conversation.id, ConversationMember.user_id == user.id)
    )
    student_names: list[str] = []
    if guardian_id := conversation.guardian_id:
        student_names = load_guardian_student_names(user.id, [guardian_id]).get(guardian_id, [])
    return ConversationResponse(
        id=conversation.id,
        kind=conversation.kind,
        title=get_session().execute(select_title).scalar_one(),
        student_names=student_names,
        creator_id=conversation.creator_id,
        members=members,
        can_send=access.can_send_message(user, conversation),
        can_manage=access.can_manage_group(user, conversation, members),
    )


def list_messages(conversation: Conversation, query: MessageQuery) -> MessagePage:
    """Sequences have no gaps, so a page is an index range whose cost ignores the history's size."""
    if query.after is not None:
        first_sequence = query.after + 1
        last_sequence = min(query.after + query.limit, conversation.last_sequence)
    else:
        last_sequence = conversation.last_sequence
        if query.before is not None:
            last_sequence = min(query.before - 1, last_sequence)
        first_sequence = last_sequence - query.limit + 1
    in_range = Message.sequence.between(first_sequence, last_sequence)
    return MessagePage(
        items=load_messages(conversation.id, in_range), last_sequence=conversation.last_sequence
    )


def load_messages(conversation_id: UUID, condition: ColumnElement[bool]) -> list[MessageResponse]:
    rows = fetch_rows(SELECT_MESSAGES.where(Message.conversation_id == conversation_id, condition))
    if not rows:
        return []
    attachments = serialize_attachments(Message, [row["id"] for row in rows])
    return [MessageResponse(**row, attachments=attachments[row["id"]]) for row in rows]


def find_contact_admin_id(user: CurrentUser) -> UUID | None:
    """Return the other admin with whom `user` chatted last, else the first by name."""
    last_message_time = (
        select(Message.sent_at)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
        .join(OtherMember, OtherMember.conversation_id == Conversation.id)
        .where(
            Conversation.kind == ConversationKind.DIRECT,
            Message.sequence == Conversation.last_sequence,
            ConversationMember.user_id == user.id,
            OtherMember.user_id == User.id,
        )
        .scalar_subquery()
    )
    return get_session().scalar(
        select(User.id)
        .where(build_active_role_condition(Role.ADMIN), User.id != user.id)
        .order_by(last_message_time.desc().nulls_last(), User.display_name, User.id)
        .limit(1)
    )


def list_guardian_contacts(user: CurrentUser, query: SearchQuery) -> GuardianContactPage:
    guardian_ids = select_guardian_ids(user.id, user.roles)
    statement = select(Guardian.id, Guardian.name).where(Guardian.id.in_(guardian_ids))
    if query.search:
        matches_student = build_search_condition(Student.search_text, query.search)
        statement = statement.where(
            or_(
                build_search_condition(Guardian.search_text, query.search),
                Guardian.id.in_(guardian_ids.where(matches_student)),
            )
        )
    page = fetch_page(statement, query, [Guardian.name, Guardian.id])
    student_names = load_guardian_student_names(user.id, [row["id"] for row in page.items])
    contacts = [
        GuardianContactResponse(**row, student_names=student_names.get(row["id"], []))
        for row in page.items
    ]
    return GuardianContactPage(items=contacts, next_cursor=page.next_cursor)
