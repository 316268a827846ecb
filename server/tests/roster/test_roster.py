import gzip
import json
from datetime import timedelta

import pytest
import time_machine

from tests.factories import create_associate
from timecard.roster.schemas import RosterResponse


@pytest.fixture
def updated_since(associate, device_client):
    """The serverTime of a refresh made after the overlap of the fixtures' writes has passed."""
    with time_machine.travel(timedelta(minutes=2)):
        yield device_client.get("/roster").json["serverTime"]


def refresh_roster(device_client, updated_since):
    return device_client.get("/roster", query_string={"updatedSince": updated_since}).json


def send_identification(device_client, **credential):
    return device_client.post("/identifications", json=credential)


def test_roster_omits_the_email_address(tenant, device_client):
    create_associate(tenant, email="maya@example.com")

    response = device_client.get("/roster")

    assert response.json["associates"][0]["hasEmail"] is True
    assert "maya@example.com" not in response.text


def test_refresh_without_changes_is_empty(device_client, updated_since):
    assert refresh_roster(device_client, updated_since)["associates"] == []


def test_refresh_includes_a_deactivation(admin_client, device_client, associate, updated_since):
    admin_client.patch(f"/associates/{associate['id']}", json={"active": False})

    [entry] = refresh_roster(device_client, updated_since)["associates"]
    assert entry["active"] is False


def test_deletion_causes_a_full_refresh(admin_client, device_client, associate, updated_since):
    admin_client.delete(f"/associates/{associate['id']}")

    assert refresh_roster(device_client, updated_since)["isFull"] is True


@pytest.mark.parametrize("badge_id", ["004217", "4217"])
def test_identification_distinguishes_leading_zeros(tenant, device_client, badge_id):
    create_associate(tenant, badgeId="004217")
    create_associate(tenant, badgeId="4217")

    assert send_identification(device_client, badgeId=badge_id).json["badgeId"] == badge_id


def test_identification_ignores_inactive_associates(tenant, device_client):
    create_associate(tenant, badgeId="1001", active=False)

    assert send_identification(device_client, badgeId="1001").status_code == 404


def test_identification_ignores_other_organizations(other_tenant, device_client):
    create_associate(other_tenant, badgeId="1001")

    assert send_identification(device_client, badgeId="1001").status_code == 404


def test_roster_is_compressed_for_a_client_that_accepts_gzip(device_client, associate):
    response = device_client.get("/roster", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert json.loads(gzip.decompress(response.data))["associates"][0]["id"] == associate["id"]


def test_entry_keeps_a_name_with_json_syntax(tenant, device_client):
    display_name = 'Zoë "Z" O\\Neil },{'
    create_associate(tenant, displayName=display_name)

    [entry] = device_client.get("/roster").json["associates"]

    assert entry["displayName"] == display_name


def test_roster_matches_its_declared_model(device_client, associate):
    response = device_client.get("/roster")

    roster = RosterResponse.model_validate_json(response.data, strict=True, extra="forbid")
    assert len(roster.associates) == 1
