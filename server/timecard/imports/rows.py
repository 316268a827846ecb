"""Validates a table's rows by the rules of the associate schemas."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass, field
from statistics import mode
from typing import Any

from openrsxl.cell.cell import ERROR_CODES
from pydantic import ValidationError

from timecard.associates.schemas import AssociateUpdate
from timecard.imports.headers import Header, normalize_keyword
from timecard.imports.schemas import RowRefusal
from timecard.imports.tables import Table

IDENTIFIER_FIELDS = ("badgeId", "payrollId")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Programs write ="004217" in order to keep a spreadsheet from dropping the zeros.
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')
# These add to the words that pydantic accepts, such as yes, no, true, false, 1 and 0.
ACTIVE_VALUES_BY_KEYWORD = {
    **dict.fromkeys(["active", "si", "activo", "activa", "verdadero"], True),
    **dict.fromkeys(["inactive", "terminated", "inactivo", "inactiva", "baja", "falso"], False),
}


@dataclass
class ImportRow:
    row_number: int
    # The non-empty cells, by field name.
    texts: dict[str, str]
    # The validated cells, by attribute name.
    values: dict[str, Any] = field(default_factory=dict)
    refusal: RowRefusal | None = None


def parse_rows(table: Table) -> list[ImportRow]:
    header = table.header
    header_texts = extract_texts(header.titles, header)
    usual_cell_count = mode(map(len, table.cells_by_row_number.values()))
    max_cell_count = max(len(header.titles), usual_cell_count)
    rows = []
    for row_number, cells in table.cells_by_row_number.items():
        row = ImportRow(row_number, extract_texts(cells, header))
        if row.texts == header_texts:
            continue
        # An unquoted delimiter, as in a name, shifts the later cells into other columns.
        if len(cells) > max_cell_count or "".join(cells[len(header.titles) :]).strip():
            row.refusal = RowRefusal(cause="extra_cells")
        else:
            validate_row(row)
        rows.append(row)
    refuse_duplicate_badges(rows)
    return rows


def extract_texts(cells: list[str], header: Header) -> dict[str, str]:
    texts = {
        name: normalize_cell(cells[index])
        for name, index in header.indexes_by_field.items()
        if index < len(cells)
    }
    name_parts = [texts.pop("firstName", ""), texts.pop("lastName", "")]
    texts.setdefault("displayName", " ".join(name_parts).strip())
    return {name: text for name, text in texts.items() if text}


def normalize_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", " ".join(cell.split()))
    formula = TEXT_FORMULA_PATTERN.fullmatch(text)
    return formula[1] if formula else text


def validate_row(row: ImportRow) -> None:
    """Set either row.values or row.refusal."""
    row.refusal = find_cell_refusal(row.texts)
    if row.refusal:
        return
    inputs: dict[str, object] = dict(row.texts)
    if active_text := row.texts.get("active"):
        inputs["active"] = ACTIVE_VALUES_BY_KEYWORD.get(normalize_keyword(active_text), active_text)
    try:
        row.values = AssociateUpdate.model_validate(inputs).get_set_values()
    except ValidationError as error:
        name = str(error.errors()[0]["loc"][0])
        row.refusal = RowRefusal(cause="invalid_value", field=name, value=row.texts[name])


def find_cell_refusal(texts: dict[str, str]) -> RowRefusal | None:
    if "badgeId" not in texts:
        return RowRefusal(cause="missing_value", field="badgeId")
    for name, text in texts.items():
        if name in IDENTIFIER_FIELDS and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
            return RowRefusal(cause="number_format", field=name, value=text)
        if text in ERROR_CODES:
            return RowRefusal(cause="formula_error", field=name, value=text)
    return None


def refuse_duplicate_badges(rows: list[ImportRow]) -> None:
    """Keep the first of identical rows. If they differ, the owner is unknown: refuse all."""
    rows_by_badge = defaultdict(list)
    for row in rows:
        rows_by_badge[row.texts.get("badgeId", "").upper()].append(row)
    for first_row, *later_rows in rows_by_badge.values():
        if any(row.values != first_row.values for row in later_rows):
            refuse_duplicate(first_row, later_rows[0])
        for row in later_rows:
            refuse_duplicate(row, first_row)


def refuse_duplicate(row: ImportRow, other_row: ImportRow) -> None:
    row.refusal = row.refusal or RowRefusal(
        cause="duplicate_badge",
        field="badgeId",
        value=row.texts["badgeId"],
        other_row_number=other_row.row_number,
    )
