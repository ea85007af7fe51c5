from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class BehaviourKind(StrEnum):
    POSITIVE = "positive"
    NEGATIVE = "negative"


class BehaviourEntry(TenantModel):
    __tablename__ = "behaviour_entries"
    __table_args__ = (
        PrimaryKeyConstraint("id", info=describe_violation("id", "id is already in use.")),
        Index(None, "student_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    student_id: Mapped[UUID] = mapped_column(ForeignKey("students.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[BehaviourKind]
    category: Mapped[str]
    note: Mapped[str]
    at: Mapped[datetime]
