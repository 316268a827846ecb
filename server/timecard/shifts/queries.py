from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select, tuple_
from sqlalchemy.orm import contains_eager, joinedload

from timecard.api.pagination import Page, SortColumns, decode_cursor, fetch_page
from timecard.associates.models import Associate
from timecard.associates.operations import build_search_condition
from timecard.clock import get_current_time, get_local_date
from timecard.database import db, get_org_row
from timecard.shifts.models import Shift
from timecard.shifts.schemas import ShiftQuery, WeekScheduleQuery

SHIFT_SORT_COLUMNS: SortColumns = [Shift.date, Shift.start, Associate.sort_name, Shift.id]
SELECT_SHIFTS = select(Shift).options(joinedload(Shift.job)).order_by(Shift.local_start)
SELECT_UPCOMING_SHIFTS = SELECT_SHIFTS.where(
    Shift.org_id == bindparam("org_id"),
    Shift.associate_id == bindparam("associate_id"),
    Shift.date.between(bindparam("first_date"), bindparam("last_date")),
    Shift.local_end > bindparam("day_start"),
)


def list_shifts(org_id: UUID, query: ShiftQuery) -> Page[Shift]:
    statement = (
        select(Shift)
        .join(Shift.associate)
        .where(Shift.org_id == org_id, build_search_condition(query.search))
        .options(contains_eager(Shift.associate), joinedload(Shift.job))
    )
    if query.associate_id:
        get_org_row(Associate, org_id, query.associate_id)
        statement = statement.where(Shift.associate_id == query.associate_id)
    if query.range_start:
        statement = statement.where(Shift.date >= query.range_start)
    if query.range_end:
        statement = statement.where(Shift.date <= query.range_end)
    if query.cursor:
        # The whole sort key spans two tables, so only this prefix of it can use an index.
        cursor_date, cursor_start, *_ = decode_cursor(query.cursor, SHIFT_SORT_COLUMNS)
        statement = statement.where(tuple_(Shift.date, Shift.start) >= (cursor_date, cursor_start))
    return fetch_page(statement, SHIFT_SORT_COLUMNS, query)


def list_week_schedules(org_id: UUID, query: WeekScheduleQuery) -> Page[dict[str, object]]:
    """Return active associates, and inactive ones who have a shift that week, with the shifts."""
    is_in_week = Shift.date.between(query.week_start, query.week_start + timedelta(days=6))
    # PostgreSQL would evaluate EXISTS by hashing the whole week; LIMIT keeps it an index lookup.
    any_shift = select(Shift.id).where(Shift.associate_id == Associate.id, is_in_week).limit(1)
    statement = select(Associate).where(
        Associate.org_id == org_id,
        or_(Associate.active, any_shift.scalar_subquery().is_not(None)),
        build_search_condition(query.search),
    )
    page = fetch_page(statement, [Associate.sort_name, Associate.id], query)
    shifts_by_associate: dict[UUID, list[Shift]] = {associate.id: [] for associate in page.items}
    week_shifts = SELECT_SHIFTS.where(Shift.associate_id.in_(shifts_by_associate), is_in_week)
    for shift in db.session.scalars(week_shifts):
        shifts_by_associate[shift.associate_id].append(shift)
    schedules: list[dict[str, object]] = [
        {
            "id": associate.id,
            "display_name": associate.display_name,
            "badge_id": associate.badge_id,
            "active": associate.active,
            "shifts": shifts_by_associate[associate.id],
        }
        for associate in page.items
    ]
    return Page(schedules, page.next_cursor)


def list_upcoming_shifts(
    org_id: UUID, associate_id: UUID, time_zone: str, day_count: int
) -> Sequence[Shift]:
    """Return the shifts that intersect day_count local days from today, with `job` loaded."""
    today = get_local_date(get_current_time(), time_zone)
    parameters = {
        "org_id": org_id,
        "associate_id": associate_id,
        "first_date": today - timedelta(days=1),
        "last_date": today + timedelta(days=day_count - 1),
        "day_start": datetime.combine(today, time.min),
    }
    shifts = db.session.scalars(SELECT_UPCOMING_SHIFTS, parameters).all()
    if not shifts:
        # Raises NotFoundError for an unknown associate.
        get_org_row(Associate, org_id, associate_id)
    return shifts
