from datetime import timedelta
from hashlib import sha256

import pytest
import time_machine

from tests.factories import create_associate


def request_token(device_client, associate):
    return device_client.get(f"/qr/{associate['id']}")


def request_regeneration(device_client, associate):
    return device_client.post("/qr/regenerate", json={"associateId": associate["id"]})


def hash_token(response):
    return sha256(response.json["qrToken"].encode()).hexdigest()


def identify_by_hash(device_client, token_hash):
    return device_client.post("/identifications", json={"qrTokenHash": token_hash})


each_device_route = pytest.mark.parametrize("send_request", [request_token, request_regeneration])


@each_device_route
def test_returned_token_identifies_the_associate(device_client, associate, send_request):
    token_hash = hash_token(send_request(device_client, associate))

    assert identify_by_hash(device_client, token_hash).json["id"] == associate["id"]


def test_regeneration_invalidates_the_old_token(device_client, associate):
    old_hash = hash_token(request_token(device_client, associate))

    request_regeneration(device_client, associate)

    assert identify_by_hash(device_client, old_hash).status_code == 404


def test_revocation_invalidates_the_old_token(admin_client, device_client, associate):
    old_hash = hash_token(request_token(device_client, associate))

    admin_client.post(f"/associates/{associate['id']}/qr/revoke")

    assert identify_by_hash(device_client, old_hash).status_code == 404


def test_roster_delta_carries_the_new_hash(device_client, associate):
    with time_machine.travel(timedelta(minutes=2)):
        query = {"updatedSince": device_client.get("/roster").json["serverTime"]}
        new_hash = hash_token(request_regeneration(device_client, associate))

        roster = device_client.get("/roster", query_string=query).json

    assert roster["isFull"] is False
    assert [entry["qrTokenHash"] for entry in roster["associates"]] == [new_hash]


@each_device_route
def test_inactive_associate_has_no_token(tenant, device_client, send_request):
    associate = create_associate(tenant, active=False)

    assert send_request(device_client, associate).status_code == 404


@each_device_route
def test_other_organization_has_no_token(other_tenant, device_client, send_request):
    assert send_request(device_client, create_associate(other_tenant)).status_code == 404


@each_device_route
def test_disabled_qr_is_refused(admin_client, device_client, associate, send_request):
    admin_client.patch("/settings", json={"allowQr": False})

    response = send_request(device_client, associate)

    assert (response.status_code, response.json["code"]) == (409, "qr_disabled")


def test_revocation_ignores_other_organizations(other_tenant, associate):
    assert other_tenant.client.post(f"/associates/{associate['id']}/qr/revoke").status_code == 404
