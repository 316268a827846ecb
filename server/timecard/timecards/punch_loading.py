"""Loads the punches that determine the hours of a calendar, however long its shifts are."""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    BigInteger,
    Connection,
    DateTime,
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


def build_punch_statement() -> Select[str]:
    """Select a row for each associate, with a JSON array for each field of TimecardPunch.

    The interval from :start to :end is widened, for each associate, to the nearest accepted
    clock-in or clock-out on each side. A shift that crosses either bound is therefore whole.
    """
    associates = (
        func.unnest(bind_ids("associate_ids"))
        .table_valued("id", with_ordinality="index")
        .render_derived("associate")
    )
    start, end = (bindparam(name, type_=DateTime(timezone=True)) for name in ("start", "end"))
    shift_bounds = (
        select(Punch.punch_time)
        .where(Punch.associate_id == associates.c.id, Punch.type.in_(["in", "out"]), IS_ACCEPTED)
        .correlate(associates)
        .limit(1)
    )
    previous_bound = shift_bounds.where(Punch.punch_time < start).order_by(Punch.punch_time.desc())
    next_bound = shift_bounds.where(Punch.punch_time >= end).order_by(Punch.punch_time)
    punches = (
        select(Punch.__table__)
        .where(
            Punch.associate_id == associates.c.id,
            Punch.punch_time >= func.coalesce(previous_bound.scalar_subquery(), start),
            Punch.punch_time
            <= func.coalesce(next_bound.scalar_subquery(), literal_column("'infinity'")),
            IS_EFFECTIVE,
        )
        .order_by(Punch.punch_time, Punch.sequence)
        .correlate(associates)
        .subquery("punch")
    )
    punch = punches.c
    fields = (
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
    # An aggregate directly over a sorted subquery keeps its order.
    json_arrays = func.json_build_array(*map(func.array_agg, fields))
    arrays = select(cast(json_arrays, Text).label("json")).lateral("arrays")
    return (
        select(arrays.c.json).join_from(associates, arrays, true()).order_by(associates.c["index"])
    )


SELECT_PUNCHES = build_punch_statement()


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
