"""Writes rows as CSV or XLSX, so that a spreadsheet never evaluates text as a formula."""

import csv
import re
from collections.abc import Callable, Iterable, Sequence
from datetime import date
from decimal import Decimal
from pathlib import Path
from typing import Any, NamedTuple

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from timecard.exports.models import FileFormat

# A Decimal is a number of hours.
CellValue = str | int | Decimal | date | None
Row = Sequence[CellValue]
# Column widths in characters, keyed by header.
Columns = dict[str, int]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
XML_ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
MAX_XLSX_ROW_COUNT = 1_048_576


class RowLimitError(Exception):
    pass


def write_csv(path: Path, columns: Columns, rows: Iterable[Row]) -> None:
    # Excel reads a CSV file as UTF-8 only if it begins with a byte order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(columns)
        writer.writerows([escape_formula(value) for value in row] for row in rows)


def escape_formula(value: CellValue) -> CellValue:
    is_formula = isinstance(value, str) and value.startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def write_xlsx(path: Path, columns: Columns, rows: Iterable[Row]) -> None:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Timecards")
    sheet.freeze_panes = "A2"
    header_cells = [WriteOnlyCell(sheet, header) for header in columns]
    for number, (cell, width) in enumerate(zip(header_cells, columns.values(), strict=True), 1):
        cell.font = Font(name="Calibri", size=11, bold=True)
        sheet.column_dimensions[get_column_letter(number)].width = width
    sheet.append(header_cells)
    try:
        for row_number, row in enumerate(rows, 2):
            if row_number > MAX_XLSX_ROW_COUNT:
                raise RowLimitError(f"An XLSX sheet holds at most {MAX_XLSX_ROW_COUNT} rows")
            sheet.append([build_xlsx_cell(sheet, value) for value in row])
    finally:
        # Only saving removes the temporary file in which openpyxl collects the rows.
        workbook.save(path)


def build_xlsx_cell(sheet: Any, value: CellValue) -> Any:
    if isinstance(value, Decimal):
        return float(value)
    if not isinstance(value, str):
        return value
    text = XML_ILLEGAL_CHARACTERS.sub(" ", value)
    if text.startswith(("=", "#")):
        # openpyxl would store these as a formula or as an error value such as #N/A.
        cell = WriteOnlyCell(sheet, text)
        cell.data_type = "s"
        return cell
    return text or None


class FileWriter(NamedTuple):
    media_type: str
    write_file: Callable[[Path, Columns, Iterable[Row]], None]


WRITERS: dict[FileFormat, FileWriter] = {
    "csv": FileWriter("text/csv", write_csv),
    "xlsx": FileWriter(
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", write_xlsx
    ),
}
