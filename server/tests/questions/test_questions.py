from functools import partial

import pytest

from tests.factories import (
    build_question,
    create_client,
    create_question,
    get_past_time,
    insert_row,
    run_concurrently,
)
from timecard.questions.models import Question
from timecard.questions.operations import MAX_QUESTION_COUNT


def list_texts(tenant):
    return [question["text"] for question in tenant.client.get("/questions").json["items"]]


def patch_question(tenant, question_id, **changes):
    return tenant.client.patch(f"/questions/{question_id}", json=changes)


def insert_old_question(tenant, text, order):
    values = {"type": "yesno", "applies_to": ["in"], "updated_at": get_past_time(days=1)}
    return insert_row(tenant, Question, text=text, order=order, **values)


def get_recent_roster(device_client):
    query = {"updatedSince": get_past_time(minutes=5).isoformat()}
    return device_client.get("/roster", query_string=query).json


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"text": "x" * 201}, "text"),
        ({"appliesTo": []}, "appliesTo"),
        ({"appliesTo": ["in", "in"]}, "appliesTo"),
        ({"options": ["A", "B"]}, "options"),
        ({"flaggedAnswers": ["Yes"]}, "flaggedAnswers"),
        ({"type": "choice", "options": ["A"]}, "options"),
        ({"type": "choice", "options": ["A", "A "]}, "options"),
        ({"type": "choice", "options": ["A", "B"], "flaggedAnswers": ["C"]}, "flaggedAnswers"),
        ({"type": "text", "flaggedAnswers": ["no"]}, "flaggedAnswers"),
    ],
)
def test_invalid_question_is_refused(admin_client, fields, invalid_field):
    response = admin_client.post("/questions", json=build_question(**fields))

    assert list(response.json["fieldErrors"]) == [invalid_field]


def test_update_is_validated_with_the_stored_fields(tenant):
    question = create_question(tenant, type="choice", options=["A", "B"], flaggedAnswers=["B"])

    response = patch_question(tenant, question["id"], options=["A", "C"])

    assert list(response.json["fieldErrors"]) == ["flaggedAnswers"]


@pytest.mark.parametrize(
    ("old_index", "new_index", "expected"), [(0, 2, "BCAD"), (3, 1, "ADBC"), (1, 1, "ABCD")]
)
def test_new_order_moves_the_question(tenant, old_index, new_index, expected):
    questions = [create_question(tenant, text=text) for text in "ABCD"]

    patch_question(tenant, questions[old_index]["id"], order=questions[new_index]["order"])

    assert list_texts(tenant) == list(expected)


def test_question_created_with_an_order_precedes_the_one_that_had_it(tenant):
    first = create_question(tenant, text="A")

    create_question(tenant, text="B", order=first["order"])

    assert list_texts(tenant) == ["B", "A"]


def test_roster_delta_has_every_reordered_question(tenant, device_client):
    questions = [insert_old_question(tenant, text, order) for order, text in enumerate("ABC")]

    patch_question(tenant, questions[1].id, order=0)

    changed = get_recent_roster(device_client)["questions"]
    assert {question["text"]: question["order"] for question in changed} == {"B": 0, "A": 1}


def test_deletion_causes_a_full_roster(tenant, device_client):
    question = create_question(tenant)

    tenant.client.delete(f"/questions/{question['id']}")

    roster = get_recent_roster(device_client)
    assert (roster["isFull"], roster["questions"]) == (True, [])


def test_concurrent_creations_respect_the_question_limit(tenant):
    for order in range(MAX_QUESTION_COUNT - 1):
        insert_old_question(tenant, "Any injury?", order)
    clients = [create_client(tenant.app, tenant.access_token) for _ in range(3)]

    responses = run_concurrently(
        *(partial(client.post, "/questions", json=build_question()) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
