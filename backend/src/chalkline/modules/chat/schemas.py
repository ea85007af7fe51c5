from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from chalkline.common.current_user import Role
from chalkline.common.pagination import PageResponse
from chalkline.common.schemas import (
    Name,
    PathSchema,
    QuerySchema,
    RequestSchema,
    Schema,
    constrain_text,
)
from chalkline.modules.attachments.schemas import AttachmentReferences, AttachmentResponse
from chalkline.modules.chat.models import ConversationKind, MessageKind

MAX_MEMBER_COUNT = 250
MAX_TEXT_LENGTH = 4000

SequenceNumber = Annotated[int, Field(ge=0, le=2_000_000_000)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBER_COUNT)]


class ConversationPath(PathSchema):
    conversation_id: UUID


class MemberPath(ConversationPath):
    user_id: UUID


class OpenDirectChatRequest(RequestSchema):
    user_id: UUID


class OpenGuardianChatRequest(RequestSchema):
    guardian_id: UUID


class RenameGroupRequest(RequestSchema):
    name: Name


class AddMembersRequest(RequestSchema):
    member_ids: MemberIds


class CreateGroupRequest(RenameGroupRequest, AddMembersRequest):
    pass


class VoiceMetadata(RequestSchema):
    duration_ms: int = Field(ge=1000, le=120_000)
    waveform: list[Annotated[int, Field(ge=0, le=100)]] = Field(
        min_length=1, max_length=64, description="Evenly spaced levels, in percent."
    )


class MessageContent(RequestSchema):
    text: Annotated[str, constrain_text(max_length=MAX_TEXT_LENGTH)] = ""
    attachments: AttachmentReferences = Field(default_factory=list)
    voice: VoiceMetadata | None = Field(
        default=None, description="Makes the only attachment a voice message."
    )

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.text and not self.attachments:
            raise ValueError("text and attachments must not both be empty.")
        if self.voice and (self.text or len(self.attachments) != 1):
            raise ValueError("voice requires exactly one attachment and no text.")
        return self


class ConversationReference(RequestSchema):
    conversation_id: UUID


class SendMessageRequest(MessageContent, ConversationReference):
    client_id: UUID = Field(description="A repeat with the same value is stored once.")


class ReadPosition(ConversationReference):
    last_read_sequence: SequenceNumber


class MessageQuery(QuerySchema):
    after: SequenceNumber | None = Field(
        default=None, description="Return the messages that follow this sequence."
    )
    before: SequenceNumber | None = Field(
        default=None, description="Return the messages that precede this sequence."
    )
    limit: int = Field(default=50, ge=1, le=200)

    @model_validator(mode="after")
    def validate_direction(self) -> Self:
        if self.after is not None and self.before is not None:
            raise ValueError("after and before are mutually exclusive.")
        return self


class MessageSummaryResponse(Schema):
    sequence: int
    sender_id: UUID = Field(description="The id of a user or of a guardian.")
    sender_name: str
    kind: MessageKind
    preview: str
    sent_at: datetime


class MessageResponse(MessageSummaryResponse):
    id: UUID
    conversation_id: UUID
    client_id: UUID
    text: str
    voice: VoiceMetadata | None
    attachments: list[AttachmentResponse]


class MessagePage(Schema):
    items: list[MessageResponse] = Field(description="In ascending order of `sequence`.")
    last_sequence: int = Field(description="The sequence of the conversation's newest message.")


class ConversationHeading(Schema):
    id: UUID
    kind: ConversationKind
    title: str = Field(description="The name of the group or of the other participant.")
    student_names: list[str] = Field(description="The guardian's students whom the caller sees.")


class ConversationSummaryResponse(ConversationHeading):
    last_message: MessageSummaryResponse
    last_read_sequence: int
    unread_count: int = Field(description="Counted among the newest 100 messages.")


class ConversationPage(PageResponse[ConversationSummaryResponse]):
    pass


class MemberResponse(Schema):
    id: UUID
    display_name: str
    roles: list[Role]


class ConversationResponse(ConversationHeading):
    creator_id: UUID
    members: list[MemberResponse] = Field(description="The active staff members, by name.")
    can_send: bool
    can_manage: bool


class GuardianContactResponse(Schema):
    id: UUID
    name: str
    student_names: list[str]


class GuardianContactPage(PageResponse[GuardianContactResponse]):
    pass


class TypingEvent(Schema):
    conversation_id: UUID
    user_id: UUID
    display_name: str
