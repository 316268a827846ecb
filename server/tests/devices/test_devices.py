from datetime import timedelta

import pytest
import time_machine

from tests.factories import (
    build_registration,
    create_registration_code,
    post_created,
    run_concurrently,
)


def send_registration(client, code):
    return client.post("/devices/register", json=build_registration(code))


def list_devices(tenant, **query):
    return tenant.client.get("/devices", query_string=query).json["items"]


def test_unused_code_lists_as_a_pending_device(tenant):
    code = create_registration_code(tenant)["code"]

    [device] = list_devices(tenant)
    assert (device["status"], device["unusedCode"]["code"]) == ("pending", code)


def test_registration_activates_the_device(client, tenant):
    send_registration(client, create_registration_code(tenant)["code"].lower())

    [device] = list_devices(tenant)
    assert (device["status"], device["label"]) == ("active", "Front entrance")


def test_code_registers_one_device_under_a_race(client, tenant):
    code = create_registration_code(tenant)["code"]

    responses = run_concurrently(*[lambda: send_registration(client, code)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400, 400]


def test_code_expires_after_24_hours(client, tenant):
    code = create_registration_code(tenant)["code"]

    with time_machine.travel(timedelta(hours=24, seconds=1)):
        assert send_registration(client, code).json["code"] == "code_invalid"


def test_retiring_a_pending_device_cancels_its_code(client, tenant):
    registration_code = create_registration_code(tenant)

    tenant.client.post(f"/devices/{registration_code['deviceId']}/retire")

    assert send_registration(client, registration_code["code"]).json["code"] == "code_invalid"


def test_registration_is_rate_limited_after_20_failures(client):
    statuses = [send_registration(client, "AAAAAAAA").status_code for _ in range(21)]

    assert statuses == [400] * 20 + [429]


def test_retired_device_loses_access(admin_client, device_client):
    admin_client.post(f"/devices/{device_client.device_id}/retire")

    response = device_client.get("/roster")

    assert (response.status_code, response.json["code"]) == (401, "device_retired")


def test_device_token_does_not_expire(device_client):
    with time_machine.travel(timedelta(days=3650)):
        assert device_client.get("/roster").status_code == 200


def test_device_reports_its_unsent_count(tenant, device_client):
    device_client.get("/roster", headers={"X-Unsent-Count": "3"})

    assert list_devices(tenant)[0]["unsentCount"] == 3


@pytest.mark.parametrize(("minutes", "expected"), [(10, True), (12, False)])
def test_device_is_offline_after_two_missed_calls(admin_client, device_client, minutes, expected):
    with time_machine.travel(timedelta(minutes=minutes)):
        device = admin_client.get(f"/devices/{device_client.device_id}").json

    assert device["isOnline"] is expected


@pytest.mark.parametrize(("retired", "expected"), [(True, ["retired"]), (False, ["pending"])])
def test_list_filters_by_retirement(tenant, device_client, retired, expected):
    create_registration_code(tenant)
    tenant.client.post(f"/devices/{device_client.device_id}/retire")

    assert [device["status"] for device in list_devices(tenant, retired=retired)] == expected


def test_moved_device_receives_its_new_site_name(admin_client, device_client):
    site = post_created(admin_client, "/sites", {"name": "North dock"})

    admin_client.patch(f"/devices/{device_client.device_id}", json={"siteId": site["id"]})

    assert device_client.get("/roster").json["siteName"] == "North dock"


def test_cancelled_code_does_not_block_site_deletion(admin_client):
    site = post_created(admin_client, "/sites", {"name": "North dock"})
    code = post_created(admin_client, "/registration-codes", {"siteId": site["id"]})
    admin_client.post(f"/devices/{code['deviceId']}/retire")

    assert admin_client.delete(f"/sites/{site['id']}").status_code == 204
