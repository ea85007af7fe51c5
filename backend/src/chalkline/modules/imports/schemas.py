from enum import StrEnum
from typing import Annotated
from uuid import UUID

from flask_openapi3 import FileStorage
from pydantic import Field

from chalkline.common.schemas import PathSchema, QuerySchema, Schema, constrain_text

MAX_COLUMN_COUNT = 200
IGNORED_FIELD = "ignored"


class ImportKind(StrEnum):
    STUDENTS = "students"
    STAFF = "staff"
    TIMETABLE = "timetable"


class RowOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportPath(PathSchema):
    kind: ImportKind


class ImportForm(QuerySchema):
    file: FileStorage


class ImportQuery(QuerySchema):
    fields: list[Annotated[str, constrain_text(max_length=40)]] = Field(
        default_factory=list,
        max_length=MAX_COLUMN_COUNT,
        description='A field key or "ignored" per column. Omit it to match columns by name.',
    )
    class_id: UUID | None = Field(default=None, description="For a file without a class column.")
    sheet_index: int | None = Field(default=None, ge=0, description="An index of `sheetNames`.")


class ImportFieldResponse(Schema):
    key: str
    label: str


class ImportColumnResponse(Schema):
    heading: str
    field: str = Field(description='A field key, or "ignored".')


class ImportRowResponse(Schema):
    row: int = Field(description="The row's number in the file, from 1.")
    outcome: RowOutcome
    column: str | None = Field(default=None, description="The heading of a refused cell.")
    message: str = Field(description="The record's name, or the cause of its refusal.")


class ImportCounts(Schema):
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    refused: int = 0


class ImportResponse(Schema):
    sheet_names: list[str] = Field(description="Empty for a CSV file.")
    sheet_index: int
    header_row: int
    columns: list[ImportColumnResponse]
    available_fields: list[ImportFieldResponse]
    matching_error: str | None = Field(description="Why no row could be read with this matching.")
    needs_class: bool = Field(description="True if the rows depend on `classId`.")
    counts: ImportCounts
    new_class_names: list[str]
    rows: list[ImportRowResponse] = Field(description="Every row that is not unchanged.")
