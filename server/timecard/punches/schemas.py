"""The bodies that tablets send and receive."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from timecard.api.schemas import TEXT_PATTERN, ApiModel, Instant
from timecard.organizations.schemas import MaxShiftHours, MinBreakMinutes
from timecard.punches.types import FlagReason, IdentificationMethod, PunchType, RejectReason

MAX_BATCH_SIZE = 100
MAX_CLOCK_OFFSET_MS = 1000 * 365 * 24 * 60 * 60 * 1000


class Answer(ApiModel):
    question_id: UUID
    question_text: Annotated[str, StringConstraints(max_length=200, pattern=TEXT_PATTERN)]
    answer: Annotated[str, StringConstraints(max_length=500, pattern=TEXT_PATTERN)]
    flagged: bool = False


class PunchCreate(ApiModel):
    """minBreakMinutes and maxShiftHours are the settings that the tablet applied."""

    id: UUID
    associate_id: UUID
    type: PunchType
    method: IdentificationMethod
    device_time: Instant
    job_id: UUID | None = None
    answers: list[Answer] = Field(default_factory=list, max_length=100)
    clock_offset_ms: int = Field(default=0, ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)
    reported_time: Instant | None = None
    last_contact_time: Instant | None = None
    photo_missing: bool = False
    min_break_minutes: MinBreakMinutes | None = None
    max_shift_hours: MaxShiftHours | None = None

    @model_validator(mode="after")
    def validate_transfer_job(self) -> Self:
        if self.type == "transfer" and self.job_id is None:
            raise ValueError("jobId is required when type is transfer")
        return self


class PunchBatch(ApiModel):
    punches: list[PunchCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class PunchResult(ApiModel):
    """status is the HTTP status of POST /punches for this punch.

    If stored is false, the server holds no record of the punch and the tablet must keep it.
    """

    id: UUID
    status: Literal[200, 201, 404, 409]
    stored: bool
    sync_state: Literal["sent", "rejected"]
    reject_reason: RejectReason | Literal["not_found", "punch_id_in_use"] | None
    flagged: bool
    flag_reasons: list[FlagReason]


class PunchBatchResponse(ApiModel):
    results: list[PunchResult]
