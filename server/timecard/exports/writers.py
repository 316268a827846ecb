"""Writes rows as CSV or XLSX, so that a spreadsheet never evaluates text as a formula."""

import csv
import re
from collections.abc import Callable, Iterable, Sequence
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import NamedTuple

from openpyxl.utils.datetime import to_excel
from xlsxwriter import Workbook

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
    options = {"constant_memory": True, "tmpdir": path.parent}
    # A report repeats a few dates, which write_datetime would convert for each cell.
    get_serial = cache(to_excel)
    with Workbook(path, options) as workbook:
        sheet = workbook.add_worksheet("Timecards")
        date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        sheet.freeze_panes(1, 0)
        for column_index, width in enumerate(columns.values()):
            sheet.set_column(column_index, column_index, width)
        sheet.write_row(0, 0, list(columns), workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows, 1):
            if row_index >= MAX_XLSX_ROW_COUNT:
                raise RowLimitError(f"An XLSX sheet holds at most {MAX_XLSX_ROW_COUNT} rows")
            for column_index, value in enumerate(row):
                if isinstance(value, str):
                    # Unlike write(), this never stores text such as "=1+1" as a formula.
                    if text := XML_ILLEGAL_CHARACTERS.sub(" ", value):
                        sheet.write_string(row_index, column_index, text)
                elif isinstance(value, date):
                    sheet.write_number(row_index, column_index, get_serial(value), date_format)
                elif value is not None:
                    sheet.write_number(row_index, column_index, float(value))


class FileWriter(NamedTuple):
    media_type: str
    write_file: Callable[[Path, Columns, Iterable[Row]], None]


WRITERS: dict[FileFormat, FileWriter] = {
    "csv": FileWriter("text/csv", write_csv),
    "xlsx": FileWriter(
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", write_xlsx
    ),
}
