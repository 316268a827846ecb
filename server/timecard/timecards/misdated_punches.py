"""Loads the punches that may belong to a range although a wrong clock dated them before it."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, any_, select

from timecard.database import bind_ids, execute_core
from timecard.punches.models import HAS_UNREVIEWED_CLOCK_SKEW, Punch
from timecard.timecards.punch_loading import build_punch_fields
from timecard.timecards.workdays import WorkdayCalendar
from timecard.timecards.worked_shifts import TimecardPunch

SELECT_PUNCHES = select(Punch.associate_id, *build_punch_fields(Punch.__table__)).where(
    Punch.associate_id == any_(bind_ids("ids"))
)


def build_misdated_conditions(calendar: WorkdayCalendar) -> list[ColumnElement[bool]]:
    """Such a punch was made at an unknown time before the server received it."""
    range_start_time = datetime.fromtimestamp(calendar.range_start_time, UTC)
    return [
        HAS_UNREVIEWED_CLOCK_SKEW,
        Punch.punch_time < range_start_time,
        Punch.server_time >= range_start_time,
    ]


def load_misdated_punches(
    associate_ids: Sequence[UUID], calendar: WorkdayCalendar
) -> dict[UUID, list[TimecardPunch]]:
    statement = SELECT_PUNCHES.where(*build_misdated_conditions(calendar))
    punches_by_associate_id = defaultdict(list)
    for associate_id, *fields in execute_core(statement, {"ids": associate_ids}):
        punches_by_associate_id[associate_id].append(TimecardPunch(*fields))
    return punches_by_associate_id
