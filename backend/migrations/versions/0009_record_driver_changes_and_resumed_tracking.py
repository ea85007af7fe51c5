"""Record driver changes and resumed tracking"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("routes", sa.Column("previous_driver_id", sa.Uuid(), nullable=True))
    op.add_column(
        "routes", sa.Column("driver_changed_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_foreign_key(
        op.f("fk_routes_previous_driver_id"), "routes", "users", ["previous_driver_id"], ["id"]
    )
    op.add_column(
        "trips", sa.Column("tracking_resumed_at", sa.DateTime(timezone=True), nullable=True)
    )
