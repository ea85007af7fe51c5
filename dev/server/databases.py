"""Creates databases on the PostgreSQL server that `DATABASE_URL` names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from chalkline.app import create_app
from chalkline.infra.database import get_engine
from chalkline.infra.migrations import upgrade_database
from dev.server.settings import create_dev_settings, get_database_url


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database of `database_url` if it is missing, then migrate it to `revision`."""
    name = make_url(database_url).database or ""
    with _connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            # The ICU collations exist only in a UTF-8 database.
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    with create_app(create_dev_settings(database_url)).app_context():
        upgrade_database(revision)
        get_engine().dispose()


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database at `revision`, and drop the database on exit."""
    name = f"chalkline_temporary_{uuid4().hex[:12]}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url, revision)
        yield url
    finally:
        drop_database(url)


def drop_database(database_url: str) -> None:
    with _connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(make_url(database_url).database or "")))


def _connect_to_server() -> psycopg.Connection:
    url = make_url(get_database_url()).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            client_encoding="utf8",
            connect_timeout=5,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it or set DATABASE_URL. ({reason})"
        ) from None
