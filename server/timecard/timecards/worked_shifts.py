"""Builds shifts and their paid intervals from accepted punches."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import pairwise, zip_longest
from typing import Literal

from timecard.punches.types import PunchType
from timecard.timecards.workdays import PaidInterval

SECONDS_PER_HOUR = 3600

ShiftStatus = Literal["completed", "in_progress", "missing_clock_out"]
UncertainTimeFlag = Literal["self_reported", "clock_skew"]


@dataclass(slots=True)
class TimecardPunch:
    """A punch that is neither superseded nor voided.

    Ids are text and time is in whole seconds since the Unix epoch, because UUID and datetime
    objects take most of the time when a whole organization's punches are loaded.
    """

    id: str
    type: PunchType
    time: int
    job_id: str | None
    max_shift_hours: int
    is_accepted: bool
    is_reviewed: bool
    uncertain_time_flag: UncertainTimeFlag | None


@dataclass(slots=True)
class WorkedShift:
    punches: list[TimecardPunch]
    status: ShiftStatus
    start_time: int
    # The current time for a shift in progress, otherwise the time of the last punch.
    end_time: int
    # For a missing clock-out: the shift limit, or the next clock-in if that comes first.
    latest_end_time: int | None = None


def build_shifts(punches: Iterable[TimecardPunch], current_time: int) -> list[WorkedShift]:
    """Group punches, which are in replay order, into shifts that each begin with an "in"."""
    groups: list[list[TimecardPunch]] = []
    for punch in punches:
        if not punch.is_accepted:
            continue
        if punch.type == "in":
            groups.append([punch])
        elif groups:
            groups[-1].append(punch)

    shifts = []
    for group, next_group in zip_longest(groups, groups[1:]):
        clock_in, last_punch = group[0], group[-1]
        if last_punch.type == "out":
            shift = WorkedShift(group, "completed", clock_in.time, last_punch.time)
        elif next_group is None and current_time <= get_limit_time(clock_in):
            end_time = max(last_punch.time, current_time)
            shift = WorkedShift(group, "in_progress", clock_in.time, end_time)
        else:
            shift = WorkedShift(group, "missing_clock_out", clock_in.time, last_punch.time)
            next_start_time = next_group[0].time if next_group else current_time
            shift.latest_end_time = min(get_limit_time(clock_in), next_start_time)
        shifts.append(shift)
    return shifts


def get_limit_time(clock_in: TimecardPunch) -> int:
    return clock_in.time + clock_in.max_shift_hours * SECONDS_PER_HOUR


def list_paid_intervals(shift: WorkedShift, paid_break_max_seconds: int) -> list[PaidInterval]:
    """Return the time up to shift.end_time, without the breaks over paid_break_max_seconds."""
    punches = shift.punches
    if shift.status == "in_progress":
        punches = [*punches, replace(punches[-1], type="out", time=shift.end_time)]
    intervals = []
    job_id = None
    for punch, next_punch in pairwise(punches):
        if punch.type in ("in", "transfer"):
            job_id = punch.job_id
        elif punch.type == "breakStart" and next_punch.time - punch.time > paid_break_max_seconds:
            continue
        intervals.append((punch.time, next_punch.time, job_id))
    return intervals
