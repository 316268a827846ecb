import pytest
import requests
import time_machine
from websocket import WebSocketBadStatusException

from benchmarks.harness.processes import HOST, PROXY_HEADERS
from tests.factories import create_admin_client, get_past_time
from timecard.auth.tokens import TOKEN_LIFETIMES


def test_admin_token_is_accepted(open_socket, tenant):
    assert open_socket(tenant.access_token).refusal_code is None


def test_device_token_is_accepted(open_socket, device_client):
    assert open_socket(device_client.token).refusal_code is None


@pytest.mark.parametrize(
    ("token", "expected_code"),
    [(None, "token_missing"), (7, "token_missing"), ("not.a.token", "token_invalid")],
)
def test_malformed_token_is_refused(open_socket, token, expected_code):
    assert open_socket(token).refusal_code == expected_code


def test_transport_without_a_valid_token_is_closed(open_socket):
    assert open_socket("not.a.token").receive_event() == "transport close"


def test_refresh_token_is_refused(open_socket, tenant):
    assert open_socket(tenant.refresh_token).refusal_code == "token_invalid"


def test_expired_token_is_refused(open_socket, tenant):
    with time_machine.travel(get_past_time(minutes=1) - TOKEN_LIFETIMES["admin"]):
        token = create_admin_client(tenant, "admin").token

    assert open_socket(token).refusal_code == "token_expired"


def test_retired_device_is_refused(open_socket, admin_client, device_client):
    admin_client.post(f"/devices/{device_client.device_id}/retire")

    assert open_socket(device_client.token).refusal_code == "device_retired"


def test_plain_http_is_refused(open_socket, tenant):
    assert open_socket(tenant.access_token, headers={}).refusal_code == "https_required"


def test_foreign_origin_is_refused(open_socket, tenant):
    with pytest.raises(WebSocketBadStatusException, match="status 400"):
        open_socket(tenant.access_token, origin="https://example.com")


def test_long_polling_is_refused(server_ports):
    url = f"http://{HOST}:{server_ports[0]}/socket.io/?EIO=4&transport=polling"

    assert requests.get(url, headers=PROXY_HEADERS).json() == "Invalid transport"
