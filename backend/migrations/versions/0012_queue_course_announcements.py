"""Queue course announcements"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("courses", sa.Column("pending_announcer_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_courses_pending_announcer_id"), "courses", ["pending_announcer_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_courses_pending_announcer_id"),
        "courses",
        "users",
        ["pending_announcer_id"],
        ["id"],
    )
