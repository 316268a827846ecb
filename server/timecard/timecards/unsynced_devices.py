"""Finds the tablets that may still hold punches of a range."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import joinedload

from timecard.database import db
from timecard.devices.models import OFFLINE_TIMEOUT, Device
from timecard.timecards.calculation import HoursCalculator
from timecard.timecards.schemas import UnsyncedDevice


def list_unsynced_devices(org_id: UUID, calculator: HoursCalculator) -> list[UnsyncedDevice]:
    """List devices not seen since the range ended, or last seen with unsent punches.

    Until the range ends, a device that is offline counts as not seen. A retired device keeps
    its unsent punches, so it is listed for the ranges that began before its retirement.
    """
    calendar = calculator.calendar
    expected_contact_time = (
        datetime.fromtimestamp(calendar.end_time, UTC)
        if calculator.has_range_ended
        else calculator.current_time - OFFLINE_TIMEOUT
    )
    devices = db.session.scalars(
        select(Device)
        .where(
            Device.org_id == org_id,
            Device.registered_at.is_not(None),
            or_(
                Device.status == "active",
                Device.retired_at >= datetime.fromtimestamp(calendar.range_start_time, UTC),
            ),
            or_(
                Device.unsent_count > 0,
                func.coalesce(Device.last_seen_at, Device.registered_at) < expected_contact_time,
            ),
        )
        .options(joinedload(Device.site))
        .order_by(Device.label, Device.id)
    )
    return [UnsyncedDevice.model_validate(device) for device in devices]
