"""Route decorators that authenticate the caller."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast
from uuid import UUID

from flask import g, request

from timecard.api.openapi import View
from timecard.auth.identities import (
    AdminIdentity,
    DeviceIdentity,
    load_admin_identity,
    load_device_identity,
)
from timecard.auth.tokens import TokenKind, decode_token_subject
from timecard.devices.contacts import DeviceReport, record_device_contact
from timecard.errors import UnauthorizedError


def create_guard(
    token_kind: TokenKind, load_identity: Callable[[UUID], object]
) -> Callable[[View], View]:
    def decorate_view(view: View) -> View:
        @wraps(view)
        def authenticate_request(**arguments: Any) -> Any:
            g.identity = load_identity(decode_token_subject(get_bearer_token(), token_kind))
            return view(**arguments)

        authenticate_request.token_kind = token_kind  # type: ignore[attr-defined]
        return authenticate_request

    return decorate_view


def get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise UnauthorizedError("token_missing", "The Authorization header needs a bearer token")
    return token


def authenticate_device(device_id: UUID) -> DeviceIdentity:
    device = load_device_identity(device_id)
    record_device_contact(device, DeviceReport.parse_headers(request.headers))
    return device


admin_required = create_guard("admin", load_admin_identity)
refresh_token_required = create_guard("refresh", load_admin_identity)
device_required = create_guard("device", authenticate_device)


def get_current_admin() -> AdminIdentity:
    return cast(AdminIdentity, g.identity)


def get_current_device() -> DeviceIdentity:
    return cast(DeviceIdentity, g.identity)


def get_current_org_id() -> UUID:
    return cast(UUID, g.identity.org_id)
