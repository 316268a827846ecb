"""Computes one associate's hours and exceptions. Every route and export uses this result."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from operator import itemgetter
from typing import NamedTuple

from timecard.organizations.models import OvertimeRule
from timecard.timecards.exceptions import ExceptionItem, find_exceptions
from timecard.timecards.overtime import PaySegment, PayTotals, classify_segments
from timecard.timecards.periods import DateRange
from timecard.timecards.workdays import PaidInterval, WorkdayCalendar
from timecard.timecards.worked_shifts import (
    TimecardPunch,
    WorkedShift,
    build_shifts,
    list_paid_intervals,
)


class PayRules(NamedTuple):
    time_zone: str
    workweek_start_day: int
    paid_break_max_minutes: int
    overtime_rule: OvertimeRule


@dataclass
class ComputedHours:
    """The result for one range. pay_segments and totals hold completed shifts only."""

    calendar: WorkdayCalendar
    shifts: list[WorkedShift]
    pay_segments: list[PaySegment]
    totals: PayTotals
    exceptions: list[ExceptionItem]

    @property
    def has_shift_in_progress(self) -> bool:
        return bool(self.shifts) and self.shifts[-1].status == "in_progress"

    def sum_by_date(self) -> dict[date, PayTotals]:
        """Return the totals of every date of the range, in order."""
        dates = self.calendar.dates
        groups: dict[date, list[PaySegment]] = {
            local_date: [] for local_date in dates[self.calendar.range_start_index :]
        }
        for segment in self.pay_segments:
            groups[dates[segment[0]]].append(segment)
        return {key: PayTotals.sum_segments(group) for key, group in groups.items()}

    def sum_by_job(self) -> dict[str | None, PayTotals]:
        groups = defaultdict(list)
        for segment in self.pay_segments:
            groups[segment[1]].append(segment)
        return {key: PayTotals.sum_segments(group) for key, group in groups.items()}

    def sum_by_date_and_job(self) -> dict[tuple[date, str | None], PayTotals]:
        groups = defaultdict(list)
        for segment in self.pay_segments:
            groups[self.calendar.dates[segment[0]], segment[1]].append(segment)
        return {key: PayTotals.sum_segments(group) for key, group in groups.items()}


class HoursCalculator:
    """Applies an organization's rules to one date range, as of current_time."""

    def __init__(self, rules: PayRules, date_range: DateRange, current_time: datetime) -> None:
        self.rules = rules
        self.date_range = date_range
        self.current_time = current_time
        self.calendar = WorkdayCalendar(date_range, rules.time_zone, rules.workweek_start_day)
        self.has_range_ended = current_time.timestamp() >= self.calendar.end_time
        self.paid_break_max_seconds = rules.paid_break_max_minutes * 60

    def compute_hours(
        self, punches: Sequence[TimecardPunch], misdated_punches: Sequence[TimecardPunch] = ()
    ) -> ComputedHours:
        """punches are in replay order, and hold every shift that overlaps self.calendar whole."""
        calendar = self.calendar
        all_shifts = self.build_shifts(punches)
        intervals = self.list_intervals(item for item in all_shifts if item.status == "completed")
        pay_segments = self.classify_intervals(intervals)
        totals = PayTotals.sum_segments(pay_segments)
        open_shifts = self.find_earlier_open_shifts(all_shifts, intervals, totals)
        shifts = [
            shift
            for shift in all_shifts
            if calendar.overlaps_range(shift.start_time, shift.end_time) or shift in open_shifts
        ]
        return ComputedHours(
            calendar=calendar,
            shifts=shifts,
            pay_segments=pay_segments,
            totals=totals,
            exceptions=find_exceptions(shifts, punches, misdated_punches, calendar),
        )

    def find_earlier_open_shifts(
        self, shifts: list[WorkedShift], intervals: list[PaidInterval], totals: PayTotals
    ) -> list[WorkedShift]:
        """Return the shifts from before the range whose missing clock-outs can change totals.

        Such a shift can end inside the range, or turn the range's hours into overtime.
        """
        open_shifts: list[WorkedShift] = []
        longest_intervals: list[PaidInterval] = []
        for shift in shifts:
            if (
                shift.latest_end_time is not None
                and shift.latest_end_time > self.calendar.start_time
                and shift.start_time < self.calendar.range_start_time
            ):
                open_shifts.append(shift)
                longest_intervals.append((shift.start_time, shift.latest_end_time, None))
        if not open_shifts:
            return []
        segments = self.classify_intervals(sorted(intervals + longest_intervals, key=itemgetter(0)))
        return open_shifts if PayTotals.sum_segments(segments) != totals else []

    def compute_live_seconds(self, punches: Sequence[TimecardPunch]) -> dict[date, int]:
        """Return the seconds worked on each date of self.calendar, with the shift in progress."""
        shifts = (item for item in self.build_shifts(punches) if item.status != "missing_clock_out")
        seconds_by_date = dict.fromkeys(self.calendar.dates, 0)
        segments = self.calendar.split_at_midnight(self.list_intervals(shifts))
        for day_index, _job_id, seconds in segments:
            seconds_by_date[self.calendar.dates[day_index]] += seconds
        return seconds_by_date

    def compute_unpaid_break_seconds(self, shift: WorkedShift) -> int:
        intervals = list_paid_intervals(shift, self.paid_break_max_seconds)
        return shift.end_time - shift.start_time - sum(end - start for start, end, _ in intervals)

    def build_shifts(self, punches: Sequence[TimecardPunch]) -> list[WorkedShift]:
        return build_shifts(punches, int(self.current_time.timestamp()))

    def list_intervals(self, shifts: Iterable[WorkedShift]) -> list[PaidInterval]:
        return [
            interval
            for shift in shifts
            for interval in list_paid_intervals(shift, self.paid_break_max_seconds)
        ]

    def classify_intervals(self, intervals: Iterable[PaidInterval]) -> list[PaySegment]:
        """Return the segments that lie in the range. intervals are in time order."""
        segments = self.calendar.split_at_midnight(intervals)
        return [
            segment
            for segment in classify_segments(segments, self.rules.overtime_rule)
            if segment[0] >= self.calendar.range_start_index
        ]
