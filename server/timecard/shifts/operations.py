"""Each write takes the organization's shift lock, so its overlap check holds until commit."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from timecard.associates.models import Associate
from timecard.database import assign_attributes, db, get_org_row, translate_constraint_errors
from timecard.errors import ConflictError, InvalidFieldError, NotFoundError
from timecard.jobs.models import Job
from timecard.live.changes import record_change
from timecard.locks import lock_resource
from timecard.shifts.models import Shift
from timecard.shifts.schemas import ShiftCreate, ShiftSeriesCreate, ShiftTimes, ShiftUpdate

ONE_DAY = timedelta(days=1)
MAX_SERIES_DAY_COUNT = 26 * 7


class ShiftOverlapError(ConflictError):
    def __init__(self, other: Shift) -> None:
        super().__init__(
            "shift_overlap",
            f"The shift overlaps shift {other.id} "
            f"on {other.date} from {other.start:%H:%M} to {other.end:%H:%M}",
        )
        self.details = {
            "conflictingShift": ShiftTimes.model_validate(other).model_dump(mode="json")
        }


def create_shift(org_id: UUID, request: ShiftCreate) -> Shift:
    return create_shifts(org_id, request, [request.date])[0]


def create_shift_series(org_id: UUID, request: ShiftSeriesCreate) -> list[Shift]:
    day_count = (request.until_date - request.date).days + 1
    if not 1 <= day_count <= MAX_SERIES_DAY_COUNT:
        message = f"must be 0 to {MAX_SERIES_DAY_COUNT - 1} days after date, got {day_count - 1}"
        raise InvalidFieldError({"untilDate": message})
    all_dates = (request.date + index * ONE_DAY for index in range(day_count))
    dates = [day for day in all_dates if day.isoweekday() % 7 in request.weekdays]
    if not dates:
        raise InvalidFieldError({"weekdays": "must match a day from date to untilDate"})
    return create_shifts(org_id, request, dates)


def create_shifts(org_id: UUID, request: ShiftCreate, dates: Sequence[date]) -> list[Shift]:
    lock_resource(org_id, "shifts")
    validate_references(org_id, request.associate_id, request.job_id)
    values = request.model_dump(include={"associate_id", "start", "end", "job_id"}, by_alias=False)
    shifts = [Shift(org_id=org_id, date=day, **values) for day in dates]
    save_shifts(shifts)
    return shifts


def update_shift(org_id: UUID, shift_id: UUID, changes: ShiftUpdate) -> Shift:
    lock_resource(org_id, "shifts")
    shift = get_org_row(Shift, org_id, shift_id, lock=True)
    # A shift stays editable after its associate or job is deactivated.
    values = {
        name: value
        for name, value in changes.get_set_values().items()
        if value != getattr(shift, name)
    }
    validate_references(org_id, values.get("associate_id"), values.get("job_id"))
    assign_attributes(shift, values)
    save_shifts([shift])
    return shift


def delete_shift(org_id: UUID, shift_id: UUID) -> None:
    lock_resource(org_id, "shifts")
    db.session.delete(get_org_row(Shift, org_id, shift_id, lock=True))
    record_change(org_id, "shifts")


def validate_references(org_id: UUID, associate_id: UUID | None, job_id: UUID | None) -> None:
    if associate_id and not get_org_row(Associate, org_id, associate_id).active:
        raise ConflictError("shift_associate_inactive", f"Associate {associate_id} is inactive")
    if job_id and not get_org_row(Job, org_id, job_id).active:
        raise ConflictError("shift_job_inactive", f"Job {job_id} is inactive")


def save_shifts(shifts: Sequence[Shift]) -> None:
    """Save all or none of `shifts`, which differ only in date and are in date order."""
    first = shifts[0]
    if first.start == first.end:
        raise InvalidFieldError({"end": f"must differ from start, got {first.end:%H:%M}"})
    validate_no_overlap(shifts)
    error = NotFoundError("Associate", first.associate_id)
    with translate_constraint_errors({"fk_shifts_org_id_associate_id": error}):
        db.session.add_all(shifts)
    record_change(first.org_id, "shifts")


def validate_no_overlap(shifts: Sequence[Shift]) -> None:
    statement = (
        select(Shift)
        .where(
            Shift.associate_id == shifts[0].associate_id,
            Shift.date.between(shifts[0].date - ONE_DAY, shifts[-1].date + ONE_DAY),
            Shift.id != shifts[0].id,
        )
        .order_by(Shift.local_start)
    )
    with db.session.no_autoflush:
        others = db.session.scalars(statement).all()
    for shift in shifts:
        end_date = shift.date + ONE_DAY if shift.end < shift.start else shift.date
        local_start = datetime.combine(shift.date, shift.start)
        local_end = datetime.combine(end_date, shift.end)
        for other in others:
            if other.local_start < local_end and local_start < other.local_end:
                raise ShiftOverlapError(other)
