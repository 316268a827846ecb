import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import ApiModel, LocalDate, SearchText
from timecard.associates.schemas import AssociateSummary
from timecard.jobs.schemas import JobResponse
from timecard.organizations.schemas import SiteResponse
from timecard.punches.types import PunchType
from timecard.shifts.schemas import ScheduledShift
from timecard.timecards.exceptions import ExceptionType
from timecard.timecards.periods import DateRange
from timecard.timecards.worked_shifts import ShiftStatus

MAX_RANGE_DAYS = 366

# An empty timecard has no shift, exception or approval, and needs no approval.
ApprovalStatus = Literal["empty", "unapproved", "approved", "changed"]


class RangeRequest(ApiModel):
    """rangeStart and rangeEnd are inclusive dates in the organization's time zone."""

    range_start: LocalDate
    range_end: LocalDate

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 0 <= (self.range_end - self.range_start).days < MAX_RANGE_DAYS:
            raise ValueError(
                f"rangeStart to rangeEnd must span 1 to {MAX_RANGE_DAYS} days,"
                f" got {self.range_start} to {self.range_end}"
            )
        return self

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.range_start, self.range_end)


class PayPeriodQuery(ApiModel):
    date: LocalDate | None = None


class RangeResponse(ApiModel):
    range_start: datetime.date
    range_end: datetime.date


# JavaScript cannot represent a larger integer.
Seconds = Annotated[int, Field(ge=0, lt=2**53)]


class PaySeconds(ApiModel):
    regular_seconds: Seconds
    overtime_seconds: Seconds
    double_time_seconds: Seconds


class DailyHours(ApiModel):
    date: datetime.date
    worked_seconds: int


class HoursResponse(RangeResponse, PaySeconds):
    """The current pay period. Only todaySeconds and weekSeconds include a shift in progress."""

    workweek_start: datetime.date
    today_seconds: int
    week_seconds: int
    daily_totals: list[DailyHours]
    computed_at: datetime.datetime


class TimecardQuery(RangeRequest, PageQuery):
    search: SearchText | None = None
    has_exceptions: bool | None = None
    needs_approval: bool | None = None

    @property
    def is_filtered(self) -> bool:
        return self.has_exceptions is not None or self.needs_approval is not None


class TimecardSummaryQuery(RangeRequest):
    associate_id: UUID | None = None


class ApprovalRequest(RangeRequest, PaySeconds):
    """The seconds are the totals that the administrator saw."""


class BulkApprovalRequest(RangeRequest):
    """approvalDigest comes from the summary that the administrator saw."""

    approval_digest: str = Field(pattern="^[0-9a-f]{64}$")


class BulkApprovalResponse(ApiModel):
    approved_count: int


class WorkedSeconds(PaySeconds):
    worked_seconds: int


class DailyTotal(DailyHours, PaySeconds):
    pass


class JobTotal(WorkedSeconds):
    job: JobResponse | None


class TimecardAssociate(AssociateSummary):
    payroll_id: str | None
    active: bool


class PunchReference(ApiModel):
    punch_id: UUID
    punch_type: PunchType
    punch_time: datetime.datetime
    date: datetime.date


class TimecardException(PunchReference):
    """The punch is the one to correct or review; for missing_clock_out, the clock-in."""

    type: ExceptionType


class ApprovalResponse(PaySeconds):
    approved_at: datetime.datetime
    approved_by_email: str


class TimecardResponse(RangeResponse, WorkedSeconds):
    associate_id: UUID
    associate: TimecardAssociate
    daily_totals: list[DailyTotal]
    exceptions: list[TimecardException]
    has_shift_in_progress: bool
    approval_status: ApprovalStatus
    approval: ApprovalResponse | None


class TimecardPage(PageResponse[TimecardResponse]):
    pass


class WorkedShiftPunch(PunchReference):
    job: JobResponse | None
    is_corrected: bool


class WorkedShiftResponse(ApiModel):
    status: ShiftStatus
    unpaid_break_seconds: int
    punches: list[WorkedShiftPunch]


class UnsyncedDevice(ApiModel):
    id: UUID
    label: str | None
    site: SiteResponse
    last_seen_at: datetime.datetime | None
    unsent_count: int


class TimecardDetailResponse(TimecardResponse):
    has_ended: bool
    job_totals: list[JobTotal]
    shifts: list[WorkedShiftResponse]
    scheduled_shifts: list[ScheduledShift]
    unsynced_devices: list[UnsyncedDevice]


class TimecardSummaryResponse(RangeResponse, WorkedSeconds):
    """Counts are of timecards. Those that bulk approval would approve are approvable."""

    has_ended: bool
    approved_count: int
    unapproved_count: int
    changed_count: int
    with_exceptions_count: int
    in_progress_count: int
    approvable_count: int
    approvable_seconds: int
    approval_digest: str
    unsynced_devices: list[UnsyncedDevice]
