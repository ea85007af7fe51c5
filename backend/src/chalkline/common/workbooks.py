"""Sends a table as an xlsx download."""

from collections.abc import Sequence
from io import BytesIO

from flask import Response, send_file
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from chalkline.infra.thread_pool import run_in_thread

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSE = {"content": {XLSX_MIME: {"schema": {"type": "string", "format": "binary"}}}}
WIDTH_SAMPLE_ROW_COUNT = 100
MAX_COLUMN_WIDTH = 45


def send_workbook(name: str, rows: Sequence[Sequence[object]]) -> Response:
    """Send `rows`, the first of which is the header, as the file `<name>.xlsx`."""
    content = run_in_thread(lambda: _write_workbook(rows))
    return send_file(content, XLSX_MIME, as_attachment=True, download_name=f"{name}.xlsx")


def _write_workbook(rows: Sequence[Sequence[object]]) -> BytesIO:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Chalkline")
    sheet.freeze_panes = "B2"
    for number, values in enumerate(zip(*rows[:WIDTH_SAMPLE_ROW_COUNT], strict=True), start=1):
        width = max(len(str(value)) for value in values) + 3
        sheet.column_dimensions[get_column_letter(number)].width = min(width, MAX_COLUMN_WIDTH)

    def create_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub(" ", text))
        # openpyxl would store text that starts with "=" as a formula.
        cell.data_type = "s"
        return cell

    header_cells = [create_text_cell(str(value)) for value in rows[0]]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows[1:]:
        sheet.append(
            [create_text_cell(value) if isinstance(value, str) else value for value in row]
        )

    content = BytesIO()
    workbook.save(content)
    content.seek(0)
    return content
