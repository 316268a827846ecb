"""Divides worked time into regular time, overtime and double time."""

import sys
from collections.abc import Iterable, Sequence
from typing import NamedTuple, Self

from timecard.organizations.models import OvertimeRule
from timecard.timecards.periods import DAYS_PER_WEEK
from timecard.timecards.workdays import DaySegment
from timecard.timecards.worked_shifts import SECONDS_PER_HOUR

UNLIMITED = sys.maxsize


class DayLimits(NamedTuple):
    """The seconds worked in a day after which overtime and double time begin."""

    overtime: int = UNLIMITED
    double_time: int = UNLIMITED


class OvertimeLimits(NamedTuple):
    weekly_regular: int = UNLIMITED
    day: DayLimits = DayLimits()
    seventh_day: DayLimits = DayLimits()


LIMITS_BY_RULE: dict[OvertimeRule, OvertimeLimits] = {
    "none": OvertimeLimits(),
    "weekly": OvertimeLimits(weekly_regular=40 * SECONDS_PER_HOUR),
    "california": OvertimeLimits(
        weekly_regular=40 * SECONDS_PER_HOUR,
        day=DayLimits(overtime=8 * SECONDS_PER_HOUR, double_time=12 * SECONDS_PER_HOUR),
        seventh_day=DayLimits(overtime=0, double_time=8 * SECONDS_PER_HOUR),
    ),
}

# (day_index, job_id, regular_seconds, overtime_seconds, double_time_seconds)
PaySegment = tuple[int, str | None, int, int, int]


class PayTotals(NamedTuple):
    regular_seconds: int = 0
    overtime_seconds: int = 0
    double_time_seconds: int = 0

    @property
    def worked_seconds(self) -> int:
        return sum(self)

    @classmethod
    def sum_segments(cls, segments: Sequence[PaySegment]) -> Self:
        return cls(*map(sum, list(zip(*segments, strict=True))[2:]))


def classify_segments(segments: Iterable[DaySegment], rule: OvertimeRule) -> list[PaySegment]:
    """Classify segments, which are in time order. Day index 0 begins a workweek."""
    limits = LIMITS_BY_RULE[rule]
    pay_segments = []
    current_day_index = current_week_index = -1
    for day_index, job_id, seconds in segments:
        if day_index // DAYS_PER_WEEK != current_week_index:
            current_week_index = day_index // DAYS_PER_WEEK
            worked_day_count = week_regular_seconds = 0
        if day_index != current_day_index:
            current_day_index, day_seconds = day_index, 0
            worked_day_count += 1
            overtime_limit, double_time_limit = (
                limits.seventh_day if worked_day_count == DAYS_PER_WEEK else limits.day
            )

        regular_allowance = min(
            overtime_limit - day_seconds, limits.weekly_regular - week_regular_seconds
        )
        day_seconds += seconds
        if seconds <= regular_allowance:
            regular, double_time = seconds, 0
        else:
            regular = max(0, regular_allowance)
            double_time = max(0, min(seconds, day_seconds - double_time_limit))
        week_regular_seconds += regular
        overtime = seconds - regular - double_time
        pay_segments.append((day_index, job_id, regular, overtime, double_time))
    return pay_segments
