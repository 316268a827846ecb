import pytest
import time_machine

from tests.factories import create_associate
from tests.timecards.builders import (
    HOUR,
    get_daily_hours,
    get_pay_hours,
    parse_local_time,
    send_daily_shifts,
    send_punches,
    update_settings,
)


@pytest.fixture(autouse=True)
def freeze_time():
    """The current time is Wednesday, July 1, at noon."""
    with time_machine.travel(parse_local_time("2026-07-01 12:00"), tick=False):
        yield


def get_hours(device_client, associate):
    return device_client.get(f"/hours/{associate['id']}").json


def test_shift_in_progress_counts_only_toward_today_and_the_week(device_client, associate):
    send_daily_shifts(device_client, associate, "2026-06-30", [8])
    send_punches(device_client, associate, ("in", "2026-07-01 09:00"))

    hours = get_hours(device_client, associate)

    assert (hours["todaySeconds"], hours["weekSeconds"]) == (3 * HOUR, 11 * HOUR)
    assert get_daily_hours(hours) == {"2026-06-30": 8}
    assert get_pay_hours(hours) == (8, 0, 0)


def test_shift_in_progress_counts_toward_today_from_midnight(device_client, associate):
    send_punches(device_client, associate, ("in", "2026-06-30 22:00"))

    hours = get_hours(device_client, associate)

    assert (hours["todaySeconds"], hours["weekSeconds"]) == (12 * HOUR, 14 * HOUR)


@pytest.mark.parametrize(("break_start", "expected_hours"), [("11:45", 3), ("11:00", 2)])
def test_break_in_progress_is_classified_by_its_length_so_far(
    device_client, associate, break_start, expected_hours
):
    send_punches(
        device_client,
        associate,
        ("in", "2026-07-01 09:00"),
        ("breakStart", f"2026-07-01 {break_start}"),
    )

    assert get_hours(device_client, associate)["todaySeconds"] == expected_hours * HOUR


def test_open_shift_past_the_limit_counts_nothing(device_client, associate):
    send_punches(device_client, associate, ("in", "2026-06-30 09:00"))

    assert get_hours(device_client, associate)["weekSeconds"] == 0


def test_week_includes_days_of_the_previous_pay_period(tenant, device_client, associate):
    update_settings(tenant, payPeriod="monthly")
    send_daily_shifts(device_client, associate, "2026-06-27", [8, 0, 8, 8, 4])

    hours = get_hours(device_client, associate)

    assert (hours["rangeStart"], hours["workweekStart"]) == ("2026-07-01", "2026-06-28")
    assert hours["weekSeconds"] == 20 * HOUR
    assert get_daily_hours(hours) == {"2026-07-01": 4}


def test_hours_of_another_organization_are_not_found(device_client, other_tenant):
    response = device_client.get(f"/hours/{create_associate(other_tenant)['id']}")

    assert response.status_code == 404
