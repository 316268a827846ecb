from datetime import datetime
from uuid import UUID

from timecard.exports.models import ExportStatus, FailureCode, FileFormat, ReportType
from timecard.timecards.schemas import RangeRequest, RangeResponse


class ExportCreate(RangeRequest):
    """Without associateId, the export covers the whole organization."""

    report: ReportType
    format: FileFormat
    associate_id: UUID | None = None


class ExportResponse(RangeResponse):
    id: UUID
    report: ReportType
    format: FileFormat
    associate_id: UUID | None
    status: ExportStatus
    failure_code: FailureCode | None
    progress_percent: int
    filename: str
    byte_count: int | None
    expires_at: datetime
