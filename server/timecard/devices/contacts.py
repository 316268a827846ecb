"""Records when a device last called, and what it reported about itself."""

from datetime import timedelta
from typing import Self

from pydantic import Field, ValidationError
from sqlalchemy import update
from werkzeug.datastructures import Headers

from timecard.api.schemas import ApiModel
from timecard.auth.identities import DeviceIdentity
from timecard.clock import get_current_time
from timecard.database import db
from timecard.devices.models import Device
from timecard.devices.schemas import AppVersion
from timecard.live.changes import record_change

# Writing last_seen_at on every call would add a commit to every punch.
LAST_SEEN_RESOLUTION = timedelta(minutes=1)


class DeviceReport(ApiModel):
    app_version: AppVersion | None = None
    unsent_count: int | None = Field(default=None, ge=0, le=1_000_000_000)

    @classmethod
    def parse_headers(cls, headers: Headers) -> Self:
        try:
            return cls.model_validate(
                {
                    "app_version": headers.get("X-App-Version"),
                    "unsent_count": headers.get("X-Unsent-Count"),
                }
            )
        except ValidationError:
            # A malformed diagnostic header must not refuse the punch that it accompanies.
            return cls()


def record_device_contact(device: DeviceIdentity, report: DeviceReport) -> None:
    """Store the contact and commit, unless it repeats one within LAST_SEEN_RESOLUTION."""
    now = get_current_time()
    changed_values = {
        name: value for name, value in report if value not in (None, getattr(device, name))
    }
    is_recent = device.last_seen_at and now - device.last_seen_at < LAST_SEEN_RESOLUTION
    if is_recent and not changed_values:
        return
    db.session.execute(
        update(Device).where(Device.id == device.id).values(last_seen_at=now, **changed_values)
    )
    if changed_values:
        record_change(device.org_id, "devices")
    db.session.commit()
