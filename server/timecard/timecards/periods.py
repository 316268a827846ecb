"""Workweeks and pay periods, as ranges of local dates."""

from calendar import monthrange
from datetime import date, timedelta
from typing import NamedTuple

from timecard.organizations.models import PayPeriod

DAYS_PER_WEEK = 7
SEMIMONTHLY_LAST_DAY = 15


class DateRange(NamedTuple):
    """Both dates are inclusive."""

    start: date
    end: date

    def list_dates(self) -> list[date]:
        day_count = (self.end - self.start).days + 1
        return [self.start + timedelta(days=index) for index in range(day_count)]


def get_workweek_start(local_date: date, workweek_start_day: int) -> date:
    """Return the first date of local_date's workweek. workweek_start_day 0 is Sunday."""
    elapsed_days = (local_date.isoweekday() - workweek_start_day) % DAYS_PER_WEEK
    return local_date - timedelta(days=elapsed_days)


def get_pay_period(local_date: date, pay_period: PayPeriod, anchor_date: date) -> DateRange:
    """Return the period of local_date. A weekly or biweekly period begins on anchor_date."""
    if pay_period in ("weekly", "biweekly"):
        day_count = DAYS_PER_WEEK if pay_period == "weekly" else 2 * DAYS_PER_WEEK
        start = local_date - timedelta(days=(local_date - anchor_date).days % day_count)
        return DateRange(start, start + timedelta(days=day_count - 1))

    first_day, last_day = 1, monthrange(local_date.year, local_date.month)[1]
    if pay_period == "semimonthly":
        if local_date.day <= SEMIMONTHLY_LAST_DAY:
            last_day = SEMIMONTHLY_LAST_DAY
        else:
            first_day = SEMIMONTHLY_LAST_DAY + 1
    return DateRange(local_date.replace(day=first_day), local_date.replace(day=last_day))
