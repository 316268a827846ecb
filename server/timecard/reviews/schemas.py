"""The punch bodies that administrators send and receive."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import OMITTED, TEXT_PATTERN, ApiModel, Instant, LocalDate
from timecard.associates.schemas import AssociateSummary
from timecard.jobs.schemas import JobResponse
from timecard.organizations.schemas import SiteResponse
from timecard.punches.schemas import Answer
from timecard.punches.types import FlagReason, PunchMethod, PunchType, RejectReason
from timecard.timecards.exceptions import ShiftEndException

Reason = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=500, pattern=TEXT_PATTERN),
]


class PunchFilter(ApiModel):
    """rangeStart and rangeEnd are inclusive dates in the organization's time zone."""

    associate_id: UUID | None = None
    range_start: LocalDate | None = None
    range_end: LocalDate | None = None
    flagged: bool | None = None
    rejected: bool | None = None
    needs_review: bool | None = None
    superseded: bool | None = None


class PunchQuery(PunchFilter, PageQuery):
    pass


class DeviceSummary(ApiModel):
    id: UUID
    label: str | None


class PunchResponse(ApiModel):
    id: UUID
    associate_id: UUID
    associate: AssociateSummary
    device_id: UUID | None
    device: DeviceSummary | None
    type: PunchType
    job_id: UUID | None
    job: JobResponse | None
    method: PunchMethod
    punch_time: datetime
    device_time: datetime | None
    clock_offset_ms: int
    server_time: datetime
    min_break_minutes: int
    answers: list[Answer]
    flagged: bool
    flag_reasons: list[FlagReason]
    sync_state: Literal["sent", "rejected"]
    reject_reason: RejectReason | None
    needs_review: bool
    reviewed_at: datetime | None
    corrected_from_id: UUID | None
    superseded: bool
    voided: bool
    reason: str | None


class PunchPage(PageResponse[PunchResponse]):
    loaded_at: datetime


class PunchAdmin(ApiModel):
    id: UUID
    email: str


class PunchVersion(PunchResponse):
    """createdBy is null for a punch that a tablet sent."""

    created_by: PunchAdmin | None
    reviewed_by: PunchAdmin | None


class PunchDetail(PunchVersion):
    """versions holds the original punch and each correction, earliest first.

    previousPunch is the last accepted punch before this one. shiftExceptions holds the timecard
    exceptions of the punch's shift that a review of this punch clears.
    """

    site: SiteResponse | None
    has_photo: bool
    versions: list[PunchVersion]
    previous_punch: PunchResponse | None
    shift_exceptions: list[ShiftEndException]


class PunchCorrection(ApiModel):
    """An omitted punchTime, type or jobId keeps its value."""

    reason: Reason
    punch_time: Instant = OMITTED
    type: PunchType = OMITTED
    job_id: UUID | None = OMITTED
    voided: bool = False


class ManualPunchCreate(ApiModel):
    reason: Reason
    associate_id: UUID
    punch_time: Instant
    type: PunchType
    job_id: UUID | None = None


class PunchEditQuery(ApiModel):
    """With dryRun, the response is the same and nothing is stored."""

    dry_run: bool = False


class PunchEditResponse(PunchResponse):
    """newlyRejected holds the other punches that were accepted before this edit."""

    newly_rejected: list[PunchResponse]


class BulkPunchReview(PunchFilter):
    """loadedAt is that of the list's first page. Punches that changed after it are skipped."""

    loaded_at: Instant


class ReviewCountResponse(ApiModel):
    count: int


class BulkReviewResponse(ReviewCountResponse):
    """shiftExceptionCount counts the punches that were skipped because of their shiftExceptions."""

    shift_exception_count: int
