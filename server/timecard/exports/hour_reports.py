"""The rows of the totals and daily reports, from the same timecards that the screens show."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from timecard.exports.writers import Columns, Row
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.exceptions import ExceptionType
from timecard.timecards.overtime import PayTotals
from timecard.timecards.queries import AssociateRow, Timecard, stream_timecards
from timecard.timecards.responses import describe_punch, load_jobs
from timecard.timecards.schemas import ApprovalStatus
from timecard.timecards.worked_shifts import SECONDS_PER_HOUR

ASSOCIATE_COLUMNS: Columns = {"Name": 28, "Badge ID": 12, "Payroll ID": 12}
HOUR_COLUMNS: Columns = {
    "Regular hours": 14,
    "Overtime hours": 15,
    "Double time hours": 18,
    "Total hours": 12,
}
TOTALS_COLUMNS: Columns = {
    **ASSOCIATE_COLUMNS,
    "Period start": 12,
    "Period end": 12,
    **HOUR_COLUMNS,
    "Approval": 23,
    "Exception count": 16,
    "Exceptions": 40,
    "Shift in progress": 16,
}
DAILY_COLUMNS: Columns = {
    **ASSOCIATE_COLUMNS,
    "Date": 12,
    "Job code": 10,
    "Job": 20,
    **HOUR_COLUMNS,
    "Approval": 23,
    "Exceptions": 40,
}
APPROVAL_LABELS: dict[ApprovalStatus, str] = {
    "empty": "No hours",
    "unapproved": "Not approved",
    "approved": "Approved",
    "changed": "Changed since approval",
}
EXCEPTION_LABELS: dict[ExceptionType, str] = {
    "missing_clock_out": "Missing clock-out",
    "long_shift": "Long shift",
    "break_until_clock_out": "Break until clock-out",
    "rejected_punch": "Rejected punch",
    "self_reported": "Self-reported time",
    "clock_skew": "Tablet clock was wrong",
}
HUNDREDTH = Decimal("0.01")


def build_associate_cells(associate: AssociateRow) -> Row:
    return associate.display_name, associate.badge_id, associate.payroll_id


def build_hour_cells(totals: PayTotals) -> Row:
    """Round each figure once, from its own seconds."""
    return [
        (Decimal(seconds) / SECONDS_PER_HOUR).quantize(HUNDREDTH, ROUND_HALF_UP)
        for seconds in (*totals, totals.worked_seconds)
    ]


def list_exception_labels(timecard: Timecard, time_zone: str) -> list[tuple[date, str]]:
    return [
        (describe_punch(exception.punch, time_zone)["date"], EXCEPTION_LABELS[exception.type])
        for exception in timecard.hours.exceptions
    ]


def build_totals_rows(
    batches: Iterable[Sequence[AssociateRow]], calculator: HoursCalculator
) -> Iterator[Row]:
    for timecard in stream_timecards(batches, calculator):
        if timecard.is_listed:
            labels = list_exception_labels(timecard, calculator.rules.time_zone)
            yield (
                *build_associate_cells(timecard.associate),
                *calculator.date_range,
                *build_hour_cells(timecard.hours.totals),
                APPROVAL_LABELS[timecard.approval_status],
                len(labels),
                "; ".join(f"{label} ({local_date})" for local_date, label in labels),
                "Yes" if timecard.hours.has_shift_in_progress else None,
            )


def build_daily_rows(
    batches: Iterable[Sequence[AssociateRow]], calculator: HoursCalculator
) -> Iterator[Row]:
    """Yield a row for each date and job with hours, and for each date with only an exception."""
    get_jobs = cache(load_jobs)
    range_start, range_end = calculator.date_range
    for timecard in stream_timecards(batches, calculator):
        labels_by_date = defaultdict(list)
        for local_date, label in list_exception_labels(timecard, calculator.rules.time_zone):
            labels_by_date[min(max(local_date, range_start), range_end)].append(label)
        totals_by_key = timecard.hours.sum_by_date_and_job()
        for local_date in labels_by_date.keys() - {key[0] for key in totals_by_key}:
            totals_by_key[local_date, None] = PayTotals()

        for local_date, job_id in sorted(totals_by_key, key=lambda key: key[0]):
            job = get_jobs(timecard.associate.org_id).get(job_id)
            yield (
                *build_associate_cells(timecard.associate),
                local_date,
                *((job.code, job.name) if job else (None, None)),
                *build_hour_cells(totals_by_key[local_date, job_id]),
                APPROVAL_LABELS[timecard.approval_status],
                "; ".join(labels_by_date[local_date]),
            )
