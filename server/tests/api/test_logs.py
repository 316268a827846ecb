"""Logs hold no password, token or badge ID."""

import logging

import pytest

from tests.api.route_table import ROUTES_BY_NAME
from tests.api.sample_organization import BADGE_ID
from tests.api.sample_requests import send_request
from tests.factories import PASSWORD


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)


def list_logged_secrets(caplog, organization):
    clients = organization.clients_by_token_kind
    secrets = [PASSWORD, BADGE_ID, *(clients[kind].token for kind in clients if kind)]
    assert "timecard.access" in caplog.text
    return [secret for secret in secrets if secret in caplog.text]


def test_no_route_logs_a_secret(caplog, organization):
    # Deletions and revocations run last, so that the other requests succeed.
    final_names = ("delete_", "post_device_retirement", "post_logout")
    for name in sorted(ROUTES_BY_NAME, key=lambda name: name.startswith(final_names)):
        send_request(organization, ROUTES_BY_NAME[name])

    assert list_logged_secrets(caplog, organization) == []


@pytest.mark.parametrize(
    ("route_name", "keys"),
    [("get_associates", ("query", "search")), ("post_associate", ("body", "badgeId"))],
)
def test_searched_or_duplicate_badge_id_is_not_logged(caplog, organization, route_name, keys):
    send_request(organization, ROUTES_BY_NAME[route_name], {keys: BADGE_ID})

    assert list_logged_secrets(caplog, organization) == []
