from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.constraints import describe_violation
from chalkline.common.current_user import Role
from chalkline.infra.database import PrimaryKey, SortedText, create_enum_type
from chalkline.infra.tenancy import TenantModel


class User(TenantModel):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint(
            "school_id",
            "username",
            info=describe_violation("username", "Someone already has this username."),
        ),
    )

    id: Mapped[PrimaryKey]
    username: Mapped[str]
    display_name: Mapped[SortedText]
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)))
    # NULL until a temporary password is issued; such a user cannot sign in.
    password_hash: Mapped[str | None]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    tour_seen: Mapped[bool] = mapped_column(default=False)
