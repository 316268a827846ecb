import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, DateTime, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from timecard.associates.models import Associate
from timecard.database import OrgScopedModel, build_org_foreign_key
from timecard.jobs.models import Job


class Shift(OrgScopedModel):
    """A scheduled shift in the organization's local time. An end before start crosses midnight."""

    __tablename__ = "shifts"
    __table_args__ = (
        build_org_foreign_key("associate_id", "associates", ondelete="CASCADE"),
        build_org_foreign_key("job_id", "jobs"),
        CheckConstraint('start <> "end"', name="duration"),
        ExcludeConstraint(
            ("associate_id", "="),
            (text("tsrange(local_start, local_end)"), "&&"),
            name="ex_shifts_overlap",
        ),
        Index(None, "associate_id", "date"),
        Index(None, "org_id", "date", "start"),
    )

    associate_id: Mapped[UUID]
    date: Mapped[datetime.date]
    start: Mapped[datetime.time]
    end: Mapped[datetime.time]
    job_id: Mapped[UUID | None]
    local_start: Mapped[datetime.datetime] = mapped_column(
        DateTime, Computed("date + start", persisted=True)
    )
    local_end: Mapped[datetime.datetime] = mapped_column(
        DateTime, Computed('date + ("end" < start)::integer + "end"', persisted=True)
    )

    associate: Mapped[Associate] = relationship(viewonly=True)
    job: Mapped[Job | None] = relationship(viewonly=True)

    @property
    def sort_name(self) -> str:
        """The associate's sort_name, which is part of the shift list's cursor."""
        return self.associate.sort_name
