from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openrsxl import load_workbook

from timecard.errors import ApiError
from timecard.imports import limits
from timecard.imports.headers import find_header
from timecard.imports.number_formats import format_integer
from timecard.imports.tables import Table, collect_data_rows

LAST_SHEET_ROW_NUMBER = 1_048_576


def read_xlsx_table(content: bytes) -> Table | None:
    """Read the first visible sheet that has a header, or return None if none has."""
    try:
        validate_archive_size(content)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            for sheet in sheets:
                if header := find_header(read_rows(sheet, limits.MAX_COLUMN_COUNT)):
                    rows = collect_data_rows(read_rows(sheet, len(header.titles)), header)
                    return Table(header, rows, sheet.title if len(sheets) > 1 else None)
    except ApiError:
        raise
    # openrsxl has no exception type of its own for a damaged workbook.
    except Exception as error:
        message = f"file is not a readable XLSX workbook: {type(error).__name__}"
        raise limits.InvalidFileError("import_unreadable", message) from None
    return None


def validate_archive_size(content: bytes) -> None:
    """Refuse an oversized workbook before it is parsed."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > limits.MAX_UNPACKED_BYTES:
            raise limits.FileTooLargeError
        for name in archive.namelist():
            # An empty row is stored too if its cells have a format, such as a border.
            rows = archive.read(name).split(b"</row>", LAST_SHEET_ROW_NUMBER)
            row_count = sum(b"</v>" in row or b"</is>" in row for row in rows)
            if row_count > limits.MAX_ROW_COUNT + limits.MAX_HEADER_ROW_NUMBER:
                raise limits.TooManyRowsError


def read_rows(sheet: Any, column_count: int) -> Iterator[list[str]]:
    # Explicit bounds override the sheet's stored dimensions, which some programs get wrong.
    for cells in sheet.iter_rows(max_row=LAST_SHEET_ROW_NUMBER, max_col=column_count):
        yield [format_cell(cell) for cell in cells]


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if type(value) in (int, float) and value % 1 == 0:
        return format_integer(int(value), cell.number_format)
    # XLSX stores a carriage return as this escape, which openrsxl leaves in the text.
    return str(value).replace("_x000D_", "\r")
