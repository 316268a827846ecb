"""Derives a punch's time, and its time-related flags, from the two clocks."""

from datetime import datetime, timedelta

from timecard.punches.schemas import PunchCreate
from timecard.punches.types import FlagReason

CLOCK_TOLERANCE = timedelta(minutes=5)
# A longer delay is attributed to a reset clock, not to a tablet that was offline.
MAX_PLAUSIBLE_DELAY = timedelta(days=365)


def get_corrected_time(request: PunchCreate) -> datetime:
    return request.device_time + timedelta(milliseconds=request.clock_offset_ms)


def compute_punch_time(request: PunchCreate, server_time: datetime) -> datetime:
    return min(request.reported_time or get_corrected_time(request), server_time)


def find_clock_flag(request: PunchCreate, server_time: datetime) -> FlagReason | None:
    corrected_time = get_corrected_time(request)
    delay = server_time - corrected_time
    earliest_plausible_time = request.last_contact_time or server_time - MAX_PLAUSIBLE_DELAY
    if (
        abs(corrected_time - request.device_time) > CLOCK_TOLERANCE
        or delay < -CLOCK_TOLERANCE
        or corrected_time < earliest_plausible_time - CLOCK_TOLERANCE
    ):
        return "clock_skew"
    if max(delay, abs(server_time - request.device_time)) > CLOCK_TOLERANCE:
        return "delayed_sync"
    return None
