"""Builds an export's file in the worker, and stores it."""

import time
from collections.abc import Callable, Iterable, Iterator, Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert

from timecard.database import db
from timecard.exports import hour_reports, punch_report
from timecard.exports.models import Export, ExportChunk, ReportType
from timecard.exports.operations import claim_export, update_unfinished_export
from timecard.exports.writers import WRITERS, Columns, Row, RowLimitError
from timecard.organizations.operations import get_organization
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.pay_settings import create_calculator
from timecard.timecards.periods import DateRange
from timecard.timecards.queries import AssociateRow, list_candidate_ids, load_associate_batches

CHUNK_BYTE_COUNT = 1024 * 1024
PROGRESS_INTERVAL_SECONDS = 0.5


class Report(NamedTuple):
    columns: Columns
    build_rows: Callable[[Iterable[Sequence[AssociateRow]], HoursCalculator], Iterator[Row]]


REPORTS: dict[ReportType, Report] = {
    "totals": Report(hour_reports.TOTALS_COLUMNS, hour_reports.build_totals_rows),
    "daily": Report(hour_reports.DAILY_COLUMNS, hour_reports.build_daily_rows),
    "punches": Report(punch_report.PUNCH_COLUMNS, punch_report.build_punch_rows),
}


def generate_export(export_id: UUID) -> None:
    """Do nothing if the export is finished or another worker is generating it."""
    export = claim_export(export_id)
    db.session.commit()
    if export is None:
        return
    try:
        with TemporaryDirectory() as directory:
            path = Path(directory) / export.filename
            WRITERS[export.format].write_file(
                path, REPORTS[export.report].columns, stream_rows(export)
            )
            store_file(export_id, path)
    except Exception as error:
        db.session.rollback()
        failure_code = "export_too_large" if isinstance(error, RowLimitError) else "export_failed"
        update_unfinished_export(export_id, status="failed", failure_code=failure_code)
        db.session.commit()
        raise
    db.session.commit()


def stream_rows(export: Export) -> Iterator[Row]:
    date_range = DateRange(export.range_start, export.range_end)
    calculator = create_calculator(get_organization(export.org_id), date_range)
    return REPORTS[export.report].build_rows(stream_batches(export, calculator), calculator)


def stream_batches(export: Export, calculator: HoursCalculator) -> Iterator[Sequence[AssociateRow]]:
    """Commit the progress at intervals, which also shows that this worker is alive."""
    associate_ids = list_candidate_ids(export.org_id, calculator, export.associate_id)
    finished_count, next_report_time = 0, 0.0
    for batch in load_associate_batches(associate_ids, calculator):
        yield batch
        finished_count += len(batch)
        if time.monotonic() >= next_report_time:
            # 100 is reserved for a stored file.
            percent = 99 * finished_count // len(associate_ids)
            update_unfinished_export(export.id, progress_percent=percent)
            db.session.commit()
            next_report_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS


def store_file(export_id: UUID, path: Path) -> None:
    byte_count = path.stat().st_size
    if not update_unfinished_export(
        export_id, status="ready", progress_percent=100, byte_count=byte_count
    ):
        return
    with path.open("rb") as file:
        for byte_offset in range(0, byte_count, CHUNK_BYTE_COUNT):
            chunk = {"byte_offset": byte_offset, "content": file.read(CHUNK_BYTE_COUNT)}
            db.session.execute(insert(ExportChunk), {"export_id": export_id, **chunk})
