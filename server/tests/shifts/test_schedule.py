from datetime import datetime

import pytest

from tests.factories import create_associate, create_shift


@pytest.fixture(autouse=True)
def freeze_time(monkeypatch):
    """The local date is March 2, and the UTC date is March 3."""
    now = datetime.fromisoformat("2026-03-02T21:00-05:00")
    monkeypatch.setattr("timecard.shifts.queries.get_current_time", lambda: now)


def list_dates(device_client, associate):
    items = device_client.get(f"/schedule/{associate['id']}?days=14").json["items"]
    return [shift["date"] for shift in items]


def test_schedule_covers_fourteen_local_days_in_order(tenant, device_client, associate):
    for date in ("2026-03-16", "2026-03-15", "2026-03-02", "2026-03-01"):
        create_shift(tenant, associate, date=date)

    assert list_dates(device_client, associate) == ["2026-03-02", "2026-03-15"]


@pytest.mark.parametrize(("end", "expected"), [("06:00", ["2026-03-01"]), ("00:00", [])])
def test_yesterdays_shift_is_listed_if_it_reaches_into_today(
    tenant, device_client, associate, end, expected
):
    create_shift(tenant, associate, date="2026-03-01", start="22:00", end=end)

    assert list_dates(device_client, associate) == expected


def test_schedule_of_another_organization_is_not_found(device_client, other_tenant):
    associate = create_associate(other_tenant)

    assert device_client.get(f"/schedule/{associate['id']}").status_code == 404
