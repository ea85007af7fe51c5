"""Reads an uploaded CSV or xlsx file as rows of text."""

import csv
import io
import unicodedata
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from itertools import islice
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from chalkline.common.errors import FieldError
from chalkline.modules.imports.schemas import MAX_COLUMN_COUNT

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 20_000
# The header is searched for among this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 20
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

# Returns how many of a row's cells are known column headings.
HeadingCounter = Callable[[list[str]], int]


class FileError(FieldError):
    def __init__(self, message: str = "This file can’t be read. Save it as CSV or xlsx.") -> None:
        super().__init__("file", message)


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: TableRow
    rows: list[TableRow]
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def read_table(content: bytes, sheet_index: int | None, count_headings: HeadingCounter) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise FileError("This file is larger than 10 MB. Split it into smaller files.")
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook(content, sheet_index, count_headings)
    return _read_csv(content, count_headings)


def _read_csv(content: bytes, count_headings: HeadingCounter) -> Table:
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None or "\0" in (text := str(match)):
        raise FileError

    def rank_delimiter(delimiter: str) -> tuple[int, int]:
        return _rank_rows(_parse_csv(text, delimiter, is_strict=False), count_headings)

    rows = _parse_csv(text, max(DELIMITERS, key=rank_delimiter), is_strict=True)
    return Table(*_split_header(rows, count_headings))


def _parse_csv(text: str, delimiter: str, *, is_strict: bool) -> Iterator[TableRow]:
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    try:
        yield from _number_rows(reader)
    except csv.Error:
        raise FileError(
            f"Line {reader.line_num} can’t be read. Look for a stray quotation mark on or above it."
        ) from None


def _read_workbook(
    content: bytes, sheet_index: int | None, count_headings: HeadingCounter
) -> Table:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
                raise FileError("This file is larger than 100 MB once unpacked. Split it up.")
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if sheet_index is None:
            ranks = [_rank_rows(_parse_sheet(sheet), count_headings) for sheet in sheets]
            sheet_index = ranks.index(max(ranks))
        header, rows = _split_header(_parse_sheet(sheets[sheet_index]), count_headings)
    except FileError:
        raise
    # A damaged workbook raises whatever zipfile, zlib, the XML parser or openpyxl meets first.
    except Exception as error:
        raise FileError from error
    # Cells right of the header are notes. Only in a CSV file do they mean that a row has shifted.
    rows = [TableRow(row.number, row.cells[: len(header.cells)]) for row in rows]
    return Table(header, rows, [sheet.title for sheet in sheets], sheet_index)


def _parse_sheet(sheet: Worksheet) -> Iterator[TableRow]:
    # Some programs declare a smaller range than they write, which openpyxl would trust.
    sheet.reset_dimensions()  # type: ignore[attr-defined]
    return _number_rows(
        [_format_cell(cell.value, cell.number_format) for cell in row] for row in sheet.iter_rows()
    )


def _format_cell(value: object, number_format: str | None) -> str:
    """Return the text that a spreadsheet shows for `value`."""
    match value:
        case None:
            return ""
        case datetime() | time():
            return f"{value:%H:%M}"
        case timedelta():
            return "{:02}:{:02}".format(*divmod(round(value.total_seconds() / 60), 60))
        case int() | float() if value == int(value):
            # The format 00000 shows 417 as 00417.
            is_padded = number_format is not None and set(number_format) == {"0"}
            return str(int(value)).zfill(len(number_format or "") if is_padded else 0)
        case _:
            return str(value)


def _number_rows(rows: Iterable[list[str]]) -> Iterator[TableRow]:
    """Yield the non-empty rows, with each cell's whitespace collapsed."""
    for number, row in enumerate(rows, start=1):
        cells = [unicodedata.normalize("NFC", " ".join(cell.split())) for cell in row]
        if any(cells):
            yield TableRow(number, cells)


def _rank_header(row: TableRow, count_headings: HeadingCounter) -> tuple[int, int]:
    return count_headings(row.cells[:MAX_COLUMN_COUNT]), sum(map(bool, row.cells))


def _rank_rows(rows: Iterator[TableRow], count_headings: HeadingCounter) -> tuple[int, int]:
    first_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    return max((_rank_header(row, count_headings) for row in first_rows), default=(0, 0))


def _split_header(
    rows: Iterator[TableRow], count_headings: HeadingCounter
) -> tuple[TableRow, list[TableRow]]:
    """Return the header and the rows below it. Repetitions of the header are dropped."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        raise FileError("This file is empty.")
    header = max(first_rows, key=lambda row: _rank_header(row, count_headings))
    if any(header.cells[MAX_COLUMN_COUNT:]):
        raise FileError(f"This file has more than {MAX_COLUMN_COUNT} columns. Remove some.")

    data_rows = [*first_rows[first_rows.index(header) + 1 :], *islice(rows, MAX_ROW_COUNT + 1)]
    if len(data_rows) > MAX_ROW_COUNT:
        raise FileError(f"This file has more than {MAX_ROW_COUNT:,} rows. Split it up.")
    return (
        TableRow(header.number, header.cells[:MAX_COLUMN_COUNT]),
        [row for row in data_rows if row.cells != header.cells],
    )
