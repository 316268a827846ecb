"""Stores the punches that a tablet sent. Single and batch requests share this operation."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import any_, bindparam, insert, select

from timecard.auth.identities import DeviceIdentity
from timecard.database import db
from timecard.jobs.models import Job
from timecard.live.changes import record_change
from timecard.punches.drafts import PunchDraft, build_drafts
from timecard.punches.history import (
    LockedAssociate,
    lock_associates,
    merge_flag_reasons,
    replay_history,
    save_work_states,
)
from timecard.punches.models import Punch
from timecard.punches.replay import replay_punches
from timecard.punches.schemas import PunchCreate, PunchResult

SELECT_STORED_PUNCHES = select(
    Punch.id, Punch.associate_id, Punch.reject_reason, Punch.flag_reasons
).where(Punch.id == any_(bindparam("ids")))


def record_punches(device: DeviceIdentity, requests: Sequence[PunchCreate]) -> list[PunchResult]:
    """Store each punch once, accepted or rejected, and return one result for each request."""
    associates = lock_associates(device.org_id, {request.associate_id for request in requests})
    # This query follows the lock, so it sees a concurrent resend that has just committed.
    stored_rows = db.session.execute(SELECT_STORED_PUNCHES, {"ids": [item.id for item in requests]})
    punches_by_id: dict[UUID, Any] = {row.id: row for row in stored_rows}
    job_ids = find_job_ids(device.org_id, requests)

    new_requests: dict[UUID, PunchCreate] = {}
    for request in requests:
        has_known_job = request.job_id is None or request.job_id in job_ids
        if request.associate_id in associates and has_known_job and request.id not in punches_by_id:
            new_requests.setdefault(request.id, request)
    if new_requests:
        drafts = build_drafts(device, list(new_requests.values()), associates)
        punches_by_id |= {punch.id: punch for punch in insert_drafts(drafts, associates)}
        record_change(device.org_id, "punches")

    results = []
    for request in requests:
        punch = punches_by_id.get(request.id)
        if punch is None or request.associate_id not in associates:
            results.append(build_unstored_result(request.id, 404, "not_found"))
        elif punch.associate_id != request.associate_id:
            results.append(build_unstored_result(request.id, 409, "punch_id_in_use"))
        else:
            results.append(build_stored_result(punch, new_requests.get(request.id) is request))
    return results


def find_job_ids(org_id: UUID, requests: Sequence[PunchCreate]) -> set[UUID]:
    job_ids = {request.job_id for request in requests if request.job_id}
    if not job_ids:
        return set()
    return set(db.session.scalars(select(Job.id).where(Job.org_id == org_id, Job.id.in_(job_ids))))


def insert_drafts(
    drafts: Sequence[PunchDraft], associates: Mapping[UUID, LockedAssociate]
) -> list[PunchDraft | Punch]:
    """Insert and replay drafts. In the returned list, a punch's last entry is its result."""
    drafts_by_associate_id = defaultdict(list)
    for draft in sorted(drafts, key=lambda draft: draft.punch_time):
        drafts_by_associate_id[draft.associate_id].append(draft)

    states = {}
    backdated_times = {}
    for associate_id, associate_drafts in drafts_by_associate_id.items():
        state, earliest_time = associates[associate_id].state, associate_drafts[0].punch_time
        if state.replayed_until and earliest_time < state.replayed_until:
            backdated_times[associate_id] = earliest_time
            continue
        states[associate_id], outcomes = replay_punches(state, associate_drafts)
        for draft in associate_drafts:
            draft.reject_reason = outcomes[draft.id].reject_reason
            draft.flag_reasons = merge_flag_reasons(draft.flag_reasons, outcomes[draft.id])

    # Rows receive their sequence in list order; render_nulls keeps them in one statement.
    db.session.execute(
        insert(Punch).execution_options(render_nulls=True), [vars(draft) for draft in drafts]
    )
    save_work_states(states)
    punches: list[PunchDraft | Punch] = list(drafts)
    for associate_id, changed_time in backdated_times.items():
        punches += replay_history(associate_id, changed_time)
    return punches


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
