"""Database constraints as rules: their violations become field errors or decide a deletion."""

from dataclasses import dataclass

from psycopg import Error as DatabaseError
from psycopg.errors import ForeignKeyViolation
from sqlalchemy import Constraint, Index
from sqlalchemy.exc import IntegrityError

from chalkline.common.errors import FieldError
from chalkline.infra.database import Model, get_session


@dataclass(frozen=True)
class Violation:
    field: str
    message: str


def describe_violation(field: str, message: str) -> dict[str, Violation]:
    """Return the `info` of a constraint or index whose violation is a 422 at `field`."""
    return {"violation": Violation(field, message)}


def find_field_error(error: IntegrityError) -> FieldError | None:
    """Return the error that the violated constraint declares with `describe_violation`."""
    if not isinstance(error.orig, DatabaseError):
        return None
    table = Model.metadata.tables.get(error.orig.diag.table_name or "")
    if table is None:
        return None
    constraints: list[Constraint | Index] = [*table.constraints, *table.indexes]
    for constraint in constraints:
        violation = constraint.info.get("violation")
        if violation and constraint.name == error.orig.diag.constraint_name:
            return FieldError(violation.field, violation.message)
    return None


def delete_unless_referenced(record: Model) -> bool:
    """Delete `record` and return True, or return False if a foreign key protects it.

    A table marks its rows as history by referring to `record` without an `ondelete` action.
    """
    session = get_session()
    session.flush()
    try:
        with session.begin_nested():
            session.delete(record)
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        return False
    return True
