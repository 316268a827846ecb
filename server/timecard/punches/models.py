from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Boolean,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    Text,
    false,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from timecard.associates.models import Associate
from timecard.database import OrgScopedModel, build_literal_check, build_org_foreign_key
from timecard.devices.models import Device
from timecard.jobs.models import Job
from timecard.punches.types import FlagReason, PunchMethod, PunchType, RejectReason

# A literal, because PostgreSQL cannot match a parameter with a partial index's condition.
HAS_UNREVIEWED_CLOCK_SKEW = literal_column(
    "(needs_review AND 'clock_skew' = ANY (flag_reasons))", Boolean
)


def build_partial_index(name: str, condition: str) -> Index:
    return Index(name, "org_id", "punch_time", "sequence", postgresql_where=text(condition))


class Punch(OrgScopedModel):
    """Append-only: a trigger refuses DELETE and TRUNCATE, and a correction is a new row."""

    __tablename__ = "punches"
    __table_args__ = (
        build_org_foreign_key("associate_id", "associates"),
        build_org_foreign_key("device_id", "devices"),
        build_org_foreign_key("job_id", "jobs"),
        build_literal_check("type", PunchType),
        build_literal_check("method", PunchMethod),
        build_literal_check("reject_reason", RejectReason),
        CheckConstraint("type <> 'transfer' OR job_id IS NOT NULL", name="transfer_job"),
        CheckConstraint("punch_time <= server_time", name="punch_time"),
        CheckConstraint("(created_by_id IS NULL) = (reason IS NULL)", name="reason"),
        Index(None, "associate_id", "punch_time", "sequence"),
        Index(None, "org_id", "punch_time", "sequence"),
        build_partial_index("ix_punches_needs_review", "needs_review"),
        build_partial_index("ix_punches_flagged", "flagged"),
        build_partial_index("ix_punches_rejected", "reject_reason IS NOT NULL"),
        Index(
            "ix_punches_unreviewed_clock_skew",
            "associate_id",
            "server_time",
            postgresql_where=HAS_UNREVIEWED_CLOCK_SKEW,
        ),
        Index(
            "uq_punches_corrected_from_id",
            "corrected_from_id",
            unique=True,
            postgresql_where=text("corrected_from_id IS NOT NULL"),
        ),
    )

    # The foreign key to associates covers org_id. A direct one would make every punch of an
    # organization take a lock on the same row.
    org_id: Mapped[UUID] = mapped_column(sort_order=-1)
    associate_id: Mapped[UUID]
    device_id: Mapped[UUID | None]
    type: Mapped[PunchType] = mapped_column(Text)
    job_id: Mapped[UUID | None]
    method: Mapped[PunchMethod] = mapped_column(Text)
    answers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    photo_path: Mapped[str | None]

    # Orders punches and counts hours.
    punch_time: Mapped[datetime]
    # Orders punches with equal punch_time by arrival. A correction copies its original's.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    device_time: Mapped[datetime | None]
    clock_offset_ms: Mapped[int] = mapped_column(BigInteger, server_default="0")
    server_time: Mapped[datetime]

    # Replay inputs, fixed when the punch is stored so that later edits do not change its result.
    min_break_minutes: Mapped[int] = mapped_column(SmallInteger)
    max_shift_hours: Mapped[int] = mapped_column(SmallInteger)
    associate_inactive: Mapped[bool] = mapped_column(server_default=false())

    reject_reason: Mapped[RejectReason | None] = mapped_column(Text)
    flag_reasons: Mapped[list[FlagReason]] = mapped_column(ARRAY(Text), server_default="{}")
    flagged: Mapped[bool] = mapped_column(Computed("flag_reasons <> '{}'", persisted=True))
    reviewed_at: Mapped[datetime | None]
    reviewed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_users.id"))
    needs_review: Mapped[bool] = mapped_column(
        Computed(
            "(flag_reasons <> '{}' OR reject_reason IS NOT NULL)"
            " AND reviewed_at IS NULL AND NOT superseded AND NOT voided",
            persisted=True,
        )
    )

    corrected_from_id: Mapped[UUID | None] = mapped_column(ForeignKey("punches.id"))
    superseded: Mapped[bool] = mapped_column(server_default=false())
    voided: Mapped[bool] = mapped_column(server_default=false())
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_users.id"))
    reason: Mapped[str | None]

    associate: Mapped[Associate] = relationship(viewonly=True)
    device: Mapped[Device | None] = relationship(viewonly=True)
    job: Mapped[Job | None] = relationship(viewonly=True)

    @property
    def sync_state(self) -> Literal["sent", "rejected"]:
        return "rejected" if self.reject_reason else "sent"

    def clear_review(self) -> None:
        self.reviewed_at = self.reviewed_by_id = None


# Punches that take part in the replay, and the subset that counts toward hours.
IS_EFFECTIVE = ~Punch.superseded & ~Punch.voided
IS_ACCEPTED = IS_EFFECTIVE & Punch.reject_reason.is_(None)
