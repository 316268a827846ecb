from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import OrgScopedModel, build_org_foreign_key


class TimecardApproval(OrgScopedModel):
    """The totals that an administrator approved. Reopening or reapproving revokes the row."""

    __tablename__ = "timecard_approvals"
    __table_args__ = (
        build_org_foreign_key("associate_id", "associates", ondelete="CASCADE"),
        CheckConstraint("range_start <= range_end", name="range"),
        Index(
            "uq_timecard_approvals_current",
            "associate_id",
            "range_start",
            "range_end",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    associate_id: Mapped[UUID]
    range_start: Mapped[date]
    range_end: Mapped[date]
    regular_seconds: Mapped[int]
    overtime_seconds: Mapped[int]
    double_time_seconds: Mapped[int]
    approved_at: Mapped[datetime]
    approved_by_id: Mapped[UUID] = mapped_column(ForeignKey("admin_users.id"))
    revoked_at: Mapped[datetime | None]
    revoked_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("admin_users.id"))
