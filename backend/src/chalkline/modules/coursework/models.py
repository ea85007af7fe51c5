from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey, SortedText
from chalkline.infra.tenancy import TenantModel


class Coursework(TenantModel):
    """Base of the records that a teacher schedules for one subject of a class."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[SortedText]
    title: Mapped[str]
