from alembic import context

from chalkline.infra.database import Model, get_engine

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
