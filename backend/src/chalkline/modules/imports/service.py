"""Previews and applies an import. Nothing of the file is kept between the two."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.thread_pool import run_in_thread
from chalkline.modules.imports.class_resolver import CLASS_FIELD, ClassResolver
from chalkline.modules.imports.columns import (
    FULL_NAME_KEYS,
    ImportField,
    find_matching_error,
    match_columns,
)
from chalkline.modules.imports.importer import Importer, RowValues
from chalkline.modules.imports.schemas import (
    IGNORED_FIELD,
    ImportKind,
    ImportQuery,
    ImportResponse,
    ImportRowResponse,
    RowOutcome,
)
from chalkline.modules.imports.slots import SLOT_FIELDS, SlotImporter
from chalkline.modules.imports.staff import STAFF_FIELDS, StaffImporter
from chalkline.modules.imports.students import STUDENT_FIELDS, StudentImporter
from chalkline.modules.imports.tables import Table, TableRow, read_table

MAX_MESSAGE_LENGTH = 300
MAX_PASS_COUNT = 10


@dataclass(frozen=True)
class ImportDefinition:
    fields: Sequence[ImportField]
    create_importer: Callable[[CurrentUser, ClassResolver, Sequence[RowValues]], Importer]

    def count_headings(self, cells: list[str]) -> int:
        return len(set(match_columns(cells, self.fields)) - {IGNORED_FIELD})


DEFINITIONS = {
    ImportKind.STUDENTS: ImportDefinition(STUDENT_FIELDS, StudentImporter),
    ImportKind.STAFF: ImportDefinition(STAFF_FIELDS, StaffImporter),
    ImportKind.TIMETABLE: ImportDefinition(SLOT_FIELDS, SlotImporter),
}


def build_template(kind: ImportKind) -> list[tuple[str, ...]]:
    columns = [
        (field.label, *field.examples) for field in DEFINITIONS[kind].fields if field.examples
    ]
    return list(zip(*columns, strict=True))


def import_file(
    admin: CurrentUser, kind: ImportKind, content: bytes, query: ImportQuery, *, is_preview: bool
) -> ImportResponse:
    """Plan every row of `content` and, unless `is_preview`, save those that are not refused."""
    definition = DEFINITIONS[kind]
    table = run_in_thread(lambda: read_table(content, query.sheet_index, definition.count_headings))
    keys = _get_column_keys(table, definition, query)
    matching_error = find_matching_error(keys, definition.fields)
    needs_class = CLASS_FIELD in definition.fields and CLASS_FIELD.key not in keys
    classes = ClassResolver(admin, query.class_id if needs_class else None)

    rows = []
    if not matching_error and (query.class_id or not needs_class):
        row_values = [_get_row_values(keys, row) for row in table.rows]
        importer = definition.create_importer(admin, classes, row_values)
        rows = run_in_thread(lambda: _plan_rows(importer, table, keys))
        if not is_preview:
            classes.save_changes()
            importer.save_changes()
    elif not is_preview:
        raise FieldError(
            "fields", matching_error or "This file has no class column. Choose a class."
        )

    return ImportResponse.model_validate(
        {
            "sheet_names": table.sheet_names,
            "sheet_index": table.sheet_index,
            "header_row": table.header.number,
            "columns": [
                {"heading": heading, "field": key}
                for heading, key in zip(table.header.cells, keys, strict=True)
            ],
            "available_fields": definition.fields,
            "matching_error": matching_error,
            "needs_class": needs_class,
            "counts": Counter(row.outcome for row in rows),
            "new_class_names": [school_class.name for school_class in classes.new_classes],
            "rows": [row for row in rows if row.outcome is not RowOutcome.UNCHANGED],
        }
    )


def _get_column_keys(table: Table, definition: ImportDefinition, query: ImportQuery) -> list[str]:
    if not query.fields:
        return match_columns(table.header.cells, definition.fields)
    known_keys = {IGNORED_FIELD, *(field.key for field in definition.fields)}
    column_count = len(table.header.cells)
    if len(query.fields) != column_count or not known_keys.issuperset(query.fields):
        raise FieldError(
            "fields", f"fields must hold a known key for each of {column_count} columns."
        )
    return query.fields


def _plan_rows(importer: Importer, table: Table, keys: list[str]) -> list[ImportRowResponse]:
    """Refused rows get further passes, since a later row can free the time that one needs."""
    results: dict[int, ImportRowResponse] = {}
    rows = table.rows
    for _ in range(MAX_PASS_COUNT):
        results |= {row.number: _plan_row(importer, table.header, keys, row) for row in rows}
        refused_rows = [row for row in rows if results[row.number].outcome is RowOutcome.REFUSED]
        if len(refused_rows) == len(rows):
            break
        rows = refused_rows
    return list(results.values())


def _get_row_values(keys: list[str], row: TableRow) -> RowValues:
    return {
        key: cell
        for key, cell in zip(keys, row.cells, strict=False)
        if cell and key != IGNORED_FIELD
    }


def _plan_row(
    importer: Importer, header: TableRow, keys: list[str], row: TableRow
) -> ImportRowResponse:
    try:
        if any(row.cells[len(keys) :]):
            raise FieldError("", "This row has more cells than there are headings.")
        outcome, name = importer.plan_row(row.number, _get_row_values(keys, row))
    except FieldError as error:
        return ImportRowResponse(
            row=row.number,
            outcome=RowOutcome.REFUSED,
            column=_find_heading(header, keys, *error.fields),
            message=error.message[:MAX_MESSAGE_LENGTH],
        )
    return ImportRowResponse(row=row.number, outcome=outcome, message=name)


def _find_heading(header: TableRow, keys: list[str], key: str) -> str | None:
    headings = dict(zip(keys, header.cells, strict=True))
    return headings.get(key) or (headings.get("firstName") if key in FULL_NAME_KEYS else None)
