"""Add bus positions and location status"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "bus_positions",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_bus_positions_school_id")
        ),
        sa.ForeignKeyConstraint(["trip_id"], ["trips.id"], name=op.f("fk_bus_positions_trip_id")),
        sa.PrimaryKeyConstraint("trip_id", name=op.f("pk_bus_positions")),
    )
    op.add_column(
        "trips",
        sa.Column("is_location_enabled", sa.Boolean(), server_default="true", nullable=False),
    )
    op.add_column(
        "trips",
        sa.Column("is_timeout_notice_sent", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "trips",
        sa.Column("is_overrun_notice_sent", sa.Boolean(), server_default="false", nullable=False),
    )
