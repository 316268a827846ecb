"""Approves and reopens timecards.

Punches are not locked. An approval stores only totals that the request confirmed, and every
read compares them with the current totals, so a concurrent punch shows as a change.
"""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, any_, func, insert, literal, select, update

from timecard.associates.operations import get_associate
from timecard.auth.identities import AdminIdentity
from timecard.clock import get_current_time
from timecard.database import db
from timecard.errors import ConflictError
from timecard.live.changes import record_change
from timecard.locks import lock_resource
from timecard.timecards.approval_loading import build_approval_conditions
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.models import TimecardApproval
from timecard.timecards.overtime import PayTotals
from timecard.timecards.periods import DateRange
from timecard.timecards.queries import compute_timecard
from timecard.timecards.summaries import summarize_range

INSERT_BATCH_SIZE = 2000


def approve_timecard(
    admin: AdminIdentity, associate_id: UUID, calculator: HoursCalculator, seen_totals: PayTotals
) -> None:
    lock_resource(admin.org_id, "timecards")
    timecard = compute_timecard(admin.org_id, associate_id, calculator)
    if timecard.hours.totals != seen_totals:
        raise ConflictError(
            "timecard_changed",
            "regularSeconds, overtimeSeconds and doubleTimeSeconds must be the current totals"
            f" {tuple(timecard.hours.totals)}, got {tuple(seen_totals)}",
        )
    if timecard.approval_status != "approved":
        store_approvals(admin, calculator.date_range, {associate_id: seen_totals})


def approve_all_timecards(
    admin: AdminIdentity, calculator: HoursCalculator, seen_digest: str
) -> int:
    """Approve the timecards without an exception or a shift in progress; return their count."""
    lock_resource(admin.org_id, "timecards")
    summary = summarize_range(admin.org_id, calculator)
    if summary.compute_approval_digest() != seen_digest:
        raise ConflictError(
            "timecard_changed",
            f"approvalDigest must be that of the current summary, got {seen_digest}",
        )
    entries = list(summary.approvable_totals.items())
    for index in range(0, len(entries), INSERT_BATCH_SIZE):
        batch = dict(entries[index : index + INSERT_BATCH_SIZE])
        store_approvals(admin, calculator.date_range, batch)
    return len(entries)


def reopen_timecard(admin: AdminIdentity, associate_id: UUID, date_range: DateRange) -> None:
    lock_resource(admin.org_id, "timecards")
    revoke_approvals(admin, date_range, [get_associate(admin.org_id, associate_id).id])


def store_approvals(
    admin: AdminIdentity, date_range: DateRange, totals_by_associate_id: Mapping[UUID, PayTotals]
) -> None:
    revoke_approvals(admin, date_range, totals_by_associate_id)
    shared_values = {
        "org_id": admin.org_id,
        "range_start": date_range.start,
        "range_end": date_range.end,
        "approved_at": get_current_time(),
        "approved_by_id": admin.id,
    }
    # One INSERT over arrays is several times faster than a row of parameters for each approval.
    second_lists = zip(*totals_by_associate_id.values(), strict=True)
    values = {
        "id": func.gen_random_uuid(),
        "associate_id": func.unnest(literal(list(totals_by_associate_id), ARRAY(Uuid))),
        **{
            name: func.unnest(literal(list(seconds), ARRAY(Integer)))
            for name, seconds in zip(PayTotals._fields, second_lists, strict=True)
        },
        **{name: literal(value) for name, value in shared_values.items()},
    }
    db.session.execute(insert(TimecardApproval).from_select(list(values), select(*values.values())))


def revoke_approvals(
    admin: AdminIdentity, date_range: DateRange, associate_ids: Collection[UUID]
) -> None:
    db.session.execute(
        update(TimecardApproval)
        .where(
            TimecardApproval.associate_id == any_(literal(list(associate_ids), ARRAY(Uuid))),
            *build_approval_conditions(date_range),
        )
        .values(revoked_at=get_current_time(), revoked_by_id=admin.id)
        .execution_options(synchronize_session=False)
    )
    record_change(admin.org_id, "timecards")
