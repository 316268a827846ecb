"""Keeps a punch's review from clearing a timecard exception that arose after the review."""

from collections.abc import Iterator, Sequence
from datetime import datetime

from timecard.punches.models import Punch
from timecard.timecards.exceptions import group_end_exceptions
from timecard.timecards.worked_shifts import TimecardPunch, build_shifts


def expire_shift_reviews(punches: Sequence[Punch], changed_time: datetime) -> None:
    """Clear each review that hides the exception of a shift that has changed since."""
    for punch, shift in find_exception_punches(punches):
        if punch.reviewed_at and (
            shift[0].punch_time <= changed_time <= shift[-1].punch_time
            or any(item.server_time > punch.reviewed_at for item in shift)
        ):
            punch.clear_review()


def find_exception_punches(punches: Sequence[Punch]) -> Iterator[tuple[Punch, list[Punch]]]:
    """Yield each punch whose review clears a ShiftEndException, with the punches of its shift.

    punches are in replay order, and neither superseded nor voided.
    """
    punches_by_id = {str(punch.id): punch for punch in punches}
    # current_time affects only a shift without a clock-out.
    for shift in build_shifts(map(build_unreviewed_punch, punches), current_time=0):
        for punch_id in group_end_exceptions(shift):
            yield punches_by_id[punch_id], [punches_by_id[punch.id] for punch in shift.punches]


def build_unreviewed_punch(punch: Punch) -> TimecardPunch:
    return TimecardPunch(
        id=str(punch.id),
        type=punch.type,
        time=int(punch.punch_time.timestamp()),
        job_id=None,
        max_shift_hours=punch.max_shift_hours,
        is_accepted=punch.reject_reason is None,
        is_reviewed=False,
        uncertain_time_flag=None,
    )
