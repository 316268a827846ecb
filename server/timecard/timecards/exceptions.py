"""Finds what an administrator must fix or review before a timecard can be trusted."""

from collections.abc import Iterable, Iterator
from typing import Literal, NamedTuple

from timecard.timecards.workdays import WorkdayCalendar
from timecard.timecards.worked_shifts import (
    TimecardPunch,
    UncertainTimeFlag,
    WorkedShift,
    exceeds_shift_limit,
)

ExceptionType = Literal[
    "missing_clock_out", "long_shift", "break_until_clock_out", "rejected_punch", UncertainTimeFlag
]


class ExceptionItem(NamedTuple):
    type: ExceptionType
    # The punch to correct or review; for missing_clock_out, the shift's clock-in.
    punch: TimecardPunch


def find_exceptions(
    shifts: Iterable[WorkedShift], punches: Iterable[TimecardPunch], calendar: WorkdayCalendar
) -> list[ExceptionItem]:
    """Return the exceptions of shifts, and of the rejected punches in the calendar's range.

    A shift's exceptions belong to every range that it overlaps, since they affect its hours there.
    """
    exceptions = [exception for shift in shifts for exception in find_shift_exceptions(shift)]
    exceptions += [
        ExceptionItem("rejected_punch", punch)
        for punch in punches
        if not punch.is_accepted
        and not punch.is_reviewed
        and calendar.overlaps_range(punch.time, punch.time)
    ]
    return sorted(exceptions, key=lambda exception: exception.punch.time)


def find_shift_exceptions(shift: WorkedShift) -> Iterator[ExceptionItem]:
    clock_in, last_punch = shift.punches[0], shift.punches[-1]
    if shift.status == "missing_clock_out":
        yield ExceptionItem("missing_clock_out", clock_in)
    elif shift.status == "completed" and not last_punch.is_reviewed:
        if exceeds_shift_limit(clock_in, last_punch.time):
            yield ExceptionItem("long_shift", last_punch)
        break_end = find_break_end_at_clock_out(shift)
        if break_end and not break_end.is_reviewed:
            yield ExceptionItem("break_until_clock_out", break_end)
    for punch in shift.punches:
        if punch.uncertain_time_flag and not punch.is_reviewed:
            yield ExceptionItem(punch.uncertain_time_flag, punch)


def find_break_end_at_clock_out(shift: WorkedShift) -> TimecardPunch | None:
    """Return the punch that ended a break at the time of the completed shift's clock-out."""
    previous_punch, clock_out = shift.punches[-2:]
    if previous_punch.type == "breakStart":
        return clock_out
    if previous_punch.type == "breakEnd" and previous_punch.time == clock_out.time:
        return previous_punch
    return None
