"""Authenticates a socket's token, and finds the subscribers whose access has been revoked."""

from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import select

from timecard.auth.identities import load_admin_identity, load_device_identity
from timecard.auth.models import AdminSession, AdminUser
from timecard.auth.tokens import decode_token_subject
from timecard.database import db
from timecard.devices.models import Device
from timecard.errors import UnauthorizedError

SubscriberKind = Literal["admin", "device"]


class Subscriber(NamedTuple):
    org_id: UUID
    kind: SubscriberKind
    # A session id for an administrator, otherwise a device id.
    subject_id: UUID


def authenticate_subscriber(auth: object) -> Subscriber:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise UnauthorizedError("token_missing", "auth.token must be an ASCII string")
    try:
        device_id = decode_token_subject(token, "device")
    except UnauthorizedError:
        session_id = decode_token_subject(token, "admin")
        return Subscriber(load_admin_identity(session_id).org_id, "admin", session_id)
    return Subscriber(load_device_identity(device_id).org_id, "device", device_id)


def list_authorized_subject_ids(org_id: UUID, kind: SubscriberKind) -> set[UUID]:
    statement = (
        select(Device.id).where(Device.org_id == org_id, Device.status == "active")
        if kind == "device"
        else select(AdminSession.id)
        .join(AdminUser)
        .where(AdminUser.org_id == org_id, AdminUser.removed_at.is_(None))
    )
    return set(db.session.scalars(statement))
