"""Stores a plan with a fixed number of statements."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, func, insert, literal, select, update

from timecard.associates.models import Associate
from timecard.associates.operations import build_activation_values
from timecard.database import db, translate_constraint_errors
from timecard.errors import ConflictError
from timecard.imports.planning import PlannedRow

TEXT_ATTRIBUTES = ("display_name", "email", "payroll_id")
# Bounds the time for which preparing one statement occupies the web worker.
INSERT_BATCH_SIZE = 500


def insert_associates(org_id: UUID, planned_rows: list[PlannedRow]) -> None:
    defaults = {"org_id": org_id, "email": None, "payroll_id": None, "active": True}
    # A fixed order keeps concurrent imports from deadlocking on the unique index.
    rows = sorted(
        (defaults | planned_row.row.values for planned_row in planned_rows),
        key=lambda values: str(values["badge_id"]).upper(),
    )
    error = ConflictError("import_conflict", "A badgeId of the file was added concurrently")
    with translate_constraint_errors({"uq_associates_org_id_badge_id": error}):
        for start in range(0, len(rows), INSERT_BATCH_SIZE):
            db.session.connection().execute(
                insert(Associate), rows[start : start + INSERT_BATCH_SIZE]
            )


def update_associates(planned_rows: list[PlannedRow]) -> None:
    changes_by_id = {row.associate.id: row.changes for row in planned_rows if row.associate}
    # Punch batches also lock associates in id order, so the two cannot deadlock.
    db.session.execute(
        select(literal(1))
        .where(Associate.id == any_(build_id_array(list(changes_by_id))))
        .order_by(Associate.id)
        .with_for_update(key_share=True)
    )
    update_text_columns(changes_by_id)
    for active in (True, False):
        ids = [key for key, changes in changes_by_id.items() if changes.get("active") is active]
        db.session.connection().execute(
            update(Associate)
            .where(Associate.id == any_(build_id_array(ids)))
            .values(active=active, **build_activation_values(active))
        )


def update_text_columns(changes_by_id: dict[UUID, dict[str, Any]]) -> None:
    """An attribute without a change is null in its array, and keeps the stored value."""
    arrays = [
        literal([changes.get(name) for changes in changes_by_id.values()], ARRAY(Text))
        for name in TEXT_ATTRIBUTES
    ]
    source = (
        func.unnest(build_id_array(list(changes_by_id)), *arrays)
        .table_valued("id", *TEXT_ATTRIBUTES)
        .render_derived()
    )
    values = {
        name: func.coalesce(source.c[name], getattr(Associate, name)) for name in TEXT_ATTRIBUTES
    }
    db.session.connection().execute(
        update(Associate).where(Associate.id == source.c.id).values(values)
    )


def build_id_array(ids: list[UUID]) -> Any:
    return literal(ids, ARRAY(Uuid))
