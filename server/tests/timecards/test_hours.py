import pytest

from tests.factories import create_associate, create_tenant, insert_row, register_device
from tests.timecards.builders import (
    HOUR,
    WEEK,
    build_range,
    correct_punch,
    get_daily_hours,
    get_exception_types,
    get_pay_hours,
    get_timecard,
    parse_local_time,
    send_daily_shifts,
    send_punches,
    send_shift,
    update_settings,
)
from timecard.jobs.models import Job


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_hours"),
    [("2026-03-07", "2026-03-08", 7), ("2026-10-31", "2026-11-01", 9)],
)
def test_night_shift_counts_elapsed_time_across_a_clock_change(
    tenant, device_client, associate, start_date, end_date, expected_hours
):
    send_shift(device_client, associate, f"{start_date} 22:00", f"{end_date} 06:00")

    timecard = get_timecard(tenant, associate, build_range(start_date, end_date))

    assert get_pay_hours(timecard) == (expected_hours, 0, 0)


def test_correcting_the_clock_out_keeps_a_clock_in_of_the_repeated_hour(
    tenant, device_client, associate
):
    _, out_id = send_shift(device_client, associate, "2026-11-01 01:30", "2026-11-01 05:00")

    correct_punch(tenant, out_id, punchTime=parse_local_time("2026-11-01 06:00").isoformat())

    timecard = get_timecard(tenant, associate, build_range("2026-11-01"))
    assert get_pay_hours(timecard) == (5.5, 0, 0)
    assert timecard["shifts"][0]["punches"][0]["punchTime"] == "2026-11-01T05:30:00Z"


def test_shift_is_split_between_workweeks_at_midnight(tenant, device_client, associate):
    send_shift(device_client, associate, "2026-06-13 22:00", "2026-06-14 06:00")

    next_week = build_range("2026-06-14", "2026-06-20")
    assert get_pay_hours(get_timecard(tenant, associate, WEEK)) == (2, 0, 0)
    assert get_pay_hours(get_timecard(tenant, associate, next_week)) == (6, 0, 0)


def test_hours_belong_to_the_local_date(app):
    time_zone = "Australia/Brisbane"
    tenant = create_tenant(app, time_zone)
    associate, device_client = create_associate(tenant), register_device(tenant)
    send_shift(
        device_client, associate, "2026-09-18 07:30", "2026-09-18 12:30", time_zone=time_zone
    )

    timecard = get_timecard(tenant, associate, build_range("2026-09-17", "2026-09-19"))

    assert get_daily_hours(timecard) == {"2026-09-18": 5}


def test_transfers_divide_hours_between_jobs(tenant, device_client, associate):
    jobs = [{"jobId": str(insert_row(tenant, Job, code=code, name=code).id)} for code in "ABC"]
    send_punches(
        device_client,
        associate,
        ("in", "2026-06-08 08:00", jobs[0]),
        ("transfer", "2026-06-08 08:20", jobs[1]),
        ("transfer", "2026-06-08 08:40", jobs[2]),
        ("out", "2026-06-08 09:00"),
    )

    timecard = get_timecard(tenant, associate)

    job_seconds = {item["job"]["code"]: item["workedSeconds"] for item in timecard["jobTotals"]}
    assert job_seconds == {"A": 1200, "B": 1200, "C": 1200}
    assert timecard["workedSeconds"] == HOUR


def test_short_break_is_paid_and_long_break_is_not(tenant, device_client, associate):
    send_punches(
        device_client,
        associate,
        ("in", "2026-06-08 08:00"),
        ("breakStart", "2026-06-08 10:00"),
        ("breakEnd", "2026-06-08 10:15"),
        ("breakStart", "2026-06-08 12:00"),
        ("breakEnd", "2026-06-08 12:30"),
        ("out", "2026-06-08 16:30"),
    )

    timecard = get_timecard(tenant, associate)

    assert get_pay_hours(timecard) == (8, 0, 0)
    assert timecard["shifts"][0]["unpaidBreakSeconds"] == 1800


@pytest.mark.parametrize(
    ("break_end", "expected_seconds"), [("00:10:00", 2 * HOUR), ("00:10:01", 2 * HOUR - 1201)]
)
def test_break_is_classified_whole_before_the_split_at_midnight(
    tenant, device_client, associate, break_end, expected_seconds
):
    send_punches(
        device_client,
        associate,
        ("in", "2026-06-08 23:00"),
        ("breakStart", "2026-06-08 23:50"),
        ("breakEnd", f"2026-06-09 {break_end}"),
        ("out", "2026-06-09 01:00"),
    )

    assert get_timecard(tenant, associate)["workedSeconds"] == expected_seconds


