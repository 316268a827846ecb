import pytest

from tests.factories import (
    create_associate,
    create_client,
    get_past_time,
    run_concurrently,
    send_punch,
)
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
    update_settings,
)


@pytest.fixture
def timecard(tenant, device_client, associate):
    send_daily_shifts(device_client, associate, "2026-06-08", [9])
    return get_timecard(tenant, associate)


def get_status(tenant, associate):
    return get_timecard(tenant, associate)["approvalStatus"]


def approve_all(tenant, summary):
    return tenant.client.post("/timecards/approve", json=summary)


def test_approval_records_who_when_and_the_totals(tenant, associate, timecard):
    start_time = get_past_time(seconds=1).isoformat()

    approve_timecard(tenant, timecard)

    approval = get_timecard(tenant, associate)["approval"]
    assert (approval["approvedByEmail"], approval["regularSeconds"]) == (tenant.email, 9 * HOUR)
    assert approval["approvedAt"] > start_time


def test_totals_that_the_administrator_did_not_see_are_not_approved(
    tenant, device_client, associate, timecard
):
    send_daily_shifts(device_client, associate, "2026-06-09", [8])

    response = approve_timecard(tenant, timecard)

    assert (response.status_code, response.json["code"]) == (409, "timecard_changed")
    assert get_status(tenant, associate) == "unapproved"


def test_later_punch_marks_the_timecard_as_changed(tenant, device_client, associate, timecard):
    approve_timecard(tenant, timecard)

    send_daily_shifts(device_client, associate, "2026-06-09", [8])

    assert get_status(tenant, associate) == "changed"


def test_setting_that_moves_hours_to_overtime_marks_it_as_changed(tenant, associate, timecard):
    approve_timecard(tenant, timecard)

    update_settings(tenant, overtimeRule="california")

    assert get_status(tenant, associate) == "changed"


def test_punch_of_another_period_keeps_the_approval(tenant, device_client, associate, timecard):
    approve_timecard(tenant, timecard)

    send_daily_shifts(device_client, associate, "2026-06-15", [8])

    assert get_status(tenant, associate) == "approved"


def test_changed_timecard_can_be_approved_again(tenant, device_client, associate, timecard):
    approve_timecard(tenant, timecard)
    send_daily_shifts(device_client, associate, "2026-06-09", [8])

    approve_timecard(tenant, get_timecard(tenant, associate))

    assert get_status(tenant, associate) == "approved"


def test_reopened_timecard_is_unapproved(tenant, associate, timecard):
    approve_timecard(tenant, timecard)

    tenant.client.post(f"/timecards/{associate['id']}/reopen", json=WEEK)

    assert get_status(tenant, associate) == "unapproved"


def test_concurrent_approvals_both_succeed(tenant, associate, timecard):
    def send_approval():
        client = create_client(tenant.app, tenant.access_token)
        return client.post(f"/timecards/{associate['id']}/approve", json=timecard).status_code

    assert run_concurrently(send_approval, send_approval) == [204, 204]


@pytest.mark.parametrize("action", ["approve", "reopen"])
def test_another_organization_cannot_change_an_approval(other_tenant, associate, timecard, action):
    response = other_tenant.client.post(f"/timecards/{associate['id']}/{action}", json=timecard)

    assert response.status_code == 404


def test_bulk_approval_skips_exceptions_and_empty_timecards(tenant, device_client, timecard):
    create_associate(tenant, displayName="Yan")
    send_punches(
        device_client, create_associate(tenant, displayName="Zoe"), ("in", "2026-06-08 08:00")
    )

    response = approve_all(tenant, get_summary(tenant))

    statuses = [item["approvalStatus"] for item in list_timecards(tenant)["items"]]
    assert (response.json, statuses) == ({"approvedCount": 1}, ["approved", "empty", "unapproved"])


def test_bulk_approval_skips_a_shift_in_progress(tenant, device_client, associate):
    send_punch(device_client, associate, "in")
    dates = (str(get_past_time(days=days).date()) for days in (2, 0))

    response = approve_all(tenant, get_summary(tenant, build_range(*dates)))

    assert response.json == {"approvedCount": 0}


def test_bulk_approval_is_refused_after_a_change(tenant, device_client, associate, timecard):
    summary = get_summary(tenant)
    send_daily_shifts(device_client, associate, "2026-06-09", [8])

    response = approve_all(tenant, summary)

    assert (response.status_code, response.json["code"]) == (409, "timecard_changed")
    assert get_status(tenant, associate) == "unapproved"
