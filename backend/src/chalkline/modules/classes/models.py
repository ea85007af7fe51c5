from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class SchoolClass(TenantModel):
    __tablename__ = "classes"
    __table_args__ = (Index(None, "school_id", "name"),)

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    homeroom_teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
