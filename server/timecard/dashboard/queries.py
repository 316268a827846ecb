from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, exists, func, select, tuple_
from sqlalchemy.orm import aliased, joinedload

from timecard.api.pagination import Page, PageQuery, fetch_page
from timecard.associates.models import Associate
from timecard.clock import get_current_time
from timecard.dashboard.conditions import (
    build_late_shift_condition,
    build_missing_clock_out_condition,
    build_offline_device_condition,
    build_status_condition,
)
from timecard.database import db
from timecard.devices.models import Device
from timecard.organizations.operations import get_organization
from timecard.punches.models import IS_ACCEPTED, Punch
from timecard.reviews.queries import LATEST_FIRST, select_punches
from timecard.shifts.models import Shift

ATTENTION_ROW_LIMIT = 6
LATEST_PUNCH_LIMIT = 6

SHIFT_ORDER = (Shift.date, Shift.start, Shift.id)
SELECT_SHIFTS = select(Shift).options(joinedload(Shift.associate), joinedload(Shift.job))
SELECT_LATEST_PUNCHES = (
    select_punches(Punch.org_id == bindparam("org_id"), IS_ACCEPTED)
    .order_by(*LATEST_FIRST)
    .limit(LATEST_PUNCH_LIMIT)
)
AcceptedPunch = aliased(Punch, select(Punch).where(IS_ACCEPTED).subquery())
PREVIOUS_PUNCH_TIME = (
    select(func.max(AcceptedPunch.punch_time))
    .where(
        AcceptedPunch.associate_id == Punch.associate_id,
        tuple_(AcceptedPunch.punch_time, AcceptedPunch.sequence)
        < tuple_(Punch.punch_time, Punch.sequence),
    )
    .scalar_subquery()
)


def get_dashboard(org_id: UUID) -> dict[str, Any]:
    organization, now = get_organization(org_id), get_current_time()
    is_late = build_late_shift_condition(organization, now)
    is_missing_clock_out = build_missing_clock_out_condition(organization, now)
    is_offline = build_offline_device_condition(organization, now)
    needs_review = (Punch.org_id == org_id) & Punch.needs_review

    missing_clock_outs = (
        select(Associate)
        .where(is_missing_clock_out)
        .order_by(Associate.shift_started_at.desc(), Associate.id)
    )
    offline_devices = select(Device).where(is_offline).order_by(Device.last_seen_at, Device.id)
    late_count, late_shifts = summarize_late_shifts(is_late)
    counts = count_rows(
        working_count=build_status_condition(organization, "working"),
        break_count=build_status_condition(organization, "break"),
        needs_review_count=needs_review,
        missing_clock_out_count=is_missing_clock_out,
        offline_device_count=is_offline,
    )
    return {
        "counts": {**counts._asdict(), "late_count": late_count},
        "setup": get_setup_progress(org_id),
        "missing_clock_outs": db.session.scalars(
            missing_clock_outs.limit(ATTENTION_ROW_LIMIT)
        ).all(),
        "unreviewed_punches": list_unreviewed_punches(needs_review),
        "late_shifts": late_shifts,
        "offline_devices": db.session.scalars(offline_devices.limit(ATTENTION_ROW_LIMIT)).all(),
        "latest_punches": db.session.scalars(SELECT_LATEST_PUNCHES, {"org_id": org_id}).all(),
    }


def count_rows(**conditions: ColumnElement[bool]) -> Row[*tuple[int, ...]]:
    """Count the rows that match each condition, in one statement."""
    counts = [
        select(func.count()).where(condition).scalar_subquery().label(name)
        for name, condition in conditions.items()
    ]
    return db.session.execute(select(*counts)).one()


def get_setup_progress(org_id: UUID) -> Row[bool, bool, bool]:
    # max() reads one index entry; EXISTS can scan other organizations' punches first.
    latest_punch_time = select(func.max(Punch.punch_time)).where(Punch.org_id == org_id)
    statement = select(
        exists().where(Associate.org_id == org_id).label("has_associate"),
        exists().where(Device.org_id == org_id, Device.status == "active").label("has_device"),
        latest_punch_time.scalar_subquery().is_not(None).label("has_punch"),
    )
    return db.session.execute(statement).one()


def list_unreviewed_punches(needs_review: ColumnElement[bool]) -> Sequence[dict[str, Any]]:
    rows = db.session.execute(
        select_punches(needs_review)
        .add_columns(PREVIOUS_PUNCH_TIME)
        .order_by(*LATEST_FIRST)
        .limit(ATTENTION_ROW_LIMIT)
    )
    return [{"punch": punch, "previous_punch_time": punch_time} for punch, punch_time in rows]


def summarize_late_shifts(is_late: ColumnElement[bool]) -> tuple[int, list[Shift]]:
    """Return the count and the first shifts from one evaluation of the costliest condition."""
    first_shifts = (
        select(Shift.id, func.count().over().label("late_count"))
        .where(is_late)
        .order_by(*SHIFT_ORDER)
        .limit(ATTENTION_ROW_LIMIT)
        .subquery()
    )
    rows = db.session.execute(
        SELECT_SHIFTS.add_columns(first_shifts.c.late_count)
        .join(first_shifts, first_shifts.c.id == Shift.id)
        .order_by(*SHIFT_ORDER)
    ).all()
    return (rows[0].late_count if rows else 0), [row.Shift for row in rows]


def list_late_shifts(org_id: UUID, query: PageQuery) -> Page[Shift]:
    is_late = build_late_shift_condition(get_organization(org_id), get_current_time())
    return fetch_page(SELECT_SHIFTS.where(is_late), SHIFT_ORDER, query)
