"""The conditions that a count and its list share, so that the two agree."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, func, or_

from timecard.associates.models import Associate
from timecard.devices.models import OFFLINE_TIMEOUT, Device
from timecard.organizations.models import Organization
from timecard.punches.types import WorkStatus
from timecard.shifts.models import Shift


def build_status_condition(organization: Organization, status: WorkStatus) -> ColumnElement[bool]:
    return and_(Associate.org_id == organization.id, Associate.active, Associate.status == status)


def build_missing_clock_out_condition(
    organization: Organization, now: datetime
) -> ColumnElement[bool]:
    """Match associates whose open shift began more than max_shift_hours ago."""
    return and_(
        Associate.org_id == organization.id,
        Associate.shift_started_at < now - timedelta(hours=organization.max_shift_hours),
    )


def build_late_shift_condition(organization: Organization, now: datetime) -> ColumnElement[bool]:
    """Match shifts in progress whose associate is not clocked in and has not punched in them."""
    local_now = now.astimezone(ZoneInfo(organization.time_zone)).replace(tzinfo=None)
    local_punch_time = func.timezone(organization.time_zone, Associate.last_punch_time)
    return and_(
        Shift.org_id == organization.id,
        Shift.date.between(local_now.date() - timedelta(days=1), local_now.date()),
        Shift.local_start <= local_now,
        Shift.local_end > local_now,
        exists()
        .where(
            Associate.id == Shift.associate_id,
            Associate.org_id == organization.id,
            Associate.active,
            or_(Associate.status == "off", build_missing_clock_out_condition(organization, now)),
            or_(Associate.last_punch_time.is_(None), local_punch_time < Shift.local_start),
        )
        .correlate(Shift),
    )


def build_offline_device_condition(
    organization: Organization, now: datetime
) -> ColumnElement[bool]:
    return and_(
        Device.org_id == organization.id,
        Device.status == "active",
        or_(Device.last_seen_at.is_(None), Device.last_seen_at <= now - OFFLINE_TIMEOUT),
    )
