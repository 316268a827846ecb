from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from timecard.api.schemas import ApiModel, Instant
from timecard.associates.schemas import BadgeId
from timecard.jobs.schemas import JobResponse
from timecard.organizations.schemas import SettingsResponse
from timecard.punches.types import PunchType, WorkStatus
from timecard.questions.schemas import QuestionResponse


class RosterQuery(ApiModel):
    updated_since: Instant | None = None


class RosterEntry(ApiModel):
    id: UUID
    display_name: str
    badge_id: str
    qr_token_hash: str
    has_email: bool
    active: bool
    status: WorkStatus
    current_job_id: UUID | None
    shift_started_at: datetime | None
    last_punch_type: PunchType | None
    last_punch_time: datetime | None
    updated_at: datetime


class RosterCatalog(ApiModel):
    server_time: datetime
    is_full: bool
    site_name: str
    settings: SettingsResponse
    jobs: list[JobResponse]
    questions: list[QuestionResponse]


class RosterResponse(RosterCatalog):
    """If isFull is false, the lists hold only changed rows, deactivated ones included.

    serverTime is the updatedSince value of the next request.
    """

    associates: list[RosterEntry]


class IdentificationRequest(ApiModel):
    badge_id: BadgeId | None = None
    qr_token_hash: Annotated[str, StringConstraints(pattern="^[0-9a-f]{64}$")] | None = None

    @model_validator(mode="after")
    def validate_single_credential(self) -> Self:
        if (self.badge_id is None) == (self.qr_token_hash is None):
            raise ValueError("exactly one of badgeId and qrTokenHash is required")
        return self
