from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.application import API_PREFIX
from chalkline.common.clock import get_utc_offset_minutes
from chalkline.common.current_user import Plan
from chalkline.infra.database import Model, PrimaryKey


class School(Model):
    __tablename__ = "schools"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    country_code: Mapped[str]
    time_zone: Mapped[str]
    # ISO weekdays (1 = Monday). The first element starts the school's week.
    school_weekdays: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: [1, 2, 3, 4, 5]
    )
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    logo_file_name: Mapped[str | None]
    splash_file_name: Mapped[str | None]

    @property
    def logo_url(self) -> str | None:
        return _get_branding_url(self.logo_file_name)

    @property
    def splash_url(self) -> str | None:
        return _get_branding_url(self.splash_file_name)

    @property
    def utc_offset_minutes(self) -> int:
        return get_utc_offset_minutes(self.time_zone)


def _get_branding_url(file_name: str | None) -> str | None:
    return f"{API_PREFIX}/branding/{file_name}" if file_name else None
