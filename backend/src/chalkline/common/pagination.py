"""Keyset pagination: the cost of a page does not depend on how many rows precede it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from chalkline.common.errors import FieldError
from chalkline.common.schemas import NO_NUL_PATTERN, QuerySchema, Schema
from chalkline.infra.database import fetch_rows

Item = TypeVar("Item")

CURSOR_ADAPTER = TypeAdapter(list[Annotated[str, Field(pattern=NO_NUL_PATTERN)]])


class PageQuery(QuerySchema):
    cursor: str = Field(default="", max_length=2000, description="The previous `nextCursor`.")
    limit: int = Field(default=50, ge=1, le=200)


class PageResponse(Schema, Generic[Item]):
    """Subclass it to name the schema: `class StudentPage(PageResponse[StudentResponse])`."""

    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class Page:
    """`items` are model instances if the statement selects one entity, else dicts."""

    items: list[Any]
    next_cursor: str | None


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    is_descending: bool = False,
) -> Page:
    """Return one page of `statement`. `sort_columns` must be non-null and jointly unique."""
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), _decode_cursor(query.cursor, sort_columns)
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )

    labels = [column.label(f"sort_{index}") for index, column in enumerate(sort_columns)]
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = fetch_rows(statement.add_columns(*labels).order_by(*ordering).limit(query.limit + 1))
    sort_keys = [[row.pop(label.name) for label in labels] for row in rows]

    items = [next(iter(row.values())) if len(row) == 1 else row for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return Page(items, _encode_cursor(sort_keys[query.limit - 1]) if has_next_page else None)


def _encode_cursor(sort_key: list[object]) -> str:
    return urlsafe_b64encode(to_json([str(value) for value in sort_key])).decode()


def _decode_cursor(
    cursor: str, sort_columns: Sequence[InstrumentedAttribute[Any]]
) -> tuple[object, ...]:
    try:
        values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        )
    except ValueError:
        raise FieldError("cursor", "cursor is not a nextCursor of this operation.") from None
