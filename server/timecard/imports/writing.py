"""Stores a plan with one statement for each batch of rows."""

from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import Executable, any_, func, insert, literal, select, update

from timecard.associates.models import Associate, generate_qr_token
from timecard.clock import get_current_time
from timecard.database import bind_ids, build_json_rows, execute_core, translate_constraint_errors
from timecard.errors import ConflictError
from timecard.imports.planning import PlannedRow

TEXT_ATTRIBUTES = ("display_name", "email", "payroll_id")
INSERTED_ATTRIBUTES = ("id", "org_id", "qr_token", "badge_id", "active", *TEXT_ATTRIBUTES)
# Bounds the time for which encoding one statement's parameters occupies the web worker.
BATCH_SIZE = 2000

# An absent value is null.
ROWS = build_json_rows("rows", Associate, INSERTED_ATTRIBUTES)
INSERT_ASSOCIATES = insert(Associate).from_select(INSERTED_ATTRIBUTES, select(ROWS))
UPDATE_TEXT_ATTRIBUTES = (
    update(Associate)
    .where(Associate.id == ROWS.c.id)
    .values(
        {name: func.coalesce(ROWS.c[name], getattr(Associate, name)) for name in TEXT_ATTRIBUTES}
    )
)
HAS_LISTED_ID = Associate.id == any_(bind_ids("ids"))
LOCK_ASSOCIATES = (
    select(literal(1)).where(HAS_LISTED_ID).order_by(Associate.id).with_for_update(key_share=True)
)

Values = dict[str, Any]


def insert_associates(org_id: UUID, planned_rows: list[PlannedRow]) -> None:
    rows: list[Values] = [
        {"id": uuid4(), "org_id": org_id, "qr_token": generate_qr_token(), "active": True}
        | planned_row.row.values
        for planned_row in planned_rows
    ]
    # A fixed order keeps concurrent imports from deadlocking on the unique index.
    rows.sort(key=lambda values: values["badge_id"].upper())
    error = ConflictError("import_conflict", "A badgeId of the file was added concurrently")
    with translate_constraint_errors({"uq_associates_org_id_badge_id": error}):
        execute_in_batches(INSERT_ASSOCIATES, rows)


def update_associates(planned_rows: list[PlannedRow]) -> None:
    rows = [row.changes | {"id": row.associate.id} for row in planned_rows if row.associate]
    # Punch batches also lock associates in id order, so the two cannot deadlock.
    execute_core(LOCK_ASSOCIATES, {"ids": [row["id"] for row in rows]})
    execute_in_batches(UPDATE_TEXT_ATTRIBUTES, rows)
    change_times = func.array_append(Associate.activation_change_times, get_current_time())
    for active in (True, False):
        execute_core(
            update(Associate)
            .where(HAS_LISTED_ID, Associate.active != active)
            .values(active=active, activation_change_times=change_times),
            {"ids": [row["id"] for row in rows if row.get("active") is active]},
        )


def execute_in_batches(statement: Executable, rows: list[Values]) -> None:
    for index in range(0, len(rows), BATCH_SIZE):
        execute_core(statement, {"rows": to_json(rows[index : index + BATCH_SIZE]).decode()})
