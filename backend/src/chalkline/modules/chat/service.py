"""Stores and delivers messages. The caller holds the row lock of each conversation."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_user_room
from chalkline.modules.attachments.schemas import AttachmentResponse
from chalkline.modules.attachments.service import serialize_attachments, set_attachments
from chalkline.modules.chat import access, conversations, listing
from chalkline.modules.chat.models import Conversation, Message, MessageKind
from chalkline.modules.chat.previews import format_preview
from chalkline.modules.chat.schemas import MessageContent, MessageResponse, SendMessageRequest
from chalkline.modules.feed.schemas import MessageFeedEvent
from chalkline.modules.feed.service import append_feed_events
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice

STORED_FIELD_NAMES = MessageResponse.model_fields.keys() - {"sender_name", "attachments"}


@dataclass(frozen=True)
class Sender:
    """A user or a guardian."""

    id: UUID
    name: str


def send_staff_message(
    user: CurrentUser, conversation: Conversation, request: SendMessageRequest
) -> MessageResponse:
    """Post `request`, or return the stored message if its `client_id` was already sent."""
    if repeats := listing.load_messages(conversation.id, Message.client_id == request.client_id):
        if repeats[0].sender_id != user.id:
            raise ValidationError(
                f"clientId {request.client_id} belongs to another sender.", code="client_id_reused"
            )
        return repeats[0]
    if not access.can_send_message(user, conversation):
        raise ValidationError("You can no longer message this person.", code="conversation_closed")
    return post_message(
        conversation, Sender(user.id, user.display_name), request, request.client_id
    )


def post_message(
    conversation: Conversation, sender: Sender, content: MessageContent, client_id: UUID
) -> MessageResponse:
    """Store a message, deliver it, and notify the members who are not viewing `conversation`."""
    kind = MessageKind.VOICE if content.voice else MessageKind.TEXT
    message = store_message(conversation, sender, kind, content, client_id)
    member_ids = {member.id for member in access.list_members(conversation.id)}
    _deliver_message(conversation, message, member_ids)
    send_notice(
        member_ids - conversations.list_viewer_ids(conversation),
        category=NoticeCategory.CHAT,
        title=conversation.name or sender.name,
        body=f"{sender.name}: {message.preview}" if conversation.name else message.preview,
        deep_link=DeepLink("conversation", conversation.id),
        actor_id=sender.id,
        collapse_key=conversations.get_notice_key(conversation),
    )
    return message


def post_group_change(user: CurrentUser, group: Conversation, action: str) -> None:
    """Post the system message "<user> <action>", which raises no notice."""
    message = _store_system_message(group, user, f"{user.display_name} {action}")
    _deliver_message(group, message, {member.id for member in access.list_members(group.id)})


def post_guardian_system_messages(user: CurrentUser, messages: Sequence[tuple[UUID, str]]) -> None:
    """Post each `(guardian_id, text)` of `messages` in the thread of `user` with that guardian.

    The caller has authorized the guardians. Any number of messages takes three statements, one
    more if a thread is new, and a share in the transaction's feed statement.
    """
    guardian_ids = [guardian_id for guardian_id, _text in messages]
    threads = {
        thread.guardian_id: thread
        for thread in conversations.open_guardian_threads(user.school_id, user.id, guardian_ids)
    }
    for guardian_id, text in messages:
        thread = threads[guardian_id]
        _deliver_message(thread, _store_system_message(thread, user, text), {user.id})


def store_message(
    conversation: Conversation,
    sender: Sender,
    kind: MessageKind,
    content: MessageContent,
    client_id: UUID,
) -> MessageResponse:
    """Append a message to `conversation` without delivering it."""
    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        sequence=conversation.last_sequence + 1,
        client_id=client_id,
        sender_id=sender.id,
        kind=kind,
        text=content.text,
        voice=content.voice.model_dump() if content.voice else None,
        sent_at=get_current_time(),
    )
    attachments = _attach_files(message, content)
    message.preview = format_preview(content, attachments)
    conversation.last_sequence = message.sequence
    get_session().add(message)
    stored_fields = {name: getattr(message, name) for name in STORED_FIELD_NAMES}
    return MessageResponse(**stored_fields, sender_name=sender.name, attachments=attachments)


def _store_system_message(
    conversation: Conversation, user: CurrentUser, text: str
) -> MessageResponse:
    sender, content = Sender(user.id, user.display_name), MessageContent(text=text)
    return store_message(conversation, sender, MessageKind.SYSTEM, content, uuid4())


def _attach_files(message: Message, content: MessageContent) -> list[AttachmentResponse]:
    if not content.attachments:
        return []
    set_attachments(message, content.attachments, uploader_id=message.sender_id)
    attachments = serialize_attachments(Message, [message.id])[message.id]
    if content.voice and not attachments[0].mime.startswith("audio/"):
        raise FieldError("attachments", f"voice requires audio, got {attachments[0].mime}.")
    return attachments


def _deliver_message(
    conversation: Conversation, message: MessageResponse, member_ids: set[UUID]
) -> None:
    # Members are addressed one by one, so there is no room that a removed member could remain in.
    emit_after_commit("message:new", message, map(get_user_room, member_ids))
    if conversation.guardian_id and conversation.guardian_id != message.sender_id:
        stored_message = message.model_copy(update={"attachments": []})
        event = MessageFeedEvent(guardian_id=conversation.guardian_id, message=stored_message)
        append_feed_events(conversation.school_id, [event])
