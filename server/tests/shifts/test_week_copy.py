from functools import partial

from tests.factories import (
    create_associate,
    create_client,
    create_job,
    create_shift,
    run_concurrently,
)
from tests.shifts.helpers import deactivate_associate, list_dates


def copy_week(client):
    """Copy the week of 2026-03-02 to the next one."""
    return client.post("/shifts/week-copies", json={"weekStart": "2026-03-09"}).json


def list_reasons(report):
    return [shift["reason"] for shift in report["skippedShifts"]]


def test_copy_covers_exactly_the_previous_seven_days(tenant, associate):
    for date in ("2026-03-01", "2026-03-02", "2026-03-08"):
        create_shift(tenant, associate, date=date)

    copy_week(tenant.client)

    assert list_dates(tenant, rangeStart="2026-03-09") == ["2026-03-09", "2026-03-15"]


def test_copy_keeps_the_times_and_the_job(tenant, associate):
    fields = {"start": "22:00", "end": "06:00", "jobId": create_job(tenant)["id"]}
    create_shift(tenant, associate, **fields)

    copy_week(tenant.client)

    [copy] = tenant.client.get("/shifts?rangeStart=2026-03-09").json["items"]
    assert {name: copy[name] for name in fields} == fields


def test_overlap_across_midnight_is_skipped_and_reported_by_name(tenant, associate):
    create_shift(tenant, associate, date="2026-03-08", start="22:00", end="10:00")
    create_shift(tenant, associate, date="2026-03-16")

    report = copy_week(tenant.client)

    times = {"date": "2026-03-15", "start": "22:00", "end": "10:00"}
    assert report["skippedShifts"] == [{"displayName": "Maya Santos", "reason": "overlap", **times}]


def test_shift_of_an_inactive_associate_is_skipped(tenant, associate):
    create_shift(tenant, associate)
    deactivate_associate(tenant, associate)

    assert list_reasons(copy_week(tenant.client)) == ["associate_inactive"]


def test_shift_of_an_inactive_job_is_skipped(tenant, associate):
    job = create_job(tenant)
    create_shift(tenant, associate, jobId=job["id"])
    tenant.client.delete(f"/jobs/{job['id']}")

    assert list_reasons(copy_week(tenant.client)) == ["job_inactive"]


def test_second_copy_finds_the_shifts_already_there(tenant, associate):
    create_shift(tenant, associate)
    copy_week(tenant.client)

    report = copy_week(tenant.client)

    assert (report["copiedCount"], report["existingCount"], report["skippedCount"]) == (0, 1, 0)


def test_concurrent_copies_create_each_shift_once(tenant, associate):
    create_shift(tenant, associate)
    clients = [create_client(tenant.app, tenant.access_token) for _ in range(3)]

    reports = run_concurrently(*(partial(copy_week, client) for client in clients))

    assert sorted(report["copiedCount"] for report in reports) == [0, 0, 1]


def test_copy_ignores_other_organizations(tenant, other_tenant):
    create_shift(other_tenant, create_associate(other_tenant))

    copy_week(tenant.client)

    assert list_dates(other_tenant) == ["2026-03-02"]
