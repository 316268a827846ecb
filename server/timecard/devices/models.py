from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from timecard.clock import get_current_time
from timecard.database import (
    Base,
    CreatedAt,
    OrgScopedModel,
    build_literal_check,
    build_org_foreign_key,
)
from timecard.organizations.models import Site

DeviceStatus = Literal["pending", "active", "retired"]

# A tablet calls every 5 minutes; this tolerates one failed call and LAST_SEEN_RESOLUTION.
OFFLINE_TIMEOUT = timedelta(minutes=11)


class RegistrationCode(Base):
    """Activates the pending device that was created with it."""

    __tablename__ = "registration_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), unique=True
    )
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class Device(OrgScopedModel):
    __tablename__ = "devices"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("site_id", "sites"),
        build_literal_check("status", DeviceStatus),
    )

    site_id: Mapped[UUID]
    label: Mapped[str | None]
    status: Mapped[DeviceStatus] = mapped_column(Text, default="pending")
    created_at: Mapped[CreatedAt]
    registered_at: Mapped[datetime | None]
    retired_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]
    app_version: Mapped[str | None]
    unsent_count: Mapped[int] = mapped_column(default=0)

    site: Mapped[Site] = relationship(viewonly=True)
    unused_code: Mapped[RegistrationCode | None] = relationship(
        primaryjoin="and_(Device.id == RegistrationCode.device_id,"
        " RegistrationCode.used_at.is_(None))",
        viewonly=True,
    )

    @property
    def is_online(self) -> bool:
        if self.status != "active" or self.last_seen_at is None:
            return False
        return get_current_time() - self.last_seen_at < OFFLINE_TIMEOUT
