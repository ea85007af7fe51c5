import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.infra.database import PrimaryKey
from chalkline.infra.tenancy import TenantModel


class Duty(TenantModel):
    __tablename__ = "duties"
    __table_args__ = (
        CheckConstraint("end_time > start_time", name="end_after_start"),
        Index(None, "school_id", "date", "start_time", "id"),
        Index(None, "officer_id", "date"),
    )

    id: Mapped[PrimaryKey]
    officer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[dt.date]
    place: Mapped[str]
    # `HH:mm` on the school's clock.
    start_time: Mapped[str]
    end_time: Mapped[str]
    done: Mapped[bool] = mapped_column(default=False)
    # Shared by the duties of one weekly series.
    series_id: Mapped[UUID | None]
