"""Finds the timecard exceptions that a punch's review clears but its flags do not show."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from timecard.database import db
from timecard.punches.models import IS_ACCEPTED, Punch
from timecard.timecards.exceptions import ShiftEndException, group_end_exceptions
from timecard.timecards.punch_loading import build_punch_statement, parse_punches
from timecard.timecards.worked_shifts import build_shifts


def load_shift_exceptions(*conditions: ColumnElement[bool]) -> dict[UUID, list[ShiftEndException]]:
    """Return the exceptions that a review would clear, for each matching punch that has any."""
    candidates = (
        select(Punch.id, Punch.associate_id, Punch.punch_time)
        .where(Punch.type.in_(["breakEnd", "out"]), IS_ACCEPTED, *conditions)
        .subquery("candidate")
    )
    punch_time = candidates.c.punch_time
    statement = build_punch_statement(candidates, punch_time, punch_time)
    return {
        punch_id: exception_types
        for json_arrays, punch_id in db.session.execute(statement.add_columns(candidates.c.id))
        # current_time affects only a shift without a clock-out.
        for shift in build_shifts(parse_punches(json_arrays), current_time=0)
        if (exception_types := group_end_exceptions(shift).get(str(punch_id)))
    }
