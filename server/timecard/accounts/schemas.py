from typing import Annotated

from pydantic import StringConstraints

from timecard.api.pagination import PageResponse
from timecard.api.schemas import ApiModel, Email
from timecard.auth.models import AdminRole
from timecard.auth.schemas import AdminResponse, NewPassword, Password
from timecard.organizations.models import Language

RESET_CODE_LENGTH = 8

ResetCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=rf"^[0-9]{{{RESET_CODE_LENGTH}}}$")
]


class AdminCreate(ApiModel):
    email: Email
    password: NewPassword
    role: AdminRole = "admin"


class AdminUpdate(ApiModel):
    role: AdminRole


class AdminPage(PageResponse[AdminResponse]):
    pass


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class ResetCodeRequest(ApiModel):
    email: Email
    language: Language = "en"


class PasswordReset(ApiModel):
    email: Email
    code: ResetCode
    new_password: NewPassword
