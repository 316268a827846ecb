from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import (
    Base,
    CreatedAt,
    OrgScopedModel,
    UpdatedAt,
    build_literal_check,
    build_org_foreign_key,
)

ReportType = Literal["totals", "daily", "punches"]
FileFormat = Literal["csv", "xlsx"]
ExportStatus = Literal["queued", "running", "ready", "failed"]
FailureCode = Literal["export_failed", "export_too_large"]


class Export(OrgScopedModel):
    """A requested file. The row is the outbox: a periodic task queues it again if it stalls."""

    __tablename__ = "exports"
    __table_args__ = (
        build_org_foreign_key("associate_id", "associates", ondelete="CASCADE"),
        build_literal_check("report", ReportType),
        build_literal_check("format", FileFormat),
        build_literal_check("status", ExportStatus),
        Index(None, "expires_at"),
    )

    report: Mapped[ReportType] = mapped_column(Text)
    format: Mapped[FileFormat] = mapped_column(Text)
    range_start: Mapped[date]
    range_end: Mapped[date]
    associate_id: Mapped[UUID | None]
    status: Mapped[ExportStatus] = mapped_column(Text, default="queued")
    failure_code: Mapped[FailureCode | None] = mapped_column(Text)
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[UpdatedAt]
    expires_at: Mapped[datetime]

    @property
    def filename(self) -> str:
        return f"timecards-{self.report}-{self.range_start}-to-{self.range_end}.{self.format}"


class ExportChunk(Base):
    """A part of an export's file. The database holds it so that every web host can serve it."""

    __tablename__ = "export_chunks"

    export_id: Mapped[UUID] = mapped_column(
        ForeignKey("exports.id", ondelete="CASCADE"), primary_key=True
    )
    byte_offset: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    content: Mapped[bytes]
