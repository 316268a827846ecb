"""Builds punches and requests for the timecard and export tests."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from tests.factories import TIME_ZONE, build_punch, post_created

HOUR = 3600
# Sunday to Saturday.
WEEK = {"rangeStart": "2026-06-07", "rangeEnd": "2026-06-13"}


def parse_local_time(text, time_zone=TIME_ZONE):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(time_zone)).astimezone(UTC)


def send_punches(device_client, associate, *entries, time_zone=TIME_ZONE):
    """Send (type, local time) or (type, local time, fields) entries, and return their ids.

    lastContactTime makes each punch a delayed one, however long ago its date is.
    """
    punches = []
    for type, text, *fields in entries:
        time = parse_local_time(text, time_zone)
        punch = build_punch(associate, type, time, lastContactTime=time.isoformat())
        punches.append(punch | dict(*fields))
    response = device_client.post("/punches/batch", json={"punches": punches})
    assert response.status_code == 200, response.json
    return [punch["id"] for punch in punches]


def send_shift(device_client, associate, start, end, **options):
    return send_punches(device_client, associate, ("in", start), ("out", end), **options)


def send_daily_shifts(device_client, associate, first_date, daily_hours):
    """Send one shift from 06:00 for each nonzero item of daily_hours, on consecutive dates."""
    for index, hours in enumerate(daily_hours):
        local_date = date.fromisoformat(first_date) + timedelta(days=index)
        if hours:
            send_shift(
                device_client, associate, f"{local_date} 06:00", f"{local_date} {6 + hours:02}:00"
            )


def update_settings(tenant, **settings):
    response = tenant.client.patch("/settings", json=settings)
    assert response.status_code == 200, response.json


def build_range(range_start, range_end=None):
    return {"rangeStart": range_start, "rangeEnd": range_end or range_start}


def get_timecard(tenant, associate, date_range=WEEK):
    response = tenant.client.get(f"/timecards/{associate['id']}", query_string=date_range)
    assert response.status_code == 200, response.json
    return response.json


def get_pay_hours(timecard):
    names = ("regularSeconds", "overtimeSeconds", "doubleTimeSeconds")
    return tuple(timecard[name] / HOUR for name in names)


def get_daily_hours(timecard):
    """Return the hours of each date that has any."""
    days = timecard["dailyTotals"]
    return {day["date"]: day["workedSeconds"] / HOUR for day in days if day["workedSeconds"]}


def get_exception_types(timecard):
    return [exception["type"] for exception in timecard["exceptions"]]


def list_timecards(tenant, date_range=WEEK, **query):
    return tenant.client.get("/timecards", query_string=date_range | query).json


def get_summary(tenant, date_range=WEEK):
    return tenant.client.get("/timecard-summary", query_string=date_range).json


def approve_timecard(tenant, timecard):
    """Send the range and totals of timecard, as the screen does."""
    return tenant.client.post(f"/timecards/{timecard['associateId']}/approve", json=timecard)


def correct_punch(tenant, punch_id, **changes):
    body = {"reason": "Confirmed by the supervisor", **changes}
    return post_created(tenant.client, f"/punches/{punch_id}/corrections", body)
