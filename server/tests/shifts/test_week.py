import pytest

from tests.factories import create_associate, create_job, create_shift
from tests.query_counts import count_queries
from tests.shifts.helpers import deactivate_associate


def list_week(tenant, **query):
    """Return the dates of each associate's shifts, by name."""
    response = tenant.client.get("/shifts/week", query_string={"weekStart": "2026-03-02", **query})
    return {
        item["displayName"]: [shift["date"] for shift in item["shifts"]]
        for item in response.json["items"]
    }


def test_week_holds_seven_days_of_shifts_in_order(tenant, associate):
    for date in ("2026-03-09", "2026-03-08", "2026-03-02", "2026-03-01"):
        create_shift(tenant, associate, date=date)

    assert list_week(tenant) == {"Maya Santos": ["2026-03-02", "2026-03-08"]}


def test_inactive_associate_is_listed_only_with_a_shift_that_week(tenant):
    for name, date in (("Al", "2026-03-02"), ("Bo", "2026-03-01")):
        associate = create_associate(tenant, displayName=name)
        create_shift(tenant, associate, date=date)
        deactivate_associate(tenant, associate)

    assert list_week(tenant) == {"Al": ["2026-03-02"]}


def test_search_finds_an_associate_without_shifts(tenant, associate):
    create_associate(tenant, displayName="Jon Weber")

    assert list_week(tenant, search="weber") == {"Jon Weber": []}


@pytest.mark.parametrize("path", ["/shifts", "/shifts/week?weekStart=2026-03-02"])
def test_query_count_does_not_depend_on_the_rows(tenant, path):
    expected_count = count_queries(tenant, path)
    for _ in range(3):
        create_shift(tenant, create_associate(tenant), jobId=create_job(tenant)["id"])

    assert count_queries(tenant, path) == expected_count
