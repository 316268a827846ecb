"""Appends an administrator's corrections, voids and manual punches to the history."""

from datetime import datetime
from uuid import UUID

from timecard.associates.models import Associate
from timecard.auth.identities import AdminIdentity
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.errors import ApiError, ConflictError, InvalidFieldError
from timecard.jobs.models import Job
from timecard.live.changes import record_change
from timecard.organizations.operations import get_organization
from timecard.punches.history import lock_associates, replay_history
from timecard.punches.models import IS_EFFECTIVE, Punch
from timecard.punches.review_expiry import find_exception_punches
from timecard.reviews.operations import lock_punch
from timecard.reviews.queries import find_previous_punch, select_punches
from timecard.reviews.schemas import (
    ManualPunchCreate,
    PunchCorrection,
    PunchEditResponse,
    PunchResponse,
)

# associate_inactive is not copied: by correcting the punch, the administrator accepts it.
COPIED_COLUMNS = (
    "associate_id",
    "device_id",
    "method",
    "answers",
    "photo_path",
    "sequence",
    "device_time",
    "clock_offset_ms",
    "min_break_minutes",
    "max_shift_hours",
    "flag_reasons",
    "punch_time",
    "type",
    "job_id",
)
EDITABLE_COLUMNS = ("punch_time", "type", "job_id", "voided", "associate_inactive")
TIME_FLAG_REASONS = {"clock_skew", "delayed_sync", "self_reported"}
TYPES_WITH_JOB = {"in", "transfer"}


def correct_punch(
    admin: AdminIdentity, punch_id: UUID, request: PunchCorrection
) -> PunchEditResponse:
    original = lock_punch(admin.org_id, punch_id)
    if original.superseded:
        raise ConflictError("already_corrected", f"Punch {punch_id} has already been corrected")
    values = {name: getattr(original, name) for name in COPIED_COLUMNS}
    values |= {"voided": False, "associate_inactive": False} | request.get_set_values()
    correction = Punch(corrected_from_id=original.id, **values)
    if all(getattr(correction, name) == getattr(original, name) for name in EDITABLE_COLUMNS):
        message = f"The correction must change punchTime, type, jobId or voided of {punch_id}"
        raise ApiError(422, "correction_unchanged", message)
    if correction.punch_time != original.punch_time:
        correction.flag_reasons = [
            reason for reason in original.flag_reasons if reason not in TIME_FLAG_REASONS
        ]
    original.superseded = True
    changed_time = min(original.punch_time, correction.punch_time)
    # A correction resolves every other flag, but says nothing about the associate's answers.
    has_unreviewed_answer = "flagged_answer" in original.flag_reasons and not original.reviewed_at
    return append_punch(admin, correction, changed_time, is_reviewed=not has_unreviewed_answer)


def create_manual_punch(admin: AdminIdentity, request: ManualPunchCreate) -> PunchEditResponse:
    lock_associates(admin.org_id, [request.associate_id])
    get_org_row(Associate, admin.org_id, request.associate_id)
    organization = get_organization(admin.org_id)
    punch = Punch(
        method="admin",
        min_break_minutes=organization.min_break_minutes,
        max_shift_hours=organization.max_shift_hours,
        **request.get_set_values(),
    )
    return append_punch(admin, punch, punch.punch_time, is_reviewed=True)


def append_punch(
    admin: AdminIdentity, punch: Punch, changed_time: datetime, *, is_reviewed: bool
) -> PunchEditResponse:
    """Insert punch and replay from changed_time. The caller holds the associate's lock.

    Other punches may become rejected: repairing a day can take several edits, and the later
    ones make those punches accepted again.
    """
    punch.org_id, punch.created_by_id = admin.org_id, admin.id
    punch.server_time = get_current_time()
    validate_values(punch)
    if punch.type not in TYPES_WITH_JOB:
        punch.job_id = None

    rejected_before = set(list_rejected_punches(punch.associate_id))
    db.session.add(punch)
    db.session.flush()
    replayed_punches = replay_history(punch.associate_id, changed_time)
    if punch.reject_reason:
        raise build_replay_conflict(punch)
    # A review of the punch would also clear its shift's exception, which needs its own.
    has_exception = any(item is punch for item, _ in find_exception_punches(replayed_punches))
    if is_reviewed and punch.flag_reasons and not has_exception:
        punch.reviewed_at, punch.reviewed_by_id = punch.server_time, admin.id
    record_change(admin.org_id, "punches")
    db.session.flush()

    rejected_after = list_rejected_punches(punch.associate_id)
    return PunchEditResponse.model_validate(
        {
            **dict(PunchResponse.model_validate(punch)),
            "newly_rejected": [item for item in rejected_after if item not in rejected_before],
        }
    )


def validate_values(punch: Punch) -> None:
    if punch.punch_time > punch.server_time:
        message = (
            f"punchTime must not be later than {punch.server_time.isoformat()},"
            f" got {punch.punch_time.isoformat()}"
        )
        raise ApiError(422, "punch_in_future", message, {"punchTime": message})
    if punch.job_id:
        get_org_row(Job, punch.org_id, punch.job_id)
    elif punch.type == "transfer":
        raise InvalidFieldError({"jobId": "is required when type is transfer"})


def list_rejected_punches(associate_id: UUID) -> list[Punch]:
    statement = select_punches(
        Punch.associate_id == associate_id, Punch.reject_reason.is_not(None), IS_EFFECTIVE
    )
    return list(db.session.scalars(statement.order_by(Punch.punch_time, Punch.sequence)))


def build_replay_conflict(punch: Punch) -> ConflictError:
    previous = find_previous_punch(punch)
    cause = (
        f"it follows punch {previous.id} (type={previous.type},"
        f" punchTime={previous.punch_time.isoformat()})"
        if previous
        else "no accepted punch precedes it"
    )
    error = ConflictError(
        str(punch.reject_reason),
        f"A punch with type={punch.type}, punchTime={punch.punch_time.isoformat()}"
        f" would be rejected as {punch.reject_reason}: {cause}",
    )
    error.details["conflictingPunch"] = (
        PunchResponse.model_validate(previous).model_dump(mode="json") if previous else None
    )
    return error
