"""Requests that repeat stored punches, alone, mixed with new ones, or concurrently."""

from functools import partial

import time_machine

from tests.factories import (
    build_punch,
    create_associate,
    get_associate,
    get_past_time,
    list_punches,
    register_device,
    run_concurrently,
    send_punch,
)


def send_batch(device_client, *punches):
    response = device_client.post("/punches/batch", json={"punches": punches})
    assert response.status_code == 200, response.json
    return [result["status"] for result in response.json["results"]]


def test_partly_resent_batch_stores_the_new_punches(device_client, associate):
    clock_in = build_punch(associate, "in", get_past_time(minutes=2))
    break_start = build_punch(associate, "breakStart", get_past_time(minutes=1))
    send_batch(device_client, clock_in)

    assert send_batch(device_client, clock_in, break_start) == [200, 201]


def test_resend_with_a_future_time_does_not_apply_twice(tenant, device_client, associate):
    """Its punchTime is clamped to the server's time, so it sorts after every stored punch."""
    clock_in = build_punch(associate, "in", get_past_time(hours=-1))
    send_batch(device_client, clock_in)
    send_punch(device_client, associate, "out")

    send_batch(device_client, clock_in)

    assert get_associate(tenant, associate)["status"] == "off"


def test_resend_with_a_future_time_does_not_decide_a_new_punch(device_client, associate):
    clock_in = build_punch(associate, "in", get_past_time(hours=-1))
    send_batch(device_client, clock_in)
    send_punch(device_client, associate, "out")
    second_clock_in = build_punch(associate, "in", get_past_time(hours=-2))

    assert send_batch(device_client, clock_in, second_clock_in) == [200, 201]


def test_batch_of_clamped_times_keeps_its_order(tenant, device_client, associate):
    types = ["in", "breakStart", "breakEnd", "out"]
    punches = [build_punch(associate, type, get_past_time(hours=-1)) for type in types]

    send_batch(device_client, *punches)

    assert [punch["type"] for punch in list_punches(tenant, associate)] == types


def test_resend_leaves_the_roster_entry_unchanged(device_client, associate):
    identify = partial(
        device_client.post, "/identifications", json={"badgeId": associate["badgeId"]}
    )
    clock_in = build_punch(associate, "in")
    send_batch(device_client, clock_in)
    entry = identify().json

    with time_machine.travel(get_past_time(minutes=-1)):
        send_batch(device_client, clock_in)

    assert identify().json == entry


def test_id_reused_concurrently_changes_one_associate(tenant, device_client):
    associates = [create_associate(tenant) for _ in range(6)]
    punch_id = build_punch(associates[0], "in")["id"]
    punches = [build_punch(associate, "in", id=punch_id) for associate in associates]

    results = run_concurrently(*(partial(send_batch, device_client, punch) for punch in punches))

    statuses = [get_associate(tenant, associate)["status"] for associate in associates]
    outcomes = sorted(zip(results, statuses, strict=True))
    assert outcomes == [([201], "working"), *[([409], "off")] * 5]


def test_batches_in_opposite_associate_order_do_not_deadlock(tenant, device_client):
    associates = [create_associate(tenant) for _ in range(20)]
    punches = [build_punch(associate, "in") for associate in associates]

    results = run_concurrently(
        partial(send_batch, device_client, *punches),
        partial(send_batch, register_device(tenant), *reversed(punches)),
    )

    assert sorted(results) == [[200] * 20, [201] * 20]
