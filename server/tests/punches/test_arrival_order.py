from datetime import UTC, datetime, timedelta
from itertools import permutations
from typing import get_args

import pytest
from hypothesis import HealthCheck, given, seed, settings, strategies

from tests.factories import (
    build_punch,
    create_associate,
    get_associate,
    insert_row,
    list_punches,
    send_punch,
)
from timecard.jobs.models import Job
from timecard.punches.types import PunchType

MONDAY = datetime(2026, 6, 1, tzinfo=UTC)

timed_punches = strategies.lists(
    strategies.tuples(strategies.integers(0, 200), strategies.sampled_from(get_args(PunchType))),
    min_size=2,
    max_size=12,
    unique_by=lambda punch: punch[0],
)


@pytest.mark.parametrize("queues", list(permutations([[(16, "out")], [(32, "in"), (40, "out")]])))
def test_two_offline_devices_reconnect_in_either_order(tenant, device_client, associate, queues):
    send_punch(device_client, associate, "in", MONDAY + timedelta(hours=8))

    for queue in queues:
        for hour, punch_type in queue:
            send_punch(device_client, associate, punch_type, MONDAY + timedelta(hours=hour))

    assert [punch["syncState"] for punch in list_punches(tenant, associate)] == ["sent"] * 4
    assert get_associate(tenant, associate)["status"] == "off"


def test_late_clock_in_makes_the_self_reported_one_a_duplicate(tenant, device_client, associate):
    reported_time = (MONDAY + timedelta(hours=8, minutes=5)).isoformat()
    send_punch(device_client, associate, "in", reportedTime=reported_time)
    send_punch(device_client, associate, "out", MONDAY + timedelta(hours=16))

    send_punch(device_client, associate, "in", MONDAY + timedelta(hours=8))

    reasons = [punch["rejectReason"] for punch in list_punches(tenant, associate)]
    assert reasons == [None, "duplicate_punch", None]


@pytest.fixture
def job(tenant):
    return insert_row(tenant, Job, code="PACK", name="Packing")


def deliver_punches(tenant, device_client, job, punches, batch_size):
    """Send punches for a new associate, and return their stored results and the final state."""
    associate = create_associate(tenant)
    bodies = [
        build_punch(
            associate,
            punch_type,
            MONDAY + timedelta(minutes=15 * index),
            jobId=str(job.id) if punch_type == "transfer" else None,
            minBreakMinutes=120,
        )
        for index, punch_type in punches
    ]
    for start in range(0, len(bodies), batch_size):
        device_client.post("/punches/batch", json={"punches": bodies[start : start + batch_size]})
    state = get_associate(tenant, associate)
    return (
        [(item["rejectReason"], item["flagReasons"]) for item in list_punches(tenant, associate)],
        (state["status"], state["currentJobId"], state["shiftStartedAt"]),
    )


@seed(1)
@settings(
    max_examples=60, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(punches=timed_punches, batch_size=strategies.integers(1, 4))
def test_results_do_not_depend_on_arrival_order(tenant, device_client, job, punches, batch_size):
    expected = deliver_punches(tenant, device_client, job, sorted(punches), len(punches))

    assert deliver_punches(tenant, device_client, job, punches, batch_size) == expected
