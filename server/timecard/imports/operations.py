from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from timecard.associates.models import Associate
from timecard.database import db
from timecard.imports import limits
from timecard.imports.csv_reader import read_csv_table
from timecard.imports.planning import PlannedRow, StoredAssociate, plan_import
from timecard.imports.rows import parse_rows
from timecard.imports.schemas import FieldChange, ImportGroup, ImportResponse, ImportRowResponse
from timecard.imports.tables import Table
from timecard.imports.writing import insert_associates, update_associates
from timecard.imports.xlsx_reader import read_xlsx_table
from timecard.live.changes import record_change
from timecard.threads import run_in_thread

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_LISTED_ROW_COUNT = 1000


def import_associates(org_id: UUID, content: bytes, *, dry_run: bool) -> ImportResponse:
    """Add and update associates from a CSV or XLSX file, skipping its refused rows."""
    table = run_in_thread(read_table, content)
    rows = run_in_thread(parse_rows, table)
    plan = run_in_thread(plan_import, rows, list_stored_associates(org_id))
    if not dry_run and (plan["added"] or plan["updated"]):
        insert_associates(org_id, plan["added"])
        update_associates(plan["updated"])
        record_change(org_id, "associates")
    return ImportResponse(
        **{outcome: describe_group(planned_rows) for outcome, planned_rows in plan.items()},
        ignored_columns=table.header.list_ignored_titles(),
        sheet_name=table.sheet_name,
    )


def read_table(content: bytes) -> Table:
    if len(content) > limits.MAX_FILE_BYTES:
        raise limits.FileTooLargeError
    is_xlsx = content.startswith(ZIP_SIGNATURE)
    table = read_xlsx_table(content) if is_xlsx else read_csv_table(content)
    if table is None:
        raise limits.InvalidFileError(
            "import_header_missing",
            f"None of the first {limits.MAX_HEADER_ROW_NUMBER} rows is a header with"
            " 'Badge ID' and another known column, such as 'Name'",
        )
    if not table.cells_by_row_number:
        raise limits.InvalidFileError("import_empty", "file has no rows below its header")
    return table


def list_stored_associates(org_id: UUID) -> list[StoredAssociate]:
    columns = [getattr(Associate, name) for name in StoredAssociate._fields]
    rows = db.session.execute(select(*columns).where(Associate.org_id == org_id))
    return [StoredAssociate(*row) for row in rows]


def describe_group(planned_rows: list[PlannedRow]) -> ImportGroup:
    rows = [describe_row(planned_row) for planned_row in planned_rows[:MAX_LISTED_ROW_COUNT]]
    return ImportGroup(count=len(planned_rows), rows=rows)


def describe_row(planned_row: PlannedRow) -> ImportRowResponse:
    row, associate = planned_row.row, planned_row.associate
    return ImportRowResponse(
        row_number=row.row_number,
        display_name=row.texts.get("displayName", associate and associate.display_name),
        badge_id=row.texts.get("badgeId"),
        changes=[
            FieldChange(field=to_camel(name), stored_value=getattr(associate, name), value=value)
            for name, value in planned_row.changes.items()
        ],
        refusal=planned_row.refusal,
    )
