from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import OMITTED, SINGLE_LINE_PATTERN, ApiModel, Name
from timecard.devices.models import DeviceStatus
from timecard.organizations.schemas import SiteResponse

AppVersion = Annotated[str, StringConstraints(max_length=50, pattern=SINGLE_LINE_PATTERN)]


class RegistrationCodeCreate(ApiModel):
    site_id: UUID
    label: Name | None = None


class RegistrationCodeResponse(ApiModel):
    code: str
    expires_at: datetime
    device_id: UUID


class RegistrationRequest(ApiModel):
    code: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, to_upper=True, max_length=50, pattern=SINGLE_LINE_PATTERN
        ),
    ]
    label: Name
    app_version: AppVersion


class RegistrationResponse(ApiModel):
    device_token: str
    device_id: UUID
    org_id: UUID
    site_name: str


class DeviceUpdate(ApiModel):
    label: Name = OMITTED
    site_id: UUID = OMITTED


class DeviceQuery(PageQuery):
    retired: bool | None = None


class DeviceResponse(ApiModel):
    id: UUID
    site_id: UUID
    site: SiteResponse
    label: str | None
    status: DeviceStatus
    is_online: bool
    registered_at: datetime | None
    retired_at: datetime | None
    last_seen_at: datetime | None
    app_version: str | None
    unsent_count: int
    unused_code: RegistrationCodeResponse | None


class DevicePage(PageResponse[DeviceResponse]):
    pass
