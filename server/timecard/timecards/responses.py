"""Converts computed timecards to response bodies."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from timecard.clock import get_local_date
from timecard.database import db
from timecard.jobs.models import Job
from timecard.punches.models import Punch
from timecard.shifts.models import Shift
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.overtime import PayTotals
from timecard.timecards.queries import Timecard
from timecard.timecards.unsynced_devices import list_unsynced_devices
from timecard.timecards.worked_shifts import TimecardPunch


def describe_totals(totals: PayTotals) -> dict[str, int]:
    return {"worked_seconds": totals.worked_seconds, **totals._asdict()}


def describe_punch(punch: TimecardPunch, time_zone: str) -> dict[str, Any]:
    punch_time = datetime.fromtimestamp(punch.time, UTC)
    return {
        "punch_id": punch.id,
        "punch_type": punch.type,
        "punch_time": punch_time,
        "date": get_local_date(punch_time, time_zone),
    }


def describe_timecard(timecard: Timecard, calculator: HoursCalculator) -> dict[str, Any]:
    """Return the fields of TimecardResponse."""
    hours = timecard.hours
    return {
        "associate": timecard.associate,
        "associate_id": timecard.associate.id,
        "range_start": calculator.date_range.start,
        "range_end": calculator.date_range.end,
        **describe_totals(hours.totals),
        "daily_totals": [
            {"date": local_date, **describe_totals(totals)}
            for local_date, totals in hours.sum_by_date().items()
        ],
        "exceptions": [
            {"type": exception.type, **describe_punch(exception.punch, calculator.rules.time_zone)}
            for exception in hours.exceptions
        ],
        "has_shift_in_progress": hours.has_shift_in_progress,
        "approval_status": timecard.approval_status,
        "approval": timecard.approval,
    }


def describe_timecard_detail(timecard: Timecard, calculator: HoursCalculator) -> dict[str, Any]:
    """Return the fields of TimecardDetailResponse."""
    org_id = timecard.associate.org_id
    jobs_by_id = load_jobs(org_id)
    job_totals = sorted(timecard.hours.sum_by_job().items(), key=lambda item: -sum(item[1]))
    return {
        **describe_timecard(timecard, calculator),
        "has_ended": calculator.has_range_ended,
        "job_totals": [
            {"job": jobs_by_id.get(job_id), **describe_totals(totals)}
            for job_id, totals in job_totals
        ],
        "shifts": describe_shifts(timecard, calculator, jobs_by_id),
        "scheduled_shifts": db.session.scalars(
            select(Shift)
            .where(
                Shift.associate_id == timecard.associate.id,
                Shift.date.between(*calculator.date_range),
            )
            .options(joinedload(Shift.job))
            .order_by(Shift.local_start)
        ).all(),
        "unsynced_devices": list_unsynced_devices(org_id, calculator),
    }


def load_jobs(org_id: UUID) -> dict[str | None, Job]:
    """Return the organization's jobs, keyed as in TimecardPunch.job_id."""
    return {str(job.id): job for job in db.session.scalars(select(Job).where(Job.org_id == org_id))}


def describe_shifts(
    timecard: Timecard, calculator: HoursCalculator, jobs_by_id: dict[str | None, Job]
) -> list[dict[str, Any]]:
    shifts = timecard.hours.shifts
    statement = select(Punch.id).where(
        Punch.id.in_([UUID(punch.id) for shift in shifts for punch in shift.punches]),
        or_(Punch.corrected_from_id.is_not(None), Punch.method == "admin"),
    )
    edited_ids = {str(punch_id) for punch_id in db.session.scalars(statement)}
    return [
        {
            "status": shift.status,
            "unpaid_break_seconds": calculator.compute_unpaid_break_seconds(shift),
            "punches": [
                {
                    **describe_punch(punch, calculator.rules.time_zone),
                    "job": jobs_by_id.get(punch.job_id),
                    "is_corrected": punch.id in edited_ids,
                }
                for punch in shift.punches
            ],
        }
        for shift in shifts
    ]