def test_weekly_overtime_is_not_averaged_over_a_biweekly_period(tenant, device_client, associate):
    send_daily_shifts(device_client, associate, "2026-06-07", [6] * 5 + [0, 0] + [10] * 5)

    timecard = get_timecard(tenant, associate, build_range("2026-06-07", "2026-06-20"))

    assert get_pay_hours(timecard) == (70, 10, 0)


@pytest.mark.parametrize(
    ("rule", "daily_hours", "expected"),
    [
        ("california", [13], (8, 4, 1)),
        ("california", [10] * 5, (40, 10, 0)),
        ("california", [9] * 7, (40, 22, 1)),
        ("california", [4] * 7, (24, 4, 0)),
        ("california", [4, 4, 4, 0, 4, 4, 4], (24, 0, 0)),
        ("weekly", [13], (13, 0, 0)),
        ("none", [10] * 7, (70, 0, 0)),
    ],
)
def test_overtime_rule_classifies_a_workweek(
    tenant, device_client, associate, rule, daily_hours, expected
):
    update_settings(tenant, overtimeRule=rule)
    send_daily_shifts(device_client, associate, "2026-06-07", daily_hours)

    assert get_pay_hours(get_timecard(tenant, associate)) == expected


def test_seventh_day_is_counted_within_one_workweek(tenant, device_client, associate):
    update_settings(tenant, overtimeRule="california", workweekStartDay=3)
    send_daily_shifts(device_client, associate, "2026-06-07", [4] * 7)

    assert get_pay_hours(get_timecard(tenant, associate)) == (28, 0, 0)


def test_overtime_counts_the_workweek_days_before_the_range(tenant, device_client, associate):
    send_daily_shifts(device_client, associate, "2026-06-07", [9] * 5)

    assert get_pay_hours(get_timecard(tenant, associate, build_range("2026-06-11"))) == (4, 5, 0)


def test_range_inside_a_very_long_shift_has_its_hours(tenant, device_client, associate):
    send_shift(device_client, associate, "2026-01-05 08:00", "2026-12-01 16:00")

    timecard = get_timecard(tenant, associate)

    assert get_pay_hours(timecard) == (40, 128, 0)
    assert get_exception_types(timecard) == ["long_shift"]


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_hours_do_not_depend_on_the_order_in_which_tablets_reconnect(
    tenant, device_client, associate, order
):
    queues = [
        [("out", "2026-06-08 16:00")],
        [("in", "2026-06-09 08:00"), ("out", "2026-06-09 16:00")],
    ]
    send_punches(device_client, associate, ("in", "2026-06-08 08:00"))

    for index in order:
        send_punches(register_device(tenant), associate, *queues[index])

    timecard = get_timecard(tenant, associate)
    assert (get_pay_hours(timecard), timecard["exceptions"]) == ((16, 0, 0), [])


def test_reported_clock_in_is_not_counted_beside_the_real_one(tenant, device_client, associate):
    report = {"reportedTime": parse_local_time("2026-06-08 08:05").isoformat()}
    send_punches(
        device_client, associate, ("in", "2026-06-08 16:00", report), ("out", "2026-06-08 16:00")
    )

    send_punches(register_device(tenant), associate, ("in", "2026-06-08 08:00"))

    timecard = get_timecard(tenant, associate)
    assert get_pay_hours(timecard) == (8, 0, 0)
    assert get_exception_types(timecard) == ["rejected_punch"]


def test_reported_clock_out_prevents_a_shift_of_24_hours(tenant, device_client, associate):
    report = {"reportedTime": parse_local_time("2026-06-08 17:00").isoformat()}
    send_punches(
        device_client, associate, ("in", "2026-06-08 09:00"), ("out", "2026-06-09 08:55", report)
    )
    send_shift(device_client, associate, "2026-06-09 08:55", "2026-06-09 16:55")

    timecard = get_timecard(tenant, associate)

    assert get_daily_hours(timecard) == {"2026-06-08": 8, "2026-06-09": 8}
    assert get_exception_types(timecard) == ["self_reported"]


@pytest.mark.parametrize(
    ("rule", "expected"), [("weekly", (40, 13, 0)), ("california", (40, 12, 1))]
)
def test_worked_example_of_the_documentation(tenant, device_client, associate, rule, expected):
    update_settings(tenant, overtimeRule=rule)
    monday_types = ("in", *("breakStart", "breakEnd") * 2, "out")
    monday_times = ("08:00", "10:00", "10:15", "12:00", "12:30", "16:30")
    monday = zip(monday_types, (f"2026-06-08 {time}" for time in monday_times), strict=True)
    send_punches(device_client, associate, *monday)
    send_daily_shifts(device_client, associate, "2026-06-09", [10, 10, 10, 13])
    send_shift(device_client, associate, "2026-06-13 22:00", "2026-06-14 06:00")

    assert get_pay_hours(get_timecard(tenant, associate)) == expected
