from chalkline.common.client_events import define_client_event
from chalkline.common.current_user import Role, get_current_user
from chalkline.infra.socket_server import emit_after_commit, get_socket_id, get_user_room
from chalkline.modules.chat import access, conversations, service
from chalkline.modules.chat.schemas import (
    ConversationReference,
    MessageResponse,
    ReadPosition,
    SendMessageRequest,
    TypingEvent,
)


@define_client_event(*Role)
def join_conversation(payload: ConversationReference) -> None:
    user = get_current_user()
    conversation = access.get_readable_conversation(user, payload.conversation_id)
    conversations.start_viewing(conversation, user.id, get_socket_id())


@define_client_event(*Role)
def leave_conversation(payload: ConversationReference) -> None:
    conversations.stop_viewing(payload.conversation_id, get_socket_id())


@define_client_event(*Role)
def send_message(payload: SendMessageRequest) -> MessageResponse:
    user = get_current_user()
    conversation = access.lock_writable_conversation(user, payload.conversation_id)
    return service.send_staff_message(user, conversation, payload)


@define_client_event(*Role)
def mark_conversation_read(payload: ReadPosition) -> None:
    user = get_current_user()
    conversation = access.get_readable_conversation(user, payload.conversation_id)
    conversations.mark_conversation_read(conversation, user.id, payload.last_read_sequence)


@define_client_event(*Role)
def relay_typing(payload: ConversationReference) -> None:
    user = get_current_user()
    conversation = access.get_readable_conversation(user, payload.conversation_id)
    event = TypingEvent(
        conversation_id=conversation.id, user_id=user.id, display_name=user.display_name
    )
    member_ids = {member.id for member in access.list_members(conversation.id)}
    emit_after_commit("typing", event, map(get_user_room, member_ids - {user.id}))


CLIENT_EVENTS = {
    "join": join_conversation,
    "leave": leave_conversation,
    "message:send": send_message,
    "conversation:read": mark_conversation_read,
    "typing": relay_typing,
}
SERVER_EVENTS = {
    "message:new": MessageResponse,
    "conversation:read": ReadPosition,
    "conversation:changed": ConversationReference,
    "typing": TypingEvent,
}
