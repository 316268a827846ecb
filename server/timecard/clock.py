"""Conversions between UTC instants and an organization's local dates."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    """Return the UTC instant at which local_date begins in time_zone."""
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)
