"""Stores a plan with one statement for each batch of rows."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    TableValuedAlias,
    Uuid,
    any_,
    func,
    insert,
    literal,
    select,
    update,
)

from timecard.associates.models import Associate, generate_qr_token
from timecard.clock import get_current_time
from timecard.database import db, translate_constraint_errors
from timecard.errors import ConflictError
from timecard.imports.planning import PlannedRow

TEXT_ATTRIBUTES = ("display_name", "email", "payroll_id")
INSERTED_ATTRIBUTES = ("id", "org_id", "qr_token", "badge_id", "active", *TEXT_ATTRIBUTES)
# Bounds the time for which encoding one statement's parameters occupies the web worker.
BATCH_SIZE = 2000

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
        for batch in build_batches(rows, INSERTED_ATTRIBUTES):
            statement = insert(Associate).from_select(INSERTED_ATTRIBUTES, select(batch))
            db.session.connection().execute(statement)


def update_associates(planned_rows: list[PlannedRow]) -> None:
    rows = [row.changes | {"id": row.associate.id} for row in planned_rows if row.associate]
    connection = db.session.connection()
    # Punch batches also lock associates in id order, so the two cannot deadlock.
    connection.execute(
        select(literal(1))
        .where(build_id_condition(rows))
        .order_by(Associate.id)
        .with_for_update(key_share=True)
    )
    for batch in build_batches(rows, ("id", *TEXT_ATTRIBUTES)):
        values = {
            name: func.coalesce(batch.c[name], getattr(Associate, name)) for name in TEXT_ATTRIBUTES
        }
        connection.execute(update(Associate).where(Associate.id == batch.c.id).values(values))
    change_times = func.array_append(Associate.activation_change_times, get_current_time())
    for active in (True, False):
        connection.execute(
            update(Associate)
            .where(build_id_condition([row for row in rows if row.get("active") is active]))
            .where(Associate.active != active)
            .values(active=active, activation_change_times=change_times)
        )


def build_batches(rows: list[Values], names: Sequence[str]) -> Iterator[TableValuedAlias]:
    """Yield the rows as SQL tables with the columns `names`; an absent value is null."""
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        arrays = [
            literal([row.get(name) for row in batch], ARRAY(getattr(Associate, name).type))
            for name in names
        ]
        yield func.unnest(*arrays).table_valued(*names).render_derived()


def build_id_condition(rows: list[Values]) -> ColumnElement[bool]:
    return Associate.id == any_(literal([row["id"] for row in rows], ARRAY(Uuid)))
