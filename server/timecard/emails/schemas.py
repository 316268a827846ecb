from datetime import date
from uuid import UUID

from timecard.api.schemas import ApiModel, Instant
from timecard.emails.models import EmailKind, EmailStatus
from timecard.organizations.models import Language


class EmailRequestCreate(ApiModel):
    """`language` defaults to the organization's default language."""

    associate_id: UUID
    kind: EmailKind = "schedule"
    language: Language | None = None


class EmailRequestResponse(ApiModel):
    id: UUID
    associate_id: UUID
    kind: EmailKind
    language: Language
    range_start: date | None
    range_end: date | None
    status: EmailStatus
    created_at: Instant
