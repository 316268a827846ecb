"""The body limit must not leave a tablet with a punch that it cannot deliver."""

from uuid import uuid4

from tests.factories import build_punch


def build_answers(answer_count, character):
    """Return answers whose question and answer have the maximum length."""
    return [
        {"questionId": str(uuid4()), "questionText": character * 200, "answer": character * 500}
        for _ in range(answer_count)
    ]


def test_largest_valid_punch_is_accepted(device_client, associate):
    # The test client escapes this character as 12 bytes, the longest form that JSON has.
    punch = build_punch(associate, "in", answers=build_answers(100, "\U0001f600"))

    assert device_client.post("/punches", json=punch).status_code == 201


def test_full_batch_with_twenty_long_answers_each_is_accepted(device_client, associate):
    punches = [build_punch(associate, "in", answers=build_answers(20, "a")) for _ in range(100)]

    assert device_client.post("/punches/batch", json={"punches": punches}).status_code == 200
