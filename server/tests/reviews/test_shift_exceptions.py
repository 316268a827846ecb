"""A review of the punch that ends a shift also clears the shift's timecard exception."""

import pytest

from tests.reviews.helpers import get_punch
from tests.timecards.builders import get_exception_types, get_timecard, send_punches

CLOCK_IN = ("in", "2026-06-08 08:00")
BREAK_START = ("breakStart", "2026-06-08 12:00")
CLOCK_OUT = ("out", "2026-06-08 17:00")
LONG_SHIFT = [CLOCK_IN, ("out", "2026-06-09 16:00")]
EXCEPTION_CASES = [
    ("long_shift", LONG_SHIFT),
    ("break_until_clock_out", [CLOCK_IN, BREAK_START, CLOCK_OUT]),
    ("break_until_clock_out", [CLOCK_IN, BREAK_START, ("breakEnd", CLOCK_OUT[1]), CLOCK_OUT]),
]


def review_all(tenant):
    loaded_at = tenant.client.get("/punches").json["loadedAt"]
    return tenant.client.post("/punches/reviews", json={"loadedAt": loaded_at}).json


@pytest.mark.parametrize(("exception_type", "punches"), EXCEPTION_CASES)
def test_bulk_review_keeps_the_exception(tenant, device_client, associate, exception_type, punches):
    send_punches(device_client, associate, *punches)

    review_all(tenant)

    assert get_exception_types(get_timecard(tenant, associate)) == [exception_type]


def test_bulk_review_counts_the_punches_that_it_skips(tenant, device_client, associate):
    ordinary_shift = [("in", "2026-06-10 08:00"), ("out", "2026-06-10 16:00")]
    send_punches(device_client, associate, *LONG_SHIFT, *ordinary_shift)

    assert review_all(tenant) == {"count": 3, "shiftExceptionCount": 1}


def test_bulk_review_covers_a_shift_whose_exception_was_reviewed(tenant, device_client, associate):
    _, _, break_end_id, out_id = send_punches(device_client, associate, *EXCEPTION_CASES[2][1])
    tenant.client.post(f"/punches/{break_end_id}/review")

    review_all(tenant)

    assert get_punch(tenant.client, out_id)["needsReview"] is False


@pytest.mark.parametrize(("exception_type", "punches"), EXCEPTION_CASES)
def test_clock_out_detail_names_the_exception(
    tenant, device_client, associate, exception_type, punches
):
    *_, out_id = send_punches(device_client, associate, *punches)

    assert get_punch(tenant.client, out_id)["shiftExceptions"] == [exception_type]


def test_clock_in_detail_names_no_exception(tenant, device_client, associate):
    in_id, _ = send_punches(device_client, associate, *LONG_SHIFT)

    assert get_punch(tenant.client, in_id)["shiftExceptions"] == []
