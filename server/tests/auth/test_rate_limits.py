import pytest

from tests.factories import PASSWORD, TIME_ZONE, build_email, run_concurrently, send_login
from timecard.app import create_app

SIGNUP_FIELDS = {"organizationName": "Harbor Bakery", "timeZone": TIME_ZONE, "password": PASSWORD}


def send_with_new_email(client, path, fields, forwarded_for="192.0.2.1"):
    body = {"email": build_email(), **fields}
    return client.post(path, json=body, headers={"X-Forwarded-For": forwarded_for}).status_code


def send_code_request(client, forwarded_for):
    return send_with_new_email(client, "/auth/reset-codes", {}, forwarded_for)


@pytest.mark.parametrize(
    ("path", "fields", "max_attempt_count"),
    [
        ("/auth/signup", SIGNUP_FIELDS, 20),
        ("/auth/login", {"password": PASSWORD}, 50),
        ("/auth/reset-codes", {}, 20),
        ("/auth/password-resets", {"code": "12345678", "newPassword": PASSWORD}, 20),
    ],
)
def test_route_is_limited_per_address(client, path, fields, max_attempt_count):
    statuses = [send_with_new_email(client, path, fields) for _ in range(max_attempt_count + 1)]

    assert statuses.index(429) == max_attempt_count


def test_limit_does_not_affect_another_address(client):
    for _ in range(21):
        send_code_request(client, "192.0.2.1")

    assert send_code_request(client, "192.0.2.2") == 204


def test_limit_ignores_addresses_that_the_client_adds_to_x_forwarded_for(client):
    statuses = [send_code_request(client, f"198.51.100.{index}, 192.0.2.1") for index in range(21)]

    assert statuses[-1] == 429


def test_limit_is_shared_by_server_instances(client, environment, tenant):
    other_client = create_app(environment, {"PREFERRED_URL_SCHEME": "https"}).test_client()
    for _ in range(10):
        send_login(client, tenant.email, "wrong password")

    assert send_login(other_client, tenant.email).status_code == 429


def test_concurrent_attempts_cannot_exceed_the_limit(app, tenant):
    def send_wrong_password():
        return send_login(app.test_client(), tenant.email, "wrong password").status_code

    assert sorted(run_concurrently(*[send_wrong_password] * 12)) == [401] * 10 + [429] * 2


def test_successful_sign_ins_do_not_reach_the_limit(client, tenant):
    assert {send_login(client, tenant.email).status_code for _ in range(11)} == {200}
