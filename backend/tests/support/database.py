"""Direct database access for arranging and inspecting tests. It has no tenant scope."""

from contextlib import contextmanager

from sqlalchemy import event, select
from sqlalchemy.orm import scoped_session, sessionmaker

session = scoped_session(sessionmaker(expire_on_commit=False))


def save_record(record):
    session.add(record)
    session.commit()
    return record


def update_record(record, **values):
    reload_record(record)
    for name, value in values.items():
        setattr(record, name, value)
    return save_record(record)


def reload_record(record):
    session.refresh(record)
    return record


def list_records(model, **filters):
    statement = select(model).filter_by(**filters).execution_options(populate_existing=True)
    return list(session.scalars(statement))


@contextmanager
def capture_statements(app):
    """Yield a list that collects the SQL statements run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(app.extensions["engine"], "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(app.extensions["engine"], "before_cursor_execute", record_statement)
