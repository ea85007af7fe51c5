import psycopg
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from chalkline.infra.database import Model
from dev.server.databases import create_temporary_database, prepare_database

INSERT_REVISION_0009_GUARDIAN = """
    INSERT INTO schools (id, name, code, country_code, time_zone, school_weekdays, plan)
    VALUES (gen_random_uuid(), 'Oak', 'OAK', 'GB', 'UTC', '{1}', 'free');
    INSERT INTO guardians (id, school_id, name, email)
    SELECT gen_random_uuid(), id, 'Chloé Roux', 'CHLOÉ@example.org' FROM schools
"""


def test_migrations_produce_the_schema_of_the_models(app):
    with app.extensions["engine"].connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Model.metadata)

    assert differences == []


def test_upgrade_keeps_a_stored_email_and_adds_its_lowercase_form():
    with (
        create_temporary_database("0009") as database_url,
        psycopg.connect(database_url, autocommit=True, client_encoding="utf8") as connection,
    ):
        connection.execute(INSERT_REVISION_0009_GUARDIAN)

        prepare_database(database_url)

        rows = connection.execute("SELECT email, lowercase_email FROM guardians").fetchall()
    assert rows == [("CHLOÉ@example.org", "chloé@example.org")]
