from typing import Literal

from sqlalchemy import Computed, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import OrgScopedModel, UpdatedAt, build_literal_check
from timecard.search import build_sort_name_sql

JobType = Literal["job", "costCenter"]


class Job(OrgScopedModel):
    """A job or cost center. It is deactivated, never deleted: queued punches may reference it."""

    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        Index("uq_jobs_org_id_code", "org_id", text("upper(code)"), unique=True),
        build_literal_check("type", JobType),
    )

    code: Mapped[str]
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(Computed(build_sort_name_sql("name"), persisted=True))
    type: Mapped[JobType] = mapped_column(Text, default="job")
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[UpdatedAt]
