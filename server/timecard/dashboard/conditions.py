"""The conditions that a count and its list share, so that the two agree."""

from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Text, Time, Uuid, and_, bindparam, exists, func, or_, tuple_

from timecard.associates.models import Associate
from timecard.devices.models import OFFLINE_TIMEOUT, Device
from timecard.organizations.models import Organization
from timecard.punches.models import Punch
from timecard.shifts.models import Shift

ORG_ID = bindparam("org_id", type_=Uuid)
YESTERDAY = bindparam("yesterday", type_=Date)
TODAY = bindparam("today", type_=Date)
LOCAL_TIME = bindparam("local_time", type_=Time)

IS_OWN_ASSOCIATE = Associate.org_id == ORG_ID
# The open shift began more than max_shift_hours ago.
IS_MISSING_CLOCK_OUT = Associate.shift_started_at < bindparam("expired_shift_start_time")
NEEDS_REVIEW = and_(Punch.org_id == ORG_ID, Punch.needs_review)
IS_OFFLINE_DEVICE = and_(
    Device.org_id == ORG_ID,
    Device.status == "active",
    or_(Device.last_seen_at.is_(None), Device.last_seen_at <= bindparam("offline_contact_time")),
)
# A shift in progress whose associate is not clocked in and has not punched in it.
IS_LATE_SHIFT = and_(
    Shift.org_id == ORG_ID,
    Shift.date.between(YESTERDAY, TODAY),
    # A shift is shorter than a day, so the index limits the scan to the last 24 hours.
    tuple_(Shift.date, Shift.start) > tuple_(YESTERDAY, LOCAL_TIME),
    tuple_(Shift.date, Shift.start) <= tuple_(TODAY, LOCAL_TIME),
    Shift.local_end > bindparam("local_now"),
    exists()
    .where(
        Associate.id == Shift.associate_id,
        IS_OWN_ASSOCIATE,
        Associate.active,
        or_(Associate.status == "off", IS_MISSING_CLOCK_OUT),
        or_(
            Associate.last_punch_time.is_(None),
            func.timezone(bindparam("time_zone", type_=Text), Associate.last_punch_time)
            < Shift.local_start,
        ),
    )
    .correlate(Shift),
)


def build_parameters(organization: Organization, now: datetime) -> dict[str, Any]:
    """Return the values of the conditions' parameters."""
    local_now = now.astimezone(ZoneInfo(organization.time_zone)).replace(tzinfo=None)
    return {
        "org_id": organization.id,
        "time_zone": organization.time_zone,
        "local_now": local_now,
        "local_time": local_now.time(),
        "today": local_now.date(),
        "yesterday": local_now.date() - timedelta(days=1),
        "expired_shift_start_time": now - timedelta(hours=organization.max_shift_hours),
        "offline_contact_time": now - OFFLINE_TIMEOUT,
    }
