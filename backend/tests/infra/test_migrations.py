from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from chalkline.infra.database import Model


def test_migrations_produce_the_schema_of_the_models(app):
    with app.extensions["engine"].connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Model.metadata)

    assert differences == []
