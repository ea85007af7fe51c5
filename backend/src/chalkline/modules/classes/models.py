from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class SchoolClass(TenantModel):
    __tablename__ = "classes"
    __table_args__ = (
        Index(None, "school_id", "name"),
        Index(
            "uq_classes_current_name",
            "school_id",
            text("lower(name)"),
            unique=True,
            postgresql_where=text("NOT is_archived"),
            info=describe_violation("name", "There is already a class with this name."),
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[SortedText]
    homeroom_teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_archived: Mapped[bool] = mapped_column(default=False, server_default="false")
