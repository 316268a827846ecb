"""The rows of the punch log: every punch of the range, whether or not it counts."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import case, select
from sqlalchemy.orm import aliased

from timecard.auth.models import AdminUser
from timecard.database import db
from timecard.devices.models import Device
from timecard.exports.hour_reports import ASSOCIATE_COLUMNS, build_associate_cells
from timecard.exports.writers import Columns, Row
from timecard.jobs.models import Job
from timecard.punches.models import Punch
from timecard.punches.types import PunchType
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.queries import AssociateRow

PUNCH_COLUMNS: Columns = {
    **ASSOCIATE_COLUMNS,
    "Time": 26,
    "Punch": 12,
    "Job code": 10,
    "Job": 20,
    "Method": 9,
    "Tablet": 18,
    "Status": 12,
    "Reject reason": 18,
    "Flags": 18,
    "Reviewed at": 26,
    "Answers": 50,
    "Original time": 26,
    "Edited by": 26,
    "Edited at": 26,
    "Edit reason": 30,
    "Punch ID": 38,
    "Corrects punch ID": 38,
}
PUNCH_LABELS: dict[PunchType, str] = {
    "in": "Clock in",
    "out": "Clock out",
    "breakStart": "Start break",
    "breakEnd": "End break",
    "transfer": "Transfer",
}

OriginalPunch = aliased(Punch)
SELECT_PUNCH_LOG = (
    select(
        Punch.id,
        Punch.associate_id,
        Punch.punch_time,
        Punch.type,
        Punch.method,
        Punch.reject_reason,
        Punch.flag_reasons,
        Punch.reviewed_at,
        Punch.answers,
        Punch.server_time,
        Punch.reason,
        Punch.corrected_from_id,
        case(
            (Punch.superseded, "Superseded"),
            (Punch.voided, "Voided"),
            (Punch.reject_reason.is_not(None), "Rejected"),
            else_="Accepted",
        ).label("status"),
        Job.code.label("job_code"),
        Job.name.label("job_name"),
        Device.label.label("device_label"),
        AdminUser.email.label("editor_email"),
        OriginalPunch.punch_time.label("original_time"),
    )
    .outerjoin(Job, Job.id == Punch.job_id)
    .outerjoin(Device, Device.id == Punch.device_id)
    .outerjoin(AdminUser, AdminUser.id == Punch.created_by_id)
    .outerjoin(OriginalPunch, OriginalPunch.id == Punch.corrected_from_id)
    .order_by(Punch.punch_time, Punch.sequence, Punch.server_time)
)


def build_punch_rows(
    batches: Iterable[Sequence[AssociateRow]], calculator: HoursCalculator
) -> Iterator[Row]:
    for batch in batches:
        yield from build_batch_rows(batch, calculator)


def build_batch_rows(
    associates: Sequence[AssociateRow], calculator: HoursCalculator
) -> Iterator[Row]:
    statement = SELECT_PUNCH_LOG.where(
        Punch.associate_id.in_([associate.id for associate in associates]),
        Punch.punch_time >= datetime.fromtimestamp(calculator.calendar.range_start_time, UTC),
        Punch.punch_time < datetime.fromtimestamp(calculator.calendar.end_time, UTC),
    )
    punches_by_associate_id = defaultdict(list)
    for punch in db.session.execute(statement):
        punches_by_associate_id[punch.associate_id].append(punch)
    zone = ZoneInfo(calculator.rules.time_zone)
    for associate in associates:
        associate_cells = build_associate_cells(associate)
        for punch in punches_by_associate_id[associate.id]:
            yield *associate_cells, *build_punch_cells(punch, zone)


def build_punch_cells(punch: Any, zone: ZoneInfo) -> Row:
    return (
        format_instant(punch.punch_time, zone),
        PUNCH_LABELS[punch.type],
        punch.job_code,
        punch.job_name,
        punch.method,
        punch.device_label,
        punch.status,
        punch.reject_reason,
        "; ".join(punch.flag_reasons),
        format_instant(punch.reviewed_at, zone),
        " | ".join(f"{item['questionText']}: {item['answer']}" for item in punch.answers),
        format_instant(punch.original_time, zone),
        punch.editor_email,
        format_instant(punch.server_time, zone) if punch.editor_email else None,
        punch.reason,
        str(punch.id),
        punch.corrected_from_id and str(punch.corrected_from_id),
    )


def format_instant(instant: datetime | None, zone: ZoneInfo) -> str | None:
    """Include the UTC offset, since a local time occurs twice when the clocks go back."""
    return instant.astimezone(zone).isoformat(" ", "seconds") if instant else None
