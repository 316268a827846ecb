from typing import Annotated, Literal

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from timecard.api.schemas import ApiModel
from timecard.organizations.models import Language

ImportField = Literal["displayName", "badgeId", "email", "payrollId", "active"]
Outcome = Literal["added", "updated", "unchanged", "refused"]
RefusalCause = Literal[
    "missing_value",
    "invalid_value",
    "number_format",
    "formula_error",
    "leading_zeros",
    "duplicate_badge",
    "extra_cells",
]


class ImportForm(ApiModel):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]


class ImportQuery(ApiModel):
    dry_run: bool = False


class ImportTemplateQuery(ApiModel):
    language: Language = "en"


class RowRefusal(ApiModel):
    """storedValue accompanies leading_zeros, and otherRowNumber duplicate_badge."""

    cause: RefusalCause
    field: ImportField | None = None
    value: str | None = None
    stored_value: str | None = None
    other_row_number: int | None = None


class FieldChange(ApiModel):
    field: ImportField
    stored_value: str | bool | None
    value: str | bool


class ImportRowResponse(ApiModel):
    row_number: int
    display_name: str | None
    badge_id: str | None
    changes: list[FieldChange]
    refusal: RowRefusal | None


class ImportGroup(ApiModel):
    """rows holds at most the first 1,000 of the group's count."""

    count: int
    rows: list[ImportRowResponse]


class ImportResponse(ApiModel):
    """sheetName is set if the workbook has other sheets, which were not read."""

    added: ImportGroup
    updated: ImportGroup
    unchanged: ImportGroup
    refused: ImportGroup
    ignored_columns: list[str]
    sheet_name: str | None
