"""Decides which punches are accepted, as a pure function of the punches in time order."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple, Protocol
from uuid import UUID

from timecard.punches.types import PunchType, RejectReason, WorkStatus

TRANSITIONS: dict[tuple[WorkStatus, PunchType], WorkStatus] = {
    ("off", "in"): "working",
    ("working", "breakStart"): "break",
    ("working", "transfer"): "working",
    ("working", "out"): "off",
    ("break", "breakEnd"): "working",
    ("break", "out"): "off",
}


class ReplayInput(Protocol):
    id: UUID
    type: PunchType
    punch_time: datetime
    job_id: UUID | None
    min_break_minutes: int
    max_shift_hours: int
    associate_inactive: bool


class WorkState(NamedTuple):
    """The field names are the Associate columns that store the state."""

    status: WorkStatus = "off"
    current_job_id: UUID | None = None
    shift_started_at: datetime | None = None
    last_punch_type: PunchType | None = None
    last_punch_time: datetime | None = None
    replayed_until: datetime | None = None


class Outcome(NamedTuple):
    reject_reason: RejectReason | None
    is_early_break_end: bool


def replay_punches(
    state: WorkState, punches: Iterable[ReplayInput]
) -> tuple[WorkState, dict[UUID, Outcome]]:
    """Apply punches, ordered by (punch_time, sequence), to state."""
    outcomes = {}
    for punch in punches:
        reject_reason = find_reject_reason(state, punch)
        if reject_reason:
            outcomes[punch.id] = Outcome(reject_reason, is_early_break_end=False)
            state = state._replace(replayed_until=punch.punch_time)
        else:
            outcomes[punch.id] = Outcome(None, is_early_break_end(state, punch))
            state = apply_punch(state, punch)
    return state, outcomes


def find_reject_reason(state: WorkState, punch: ReplayInput) -> RejectReason | None:
    if punch.associate_inactive:
        return "associate_inactive"
    if punch.type == "in" and is_shift_expired(state, punch):
        return None
    if punch.type == state.last_punch_type and (
        punch.type != "transfer" or punch.job_id == state.current_job_id
    ):
        return "duplicate_punch"
    return None if (state.status, punch.type) in TRANSITIONS else "invalid_transition"


def is_shift_expired(state: WorkState, punch: ReplayInput) -> bool:
    if state.shift_started_at is None:
        return False
    return punch.punch_time - state.shift_started_at > timedelta(hours=punch.max_shift_hours)


def is_early_break_end(state: WorkState, punch: ReplayInput) -> bool:
    if punch.type != "breakEnd" or state.last_punch_time is None:
        return False
    return punch.punch_time - state.last_punch_time < timedelta(minutes=punch.min_break_minutes)


def apply_punch(state: WorkState, punch: ReplayInput) -> WorkState:
    job_id: UUID | None
    shift_started_at: datetime | None
    if punch.type == "in":
        status, job_id, shift_started_at = TRANSITIONS["off", "in"], punch.job_id, punch.punch_time
    elif punch.type == "out":
        status, job_id, shift_started_at = TRANSITIONS[state.status, "out"], None, None
    else:
        status, shift_started_at = TRANSITIONS[state.status, punch.type], state.shift_started_at
        job_id = punch.job_id if punch.type == "transfer" else state.current_job_id
    return WorkState(
        status, job_id, shift_started_at, punch.type, punch.punch_time, punch.punch_time
    )
