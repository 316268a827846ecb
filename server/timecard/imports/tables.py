"""The form in which the CSV and XLSX readers return a file."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from timecard.imports.headers import Header
from timecard.imports.limits import MAX_ROW_COUNT, TooManyRowsError


@dataclass
class Table:
    header: Header
    cells_by_row_number: dict[int, list[str]]
    sheet_name: str | None = None


def collect_data_rows(rows: Iterable[list[str]], header: Header) -> dict[int, list[str]]:
    """Number all rows from 1, and keep the non-empty ones below the header."""
    data_rows = (
        (row_number, cells)
        for row_number, cells in islice(enumerate(rows, start=1), header.row_number, None)
        if "".join(cells).strip()
    )
    cells_by_row_number = dict(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(cells_by_row_number) > MAX_ROW_COUNT:
        raise TooManyRowsError
    return cells_by_row_number
