import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.orm import joinedload

from timecard.api.pagination import Page, fetch_page
from timecard.clock import get_current_time
from timecard.database import assign_attributes, db, get_org_row
from timecard.devices.models import Device, RegistrationCode
from timecard.devices.schemas import (
    DeviceQuery,
    DeviceUpdate,
    RegistrationCodeCreate,
    RegistrationRequest,
)
from timecard.errors import ApiError
from timecard.live.changes import record_change
from timecard.organizations.models import Site

# Omits 0, 1, I, L and O, which are easy to misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(hours=24)


def create_registration_code(org_id: UUID, request: RegistrationCodeCreate) -> RegistrationCode:
    site = get_org_row(Site, org_id, request.site_id)
    device = Device(org_id=org_id, site_id=site.id, label=request.label)
    db.session.add(device)
    db.session.flush()
    registration_code = RegistrationCode(
        code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
        device_id=device.id,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    db.session.add(registration_code)
    record_change(org_id, "devices")
    return registration_code


def register_device(request: RegistrationRequest) -> Device:
    now = get_current_time()
    # A concurrent request waits for the row lock and then no longer matches status "pending".
    row = db.session.execute(
        select(Device, RegistrationCode)
        .join(RegistrationCode)
        .where(
            RegistrationCode.code == request.code,
            RegistrationCode.expires_at > now,
            Device.status == "pending",
        )
        .with_for_update(of=Device)
    ).first()
    if row is None:
        raise ApiError(400, "code_invalid", "code is unknown, expired or already used")
    device, registration_code = row
    registration_code.used_at = now
    device.status = "active"
    device.label = device.label or request.label
    device.app_version = request.app_version
    device.registered_at = device.last_seen_at = now
    record_change(device.org_id, "devices")
    return device


def build_listed_condition() -> ColumnElement[bool]:
    """Match registered devices, and pending devices whose code is still valid."""
    has_valid_code = Device.unused_code.has(RegistrationCode.expires_at > get_current_time())
    return or_(Device.registered_at.is_not(None), has_valid_code)


def delete_unlisted_devices(org_id: UUID) -> None:
    """Delete the devices whose code expired or was cancelled before they registered."""
    db.session.execute(delete(Device).where(Device.org_id == org_id, ~build_listed_condition()))


def list_devices(org_id: UUID, query: DeviceQuery) -> Page[Device]:
    statement = (
        select(Device)
        .where(Device.org_id == org_id, build_listed_condition())
        .options(joinedload(Device.site), joinedload(Device.unused_code))
    )
    if query.retired is not None:
        statement = statement.where((Device.status == "retired") == query.retired)
    return fetch_page(statement, [Device.created_at, Device.id], query, descending=True)


def get_device(org_id: UUID, device_id: UUID) -> Device:
    return get_org_row(Device, org_id, device_id)


def update_device(org_id: UUID, device_id: UUID, changes: DeviceUpdate) -> Device:
    device = get_device(org_id, device_id)
    if changes.site_id:
        get_org_row(Site, org_id, changes.site_id)
    assign_attributes(device, changes.get_set_values())
    record_change(org_id, "devices")
    record_change(org_id, "sites")
    return device


def retire_device(org_id: UUID, device_id: UUID) -> Device:
    """Revoke an active device's token, or cancel a pending device's registration code."""
    device = get_org_row(Device, org_id, device_id, lock=True)
    if device.status != "retired":
        device.status = "retired"
        device.retired_at = get_current_time()
        if device.unused_code:
            device.unused_code.expires_at = device.retired_at
        record_change(org_id, "devices")
    return device
