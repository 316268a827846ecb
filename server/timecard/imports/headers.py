"""Finds a table's header row and maps its columns to associate fields."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from timecard.imports.limits import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER, InvalidFileError

TITLES_BY_FIELD = {
    "badgeId": "Badge, Badge ID, Badge no, Badge num, Badge number, Card, Card ID, Card no,"
    " Card number, Gafete, Número de gafete, No de gafete, ID de gafete",
    "displayName": "Display name, Full name, Employee, Employee name, Associate, Associate name,"
    " Nombre completo",
    "name": "Name, Nombre, Nombres",
    "firstName": "First, First name, Given name",
    "lastName": "Last, Last name, Surname, Family name, Apellido, Apellidos",
    "email": "Email, Email address, Work email, Correo, Correo electrónico",
    "payrollId": "Payroll, Payroll ID, Payroll no, Payroll number, Employee ID, Employee no,"
    " Employee number, Nómina, Número de nómina, Número de empleado",
    "active": "Active, Is active, Status, Activo, Estado",
}


def normalize_keyword(text: str) -> str:
    """Drop case, accents, spaces, punctuation and notes in parentheses; "#" means "number"."""
    decomposed_text = unicodedata.normalize("NFKD", text).lower().replace("#", "number")
    return re.sub(r"\([^()]*\)|[^a-z0-9]", "", decomposed_text)


FIELDS_BY_KEYWORD = {
    normalize_keyword(title): field
    for field, titles in TITLES_BY_FIELD.items()
    for title in titles.split(",")
}


@dataclass
class Header:
    row_number: int
    titles: list[str]
    indexes_by_field: dict[str, int]

    def list_ignored_titles(self) -> list[str]:
        indexes = self.indexes_by_field.values()
        return [title for index, title in enumerate(self.titles) if title and index not in indexes]


def find_header(rows: Iterable[Sequence[str]]) -> Header | None:
    """Return the first row that names the badge ID column and at least one other."""
    for row_number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1):
        titles = [cell.strip()[:100] for cell in cells[:MAX_COLUMN_COUNT]]
        fields = [FIELDS_BY_KEYWORD.get(normalize_keyword(title)) for title in titles]
        if "badgeId" in fields and set(fields) - {"badgeId", None}:
            while not titles[-1]:
                titles.pop()
            return Header(row_number, titles, resolve_name_columns(index_fields(fields, titles)))
    return None


def index_fields(fields: list[str | None], titles: list[str]) -> dict[str, int]:
    indexes_by_field: dict[str, int] = {}
    for index, field in enumerate(fields):
        if field in indexes_by_field:
            columns = [titles[indexes_by_field[field]], titles[index]]
            message = f"Columns {columns} both map to {field}"
            raise InvalidFileError("import_duplicate_column", message, columns=columns)
        if field:
            indexes_by_field[field] = index
    return indexes_by_field


def resolve_name_columns(indexes_by_field: dict[str, int]) -> dict[str, int]:
    """Keep either displayName, or firstName with lastName; half a name is ignored."""
    indexes = dict(indexes_by_field)
    name_index = indexes.pop("name", None)
    if name_index is not None:
        is_first_name = "lastName" in indexes and "firstName" not in indexes
        indexes.setdefault("firstName" if is_first_name else "displayName", name_index)
    if "displayName" in indexes or not {"firstName", "lastName"} <= indexes.keys():
        indexes.pop("firstName", None)
        indexes.pop("lastName", None)
    return indexes
