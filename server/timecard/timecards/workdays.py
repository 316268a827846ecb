"""Splits intervals at local midnight. Times are whole seconds since the Unix epoch."""

from bisect import bisect_right
from collections.abc import Iterable
from datetime import timedelta

from timecard.clock import get_day_start
from timecard.timecards.periods import DateRange, get_workweek_start

# (start_time, end_time, job_id)
PaidInterval = tuple[int, int, str | None]
# (day_index, job_id, seconds)
DaySegment = tuple[int, str | None, int]


class WorkdayCalendar:
    """The days of date_range, preceded by the earlier days of its first workweek.

    Day index 0 is therefore the first day of a workweek. Days after the range are not needed,
    because overtime is assigned in time order and later hours never change earlier ones.
    """

    def __init__(self, date_range: DateRange, time_zone: str, workweek_start_day: int) -> None:
        first_date = get_workweek_start(date_range.start, workweek_start_day)
        self.dates = DateRange(first_date, date_range.end).list_dates()
        self.midnight_times = [
            int(get_day_start(local_date, time_zone).timestamp())
            for local_date in (*self.dates, date_range.end + timedelta(days=1))
        ]
        self.range_start_index = (date_range.start - first_date).days
        self.start_time = self.midnight_times[0]
        self.range_start_time = self.midnight_times[self.range_start_index]
        self.end_time = self.midnight_times[-1]

    def overlaps_range(self, start_time: int, end_time: int) -> bool:
        """Return whether an interval, which may have no length, lies partly in date_range."""
        return start_time < self.end_time and (
            end_time > self.range_start_time or start_time >= self.range_start_time
        )

    def split_at_midnight(self, intervals: Iterable[PaidInterval]) -> list[DaySegment]:
        """Return the parts of intervals that lie in this calendar, one for each local day."""
        midnight_times = self.midnight_times
        segments = []
        for start_time, end_time, job_id in intervals:
            if start_time < self.start_time or end_time > self.end_time:
                start_time, end_time = (
                    max(start_time, self.start_time),
                    min(end_time, self.end_time),
                )
            while start_time < end_time:
                next_day_index = bisect_right(midnight_times, start_time)
                midnight_time = midnight_times[next_day_index]
                segment_end_time = end_time if end_time < midnight_time else midnight_time
                segments.append((next_day_index - 1, job_id, segment_end_time - start_time))
                start_time = segment_end_time
        return segments
