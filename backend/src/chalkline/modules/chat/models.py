from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class ConversationKind(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    GUARDIAN = "guardian"


class MessageKind(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    # Written by the server about an action of the sender.
    SYSTEM = "system"


def create_pair_key(first_id: UUID, second_id: UUID) -> str:
    """Return the `pair_key` of two participants, which does not depend on their order."""
    return ":".join(sorted([first_id.hex, second_id.hex]))


class Conversation(TenantModel):
    """Its row lock serializes its messages and its membership changes."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(kind = 'group') = (pair_key IS NULL)", "pair_key"),
        CheckConstraint("(kind = 'group') = (name IS NOT NULL)", "name"),
        CheckConstraint("(kind = 'guardian') = (guardian_id IS NOT NULL)", "guardian"),
    )

    id: Mapped[PrimaryKey]
    kind: Mapped[ConversationKind]
    pair_key: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str | None]
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    guardian_id: Mapped[UUID | None] = mapped_column(ForeignKey("guardians.id"), index=True)
    last_sequence: Mapped[int] = mapped_column(default=0)


class ConversationMember(TenantModel):
    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)


class ConversationViewer(TenantModel):
    """The conversation that a socket has on screen. Closing the socket deletes the row."""

    __tablename__ = "conversation_viewers"

    socket_id: Mapped[str] = mapped_column(
        ForeignKey("socket_connections.socket_id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Message(TenantModel):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("conversation_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Starts at 1 in each conversation and has no gaps.
    sequence: Mapped[int]
    client_id: Mapped[UUID]
    # The id of a user or of a guardian.
    sender_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    text: Mapped[str]
    # One line for the conversation list and the notice.
    preview: Mapped[str]
    # A serialized `VoiceMetadata`.
    voice: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    sent_at: Mapped[datetime]
