"""Advisory locks, for rules that span several rows of one organization."""

from uuid import UUID

from sqlalchemy import func, select

from timecard.database import db
from timecard.live.changes import Resource


def lock_resource(org_id: UUID, resource: Resource) -> None:
    """Block other callers with the same arguments until the current transaction ends."""
    key = func.hashtextextended(f"{resource}:{org_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(key)))
