"""Index subjects and guardian emails"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        op.f("ix_assessments_school_id_subject"),
        "assessments",
        ["school_id", "subject"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assignments_school_id_subject"),
        "assignments",
        ["school_id", "subject"],
        unique=False,
    )
    op.create_index(
        op.f("ix_exams_school_id_subject"), "exams", ["school_id", "subject"], unique=False
    )
    op.add_column(
        "guardians",
        sa.Column(
            "lowercase_email",
            sa.Text(),
            sa.Computed('lower(email COLLATE "und-x-icu")', persisted=True),
            nullable=True,
        ),
    )
    op.create_index(
        op.f("ix_guardians_school_id_lowercase_email"),
        "guardians",
        ["school_id", "lowercase_email"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lessons_school_id_subject"), "lessons", ["school_id", "subject"], unique=False
    )
    op.create_index(
        op.f("ix_online_classes_school_id_subject"),
        "online_classes",
        ["school_id", "subject"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timetable_slots_school_id_subject"),
        "timetable_slots",
        ["school_id", "subject"],
        unique=False,
    )
    op.create_index(
        op.f("ix_weekly_plan_cells_school_id_subject"),
        "weekly_plan_cells",
        ["school_id", "subject"],
        unique=False,
    )
