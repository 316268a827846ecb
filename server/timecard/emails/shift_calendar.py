"""Builds the iCalendar file of a schedule."""

from collections.abc import Iterable
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from icalendar import Calendar, Event

from timecard.clock import get_current_time
from timecard.organizations.models import Organization
from timecard.shifts.models import Shift


def build_shift_calendar(organization: Organization, shifts: Iterable[Shift]) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Workforce Timecard//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    for shift in shifts:
        calendar.add_component(build_shift_event(organization, shift))
    content: bytes = calendar.to_ical()
    return content


def build_shift_event(organization: Organization, shift: Shift) -> Event:
    def convert_to_utc(local_time: datetime) -> datetime:
        return local_time.replace(tzinfo=ZoneInfo(organization.time_zone)).astimezone(UTC)

    start = convert_to_utc(shift.local_start)
    event = Event()
    # A stable id lets a calendar update the event when a later schedule is imported.
    event.add("uid", str(shift.id))
    event.add("dtstamp", get_current_time())
    event.add("dtstart", start)
    # A start inside the hour that daylight saving time skips moves forward, possibly past the end.
    event.add("dtend", max(start, convert_to_utc(shift.local_end)))
    summary = f"{organization.name}: {shift.job.name}" if shift.job else organization.name
    event.add("summary", summary)
    return event
