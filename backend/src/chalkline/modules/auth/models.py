from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import Model, PrimaryKey
from chalkline.infra.tenancy import TenantModel


class AuthSession(TenantModel):
    """One sign-in on one phone. Deleting the row revokes its refresh and access tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    refresh_token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class SocketConnection(TenantModel):
    """An open socket, recorded so that any process can close it."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInAttempt(Model):
    """A sign-in that has not succeeded. The account that it names need not exist."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[PrimaryKey]
    account_hash: Mapped[bytes] = mapped_column(index=True)
    at: Mapped[datetime]
