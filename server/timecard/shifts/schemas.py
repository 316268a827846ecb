import datetime
import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import OMITTED, ApiModel, LocalDate, SearchText
from timecard.associates.schemas import AssociateSummary
from timecard.jobs.schemas import JobResponse

LOCAL_TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


def validate_time_format(value: object) -> object:
    if isinstance(value, datetime.time) or re.fullmatch(LOCAL_TIME_PATTERN, str(value)):
        return value
    raise ValueError("must be a time from 00:00 to 23:59 in the format HH:mm")


LocalTime = Annotated[
    datetime.time,
    BeforeValidator(validate_time_format),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": LOCAL_TIME_PATTERN}),
]


class ShiftCreate(ApiModel):
    """An `end` earlier than `start` is on the day after `date`."""

    associate_id: UUID
    date: LocalDate
    start: LocalTime
    end: LocalTime
    job_id: UUID | None = None


class ShiftSeriesCreate(ShiftCreate):
    """A shift on each of `weekdays` (0 is Sunday) from `date` to `untilDate`, inclusive."""

    weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(min_length=1, max_length=7)
    until_date: LocalDate


class ShiftUpdate(ApiModel):
    associate_id: UUID = OMITTED
    date: LocalDate = OMITTED
    start: LocalTime = OMITTED
    end: LocalTime = OMITTED
    job_id: UUID | None = OMITTED


class ShiftQuery(PageQuery):
    """rangeStart and rangeEnd are inclusive bounds of `date`."""

    associate_id: UUID | None = None
    range_start: LocalDate | None = None
    range_end: LocalDate | None = None
    search: SearchText | None = None


class WeekScheduleQuery(PageQuery):
    week_start: LocalDate
    search: SearchText | None = None


class WeekCopyCreate(ApiModel):
    """Copies the seven days before weekStart to the seven days from it."""

    week_start: LocalDate


class ScheduleQuery(ApiModel):
    days: int = Field(default=14, ge=1, le=62)


class ShiftTimes(ApiModel):
    date: datetime.date
    start: LocalTime
    end: LocalTime


class ScheduledShift(ShiftTimes):
    id: UUID
    associate_id: UUID
    job_id: UUID | None
    job: JobResponse | None


class ShiftResponse(ScheduledShift):
    associate: AssociateSummary


class ShiftPage(PageResponse[ShiftResponse]):
    pass


class ScheduleResponse(ApiModel):
    items: list[ScheduledShift]


class ShiftSeriesResponse(ApiModel):
    created_count: int


class WeekSchedule(AssociateSummary):
    active: bool
    shifts: list[ScheduledShift]


class WeekSchedulePage(PageResponse[WeekSchedule]):
    pass


class SkippedShift(ShiftTimes):
    """`date` is the date that the copy would have had."""

    display_name: str
    reason: Literal["overlap", "associate_inactive", "job_inactive"]


class WeekCopyResponse(ApiModel):
    """existingCount counts shifts that the week already had with the same date and times.

    skippedShifts holds the first 200 of the skippedCount others that were not copied.
    """

    copied_count: int
    existing_count: int
    skipped_count: int
    skipped_shifts: list[SkippedShift]
