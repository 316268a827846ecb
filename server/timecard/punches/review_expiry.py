"""Keeps a clock-out's review from clearing a timecard exception that arose after the review."""

from collections.abc import Iterator, Sequence
from datetime import datetime

from timecard.punches.models import Punch
from timecard.timecards.exceptions import find_shift_exceptions
from timecard.timecards.worked_shifts import TimecardPunch, build_shifts


def expire_clock_out_reviews(punches: Sequence[Punch], changed_time: datetime) -> None:
    """Clear the review of each clock-out whose shift has changed since, and has an exception."""
    for shift in find_shifts_with_exceptions(punches):
        clock_in, clock_out = shift[0], shift[-1]
        if clock_out.reviewed_at and (
            clock_in.punch_time <= changed_time <= clock_out.punch_time
            or any(punch.server_time > clock_out.reviewed_at for punch in shift)
        ):
            clock_out.clear_review()


def find_shifts_with_exceptions(punches: Sequence[Punch]) -> Iterator[list[Punch]]:
    """Yield the punches of each completed shift that is too long or ends on a break.

    punches are in replay order, and neither superseded nor voided.
    """
    punches_by_id = {str(punch.id): punch for punch in punches}
    # current_time affects only a shift without a clock-out.
    for shift in build_shifts(map(build_unreviewed_punch, punches), current_time=0):
        if shift.status == "completed" and any(find_shift_exceptions(shift)):
            yield [punches_by_id[punch.id] for punch in shift.punches]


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
