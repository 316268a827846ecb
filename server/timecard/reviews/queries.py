from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from timecard.api.pagination import Page, fetch_page
from timecard.associates.models import Associate
from timecard.clock import get_day_start
from timecard.database import get_org_row
from timecard.organizations.operations import get_organization
from timecard.punches.models import Punch
from timecard.reviews.schemas import PunchFilter, PunchQuery


def list_punches(org_id: UUID, query: PunchQuery) -> Page[Punch]:
    statement = (
        select(Punch)
        .where(*build_punch_conditions(org_id, query))
        .options(joinedload(Punch.associate), joinedload(Punch.device), joinedload(Punch.job))
    )
    sort_columns = (Punch.punch_time, Punch.sequence, Punch.id)
    return fetch_page(statement, sort_columns, query, descending=True)


def build_punch_conditions(org_id: UUID, punch_filter: PunchFilter) -> list[ColumnElement[bool]]:
    time_zone = get_organization(org_id).time_zone
    conditions = [Punch.org_id == org_id]
    if punch_filter.associate_id:
        associate = get_org_row(Associate, org_id, punch_filter.associate_id)
        conditions.append(Punch.associate_id == associate.id)
    if punch_filter.range_start:
        conditions.append(Punch.punch_time >= get_day_start(punch_filter.range_start, time_zone))
    if punch_filter.range_end:
        next_date = punch_filter.range_end + timedelta(days=1)
        conditions.append(Punch.punch_time < get_day_start(next_date, time_zone))
    for expected, condition in (
        (punch_filter.flagged, Punch.flagged.expression),
        (punch_filter.rejected, Punch.reject_reason.is_not(None)),
        (punch_filter.needs_review, Punch.needs_review.expression),
        (punch_filter.superseded, Punch.superseded.expression),
    ):
        if expected is not None:
            conditions.append(condition if expected else ~condition)
    return conditions
