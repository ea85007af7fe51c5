"""What the importers of students, staff and slots share."""

from collections.abc import Mapping, Sequence
from typing import Any, Protocol, TypeVar
from uuid import UUID

from pydantic import BaseModel, ValidationError
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.error_handlers import describe_invalid_fields
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.infra.tenancy import TenantModel
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.schemas import RowOutcome

Request = TypeVar("Request", bound=BaseModel)
# A row's non-empty cells by field key. An empty cell never clears a stored value.
RowValues = Mapping[str, str]

NAME_PART_FIELDS = [
    ImportField(
        "firstName",
        "First name",
        "given name,forename,child first name,student first name,legal forename",
    ),
    ImportField(
        "lastName",
        "Last name",
        "surname,family name,child last name,student last name,legal surname",
    ),
]


class Importer(Protocol):
    """Loads the records that rows can match, plans each row in memory, and writes in bulk."""

    def plan_row(self, row_number: int, values: RowValues) -> tuple[RowOutcome, str]:
        """Return the row's outcome and its record's name.

        Raise `FieldError` to refuse the row, which must leave the plan as it was.
        """

    def save_changes(self) -> None: ...


def validate_values(
    schema: type[Request], values: Mapping[str, object], key_prefix: str = ""
) -> Request:
    """Validate `values` with a form's request schema, and raise its first error as `FieldError`."""
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        field, message = next(iter(describe_invalid_fields(error).items()))
        raise FieldError(key_prefix + field, message) from None


def normalize_name(name: str) -> str:
    """Return the key under which names that differ only in case or spacing are equal."""
    return " ".join(name.replace("’", "'").split()).casefold()


def collect_cells(rows: Sequence[RowValues], *keys: str) -> set[str]:
    """Return the distinct values that `rows` hold for any of `keys`."""
    return {values[key] for values in rows for key in keys if key in values}


def get_person_name(values: RowValues, full_name_key: str) -> str:
    name_parts = [values.get("firstName", ""), values.get("lastName", "")]
    return values.get(full_name_key) or " ".join(name_parts).strip()


def get_outcome(*, is_new: bool, is_changed: bool) -> RowOutcome:
    if is_new:
        return RowOutcome.CREATED
    return RowOutcome.UPDATED if is_changed else RowOutcome.UNCHANGED


def upsert_rows(
    model: type[TenantModel], school_id: UUID, rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert or update `rows` by primary key, whose values never come from the file."""
    if not rows:
        return
    statement = insert(model)
    upsert = statement.on_conflict_do_update(
        index_elements=model.__mapper__.primary_key,
        set_={name: statement.excluded[name] for name in rows[0]},
    )
    # With RETURNING, SQLAlchemy sends up to 1,000 rows in each statement.
    get_session().connection().execute(
        upsert.returning(model.school_id), [{**row, "school_id": school_id} for row in rows]
    )
