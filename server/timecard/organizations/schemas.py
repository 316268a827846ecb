from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from timecard.api.pagination import PageResponse
from timecard.api.schemas import OMITTED, ApiModel, LocalDate, Name
from timecard.organizations.models import Language, OvertimeRule, PayPeriod

TIME_ZONES = available_timezones() - {"localtime", "Factory"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return time_zone


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
MinBreakMinutes = Annotated[int, Field(ge=0, le=120)]
MaxShiftHours = Annotated[int, Field(ge=4, le=48)]


class SettingsResponse(ApiModel):
    name: str
    time_zone: str
    allow_badge: bool
    allow_qr: bool
    allow_hid: bool
    transfers_enabled: bool
    schedule_email_enabled: bool
    min_break_minutes: int
    punch_photo: bool
    idle_timeout_sec: int
    max_shift_hours: int
    default_language: Language
    workweek_start_day: int
    pay_period: PayPeriod
    pay_period_anchor_date: date | None
    paid_break_max_minutes: int
    overtime_rule: OvertimeRule


class SettingsUpdate(ApiModel):
    name: Name = OMITTED
    time_zone: TimeZone = OMITTED
    allow_badge: bool = OMITTED
    allow_qr: bool = OMITTED
    allow_hid: bool = OMITTED
    transfers_enabled: bool = OMITTED
    schedule_email_enabled: bool = OMITTED
    min_break_minutes: MinBreakMinutes = OMITTED
    punch_photo: bool = OMITTED
    idle_timeout_sec: Annotated[int, Field(ge=10, le=300)] = OMITTED
    max_shift_hours: MaxShiftHours = OMITTED
    default_language: Language = OMITTED
    workweek_start_day: Annotated[int, Field(ge=0, le=6)] = OMITTED
    pay_period: PayPeriod = OMITTED
    pay_period_anchor_date: LocalDate | None = OMITTED
    paid_break_max_minutes: Annotated[int, Field(ge=0, le=120)] = OMITTED
    overtime_rule: OvertimeRule = OMITTED


class SiteRequest(ApiModel):
    name: Name


class SiteResponse(ApiModel):
    id: UUID
    name: str


class SitePage(PageResponse[SiteResponse]):
    pass
