"""A review covers a punch and its shift as they were, so it cannot hide a later exception."""

from tests.reviews.helpers import get_punch
from tests.timecards.builders import (
    correct_punch,
    get_exception_types,
    get_timecard,
    parse_local_time,
    send_punches,
    send_shift,
)

CLOCK_IN = ("in", "2026-06-09 08:00")
CLOCK_OUT = ("out", "2026-06-09 16:00")
BREAK_START = ("breakStart", "2026-06-09 10:00")


def review_punch(tenant, punch_id):
    assert tenant.client.post(f"/punches/{punch_id}/review").status_code == 204


def send_reviewed_punches(tenant, device_client, associate, *entries):
    punch_ids = send_punches(device_client, associate, *entries)
    for punch_id in punch_ids:
        review_punch(tenant, punch_id)
    return punch_ids


def list_exception_types(tenant, associate):
    return get_exception_types(get_timecard(tenant, associate))


def test_rejected_punch_needs_a_new_review_once_it_counts(tenant, device_client, associate):
    report = {"reportedTime": parse_local_time("2026-06-09 15:00").isoformat()}
    send_reviewed_punches(tenant, device_client, associate, (*CLOCK_OUT, report))

    send_punches(device_client, associate, CLOCK_IN)

    assert list_exception_types(tenant, associate) == ["self_reported"]


def test_late_break_start_is_an_exception_after_a_review(tenant, device_client, associate):
    send_reviewed_punches(tenant, device_client, associate, CLOCK_IN, CLOCK_OUT)

    earlier_shift = [("in", "2026-06-08 08:00"), ("out", "2026-06-08 16:00")]
    send_punches(device_client, associate, *earlier_shift, BREAK_START)

    assert list_exception_types(tenant, associate) == ["break_until_clock_out"]


def test_voided_break_end_is_an_exception_after_a_review(tenant, device_client, associate):
    punches = [CLOCK_IN, BREAK_START, ("breakEnd", "2026-06-09 10:30"), CLOCK_OUT]
    _, _, break_end_id, _ = send_reviewed_punches(tenant, device_client, associate, *punches)

    correct_punch(tenant, break_end_id, voided=True)

    assert list_exception_types(tenant, associate) == ["break_until_clock_out"]


def test_clock_in_moved_a_day_back_is_an_exception_after_a_review(tenant, device_client, associate):
    in_id, _ = send_reviewed_punches(tenant, device_client, associate, CLOCK_IN, CLOCK_OUT)

    correct_punch(tenant, in_id, punchTime=parse_local_time("2026-06-08 08:00").isoformat())

    assert list_exception_types(tenant, associate) == ["long_shift"]


def test_correcting_a_flagged_clock_out_does_not_review_a_long_shift(
    tenant, device_client, associate
):
    flagged_clock_out = (*CLOCK_OUT, {"photoMissing": True})
    _, out_id = send_punches(device_client, associate, CLOCK_IN, flagged_clock_out)

    correct_punch(tenant, out_id, punchTime=parse_local_time("2026-06-10 16:00").isoformat())

    assert list_exception_types(tenant, associate) == ["long_shift"]


def test_lengthened_break_is_an_exception_after_a_review_of_its_end(
    tenant, device_client, associate
):
    punches = [CLOCK_IN, ("breakStart", "2026-06-09 15:50"), ("breakEnd", CLOCK_OUT[1]), CLOCK_OUT]
    _, break_start_id, break_end_id, _ = send_punches(device_client, associate, *punches)
    review_punch(tenant, break_end_id)

    correct_punch(tenant, break_start_id, punchTime=parse_local_time(BREAK_START[1]).isoformat())

    assert list_exception_types(tenant, associate) == ["break_until_clock_out"]


def test_change_that_causes_no_exception_keeps_the_review(tenant, device_client, associate):
    in_id, out_id = send_reviewed_punches(tenant, device_client, associate, CLOCK_IN, CLOCK_OUT)

    correct_punch(tenant, in_id, punchTime=parse_local_time("2026-06-09 07:00").isoformat())

    assert get_punch(tenant.client, out_id)["needsReview"] is False


def test_change_of_another_shift_keeps_the_review(tenant, device_client, associate):
    send_reviewed_punches(tenant, device_client, associate, CLOCK_IN, BREAK_START, CLOCK_OUT)

    send_shift(device_client, associate, "2026-06-08 08:00", "2026-06-08 16:00")

    assert list_exception_types(tenant, associate) == []
