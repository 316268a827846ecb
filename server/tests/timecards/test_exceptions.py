import pytest

from tests.factories import get_past_time, send_punch
from tests.timecards.builders import (
    build_range,
    correct_punch,
    get_daily_hours,
    get_exception_types,
    get_pay_hours,
    get_timecard,
    parse_local_time,
    send_punches,
    send_shift,
    update_settings,
)

CLOCK_IN = ("in", "2026-06-08 06:00")
CLOCK_OUT = ("out", "2026-06-08 14:00")
BREAK_START = ("breakStart", "2026-06-08 12:00")
REPORT = {"reportedTime": parse_local_time("2026-06-08 13:00").isoformat()}

# (exception type, punches, hours that count)
REVIEWABLE_CASES = [
    ("long_shift", [CLOCK_IN, ("out", "2026-06-08 23:00")], 17),
    ("break_until_clock_out", [CLOCK_IN, BREAK_START, CLOCK_OUT], 6),
    ("break_until_clock_out", [CLOCK_IN, BREAK_START, ("breakEnd", CLOCK_OUT[1]), CLOCK_OUT], 6),
    ("break_until_clock_out", [CLOCK_IN, ("breakStart", "2026-06-08 13:45"), CLOCK_OUT], 8),
    ("rejected_punch", [CLOCK_IN, ("in", "2026-06-08 06:01"), CLOCK_OUT], 8),
    ("self_reported", [CLOCK_IN, (*CLOCK_OUT, REPORT)], 7),
    ("clock_skew", [CLOCK_IN, (*CLOCK_OUT, {"clockOffsetMs": 3_600_000})], 9),
]


def review_exception(tenant, associate):
    [exception] = get_timecard(tenant, associate)["exceptions"]
    tenant.client.post(f"/punches/{exception['punchId']}/review")


@pytest.mark.parametrize(("exception_type", "punches", "hours"), REVIEWABLE_CASES)
def test_shift_with_an_exception_still_counts(
    tenant, device_client, associate, exception_type, punches, hours
):
    send_punches(device_client, associate, *punches)

    timecard = get_timecard(tenant, associate)

    assert get_exception_types(timecard) == [exception_type]
    assert get_pay_hours(timecard) == (hours, 0, 0)


@pytest.mark.parametrize("punches", [case[1] for case in REVIEWABLE_CASES])
def test_review_of_the_punch_clears_the_exception(tenant, device_client, associate, punches):
    send_punches(device_client, associate, *punches)

    review_exception(tenant, associate)

    assert get_timecard(tenant, associate)["exceptions"] == []


def test_shift_without_a_clock_out_counts_no_hours(tenant, device_client, associate):
    send_punches(device_client, associate, CLOCK_IN, BREAK_START, ("breakEnd", "2026-06-08 12:30"))
    send_shift(device_client, associate, "2026-06-09 06:00", "2026-06-09 14:00")

    timecard = get_timecard(tenant, associate)

    assert get_exception_types(timecard) == ["missing_clock_out"]
    assert get_daily_hours(timecard) == {"2026-06-09": 8}


def test_review_does_not_clear_a_missing_clock_out(tenant, device_client, associate):
    send_punches(device_client, associate, CLOCK_IN)

    review_exception(tenant, associate)

    assert get_exception_types(get_timecard(tenant, associate)) == ["missing_clock_out"]


def test_voided_clock_out_is_missing(tenant, device_client, associate):
    _, out_id = send_punches(device_client, associate, CLOCK_IN, CLOCK_OUT)

    correct_punch(tenant, out_id, voided=True)

    assert get_exception_types(get_timecard(tenant, associate)) == ["missing_clock_out"]


def test_shift_in_progress_has_no_hours_and_no_exception(tenant, device_client, associate):
    send_punch(device_client, associate, "in", get_past_time(hours=15))
    dates = (str(get_past_time(days=days).date()) for days in (2, 0))

    timecard = get_timecard(tenant, associate, build_range(*dates))

    assert timecard["hasShiftInProgress"] is True
    assert (timecard["workedSeconds"], timecard["exceptions"]) == (0, [])


def test_shift_is_judged_by_the_limit_that_applied_to_it(tenant, device_client, associate):
    send_shift(device_client, associate, "2026-06-08 06:00", "2026-06-08 22:00")

    update_settings(tenant, maxShiftHours=10)

    assert get_timecard(tenant, associate)["exceptions"] == []


def test_exception_of_a_night_shift_shows_in_both_periods(tenant, device_client, associate):
    report = {"reportedTime": parse_local_time("2026-06-14 06:00").isoformat()}
    send_punches(
        device_client, associate, ("in", "2026-06-13 22:00"), ("out", "2026-06-14 22:00", report)
    )

    timecards = [
        get_timecard(tenant, associate, build_range(f"2026-06-{day}")) for day in (12, 13, 14)
    ]

    assert list(map(get_exception_types, timecards)) == [[], ["self_reported"], ["self_reported"]]


def test_corrected_clock_out_of_a_long_shift_needs_its_own_review(tenant, device_client, associate):
    _, out_id = send_punches(device_client, associate, CLOCK_IN, CLOCK_OUT)
    correct_punch(tenant, out_id, punchTime=parse_local_time("2026-06-09 14:00").isoformat())
    assert get_exception_types(get_timecard(tenant, associate)) == ["long_shift"]

    review_exception(tenant, associate)

    assert get_timecard(tenant, associate)["exceptions"] == []
