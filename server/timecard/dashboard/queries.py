from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, exists, func, select, tuple_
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
    latest_punches = db.session.scalars(
        select_punches(Punch.org_id == org_id, IS_ACCEPTED)
        .order_by(*LATEST_FIRST)
        .limit(LATEST_PUNCH_LIMIT)
    ).all()
    return {
        "counts": count_rows(
            working_count=build_status_condition(organization, "working"),
            break_count=build_status_condition(organization, "break"),
            late_count=is_late,
            needs_review_count=needs_review,
            missing_clock_out_count=is_missing_clock_out,
            offline_device_count=is_offline,
        ),
        "setup": get_setup_progress(org_id),
        "missing_clock_outs": db.session.scalars(
            missing_clock_outs.limit(ATTENTION_ROW_LIMIT)
        ).all(),
        "unreviewed_punches": list_unreviewed_punches(needs_review),
        "late_shifts": fetch_shift_page(is_late, PageQuery(limit=ATTENTION_ROW_LIMIT)).items,
        "offline_devices": db.session.scalars(offline_devices.limit(ATTENTION_ROW_LIMIT)).all(),
        "latest_punches": latest_punches,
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
    accepted = aliased(Punch, select(Punch).where(IS_ACCEPTED).subquery())
    previous_punch_time = select(func.max(accepted.punch_time)).where(
        accepted.associate_id == Punch.associate_id,
        tuple_(accepted.punch_time, accepted.sequence) < tuple_(Punch.punch_time, Punch.sequence),
    )
    rows = db.session.execute(
        select_punches(needs_review)
        .add_columns(previous_punch_time.scalar_subquery())
        .order_by(*LATEST_FIRST)
        .limit(ATTENTION_ROW_LIMIT)
    )
    return [{"punch": punch, "previous_punch_time": punch_time} for punch, punch_time in rows]


def list_late_shifts(org_id: UUID, query: PageQuery) -> Page[Shift]:
    is_late = build_late_shift_condition(get_organization(org_id), get_current_time())
    return fetch_shift_page(is_late, query)


def fetch_shift_page(condition: ColumnElement[bool], query: PageQuery) -> Page[Shift]:
    statement = (
        select(Shift).where(condition).options(joinedload(Shift.associate), joinedload(Shift.job))
    )
    return fetch_page(statement, [Shift.date, Shift.start, Shift.id], query)
