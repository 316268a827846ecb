from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from timecard.api.pagination import Page, fetch_page
from timecard.associates.models import Associate
from timecard.clock import get_current_time, get_local_date
from timecard.database import db, get_org_row
from timecard.organizations.operations import get_organization
from timecard.shifts.models import Shift
from timecard.shifts.schemas import ShiftQuery


def list_shifts(org_id: UUID, query: ShiftQuery) -> Page[Shift]:
    statement = (
        select(Shift)
        .where(Shift.org_id == org_id)
        .options(joinedload(Shift.associate), joinedload(Shift.job))
    )
    if query.associate_id:
        get_org_row(Associate, org_id, query.associate_id)
        statement = statement.where(Shift.associate_id == query.associate_id)
    if query.range_start:
        statement = statement.where(Shift.date >= query.range_start)
    if query.range_end:
        statement = statement.where(Shift.date <= query.range_end)
    return fetch_page(statement, [Shift.date, Shift.start, Shift.id], query)


def list_upcoming_shifts(org_id: UUID, associate_id: UUID, day_count: int) -> Sequence[Shift]:
    """Return the shifts that intersect day_count local days from today, with `job` loaded."""
    get_org_row(Associate, org_id, associate_id)
    today = get_local_date(get_current_time(), get_organization(org_id).time_zone)
    return db.session.scalars(
        select(Shift)
        .where(
            Shift.associate_id == associate_id,
            Shift.date.between(today - timedelta(days=1), today + timedelta(days=day_count - 1)),
            Shift.local_end > datetime.combine(today, time.min),
        )
        .options(joinedload(Shift.job))
        .order_by(Shift.local_start)
    ).all()
