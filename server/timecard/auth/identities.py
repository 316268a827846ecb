"""Resolves a token's subject to a caller. Each call checks the database for revocation."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from timecard.auth.models import AdminRole, AdminSession, AdminUser
from timecard.database import execute_core
from timecard.devices.models import Device
from timecard.errors import UnauthorizedError
from timecard.organizations.models import Organization


class AdminIdentity(NamedTuple):
    id: UUID
    org_id: UUID
    email: str
    role: AdminRole
    session_id: UUID


class DeviceIdentity(NamedTuple):
    id: UUID
    org_id: UUID
    site_id: UUID
    last_seen_at: datetime | None
    app_version: str | None
    unsent_count: int
    time_zone: str
    min_break_minutes: int
    max_shift_hours: int


SELECT_SESSION_ADMIN = (
    select(AdminUser.id, AdminUser.org_id, AdminUser.email, AdminUser.role, AdminSession.id)
    .join(AdminSession)
    .where(AdminSession.id == bindparam("session_id"), AdminUser.removed_at.is_(None))
)
SELECT_ACTIVE_DEVICE = (
    select(
        Device.id,
        Device.org_id,
        Device.site_id,
        Device.last_seen_at,
        Device.app_version,
        Device.unsent_count,
        Organization.time_zone,
        Organization.min_break_minutes,
        Organization.max_shift_hours,
    )
    .join(Organization, Organization.id == Device.org_id)
    .where(Device.id == bindparam("device_id"), Device.status == "active")
)


def load_admin_identity(session_id: UUID) -> AdminIdentity:
    row = execute_core(SELECT_SESSION_ADMIN, {"session_id": session_id}).first()
    if row is None:
        raise UnauthorizedError("session_revoked", f"Session {session_id} has been revoked")
    return AdminIdentity(*row)


def load_device_identity(device_id: UUID) -> DeviceIdentity:
    row = execute_core(SELECT_ACTIVE_DEVICE, {"device_id": device_id}).first()
    if row is None:
        raise UnauthorizedError("device_retired", f"Device {device_id} has been retired")
    return DeviceIdentity(*row)
