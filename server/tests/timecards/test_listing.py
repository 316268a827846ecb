from functools import partial

import pytest

from tests.factories import create_associate, run_concurrently
from tests.timecards.builders import (
    HOUR,
    WEEK,
    approve_timecard,
    build_range,
    get_summary,
    get_timecard,
    list_timecards,
    send_daily_shifts,
    send_punches,
)
from timecard.timecards import queries


@pytest.fixture
def associates(tenant, device_client):
    """Ann is approved, Ben is not, Cy has an exception, and Di has no punches."""
    ann, ben, cy, di = (
        create_associate(tenant, displayName=name) for name in ("Ann", "Ben", "Cy", "Di")
    )
    send_daily_shifts(device_client, ann, "2026-06-08", [9] * 5)
    send_daily_shifts(device_client, ben, "2026-06-08", [8])
    send_punches(device_client, cy, ("in", "2026-06-08 08:00"))
    approve_timecard(tenant, get_timecard(tenant, ann))
    return ann, ben, cy, di


def get_names(page):
    return [item["associate"]["displayName"] for item in page["items"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Ann", "Ben", "Cy", "Di"]),
        ({"hasExceptions": True}, ["Cy"]),
        ({"needsApproval": True}, ["Ben", "Cy"]),
        ({"search": "ben"}, ["Ben"]),
    ],
)
def test_list_applies_the_filter(tenant, associates, query, expected_names):
    page = list_timecards(tenant, **query)

    assert get_names(page) == expected_names


def test_filtered_pages_continue_across_batches(tenant, associates, monkeypatch):
    monkeypatch.setattr(queries, "ASSOCIATE_DAYS_PER_BATCH", queries.MIN_BATCH_DAY_COUNT)

    first = list_timecards(tenant, needsApproval=True, limit=1)
    second = list_timecards(tenant, needsApproval=True, limit=1, cursor=first["nextCursor"])

    assert (get_names(first), get_names(second), second["nextCursor"]) == (["Ben"], ["Cy"], None)


def test_inactive_associate_is_listed_only_with_hours(tenant, associates):
    for associate in (associates[1], associates[3]):
        tenant.client.patch(f"/associates/{associate['id']}", json={"active": False})

    assert get_names(list_timecards(tenant)) == ["Ann", "Ben", "Cy"]


def test_list_and_detail_agree(tenant, associates):
    for item, associate in zip(list_timecards(tenant)["items"], associates, strict=True):
        assert item.items() <= get_timecard(tenant, associate).items()


def test_summary_adds_up_the_timecards(tenant, associates):
    expected = {
        "regularSeconds": 48 * HOUR,
        "overtimeSeconds": 5 * HOUR,
        "approvedCount": 1,
        "unapprovedCount": 2,
        "withExceptionsCount": 1,
        "approvableCount": 1,
        "approvableSeconds": 8 * HOUR,
    }

    assert expected.items() <= get_summary(tenant).items()


@pytest.mark.parametrize("range_end", ["2026-06-06", "2027-06-08"])
def test_reversed_or_overlong_range_is_refused(admin_client, range_end):
    response = admin_client.get("/timecards", query_string=build_range("2026-06-07", range_end))

    assert response.status_code == 422


def test_timecard_of_another_organization_is_not_found(other_tenant, associate):
    response = other_tenant.client.get(f"/timecards/{associate['id']}", query_string=WEEK)

    assert response.status_code == 404


def test_concurrent_summaries_do_not_exhaust_the_pool(app, tenant, associates):
    request_count = 2 * app.config["DATABASE_POOL_SIZE"]

    summaries = run_concurrently(*[partial(get_summary, tenant)] * request_count)

    assert {summary["approvedCount"] for summary in summaries} == {1}
