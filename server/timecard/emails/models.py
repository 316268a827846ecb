from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import CreatedAt, OrgScopedModel, build_literal_check, build_org_foreign_key
from timecard.organizations.models import Language

EmailKind = Literal["schedule", "qrCode"]
EmailStatus = Literal["queued", "sent", "failed"]


class EmailRequest(OrgScopedModel):
    """An outbox row. It stays queued until a worker has an SMTP result, even if a task is lost."""

    __tablename__ = "email_requests"
    __table_args__ = (
        build_org_foreign_key("associate_id", "associates", ondelete="CASCADE"),
        Index(None, "associate_id"),
        Index(None, "created_at", postgresql_where=text("status = 'queued'")),
        build_literal_check("kind", EmailKind),
        build_literal_check("language", Language),
        build_literal_check("status", EmailStatus),
    )

    associate_id: Mapped[UUID]
    kind: Mapped[EmailKind] = mapped_column(Text)
    language: Mapped[Language] = mapped_column(Text)
    # The inclusive local dates of a schedule; null for a QR code.
    range_start: Mapped[date | None]
    range_end: Mapped[date | None]
    status: Mapped[EmailStatus] = mapped_column(Text, default="queued")
    created_at: Mapped[CreatedAt]
