"""The engine, the declarative base and the session of the current app context."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from flask import Flask, current_app, g
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    Executable,
    MetaData,
    Result,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Session, mapped_column, registry

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
# The ICU root collation orders by base letter first: adam, Émile, Zoe.
SortedText = Annotated[str, mapped_column(Text(collation="und-x-icu"))]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR type for the values of `enum_class`; a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={
            "client_encoding": "utf8",
            "connect_timeout": 5,
            "options": "-c timezone=UTC",
        },
        hide_parameters=True,
        pool_size=20,
        max_overflow=0,
        pool_timeout=10,
    )


def init_database(app: Flask, database_url: str) -> None:
    app.extensions["engine"] = create_database_engine(database_url)
    app.teardown_appcontext(_close_session)


def get_engine() -> Engine:
    engine: Engine = current_app.extensions["engine"]
    return engine


def get_session() -> Session:
    """Return the session of the current request, socket event, job or command."""
    session: Session | None = g.get("session")
    if session is None:
        session = g.session = Session(get_engine(), expire_on_commit=False)
    return session


def build_any_condition(
    column: InstrumentedAttribute[Any], values: Iterable[object]
) -> ColumnElement[bool]:
    """Return `column.in_(values)` with one array parameter, for lists that grow with the school.

    psycopg parses a statement of more than 50 parameters again at every execution.
    """
    return column == any_(literal(list(values), ARRAY(column.type)))


def fetch_rows(
    statement: Executable,
    parameters: Mapping[str, object] | Sequence[Mapping[str, object]] | None = None,
) -> list[dict[str, Any]]:
    """Return the rows of `statement` as dicts, which pydantic validates far faster than `Row`."""
    return _convert_rows(get_session().execute(statement, parameters))


def fetch_unscoped_rows(
    statement: Executable, parameters: Mapping[str, object]
) -> list[dict[str, Any]]:
    """`fetch_rows` without the ORM's cost or its tenant scope. Authorize `parameters` first."""
    session = get_session()
    session.flush()
    return _convert_rows(session.connection().execute(statement, parameters))


def _convert_rows(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def run_before_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until every other statement of the transaction has run."""
    get_session().info.setdefault("pre_commit_callbacks", []).append(callback)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction` succeeds. A rollback discards it."""
    get_session().info.setdefault("commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    session = get_session()
    session.flush()
    for callback in session.info.pop("pre_commit_callbacks", []):
        callback()
    session.commit()
    for callback in session.info.pop("commit_callbacks", []):
        callback()


def _close_session(_error: BaseException | None) -> None:
    if session := g.pop("session", None):
        session.close()
