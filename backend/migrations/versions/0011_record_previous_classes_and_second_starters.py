"""Record previous classes and second starters"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("students", sa.Column("previous_class_id", sa.Uuid(), nullable=True))
    op.add_column("trips", sa.Column("also_started_by", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_trips_also_started_by"), "trips", "users", ["also_started_by"], ["id"]
    )
