"""The statements are built once, because every administrator refetches them after each change."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import aliased, joinedload

from timecard.api.pagination import Page, PageQuery, fetch_page
from timecard.associates.models import Associate
from timecard.clock import get_current_time
from timecard.dashboard.conditions import (
    IS_LATE_SHIFT,
    IS_MISSING_CLOCK_OUT,
    IS_OFFLINE_DEVICE,
    IS_OWN_ASSOCIATE,
    NEEDS_REVIEW,
    ORG_ID,
    build_parameters,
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
    select_punches(Punch.org_id == ORG_ID, IS_ACCEPTED)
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
SELECT_UNREVIEWED_PUNCHES = (
    select_punches(NEEDS_REVIEW)
    .add_columns(PREVIOUS_PUNCH_TIME)
    .order_by(*LATEST_FIRST)
    .limit(ATTENTION_ROW_LIMIT)
)
SELECT_MISSING_CLOCK_OUTS = (
    select(Associate)
    .where(IS_OWN_ASSOCIATE, IS_MISSING_CLOCK_OUT)
    .order_by(Associate.shift_started_at.desc(), Associate.id)
    .limit(ATTENTION_ROW_LIMIT)
)
SELECT_OFFLINE_DEVICES = (
    select(Device)
    .where(IS_OFFLINE_DEVICE)
    .order_by(Device.last_seen_at, Device.id)
    .limit(ATTENTION_ROW_LIMIT)
)
# The window function yields the count from the same evaluation of the costliest condition.
FIRST_LATE_SHIFTS = (
    select(Shift.id, func.count().over().label("late_count"))
    .where(IS_LATE_SHIFT)
    .order_by(*SHIFT_ORDER)
    .limit(ATTENTION_ROW_LIMIT)
    .subquery()
)
SELECT_LATE_SHIFTS = (
    SELECT_SHIFTS.add_columns(FIRST_LATE_SHIFTS.c.late_count)
    .join(FIRST_LATE_SHIFTS, FIRST_LATE_SHIFTS.c.id == Shift.id)
    .order_by(*SHIFT_ORDER)
)
SELECT_COUNTS = select(
    func.count().filter(Associate.active, Associate.status == "working").label("working_count"),
    func.count().filter(Associate.active, Associate.status == "break").label("break_count"),
    func.count().filter(IS_MISSING_CLOCK_OUT).label("missing_clock_out_count"),
    select(func.count()).where(NEEDS_REVIEW).label("needs_review_count"),
    select(func.count()).where(IS_OFFLINE_DEVICE).label("offline_device_count"),
).where(IS_OWN_ASSOCIATE)
# max() reads one index entry; EXISTS can scan other organizations' punches first.
LATEST_PUNCH_TIME = select(func.max(Punch.punch_time)).where(Punch.org_id == ORG_ID)
SELECT_SETUP_PROGRESS = select(
    exists().where(IS_OWN_ASSOCIATE).label("has_associate"),
    exists().where(Device.org_id == ORG_ID, Device.status == "active").label("has_device"),
    LATEST_PUNCH_TIME.scalar_subquery().is_not(None).label("has_punch"),
)


def get_dashboard(org_id: UUID) -> dict[str, Any]:
    parameters = build_parameters(get_organization(org_id), get_current_time())
    late_rows = db.session.execute(SELECT_LATE_SHIFTS, parameters).all()
    counts = db.session.execute(SELECT_COUNTS, parameters).one()
    return {
        "counts": {**counts._asdict(), "late_count": late_rows[0].late_count if late_rows else 0},
        "setup": db.session.execute(SELECT_SETUP_PROGRESS, parameters).one(),
        "missing_clock_outs": db.session.scalars(SELECT_MISSING_CLOCK_OUTS, parameters).all(),
        "unreviewed_punches": [
            {"punch": punch, "previous_punch_time": punch_time}
            for punch, punch_time in db.session.execute(SELECT_UNREVIEWED_PUNCHES, parameters)
        ],
        "late_shifts": [row.Shift for row in late_rows],
        "offline_devices": db.session.scalars(SELECT_OFFLINE_DEVICES, parameters).all(),
        "latest_punches": db.session.scalars(SELECT_LATEST_PUNCHES, parameters).all(),
    }


def list_late_shifts(org_id: UUID, query: PageQuery) -> Page[Shift]:
    parameters = build_parameters(get_organization(org_id), get_current_time())
    return fetch_page(SELECT_SHIFTS.where(IS_LATE_SHIFT).params(parameters), SHIFT_ORDER, query)
