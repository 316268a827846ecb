"""Announces which resources of an organization a committed transaction changed."""

from typing import Literal, NamedTuple
from uuid import UUID

from blinker import Signal
from sqlalchemy import event
from sqlalchemy.orm import Session

from timecard.database import db

Resource = Literal[
    "admins",
    "associates",
    "devices",
    "jobs",
    "punches",
    "questions",
    "settings",
    "shifts",
    "sites",
    "timecards",
]

change_committed = Signal("Sent with a Change after the transaction that recorded it commits.")


class Change(NamedTuple):
    org_id: UUID
    resource: Resource


def record_change(org_id: UUID, resource: Resource) -> None:
    db.session.info.setdefault("changes", set()).add(Change(org_id, resource))


@event.listens_for(db.session, "after_commit")
def send_changes(session: Session) -> None:
    for change in session.info.pop("changes", ()):
        change_committed.send(change)


@event.listens_for(db.session, "after_rollback")
def discard_changes(session: Session) -> None:
    session.info.pop("changes", None)
