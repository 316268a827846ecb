import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Computed,
    DateTime,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from timecard.database import (
    CreatedAt,
    OrgScopedModel,
    UpdatedAt,
    build_literal_check,
    build_org_foreign_key,
)
from timecard.jobs.models import Job
from timecard.punches.types import PunchType, WorkStatus
from timecard.search import build_sort_name_sql

BADGE_ID_PATTERN = "^[A-Za-z0-9]{1,32}$"


def generate_qr_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


class Associate(OrgScopedModel):
    __tablename__ = "associates"
    # No index covers the columns that a punch updates, so that PostgreSQL updates rows in place.
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        UniqueConstraint("qr_token_hash"),
        Index("uq_associates_org_id_badge_id", "org_id", text("upper(badge_id)"), unique=True),
        Index(None, "org_id", "sort_name", "id"),
        CheckConstraint(f"badge_id ~ '{BADGE_ID_PATTERN}'", name="badge_id"),
        build_org_foreign_key("current_job_id", "jobs"),
        build_literal_check("status", WorkStatus),
    )

    display_name: Mapped[str]
    # display_name in lower case without accents, for ordering and search.
    sort_name: Mapped[str] = mapped_column(
        Computed(build_sort_name_sql("display_name"), persisted=True)
    )
    badge_id: Mapped[str]
    email: Mapped[str | None]
    payroll_id: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    # Each time at which `active` was toggled, since a punch can arrive long after it was made.
    activation_change_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )
    qr_token: Mapped[str] = mapped_column(default=generate_qr_token)
    qr_token_hash: Mapped[str] = mapped_column(
        Computed("encode(sha256(qr_token::bytea), 'hex')", persisted=True)
    )
    qr_token_issued_at: Mapped[CreatedAt]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]

    # The WorkState after replaying all of the associate's punches.
    status: Mapped[WorkStatus] = mapped_column(Text, default="off")
    current_job_id: Mapped[UUID | None]
    shift_started_at: Mapped[datetime | None]
    last_punch_type: Mapped[PunchType | None] = mapped_column(Text)
    last_punch_time: Mapped[datetime | None]
    # The latest punch_time of that replay, rejected punches included.
    replayed_until: Mapped[datetime | None]

    current_job: Mapped[Job | None] = relationship(viewonly=True)
