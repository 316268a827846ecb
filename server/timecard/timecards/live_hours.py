"""The hours that an associate sees on the kiosk."""

from uuid import UUID

from sqlalchemy import bindparam, select

from timecard.associates.models import Associate
from timecard.clock import get_current_time, get_local_date
from timecard.database import db
from timecard.errors import NotFoundError
from timecard.organizations.models import Organization
from timecard.timecards.pay_settings import create_calculator, find_pay_period
from timecard.timecards.periods import get_workweek_start
from timecard.timecards.punch_loading import load_punches
from timecard.timecards.schemas import DailyHours, HoursResponse

SELECT_ASSOCIATE_ORGANIZATION = (
    select(Organization)
    .join(Associate)
    .where(Organization.id == bindparam("org_id"), Associate.id == bindparam("id"))
)


def get_live_hours(org_id: UUID, associate_id: UUID) -> HoursResponse:
    organization = db.session.scalar(
        SELECT_ASSOCIATE_ORGANIZATION, {"org_id": org_id, "id": associate_id}
    )
    if organization is None:
        raise NotFoundError("Associate", associate_id)
    today = get_local_date(get_current_time(), organization.time_zone)
    workweek_start = get_workweek_start(today, organization.workweek_start_day)
    calculator = create_calculator(organization, find_pay_period(organization, today))
    [punches] = load_punches([associate_id], calculator.calendar)

    hours = calculator.compute_hours(punches)
    live_seconds = calculator.compute_live_seconds(punches)
    return HoursResponse(
        range_start=calculator.date_range.start,
        range_end=calculator.date_range.end,
        workweek_start=workweek_start,
        today_seconds=live_seconds[today],
        week_seconds=sum(
            seconds for local_date, seconds in live_seconds.items() if local_date >= workweek_start
        ),
        daily_totals=[
            DailyHours(date=local_date, worked_seconds=totals.worked_seconds)
            for local_date, totals in hours.sum_by_date().items()
        ],
        computed_at=calculator.current_time,
        **hours.totals._asdict(),
    )
