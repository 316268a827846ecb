from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import OMITTED, SINGLE_LINE_PATTERN, ApiModel, Email, Name, SearchText
from timecard.associates.models import BADGE_ID_PATTERN
from timecard.jobs.schemas import JobResponse
from timecard.punches.types import WorkStatus

BadgeId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=BADGE_ID_PATTERN)]
PayrollId = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=50, pattern=SINGLE_LINE_PATTERN
    ),
]


class AssociateCreate(ApiModel):
    display_name: Name
    badge_id: BadgeId
    email: Email | None = None
    payroll_id: PayrollId | None = None
    active: bool = True


class AssociateUpdate(ApiModel):
    display_name: Name = OMITTED
    badge_id: BadgeId = OMITTED
    email: Email | None = OMITTED
    payroll_id: PayrollId | None = OMITTED
    active: bool = OMITTED


class AssociateQuery(PageQuery):
    search: SearchText | None = None
    status: WorkStatus | None = None
    active: bool | None = None


class AssociateSummary(ApiModel):
    id: UUID
    display_name: str
    badge_id: str


class AssociateResponse(AssociateSummary):
    email: str | None
    payroll_id: str | None
    active: bool
    status: WorkStatus
    current_job_id: UUID | None
    current_job: JobResponse | None
    shift_started_at: datetime | None
    last_punch_time: datetime | None
    qr_token_issued_at: datetime


class AssociatePage(PageResponse[AssociateResponse]):
    pass


class AssociateDeletionResponse(ApiModel):
    """deleted is false if the associate has punches and was deactivated instead."""

    deleted: bool
