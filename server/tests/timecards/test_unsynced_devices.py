import pytest

from tests.factories import get_past_time, insert_row
from tests.timecards.builders import WEEK, build_range, get_summary, parse_local_time
from timecard.devices.models import Device

BEFORE_PERIOD = parse_local_time("2026-06-01 12:00")
DURING_PERIOD = parse_local_time("2026-06-13 23:59")
AFTER_PERIOD = parse_local_time("2026-06-14 00:00")


def count_listed_devices(tenant, device_values, date_range=WEEK):
    site_id = tenant.client.get("/sites").json["items"][0]["id"]
    defaults = {"site_id": site_id, "status": "active", "registered_at": BEFORE_PERIOD}
    insert_row(tenant, Device, **defaults | device_values)
    return len(get_summary(tenant, date_range)["unsyncedDevices"])


@pytest.mark.parametrize(
    ("device_values", "expected_count"),
    [
        ({"last_seen_at": DURING_PERIOD}, 1),
        ({"last_seen_at": AFTER_PERIOD}, 0),
        ({"last_seen_at": AFTER_PERIOD, "unsent_count": 2}, 1),
        ({"status": "pending", "registered_at": None}, 0),
        ({"status": "retired", "retired_at": DURING_PERIOD, "unsent_count": 3}, 1),
        ({"status": "retired", "retired_at": BEFORE_PERIOD}, 0),
    ],
)
def test_device_that_may_hold_punches_of_the_period_is_listed(
    tenant, device_values, expected_count
):
    assert count_listed_devices(tenant, device_values) == expected_count


@pytest.mark.parametrize(("minutes_unseen", "expected_count"), [(1, 0), (60, 1)])
def test_unfinished_period_lists_only_offline_devices(tenant, minutes_unseen, expected_count):
    date_range = build_range(*(str(get_past_time(days=days).date()) for days in (3, -3)))
    device_values = {"last_seen_at": get_past_time(minutes=minutes_unseen)}

    assert count_listed_devices(tenant, device_values, date_range) == expected_count
