from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, event


def roll_back_transaction(connection: Connection) -> None:
    """As a listener of an engine's `commit` event, leave that commit nothing to save."""
    connection.connection.rollback()


@contextmanager
def discard_commits(engine: Engine) -> Iterator[None]:
    """Let any write, even a deletion, be repeated on the same records."""
    event.listen(engine, "commit", roll_back_transaction)
    try:
        yield
    finally:
        event.remove(engine, "commit", roll_back_transaction)
