"""Create marks, behaviour and lessons"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("max_score", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("max_score > 0", name=op.f("ck_assessments_max_score_positive")),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_assessments_class_id")),
        sa.ForeignKeyConstraint(
            ["school_id", "subject"],
            ["subjects.school_id", "subjects.name"],
            name=op.f("fk_assessments_school_id_subject"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_assessments_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
    )
    op.create_index(op.f("ix_assessments_class_id"), "assessments", ["class_id"], unique=False)
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("subject", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_lessons_class_id")),
        sa.ForeignKeyConstraint(
            ["school_id", "subject"],
            ["subjects.school_id", "subjects.name"],
            name=op.f("fk_lessons_school_id_subject"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_lessons_school_id")),
        sa.ForeignKeyConstraint(["teacher_id"], ["users.id"], name=op.f("fk_lessons_teacher_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lessons")),
    )
    op.create_index(op.f("ix_lessons_class_id_date"), "lessons", ["class_id", "date"], unique=False)
    op.create_table(
        "weekly_plan_cells",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("subject", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_weekly_plan_cells_class_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "subject"],
            ["subjects.school_id", "subjects.name"],
            name=op.f("fk_weekly_plan_cells_school_id_subject"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_weekly_plan_cells_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weekly_plan_cells")),
        sa.UniqueConstraint(
            "class_id", "date", "subject", name=op.f("uq_weekly_plan_cells_class_id_date_subject")
        ),
    )
    op.create_table(
        "behaviour_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("positive", "negative", name="behaviourkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_behaviour_entries_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_behaviour_entries_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_behaviour_entries_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_behaviour_entries")),
    )
    op.create_index(
        op.f("ix_behaviour_entries_student_id_at_id"),
        "behaviour_entries",
        ["student_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "marks",
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("score >= 0", name=op.f("ck_marks_score_not_negative")),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_marks_assessment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_marks_school_id")),
        sa.ForeignKeyConstraint(["student_id"], ["students.id"], name=op.f("fk_marks_student_id")),
        sa.PrimaryKeyConstraint("assessment_id", "student_id", name=op.f("pk_marks")),
    )
    op.create_index(op.f("ix_marks_student_id"), "marks", ["student_id"], unique=False)
