from datetime import datetime

from timecard.api.schemas import ApiModel
from timecard.associates.schemas import AssociateSummary
from timecard.reviews.schemas import DeviceSummary, PunchResponse
from timecard.shifts.schemas import ShiftResponse


class DashboardCounts(ApiModel):
    working_count: int
    break_count: int
    late_count: int
    needs_review_count: int
    missing_clock_out_count: int
    offline_device_count: int


class SetupProgress(ApiModel):
    has_associate: bool
    has_device: bool
    has_punch: bool


class MissingClockOut(AssociateSummary):
    shift_started_at: datetime
    last_punch_time: datetime


class UnreviewedPunch(ApiModel):
    """previousPunchTime is that of the last accepted punch before `punch`."""

    punch: PunchResponse
    previous_punch_time: datetime | None


class OfflineDevice(DeviceSummary):
    last_seen_at: datetime | None
    unsent_count: int


class DashboardResponse(ApiModel):
    """Each list holds the first few of the rows that `counts` counts."""

    counts: DashboardCounts
    setup: SetupProgress
    missing_clock_outs: list[MissingClockOut]
    unreviewed_punches: list[UnreviewedPunch]
    late_shifts: list[ShiftResponse]
    offline_devices: list[OfflineDevice]
    latest_punches: list[PunchResponse]
