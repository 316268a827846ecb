"""Finds what an administrator must fix or review before a timecard can be trusted."""

from collections.abc import Iterable, Iterator
from typing import Literal, NamedTuple

from timecard.timecards.workdays import WorkdayCalendar
from timecard.timecards.worked_shifts import (
    TimecardPunch,
    UncertainTimeFlag,
    WorkedShift,
    get_limit_time,
)

ShiftEndException = Literal["long_shift", "break_until_clock_out"]
ExceptionType = Literal["missing_clock_out", ShiftEndException, "rejected_punch", UncertainTimeFlag]


class ExceptionItem(NamedTuple):
    type: ExceptionType
    # The punch to correct or review; for missing_clock_out, the shift's clock-in.
    punch: TimecardPunch


def find_exceptions(
    shifts: Iterable[WorkedShift],
    punches: Iterable[TimecardPunch],
    misdated_punches: Iterable[TimecardPunch],
    calendar: WorkdayCalendar,
) -> list[ExceptionItem]:
    """Return the exceptions of shifts, of the range's rejected punches, and of misdated_punches.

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
    for punch in misdated_punches:
        if ("clock_skew", punch) not in exceptions:
            exceptions.append(ExceptionItem("clock_skew", punch))
    return sorted(exceptions, key=lambda exception: exception.punch.time)


def find_shift_exceptions(shift: WorkedShift) -> Iterator[ExceptionItem]:
    if shift.status == "missing_clock_out":
        yield ExceptionItem("missing_clock_out", shift.punches[0])
    for exception_type, punch in list_end_exceptions(shift):
        yield ExceptionItem(exception_type, punch)
    for punch in shift.punches:
        if punch.uncertain_time_flag and not punch.is_reviewed:
            yield ExceptionItem(punch.uncertain_time_flag, punch)


def list_end_exceptions(shift: WorkedShift) -> list[tuple[ShiftEndException, TimecardPunch]]:
    clock_in, clock_out = shift.punches[0], shift.punches[-1]
    exceptions: list[tuple[ShiftEndException, TimecardPunch]] = []
    if shift.status == "completed" and not clock_out.is_reviewed:
        if clock_out.time > get_limit_time(clock_in):
            exceptions.append(("long_shift", clock_out))
        break_end = find_break_end_at_clock_out(shift)
        if break_end and not break_end.is_reviewed:
            exceptions.append(("break_until_clock_out", break_end))
    return exceptions


def group_end_exceptions(shift: WorkedShift) -> dict[str, list[ShiftEndException]]:
    """Return the shift's end exceptions by the id of each punch whose review clears them."""
    types_by_punch_id: dict[str, list[ShiftEndException]] = {}
    for exception_type, punch in list_end_exceptions(shift):
        for punch_id in {punch.id, shift.punches[-1].id}:
            types_by_punch_id.setdefault(punch_id, []).append(exception_type)
    return types_by_punch_id


def find_break_end_at_clock_out(shift: WorkedShift) -> TimecardPunch | None:
    """Return the punch that ended a break at the time of the completed shift's clock-out."""
    previous_punch, clock_out = shift.punches[-2:]
    if previous_punch.type == "breakStart":
        return clock_out
    if previous_punch.type == "breakEnd" and previous_punch.time == clock_out.time:
        return previous_punch
    return None
