import datetime
from typing import Self

from pydantic import Field, model_validator

from timecard.api.schemas import ApiModel, LocalDate
from timecard.timecards.periods import DateRange

MAX_RANGE_DAYS = 366


class RangeRequest(ApiModel):
    """rangeStart and rangeEnd are inclusive dates in the organization's time zone."""

    range_start: LocalDate
    range_end: LocalDate

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not 0 <= (self.range_end - self.range_start).days < MAX_RANGE_DAYS:
            raise ValueError(
                f"rangeStart to rangeEnd must span 1 to {MAX_RANGE_DAYS} days,"
                f" got {self.range_start} to {self.range_end}"
            )
        return self

    @property
    def date_range(self) -> DateRange:
        return DateRange(self.range_start, self.range_end)


class PayPeriodQuery(ApiModel):
    date: LocalDate | None = None


class RangeResponse(ApiModel):
    range_start: datetime.date
    range_end: datetime.date


class PaySeconds(ApiModel):
    regular_seconds: int = Field(ge=0)
    overtime_seconds: int = Field(ge=0)
    double_time_seconds: int = Field(ge=0)


class DailyHours(ApiModel):
    date: datetime.date
    worked_seconds: int


class HoursResponse(RangeResponse, PaySeconds):
    """The current pay period. Only todaySeconds and weekSeconds include a shift in progress."""

    workweek_start: datetime.date
    today_seconds: int
    week_seconds: int
    daily_totals: list[DailyHours]
    computed_at: datetime.datetime
