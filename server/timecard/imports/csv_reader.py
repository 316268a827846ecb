import csv
from collections.abc import Iterator
from io import StringIO

from timecard.imports.headers import find_header
from timecard.imports.limits import InvalidFileError
from timecard.imports.tables import Table, collect_data_rows

DELIMITERS = ",;\t|"


def read_csv_table(content: bytes) -> Table | None:
    """Read the file with the delimiter that yields a header, or return None if none does."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"file is neither XLSX nor UTF-8 text: invalid byte at offset {error.start}"
        raise InvalidFileError("import_not_utf8", message) from None
    for delimiter in DELIMITERS:
        header = find_header(parse_rows(text, delimiter, strict=False))
        if header:
            # Without strict, an unclosed quote would absorb all later rows into one cell.
            rows = parse_rows(text, delimiter, strict=True)
            return Table(header, collect_data_rows(rows, header))
    return None


def parse_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    lines = StringIO(text, newline="")
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield cells
            row_number += 1
    except csv.Error as error:
        message = f"Row {row_number} is malformed: {error}"
        raise InvalidFileError("import_malformed_row", message, rowNumber=row_number) from None
