"""Builds the rows for the punches that a tablet sent."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import any_, bindparam, select

from timecard.auth.identities import DeviceIdentity
from timecard.clock import get_current_time
from timecard.database import bind_ids, execute_core
from timecard.punches.history import LockedAssociate
from timecard.punches.schemas import Answer, PunchCreate
from timecard.punches.timing import compute_punch_time, find_clock_flag
from timecard.punches.types import FlagReason, PunchMethod, PunchType, RejectReason
from timecard.questions.models import Question
from timecard.shifts.models import Shift

SELECT_FLAGGED_ANSWERS = select(Question.id, Question.flagged_answers).where(
    Question.org_id == bindparam("org_id")
)
SELECT_SHIFTS = (
    select(Shift.associate_id, Shift.date, Shift.local_end, Shift.job_id)
    .where(
        Shift.associate_id == any_(bind_ids("associate_ids")),
        Shift.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(Shift.local_start)
)


@dataclass
class PunchDraft:
    """The column values of a Punch that is not inserted yet."""

    id: UUID
    org_id: UUID
    associate_id: UUID
    device_id: UUID
    type: PunchType
    job_id: UUID | None
    method: PunchMethod
    answers: list[dict[str, Any]]
    punch_time: datetime
    device_time: datetime
    clock_offset_ms: int
    server_time: datetime
    min_break_minutes: int
    max_shift_hours: int
    associate_inactive: bool
    flag_reasons: list[FlagReason]
    reject_reason: RejectReason | None = None


def build_drafts(
    device: DeviceIdentity,
    requests: Sequence[PunchCreate],
    associates: Mapping[UUID, LockedAssociate],
) -> list[PunchDraft]:
    server_time = get_current_time()
    mark_flagged_answers(device.org_id, [answer for item in requests for answer in item.answers])
    drafts = [
        build_draft(device, request, associates[request.associate_id], server_time)
        for request in requests
    ]
    assign_scheduled_jobs(
        [draft for draft in drafts if draft.type == "in" and draft.job_id is None], device.time_zone
    )
    return drafts


def build_draft(
    device: DeviceIdentity, request: PunchCreate, associate: LockedAssociate, server_time: datetime
) -> PunchDraft:
    punch_time = compute_punch_time(request, server_time)
    flag_reasons: list[FlagReason | None] = [
        "flagged_answer" if any(answer.flagged for answer in request.answers) else None,
        "photo_missing" if request.photo_missing else None,
        "self_reported" if request.reported_time else None,
        find_clock_flag(request, server_time),
    ]
    return PunchDraft(
        id=request.id,
        org_id=device.org_id,
        associate_id=request.associate_id,
        device_id=device.id,
        type=request.type,
        job_id=request.job_id,
        method=request.method,
        answers=[answer.model_dump(mode="json") for answer in request.answers],
        punch_time=punch_time,
        device_time=request.device_time,
        clock_offset_ms=request.clock_offset_ms,
        server_time=server_time,
        min_break_minutes=(
            device.min_break_minutes
            if request.min_break_minutes is None
            else request.min_break_minutes
        ),
        max_shift_hours=request.max_shift_hours or device.max_shift_hours,
        associate_inactive=associate.is_inactive_at(punch_time),
        flag_reasons=[reason for reason in flag_reasons if reason],
    )


def mark_flagged_answers(org_id: UUID, answers: Sequence[Answer]) -> None:
    """Flag answers by the current questions, in addition to those that the tablet flagged."""
    if not answers:
        return
    rows = execute_core(SELECT_FLAGGED_ANSWERS, {"org_id": org_id})
    flagged_pairs = {
        (question_id, value.casefold()) for question_id, values in rows for value in values
    }
    for answer in answers:
        answer.flagged |= (answer.question_id, answer.answer.strip().casefold()) in flagged_pairs


def assign_scheduled_jobs(drafts: Sequence[PunchDraft], time_zone: str) -> None:
    """Give each draft the job of the shift in progress, or else of the next shift that day."""
    if not drafts:
        return
    zone = ZoneInfo(time_zone)
    local_times = [draft.punch_time.astimezone(zone).replace(tzinfo=None) for draft in drafts]
    shifts_by_associate_id = defaultdict(list)
    parameters = {
        "associate_ids": [draft.associate_id for draft in drafts],
        "first_date": min(local_times).date() - timedelta(days=1),
        "last_date": max(local_times).date(),
    }
    for shift in execute_core(SELECT_SHIFTS, parameters):
        shifts_by_associate_id[shift.associate_id].append(shift)
    for draft, local_time in zip(drafts, local_times, strict=True):
        job_ids = (
            shift.job_id
            for shift in shifts_by_associate_id[draft.associate_id]
            if shift.local_end > local_time and shift.date <= local_time.date()
        )
        draft.job_id = next(job_ids, None)
