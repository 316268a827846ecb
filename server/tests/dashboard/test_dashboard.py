from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.factories import (
    TIME_ZONE,
    create_associate,
    create_shift,
    get_past_time,
    register_device,
    send_punch,
)
from tests.query_counts import count_queries


def get_dashboard(tenant):
    return tenant.client.get("/dashboard").json


def schedule_shift(tenant, associate, hours_ago, duration_hours=8):
    start = get_past_time(hours=hours_ago).astimezone(ZoneInfo(TIME_ZONE))
    end = start + timedelta(hours=duration_hours)
    times = {"date": f"{start:%Y-%m-%d}", "start": f"{start:%H:%M}", "end": f"{end:%H:%M}"}
    return create_shift(tenant, associate, **times)


def count_late_shifts(tenant):
    return get_dashboard(tenant)["counts"]["lateCount"]


def test_new_organization_has_no_setup_progress(tenant):
    assert set(get_dashboard(tenant)["setup"].values()) == {False}


def test_first_punch_completes_the_setup(tenant, device_client, associate):
    send_punch(device_client, associate, "in")

    assert set(get_dashboard(tenant)["setup"].values()) == {True}


def test_other_organizations_are_not_counted(tenant, other_tenant, device_client, associate):
    send_punch(device_client, associate, "in", get_past_time(hours=20))
    schedule_shift(tenant, associate, hours_ago=3)

    assert set(get_dashboard(other_tenant)["counts"].values()) == {0}


def test_status_counts_omit_inactive_associates(tenant, device_client):
    working, on_break, inactive = (create_associate(tenant) for _ in range(3))
    for associate in (working, on_break, inactive):
        send_punch(device_client, associate, "in")
    send_punch(device_client, on_break, "breakStart")
    tenant.client.patch(f"/associates/{inactive['id']}", json={"active": False})

    counts = get_dashboard(tenant)["counts"]

    assert (counts["workingCount"], counts["breakCount"]) == (1, 1)


@pytest.mark.parametrize(
    ("hours_ago", "duration_hours", "expected_count"),
    [(3, 8, 1), (20, 23, 1), (-3, 8, 0), (11, 8, 0)],
)
def test_only_a_shift_in_progress_is_late(
    tenant, associate, hours_ago, duration_hours, expected_count
):
    schedule_shift(tenant, associate, hours_ago, duration_hours)

    assert count_late_shifts(tenant) == expected_count


def test_early_clock_in_is_not_late(tenant, device_client, associate):
    schedule_shift(tenant, associate, hours_ago=3)
    send_punch(device_client, associate, "in", get_past_time(hours=5))

    assert count_late_shifts(tenant) == 0


def test_early_clock_out_is_not_late(tenant, device_client, associate):
    schedule_shift(tenant, associate, hours_ago=3)
    send_punch(device_client, associate, "in", get_past_time(hours=3))
    send_punch(device_client, associate, "out")

    assert count_late_shifts(tenant) == 0


def test_shift_left_open_yesterday_does_not_hide_lateness(tenant, device_client, associate):
    schedule_shift(tenant, associate, hours_ago=3)
    send_punch(device_client, associate, "in", get_past_time(hours=27))

    assert count_late_shifts(tenant) == 1


def test_late_shift_list_is_paged_earliest_first(tenant):
    shifts = [schedule_shift(tenant, create_associate(tenant), hours) for hours in (2, 4)]
    cursor = tenant.client.get("/dashboard/late-shifts?limit=1").json["nextCursor"]

    page = tenant.client.get("/dashboard/late-shifts", query_string={"cursor": cursor}).json

    assert page["items"] == [shifts[0]]


@pytest.mark.parametrize(("hours_ago", "expected_count"), [(15.9, 0), (16.1, 1)])
def test_clock_out_is_missing_after_max_shift_hours(
    tenant, device_client, associate, hours_ago, expected_count
):
    send_punch(device_client, associate, "in", get_past_time(hours=hours_ago))

    assert len(get_dashboard(tenant)["missingClockOuts"]) == expected_count


def test_short_break_comes_with_its_start_time(tenant, device_client, associate):
    break_start = get_past_time(minutes=18)
    send_punch(device_client, associate, "in", get_past_time(hours=4))
    send_punch(device_client, associate, "breakStart", break_start)
    send_punch(device_client, associate, "breakStart", get_past_time(minutes=10))
    send_punch(device_client, associate, "breakEnd", minBreakMinutes=30)

    item = get_dashboard(tenant)["unreviewedPunches"][0]

    assert item["previousPunchTime"] == break_start.isoformat().replace("+00:00", "Z")


def test_latest_punches_omit_rejected_ones(tenant, device_client, associate):
    for punch_type in ("in", "in", "out"):
        send_punch(device_client, associate, punch_type)

    assert [item["type"] for item in get_dashboard(tenant)["latestPunches"]] == ["out", "in"]


def test_tablet_that_missed_two_calls_is_offline(tenant, device_client):
    online_client = register_device(tenant)

    with time_machine.travel(get_past_time(minutes=-12)):
        online_client.get("/roster")
        devices = get_dashboard(tenant)["offlineDevices"]

    assert [device["id"] for device in devices] == [device_client.device_id]


def test_query_count_does_not_depend_on_the_rows(tenant):
    expected_count = count_queries(tenant, "/dashboard")
    for _ in range(3):
        associate = create_associate(tenant)
        schedule_shift(tenant, associate, hours_ago=3)
        send_punch(register_device(tenant), associate, "in", get_past_time(hours=27))

    assert count_queries(tenant, "/dashboard") == expected_count
