"""The punch bodies that administrators send and receive."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import ApiModel, LocalDate
from timecard.associates.schemas import AssociateSummary
from timecard.jobs.schemas import JobResponse
from timecard.punches.schemas import Answer
from timecard.punches.types import FlagReason, PunchMethod, PunchType, RejectReason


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
    pass
