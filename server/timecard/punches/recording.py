"""Stores the punches that a tablet sent. Single and batch requests share this operation."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from timecard.auth.identities import DeviceIdentity
from timecard.database import bind_ids, execute_core
from timecard.jobs.models import Job
from timecard.live.changes import record_change
from timecard.punches.drafts import PunchDraft, build_drafts
from timecard.punches.history import (
    LockedAssociate,
    lock_associates,
    merge_flag_reasons,
    replay_history,
)
from timecard.punches.models import Punch
from timecard.punches.replay import WorkState, replay_punches
from timecard.punches.schemas import PunchCreate, PunchResult
from timecard.punches.storage import insert_punches

SELECT_STORED_PUNCHES = select(
    Punch.id, Punch.associate_id, Punch.reject_reason, Punch.flag_reasons
).where(Punch.id == any_(bind_ids("ids")))
SELECT_JOB_IDS = select(Job.id).where(
    Job.org_id == bindparam("org_id"), Job.id == any_(bind_ids("ids"))
)


def record_punches(device: DeviceIdentity, requests: Sequence[PunchCreate]) -> list[PunchResult]:
    """Store each punch once, accepted or rejected, and return one result for each request."""
    associates = lock_associates(device.org_id, {request.associate_id for request in requests})
    job_ids = find_job_ids(device.org_id, requests)
    storable_requests: dict[UUID, PunchCreate] = {}
    for request in requests:
        has_known_job = request.job_id is None or request.job_id in job_ids
        if request.associate_id in associates and has_known_job:
            storable_requests.setdefault(request.id, request)

    drafts = build_drafts(device, list(storable_requests.values()), associates)
    new_punches = store_drafts(drafts, associates)
    if new_punches:
        record_change(device.org_id, "punches")
    punches = new_punches | find_punches({request.id for request in requests} - new_punches.keys())

    results = []
    for request in requests:
        punch = punches.get(request.id)
        if punch is None or request.associate_id not in associates:
            results.append(build_unstored_result(request.id, 404, "not_found"))
        elif punch.associate_id != request.associate_id:
            results.append(build_unstored_result(request.id, 409, "punch_id_in_use"))
        else:
            is_new = request.id in new_punches and storable_requests[request.id] is request
            results.append(build_stored_result(punch, is_new))
    return results


def find_job_ids(org_id: UUID, requests: Sequence[PunchCreate]) -> set[UUID]:
    job_ids = {request.job_id for request in requests if request.job_id}
    if not job_ids:
        return set()
    return set(execute_core(SELECT_JOB_IDS, {"org_id": org_id, "ids": job_ids}).scalars())


def find_punches(punch_ids: Collection[UUID]) -> dict[UUID, Any]:
    if not punch_ids:
        return {}
    rows = execute_core(SELECT_STORED_PUNCHES, {"ids": punch_ids})
    return {row.id: row for row in rows}


def store_drafts(
    drafts: Sequence[PunchDraft], associates: Mapping[UUID, LockedAssociate]
) -> dict[UUID, PunchDraft | Punch]:
    """Insert and replay the drafts that are not resends, and return them by id.

    Usually an associate's drafts are new and later than their stored punches, so they extend the
    stored state. If one is backdated or a resend, the stored punches are replayed instead.
    """
    drafts_by_associate_id = defaultdict(list)
    for draft in sorted(drafts, key=lambda draft: draft.punch_time):
        drafts_by_associate_id[draft.associate_id].append(draft)
    states = {}
    for associate_id, own_drafts in drafts_by_associate_id.items():
        state = associates[associate_id].state
        if state.replayed_until is None or own_drafts[0].punch_time >= state.replayed_until:
            states[associate_id] = replay_drafts(state, own_drafts)

    new_ids = insert_punches(drafts, states)
    punches: dict[UUID, PunchDraft | Punch] = {draft.id: draft for draft in drafts}
    for associate_id, own_drafts in drafts_by_associate_id.items():
        new_drafts = [draft for draft in own_drafts if draft.id in new_ids]
        if new_drafts and (associate_id not in states or len(new_drafts) < len(own_drafts)):
            replayed_punches = replay_history(associate_id, new_drafts[0].punch_time)
            punches |= {punch.id: punch for punch in replayed_punches}
    return {punch_id: punches[punch_id] for punch_id in new_ids}


def replay_drafts(state: WorkState, drafts: Sequence[PunchDraft]) -> WorkState:
    """Write each draft's outcome into it, and return the resulting state."""
    state, outcomes = replay_punches(state, drafts)
    for draft in drafts:
        outcome = outcomes[draft.id]
        draft.reject_reason = outcome.reject_reason
        draft.flag_reasons = merge_flag_reasons(draft.flag_reasons, outcome)
    return state


def build_stored_result(punch: PunchDraft | Punch, is_new: bool) -> PunchResult:
    accepted_status: Literal[200, 201] = 201 if is_new else 200
    return PunchResult(
        id=punch.id,
        status=409 if punch.reject_reason else accepted_status,
        stored=True,
        sync_state="rejected" if punch.reject_reason else "sent",
        reject_reason=punch.reject_reason,
        flagged=bool(punch.flag_reasons),
        flag_reasons=punch.flag_reasons,
    )


def build_unstored_result(
    punch_id: UUID, status: Literal[404, 409], reason: Literal["not_found", "punch_id_in_use"]
) -> PunchResult:
    return PunchResult(
        id=punch_id,
        status=status,
        stored=False,
        sync_state="rejected",
        reject_reason=reason,
        flagged=False,
        flag_reasons=[],
    )
