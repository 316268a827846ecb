"""Copies one week's shifts to the next week, with a fixed number of statements."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Subquery, and_, case, exists, func, insert, select
from sqlalchemy.orm import aliased

from timecard.associates.models import Associate
from timecard.database import db, translate_constraint_errors
from timecard.errors import ConflictError
from timecard.jobs.models import Job
from timecard.live.changes import record_change
from timecard.locks import lock_resource
from timecard.shifts.models import Shift
from timecard.shifts.schemas import SkippedShift, WeekCopyCreate, WeekCopyResponse

ONE_WEEK = timedelta(weeks=1)
MAX_REPORTED_COUNT = 200


def copy_previous_week(org_id: UUID, request: WeekCopyCreate) -> WeekCopyResponse:
    lock_resource(org_id, "shifts")
    copies = select_copies(org_id, request.week_start)
    count_by_reason = select(copies.c.reason, func.count()).group_by(copies.c.reason)
    counts = dict(db.session.execute(count_by_reason).all())
    skipped_rows = db.session.execute(
        select(copies)
        .where(copies.c.reason != "existing")
        .order_by(copies.c.sort_name, copies.c.associate_id, copies.c.date, copies.c.start)
        .limit(MAX_REPORTED_COUNT)
    ).all()
    column_names = ["org_id", "associate_id", "date", "start", "end", "job_id"]
    rows = select(func.gen_random_uuid(), *(copies.c[name] for name in column_names))
    error = ConflictError("shift_copy_conflict", "An associate was deleted during the copy")
    with translate_constraint_errors({"fk_shifts_org_id_associate_id": error}):
        db.session.execute(
            insert(Shift).from_select(["id", *column_names], rows.where(copies.c.reason.is_(None)))
        )
    record_change(org_id, "shifts")
    return WeekCopyResponse(
        copied_count=counts.pop(None, 0),
        existing_count=counts.pop("existing", 0),
        skipped_count=sum(counts.values()),
        skipped_shifts=[SkippedShift.model_validate(row) for row in skipped_rows],
    )


def select_copies(org_id: UUID, week_start: date) -> Subquery:
    """Select the previous week's shifts with their new dates, and any reason not to copy each."""
    other = aliased(Shift)
    new_date = Shift.date + ONE_WEEK.days
    is_nearby = and_(
        other.associate_id == Shift.associate_id, other.date.between(new_date - 1, new_date + 1)
    )
    new_start, new_end = Shift.local_start + ONE_WEEK, Shift.local_end + ONE_WEEK
    is_equal = and_(other.local_start == new_start, other.local_end == new_end)
    is_overlapping = and_(other.local_start < new_end, other.local_end > new_start)
    reason = case(
        (exists().where(is_nearby, is_equal), "existing"),
        (~Associate.active, "associate_inactive"),
        (~Job.active, "job_inactive"),
        (exists().where(is_nearby, is_overlapping), "overlap"),
    )
    return (
        select(
            Shift.org_id,
            Shift.associate_id,
            new_date.label("date"),
            Shift.start,
            Shift.end,
            Shift.job_id,
            Associate.display_name,
            Associate.sort_name,
            reason.label("reason"),
        )
        .join(Shift.associate)
        .outerjoin(Shift.job)
        .where(Shift.org_id == org_id, Shift.date >= week_start - ONE_WEEK, Shift.date < week_start)
        .subquery()
    )
