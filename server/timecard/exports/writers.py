"""Writes rows as CSV or XLSX, so that a spreadsheet never evaluates text as a formula."""

import csv
import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple

from rustpy_xlsxwriter import write_worksheet

from timecard.exports.models import FileFormat

# A Decimal is a number of hours.
CellValue = str | int | Decimal | date | None
Row = Sequence[CellValue]
# Column widths in characters, keyed by header.
Columns = dict[str, int]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
# A spreadsheet that splits at semicolons or tabs ignores the quotes, and starts a cell here.
EMBEDDED_FORMULA_PATTERN = re.compile(r'[;\t\r\n](?="*[=+\-@])')
XML_ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
MAX_XLSX_ROW_COUNT = 1_048_576
MAX_XLSX_CELL_LENGTH = 32_767


class RowLimitError(Exception):
    pass


def write_csv(path: Path, columns: Columns, rows: Iterable[Row]) -> None:
    # Excel reads a CSV file as UTF-8 only if it begins with a byte order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(columns)
        writer.writerows([escape_formula(value) for value in row] for row in rows)


def escape_formula(value: CellValue) -> CellValue:
    if not isinstance(value, str):
        return value
    text = EMBEDDED_FORMULA_PATTERN.sub(lambda match: f"{match[0]}'", value)
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def write_xlsx(path: Path, columns: Columns, rows: Iterable[Row]) -> None:
    """The writer streams its records, and stores text such as "=1+1" as text."""
    write_worksheet(
        build_xlsx_records(columns, rows),
        str(path),
        sheet_name="Timecards",
        freeze_row=1,
        bold_headers=True,
        column_widths=list(columns.values()),
        float_format="0.00",
        datetime_format="yyyy-mm-dd",
    )


def build_xlsx_records(columns: Columns, rows: Iterable[Row]) -> Iterator[dict[str, CellValue]]:
    row_count = 0
    for row_count, row in enumerate(rows, 1):
        if row_count >= MAX_XLSX_ROW_COUNT:
            raise RowLimitError(f"An XLSX sheet holds at most {MAX_XLSX_ROW_COUNT} rows")
        yield dict(zip(columns, map(fit_xlsx_cell, row), strict=True))
    if row_count == 0:
        # The header is written from the first record's keys.
        yield dict.fromkeys(columns)


def fit_xlsx_cell(value: CellValue) -> CellValue:
    if isinstance(value, str):
        return XML_ILLEGAL_CHARACTERS.sub(" ", value[:MAX_XLSX_CELL_LENGTH])
    return value


class FileWriter(NamedTuple):
    media_type: str
    write_file: Callable[[Path, Columns, Iterable[Row]], None]


WRITERS: dict[FileFormat, FileWriter] = {
    "csv": FileWriter("text/csv", write_csv),
    "xlsx": FileWriter(
        "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", write_xlsx
    ),
}
