"""Loads the punches that determine the hours of a calendar, however long its shifts are."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    DateTime,
    FromClause,
    Select,
    Text,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    select,
    true,
)

from timecard.database import bind_ids, db
from timecard.punches.models import IS_ACCEPTED, IS_EFFECTIVE, Punch
from timecard.timecards.workdays import WorkdayCalendar
from timecard.timecards.worked_shifts import TimecardPunch


def build_punch_fields(punches: FromClause) -> Sequence[ColumnElement[Any]]:
    """Return an expression for each field of TimecardPunch."""
    punch = punches.c
    return (
        cast(punch.id, Text),
        punch.type,
        cast(func.floor(func.date_part("epoch", punch.punch_time)), BigInteger),
        cast(punch.job_id, Text),
        punch.max_shift_hours,
        punch.reject_reason.is_(None),
        punch.reviewed_at.is_not(None),
        case(
            (punch.flag_reasons.any_() == "self_reported", "self_reported"),
            (punch.flag_reasons.any_() == "clock_skew", "clock_skew"),
        ),
    )


def build_punch_statement(
    source: FromClause, start: ColumnElement[datetime], end: ColumnElement[datetime]
) -> Select[str]:
    """Select, for the associate_id of each source row, a JSON array for each TimecardPunch field.

    The interval from start to end is widened, for each associate, to the nearest accepted
    clock-in or clock-out on each side. A shift that crosses either bound is therefore whole.
    """
    has_associate = Punch.associate_id == source.c.associate_id
    shift_bounds = (
        select(Punch.punch_time)
        .where(has_associate, Punch.type.in_(["in", "out"]), IS_ACCEPTED)
        .correlate(source)
        .limit(1)
    )
    previous_bound = shift_bounds.where(Punch.punch_time < start).order_by(Punch.punch_time.desc())
    next_bound = shift_bounds.where(Punch.punch_time >= end).order_by(Punch.punch_time)
    punches = (
        select(Punch.__table__)
        .where(
            has_associate,
            Punch.punch_time >= func.coalesce(previous_bound.scalar_subquery(), start),
            Punch.punch_time
            <= func.coalesce(next_bound.scalar_subquery(), literal_column("'infinity'")),
            IS_EFFECTIVE,
        )
        .order_by(Punch.punch_time, Punch.sequence)
        .correlate(source)
        .subquery("punch")
    )
    # An aggregate directly over a sorted subquery keeps its order.
    json_arrays = func.json_build_array(*map(func.array_agg, build_punch_fields(punches)))
    arrays = select(cast(json_arrays, Text).label("json")).lateral("arrays")
    return select(arrays.c.json).join_from(source, arrays, true())


ASSOCIATE_IDS = (
    func.unnest(bind_ids("associate_ids"))
    .table_valued("associate_id", with_ordinality="index")
    .render_derived("associate")
)
START, END = (bindparam(name, type_=DateTime(timezone=True)) for name in ("start", "end"))
SELECT_PUNCHES = build_punch_statement(ASSOCIATE_IDS, START, END).order_by(ASSOCIATE_IDS.c["index"])


def load_punches(
    associate_ids: Sequence[UUID], calendar: WorkdayCalendar, connection: Connection | None = None
) -> Iterator[list[TimecardPunch]]:
    """Run the query now, and return an iterator of one list for each of associate_ids.

    The caller has limited associate_ids to one org_id. Each list is built on demand, because
    keeping a batch's punches alive causes full garbage collections.
    """
    parameters = {
        "associate_ids": associate_ids,
        "start": datetime.fromtimestamp(calendar.start_time, UTC),
        "end": datetime.fromtimestamp(calendar.end_time, UTC),
    }
    rows = (connection or db.session.connection()).scalars(SELECT_PUNCHES, parameters).all()
    return map(parse_punches, rows)


def parse_punches(json_arrays: str) -> list[TimecardPunch]:
    """from_json is several times faster than psycopg's array loader."""
    arrays = from_json(json_arrays)
    # The arrays are null for an associate without punches.
    return list(map(TimecardPunch, *arrays)) if arrays[0] else []
