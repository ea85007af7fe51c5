from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.errors import FieldError, NotFoundError
from chalkline.common.pagination import PageQuery
from chalkline.common.search import SearchQuery
from chalkline.modules.auth.access import require_roles, require_staff
from chalkline.modules.chat import access, conversations, groups, listing
from chalkline.modules.chat.schemas import (
    AddMembersRequest,
    ConversationPage,
    ConversationPath,
    ConversationResponse,
    CreateGroupRequest,
    GuardianContactPage,
    MemberPath,
    MessagePage,
    MessageQuery,
    OpenDirectChatRequest,
    OpenGuardianChatRequest,
    RenameGroupRequest,
)
from chalkline.modules.students.contacts import can_message_guardian
from chalkline.modules.users.access import find_active_user

CONVERSATION_RULE = "/conversations/<uuid:conversation_id>"

blueprint = create_blueprint("chat")


@blueprint.get("/conversations", responses={200: ConversationPage})
@require_staff
def list_conversations(query: PageQuery) -> ConversationPage:
    """List the caller's conversations that have a message, most recently active first."""
    return listing.list_conversations(get_current_user(), query)


@blueprint.get("/guardian-contacts", responses={200: GuardianContactPage})
@require_staff
def list_guardian_contacts(query: SearchQuery) -> GuardianContactPage:
    """List the guardians whom the caller may message. `search` also matches their students."""
    return listing.list_guardian_contacts(get_current_user(), query)


@blueprint.post("/conversations/direct", responses={200: ConversationResponse})
@require_staff
def open_direct_chat(body: OpenDirectChatRequest) -> ConversationResponse:
    """Return the caller's chat with a colleague, creating it if it is missing."""
    user = get_current_user()
    if body.user_id == user.id:
        raise FieldError("userId", "Choose someone other than yourself.")
    if find_active_user(body.user_id, *Role) is None:
        raise NotFoundError
    conversation = conversations.open_direct_chat(user.school_id, user.id, body.user_id)
    return listing.serialize_conversation(user, conversation)


@blueprint.post("/conversations/guardian", responses={200: ConversationResponse})
@require_staff
def open_guardian_chat(body: OpenGuardianChatRequest) -> ConversationResponse:
    """Return the caller's thread with a guardian, creating it if it is missing."""
    user = get_current_user()
    if not can_message_guardian(user.id, body.guardian_id):
        raise NotFoundError
    [thread] = conversations.open_guardian_threads(user.school_id, user.id, [body.guardian_id])
    return listing.serialize_conversation(user, thread)


@blueprint.post("/conversations/group", responses={200: ConversationResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_group(body: CreateGroupRequest) -> ConversationResponse:
    user = get_current_user()
    return listing.serialize_conversation(user, groups.create_group(user, body))


@blueprint.get(CONVERSATION_RULE, responses={200: ConversationResponse})
@require_staff
def get_conversation(path: ConversationPath) -> ConversationResponse:
    user = get_current_user()
    conversation = access.get_readable_conversation(user, path.conversation_id)
    return listing.serialize_conversation(user, conversation)


@blueprint.get(f"{CONVERSATION_RULE}/messages", responses={200: MessagePage})
@require_staff
def list_messages(path: ConversationPath, query: MessageQuery) -> MessagePage:
    """List the newest messages, or those next to the sequence `after` or `before`."""
    conversation = access.get_readable_conversation(get_current_user(), path.conversation_id)
    return listing.list_messages(conversation, query)


@blueprint.put(f"{CONVERSATION_RULE}/name", responses={204: None})
@require_staff
def rename_group(path: ConversationPath, body: RenameGroupRequest) -> None:
    user = get_current_user()
    groups.rename_group(user, access.lock_managed_group(user, path.conversation_id), body.name)


@blueprint.post(f"{CONVERSATION_RULE}/members", responses={204: None})
@require_staff
def add_group_members(path: ConversationPath, body: AddMembersRequest) -> None:
    user = get_current_user()
    groups.add_members(user, access.lock_managed_group(user, path.conversation_id), body.member_ids)


@blueprint.delete(f"{CONVERSATION_RULE}/members/<uuid:user_id>", responses={204: None})
@require_staff
def remove_group_member(path: MemberPath) -> None:
    """Remove a member. Any member may remove themselves."""
    user = get_current_user()
    lock_group = (
        access.lock_writable_group if path.user_id == user.id else access.lock_managed_group
    )
    groups.remove_member(user, lock_group(user, path.conversation_id), path.user_id)
