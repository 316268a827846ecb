"""Writes punches and work states.

Rows travel as one JSON parameter, so one prepared statement serves any number of rows.
"""

from collections.abc import Mapping, Sequence
from dataclasses import fields
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from timecard.associates.models import Associate
from timecard.clock import get_current_time
from timecard.database import build_json_rows, execute_core
from timecard.punches.drafts import PunchDraft
from timecard.punches.models import Punch
from timecard.punches.replay import WorkState

PUNCH_COLUMN_NAMES = [field.name for field in fields(PunchDraft)]

STATE_ROWS = build_json_rows("states", Associate, ["id", *WorkState._fields])

# Rows receive their sequence in array order.
INSERTED_PUNCHES = (
    insert(Punch)
    .from_select(PUNCH_COLUMN_NAMES, select(build_json_rows("drafts", Punch, PUNCH_COLUMN_NAMES)))
    .on_conflict_do_nothing(index_elements=[Punch.id])
    .returning(Punch.id, Punch.associate_id)
    .cte("inserted_punches")
)
UPDATED_STATES = (
    update(Associate)
    .where(
        Associate.id == STATE_ROWS.c.id,
        Associate.id == any_(func.array(select(INSERTED_PUNCHES.c.associate_id).scalar_subquery())),
    )
    .values({name: STATE_ROWS.c[name] for name in WorkState._fields})
    .values(updated_at=bindparam("current_time"))
    .cte("updated_states")
)
INSERT_PUNCHES = select(INSERTED_PUNCHES.c.id).add_cte(UPDATED_STATES)


def insert_punches(drafts: Sequence[PunchDraft], states: Mapping[UUID, WorkState]) -> set[UUID]:
    """Insert the drafts whose id is not stored yet, and return their ids.

    An associate's entry in states is saved if at least one of their drafts is inserted.
    """
    state_rows = [{"id": key, **state._asdict()} for key, state in states.items()]
    parameters = {
        "drafts": to_json(drafts).decode(),
        "states": to_json(state_rows).decode(),
        "current_time": get_current_time(),
    }
    return set(execute_core(INSERT_PUNCHES, parameters).scalars())
