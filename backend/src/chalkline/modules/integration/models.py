from datetime import datetime
from hashlib import sha256

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.tenancy import TenantModel


def hash_secret(secret: str) -> bytes:
    """A secret has 256 random bits, so a fast hash is sufficient."""
    return sha256(secret.encode()).digest()


class IntegrationKey(TenantModel):
    """The credential of a school's parent product. A school has at most one."""

    __tablename__ = "integration_keys"
    __table_args__ = (PrimaryKeyConstraint("school_id"),)

    secret_hash: Mapped[bytes] = mapped_column(unique=True)
    # The secret's last characters, by which an admin recognizes it.
    suffix: Mapped[str]
    created_at: Mapped[datetime]
