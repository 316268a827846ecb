"""Sums a range's timecards, and selects those that bulk approval covers."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from hashlib import sha256
from uuid import UUID

from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.overtime import PayTotals
from timecard.timecards.queries import (
    Timecard,
    list_candidate_ids,
    load_associate_batches,
    stream_timecards,
)
from timecard.timecards.schemas import ApprovalStatus, TimecardSummaryResponse
from timecard.timecards.unsynced_devices import list_unsynced_devices


@dataclass
class RangeSummary:
    totals: PayTotals = field(default_factory=PayTotals)
    status_counts: Counter[ApprovalStatus] = field(default_factory=Counter)
    with_exceptions_count: int = 0
    in_progress_count: int = 0
    approvable_totals: dict[UUID, PayTotals] = field(default_factory=dict)

    def compute_approval_digest(self) -> str:
        """Return a value that changes if bulk approval would store anything different."""
        entries = sorted((key.int, *totals) for key, totals in self.approvable_totals.items())
        return sha256(repr(entries).encode()).hexdigest()


def summarize_timecards(timecards: Iterable[Timecard]) -> RangeSummary:
    summary = RangeSummary()
    for timecard in timecards:
        hours = timecard.hours
        summary.totals = PayTotals(*map(sum, zip(summary.totals, hours.totals, strict=True)))
        summary.status_counts[timecard.approval_status] += 1
        summary.with_exceptions_count += bool(hours.exceptions)
        summary.in_progress_count += hours.has_shift_in_progress
        if timecard.needs_approval and not hours.exceptions and not hours.has_shift_in_progress:
            summary.approvable_totals[timecard.associate.id] = hours.totals
    return summary


def summarize_range(
    org_id: UUID, calculator: HoursCalculator, associate_id: UUID | None = None
) -> RangeSummary:
    batches = load_associate_batches(
        list_candidate_ids(org_id, calculator, associate_id), calculator
    )
    return summarize_timecards(stream_timecards(batches, calculator))


def build_summary_response(
    org_id: UUID, calculator: HoursCalculator, associate_id: UUID | None
) -> TimecardSummaryResponse:
    summary = summarize_range(org_id, calculator, associate_id)
    return TimecardSummaryResponse(
        range_start=calculator.date_range.start,
        range_end=calculator.date_range.end,
        has_ended=calculator.has_range_ended,
        worked_seconds=summary.totals.worked_seconds,
        approved_count=summary.status_counts["approved"],
        unapproved_count=summary.status_counts["unapproved"],
        changed_count=summary.status_counts["changed"],
        with_exceptions_count=summary.with_exceptions_count,
        in_progress_count=summary.in_progress_count,
        approvable_count=len(summary.approvable_totals),
        approvable_seconds=sum(item.worked_seconds for item in summary.approvable_totals.values()),
        approval_digest=summary.compute_approval_digest(),
        unsynced_devices=list_unsynced_devices(org_id, calculator),
        **summary.totals._asdict(),
    )
