from datetime import datetime

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.tenancy import TenantModel


class IntegrationKey(TenantModel):
    """The credential of a school's parent product. A school has at most one."""

    __tablename__ = "integration_keys"
    __table_args__ = (PrimaryKeyConstraint("school_id"),)

    secret_hash: Mapped[bytes] = mapped_column(unique=True)
    # The secret's last characters, by which an admin recognizes it.
    suffix: Mapped[str]
    created_at: Mapped[datetime]
