"""Add subjects, timetable and guardians"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # These extensions are trusted, so the database's owner can create them without a superuser.
    for extension_name in ["btree_gist", "pg_trgm", "unaccent"]:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension_name}")
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, value) COLLATE "und-x-icu")
        """
    )

    op.create_table(
        "guardians",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_guardians_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guardians")),
        sa.UniqueConstraint(
            "school_id", "external_id", name=op.f("uq_guardians_school_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_guardians_school_id_name_id"),
        "guardians",
        ["school_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_guardians_search_text"),
        "guardians",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "subjects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_subjects_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subjects")),
        sa.UniqueConstraint("school_id", "name", name=op.f("uq_subjects_school_id_name")),
        sa.UniqueConstraint(
            "school_id", "normalized_name", name=op.f("uq_subjects_school_id_normalized_name")
        ),
    )
    op.create_table(
        "timetable_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column("weekday", sa.SmallInteger(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("class_id"), "="),
            (sa.column("weekday"), "="),
            (
                sa.literal_column(
                    "tsrange(DATE '2000-01-01' + start, DATE '2000-01-01' + \"end\")"
                ),
                "&&",
            ),
            using="gist",
            name="ex_timetable_slots_class_id",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("teacher_id"), "="),
            (sa.column("weekday"), "="),
            (
                sa.literal_column(
                    "tsrange(DATE '2000-01-01' + start, DATE '2000-01-01' + \"end\")"
                ),
                "&&",
            ),
            using="gist",
            name="ex_timetable_slots_teacher_id",
        ),
        sa.CheckConstraint('"end" > start', name=op.f("ck_timetable_slots_end_after_start")),
        sa.CheckConstraint(
            "weekday BETWEEN 1 AND 7", name=op.f("ck_timetable_slots_weekday_range")
        ),
        sa.ForeignKeyConstraint(
            ["class_id"],
            ["classes.id"],
            name=op.f("fk_timetable_slots_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "subject"],
            ["subjects.school_id", "subjects.name"],
            name=op.f("fk_timetable_slots_school_id_subject"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_timetable_slots_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["teacher_id"], ["users.id"], name=op.f("fk_timetable_slots_teacher_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_slots")),
    )
    op.create_index(
        op.f("ix_timetable_slots_class_id"), "timetable_slots", ["class_id"], unique=False
    )
    op.create_index(
        op.f("ix_timetable_slots_teacher_id"), "timetable_slots", ["teacher_id"], unique=False
    )
    op.create_table(
        "student_guardians",
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("guardian_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["guardian_id"], ["guardians.id"], name=op.f("fk_student_guardians_guardian_id")
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["schools.id"], name=op.f("fk_student_guardians_school_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["students.id"], name=op.f("fk_student_guardians_student_id")
        ),
        sa.PrimaryKeyConstraint("student_id", "guardian_id", name=op.f("pk_student_guardians")),
    )
    op.create_index(
        op.f("ix_student_guardians_guardian_id"), "student_guardians", ["guardian_id"], unique=False
    )
    op.add_column(
        "classes", sa.Column("is_archived", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        "uq_classes_current_name",
        "classes",
        ["school_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.create_index(op.f("ix_riders_stop_id"), "riders", ["stop_id"], unique=False)
    op.drop_constraint(op.f("fk_riders_stop_id"), "riders", type_="foreignkey")
    op.create_foreign_key(op.f("fk_riders_stop_id"), "riders", "stops", ["stop_id"], ["id"])
    op.create_index(
        "uq_routes_current_name",
        "routes",
        ["school_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("NOT is_archived"),
    )
    op.add_column(
        "stops", sa.Column("is_archived", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "students",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(full_name)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_students_search_text"),
        "students",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
