from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from timecard.api.schemas import ApiModel, Email, Name
from timecard.auth.models import AdminRole
from timecard.organizations.schemas import TimeZone

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128)]


class SignupRequest(ApiModel):
    organization_name: Name
    time_zone: TimeZone
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class AdminResponse(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    role: AdminRole


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    admin: AdminResponse


class AccessTokenResponse(ApiModel):
    access_token: str
