"""Keeps stored punch results and associate states equal to a replay of the punches."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select, tuple_, update

from timecard.associates.models import Associate
from timecard.database import bind_ids, db, execute_core
from timecard.punches.models import IS_ACCEPTED, IS_EFFECTIVE, Punch
from timecard.punches.replay import Outcome, WorkState, replay_punches
from timecard.punches.review_expiry import expire_shift_reviews
from timecard.punches.types import FlagReason


class LockedAssociate(NamedTuple):
    active: bool
    activation_change_times: list[datetime]
    state: WorkState

    def is_inactive_at(self, instant: datetime) -> bool:
        toggle_count = sum(time >= instant for time in self.activation_change_times)
        return self.active if toggle_count % 2 else not self.active


# Ordering by id gives concurrent batches the same lock order, which prevents deadlocks.
LOCK_ASSOCIATES = (
    select(
        Associate.id,
        Associate.active,
        Associate.activation_change_times,
        *(getattr(Associate, name) for name in WorkState._fields),
    )
    .where(Associate.org_id == bindparam("org_id"), Associate.id == any_(bind_ids("ids")))
    .order_by(Associate.id)
    .with_for_update(key_share=True)
)


def lock_associates(org_id: UUID, associate_ids: Collection[UUID]) -> dict[UUID, LockedAssociate]:
    """Take the row locks that every change to an associate's punches requires."""
    rows = execute_core(LOCK_ASSOCIATES, {"org_id": org_id, "ids": associate_ids})
    return {
        associate_id: LockedAssociate(active, change_times, WorkState(*state))
        for associate_id, active, change_times, *state in rows
    }


def replay_history(associate_id: UUID, changed_time: datetime) -> list[Punch]:
    """Replay the stored punches that a change at changed_time can affect, and return them.

    The caller holds the associate's row lock.
    """
    sort_key = (Punch.punch_time, Punch.sequence)
    # An accepted "in" determines the whole state, so the replay can start from the last one.
    checkpoint = db.session.execute(
        select(*sort_key)
        .where(
            Punch.associate_id == associate_id,
            Punch.type == "in",
            Punch.punch_time < changed_time,
            IS_ACCEPTED,
        )
        .order_by(Punch.punch_time.desc(), Punch.sequence.desc())
        .limit(1)
    ).first()
    statement = select(Punch).where(Punch.associate_id == associate_id, IS_EFFECTIVE)
    if checkpoint:
        statement = statement.where(tuple_(*sort_key) >= tuple(checkpoint))
    punches = list(
        db.session.scalars(statement.order_by(*sort_key).execution_options(populate_existing=True))
    )

    state, outcomes = replay_punches(WorkState(), punches)
    for punch in punches:
        store_outcome(punch, outcomes[punch.id])
    expire_shift_reviews(punches, changed_time)
    db.session.execute(
        update(Associate).where(Associate.id == associate_id).values(state._asdict())
    )
    return punches


def store_outcome(punch: Punch, outcome: Outcome) -> None:
    flag_reasons = merge_flag_reasons(punch.flag_reasons, outcome)
    has_acceptance_changed = bool(outcome.reject_reason) != bool(punch.reject_reason)
    if has_acceptance_changed or len(flag_reasons) > len(punch.flag_reasons):
        # The earlier review did not cover this result.
        punch.clear_review()
    punch.reject_reason = outcome.reject_reason
    punch.flag_reasons = flag_reasons


def merge_flag_reasons(flag_reasons: list[FlagReason], outcome: Outcome) -> list[FlagReason]:
    """Return flag_reasons with early_break_end, the only flag that depends on other punches."""
    fixed_reasons: list[FlagReason] = [item for item in flag_reasons if item != "early_break_end"]
    return [*fixed_reasons, "early_break_end"] if outcome.is_early_break_end else fixed_reasons
