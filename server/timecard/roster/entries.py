"""Loads RosterEntry objects as JSON that PostgreSQL has serialized.

Building 10,000 of them in Python would occupy a worker for 150 ms.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, Text, bindparam, cast, func, select
from sqlalchemy.sql.functions import Function

from timecard.associates.models import Associate
from timecard.database import execute_core
from timecard.errors import ApiError
from timecard.roster.schemas import IdentificationRequest, RosterEntry

# Every other field of RosterEntry is the column of the same name.
COMPUTED_FIELDS = {
    "has_email": Associate.email.is_not(None),
    "updated_at": func.date_trunc("milliseconds", Associate.updated_at),
}
SELECT_ENTRIES = select(
    *(
        {**Associate.__table__.c, **COMPUTED_FIELDS}[name].label(to_camel(name))
        for name in RosterEntry.model_fields
    )
).where(Associate.org_id == bindparam("org_id"))


def select_json(function_name: str, statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Select the text that a PostgreSQL JSON function returns for the statement's rows."""
    return select(cast(Function(function_name, statement.subquery().table_valued()), Text))


def select_entry_list(condition: ColumnElement[bool]) -> Select[str]:
    # Similar entries compress better next to each other.
    order = (Associate.last_punch_type, Associate.updated_at)
    return select_json("json_agg", SELECT_ENTRIES.where(condition).order_by(*order))


def select_active_entry(condition: ColumnElement[bool]) -> Select[str]:
    return select_json("to_json", SELECT_ENTRIES.where(Associate.active, condition))


SELECT_ACTIVE_ENTRIES = select_entry_list(Associate.active.is_(True))
SELECT_CHANGED_ENTRIES = select_entry_list(Associate.updated_at >= bindparam("threshold"))
SELECT_ENTRY_BY_BADGE = select_active_entry(
    func.upper(Associate.badge_id) == func.upper(bindparam("badge_id"))
)
SELECT_ENTRY_BY_QR_TOKEN_HASH = select_active_entry(
    Associate.qr_token_hash == bindparam("qr_token_hash")
)


def load_entries_json(org_id: UUID, threshold: datetime | None) -> str:
    """Return the entries that changed since threshold, or without it the active ones."""
    statement = SELECT_CHANGED_ENTRIES if threshold else SELECT_ACTIVE_ENTRIES
    return execute_core(statement, {"org_id": org_id, "threshold": threshold}).scalar() or "[]"


def identify_associate(org_id: UUID, request: IdentificationRequest) -> str:
    statement = SELECT_ENTRY_BY_BADGE if request.badge_id else SELECT_ENTRY_BY_QR_TOKEN_HASH
    entry: str | None = execute_core(statement, {"org_id": org_id, **dict(request)}).scalar()
    if entry is None:
        raise ApiError(404, "not_found", "No active associate has this badgeId or qrTokenHash")
    return entry
