from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from timecard.auth.models import AdminUser
from timecard.database import OrgScopedModel, build_org_foreign_key
from timecard.timecards.overtime import PayTotals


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

    approved_by: Mapped[AdminUser] = relationship(foreign_keys=approved_by_id, viewonly=True)

    @property
    def approved_by_email(self) -> str:
        return self.approved_by.email

    @property
    def totals(self) -> PayTotals:
        return PayTotals(self.regular_seconds, self.overtime_seconds, self.double_time_seconds)
