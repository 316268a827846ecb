from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from timecard.api.schemas import ApiModel, Email, Name
from timecard.auth.models import AdminRole
from timecard.organizations.models import Language
from timecard.organizations.schemas import TimeZone


def validate_password(password: str) -> str:
    # HMAC pads its key with NUL, so trailing NULs would count toward min_length and add nothing.
    if "\x00" in password:
        raise ValueError("must not contain the NUL character")
    return password


NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128), AfterValidator(validate_password)
]
Password = Annotated[
    str, StringConstraints(min_length=1, max_length=128), AfterValidator(validate_password)
]


class SignupRequest(ApiModel):
    organization_name: Name
    time_zone: TimeZone
    email: Email
    password: NewPassword
    default_language: Language = "en"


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
