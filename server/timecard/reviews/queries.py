from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.orm import joinedload

from timecard.api.pagination import fetch_page
from timecard.associates.models import Associate
from timecard.clock import get_current_time, get_day_start
from timecard.database import db, get_org_row
from timecard.organizations.operations import get_organization
from timecard.punches.models import IS_ACCEPTED, Punch
from timecard.reviews.schemas import PunchFilter, PunchQuery

LATEST_FIRST = (Punch.punch_time.desc(), Punch.sequence.desc())


def select_punches(*conditions: ColumnElement[bool]) -> Select[Punch]:
    """Select punches with the relationships that PunchResponse reads."""
    return (
        select(Punch)
        .where(*conditions)
        .options(joinedload(Punch.associate), joinedload(Punch.device), joinedload(Punch.job))
    )


def list_punches(org_id: UUID, query: PunchQuery) -> dict[str, Any]:
    loaded_at = get_current_time()
    statement = select_punches(*build_punch_conditions(org_id, query))
    sort_columns = (Punch.punch_time, Punch.sequence, Punch.id)
    page = fetch_page(statement, sort_columns, query, descending=True)
    return {**vars(page), "loaded_at": loaded_at}


def count_unreviewed_punches(org_id: UUID, punch_filter: PunchFilter) -> int:
    conditions = build_punch_conditions(org_id, punch_filter)
    return db.session.scalars(select(func.count()).where(Punch.needs_review, *conditions)).one()


def find_previous_punch(punch: Punch) -> Punch | None:
    """Return the associate's last accepted punch before punch, in replay order."""
    statement = select_punches(
        Punch.associate_id == punch.associate_id,
        tuple_(Punch.punch_time, Punch.sequence) < (punch.punch_time, punch.sequence),
        Punch.sequence != punch.sequence,
        IS_ACCEPTED,
    )
    return db.session.scalar(statement.order_by(*LATEST_FIRST).limit(1))


def build_version_condition(punch: Punch) -> ColumnElement[bool]:
    """Match an original punch and all of its corrections, which share its sequence."""
    return (Punch.associate_id == punch.associate_id) & (Punch.sequence == punch.sequence)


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
