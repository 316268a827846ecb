from datetime import UTC, datetime

import pytest

from tests.factories import get_past_time, insert_row, list_punches, send_punch
from timecard.questions.models import Question

HOUR_MS = 3_600_000


def test_prompt_punch_is_not_flagged(device_client, associate):
    assert send_punch(device_client, associate, "in").json["flagged"] is False


def test_punch_sent_late_is_flagged_delayed_sync(device_client, associate):
    response = send_punch(device_client, associate, "in", get_past_time(days=60))

    assert response.json["flagReasons"] == ["delayed_sync"]


def test_measured_clock_offset_is_flagged_clock_skew(device_client, associate):
    response = send_punch(
        device_client, associate, "in", get_past_time(hours=1), clockOffsetMs=HOUR_MS
    )

    assert response.json["flagReasons"] == ["clock_skew"]


def test_clock_offset_corrects_the_punch_time(tenant, device_client, associate):
    device_time = datetime(2026, 6, 1, 7, tzinfo=UTC)

    send_punch(device_client, associate, "in", device_time, clockOffsetMs=HOUR_MS)

    assert list_punches(tenant, associate)[0]["punchTime"] == "2026-06-01T08:00:00Z"


def test_punch_time_is_never_later_than_server_time(tenant, device_client, associate):
    send_punch(device_client, associate, "in", get_past_time(hours=-3))

    [punch] = list_punches(tenant, associate)
    assert (punch["punchTime"], punch["flagReasons"]) == (punch["serverTime"], ["clock_skew"])


def test_punch_from_a_reset_clock_is_stored_for_review(tenant, device_client, associate):
    send_punch(device_client, associate, "in", datetime(2000, 1, 1, tzinfo=UTC))

    [punch] = tenant.client.get("/punches?needsReview=true").json["items"]
    assert punch["flagReasons"] == ["clock_skew"]


def test_punch_earlier_than_the_last_contact_is_flagged_clock_skew(device_client, associate):
    last_contact_time = get_past_time(minutes=1).isoformat()

    response = send_punch(
        device_client, associate, "in", get_past_time(hours=2), lastContactTime=last_contact_time
    )

    assert response.json["flagReasons"] == ["clock_skew"]


def test_reported_time_becomes_a_self_reported_punch_time(tenant, device_client, associate):
    send_punch(device_client, associate, "in", reportedTime="2026-06-01T08:05:00Z")

    [punch] = list_punches(tenant, associate)
    assert (punch["punchTime"], punch["flagReasons"]) == ("2026-06-01T08:05:00Z", ["self_reported"])


def test_missing_photo_is_flagged(device_client, associate):
    response = send_punch(device_client, associate, "in", photoMissing=True)

    assert response.json["flagReasons"] == ["photo_missing"]


@pytest.mark.parametrize(("break_minutes", "expected"), [(10, ["early_break_end"]), (31, [])])
def test_break_shorter_than_the_minimum_is_flagged(
    admin_client, device_client, associate, break_minutes, expected
):
    admin_client.patch("/settings", json={"minBreakMinutes": 30})
    send_punch(device_client, associate, "in", get_past_time(hours=4))
    send_punch(device_client, associate, "breakStart", get_past_time(minutes=break_minutes))

    assert send_punch(device_client, associate, "breakEnd").json["flagReasons"] == expected


@pytest.mark.parametrize(("answer", "expected"), [("yes", ["flagged_answer"]), ("no", [])])
def test_answer_configured_as_flagged_flags_the_punch(
    tenant, device_client, associate, answer, expected
):
    fields = {"type": "yesno", "applies_to": ["in"], "flagged_answers": ["yes"], "order": 0}
    question = insert_row(tenant, Question, text="Any injury?", **fields)
    answers = [{"questionId": str(question.id), "questionText": question.text, "answer": answer}]

    response = send_punch(device_client, associate, "in", answers=answers)

    assert response.json["flagReasons"] == expected
