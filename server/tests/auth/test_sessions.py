from datetime import timedelta

import pytest
import time_machine

from tests.factories import PASSWORD, build_email, create_client, get_past_time, send_login


def build_signup(**fields):
    return {
        "organizationName": "Riverside Logistics",
        "timeZone": "America/New_York",
        "email": build_email(),
        "password": PASSWORD,
        **fields,
    }


def test_signup_creates_a_first_site(app, client):
    token = client.post("/auth/signup", json=build_signup()).json["accessToken"]

    assert len(create_client(app, token).get("/sites").json["items"]) == 1


def test_signup_names_the_first_site_in_the_default_language(app, client):
    signup = build_signup(defaultLanguage="es")
    token = client.post("/auth/signup", json=signup).json["accessToken"]

    [site] = create_client(app, token).get("/sites").json["items"]

    assert site["name"] == "Sitio principal"


def test_signup_refuses_an_email_in_use(client, tenant):
    response = client.post("/auth/signup", json=build_signup(email=tenant.email.upper()))

    assert (response.status_code, response.json["code"]) == (409, "email_in_use")


def test_signup_refuses_an_unknown_time_zone(client):
    response = client.post("/auth/signup", json=build_signup(timeZone="Mars/Olympus"))

    assert "timeZone" in response.json["fieldErrors"]


def test_signup_can_be_disabled(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "SIGNUP_ENABLED", False)

    assert client.post("/auth/signup", json=build_signup()).json["code"] == "signup_disabled"


def test_validation_error_omits_the_password(client):
    response = client.post("/auth/signup", json=build_signup(password="hunter2"))

    assert (response.status_code, "hunter2" in response.text) == (422, False)


def test_login_returns_a_working_token(app, client, tenant):
    token = send_login(client, tenant.email).json["accessToken"]

    assert create_client(app, token).get("/settings").status_code == 200


def test_login_refuses_a_wrong_password(client, tenant):
    response = send_login(client, tenant.email, "wrong password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


@pytest.fixture
def rate_limited_email(client, tenant):
    for _ in range(10):
        send_login(client, tenant.email, "wrong password")
    return tenant.email


def test_login_is_rate_limited_after_ten_failures(client, rate_limited_email):
    assert send_login(client, rate_limited_email).status_code == 429


def test_login_rate_limit_expires(client, rate_limited_email):
    with time_machine.travel(get_past_time(minutes=-16)):
        assert send_login(client, rate_limited_email).status_code == 200


def test_access_token_expires(admin_client):
    with time_machine.travel(timedelta(minutes=16)):
        assert admin_client.get("/settings").json["code"] == "token_expired"


def test_refresh_returns_a_working_token(app, tenant):
    token = create_client(app, tenant.refresh_token).post("/auth/refresh").json["accessToken"]

    assert create_client(app, token).get("/settings").status_code == 200


def test_logout_revokes_both_tokens(app, tenant):
    refresh_client = create_client(app, tenant.refresh_token)

    refresh_client.post("/auth/logout")

    assert refresh_client.post("/auth/refresh").json["code"] == "session_revoked"
    assert tenant.client.get("/settings").json["code"] == "session_revoked"


def test_refresh_token_expires_after_30_days(app, tenant):
    with time_machine.travel(timedelta(days=30, seconds=1)):
        response = create_client(app, tenant.refresh_token).post("/auth/refresh")

    assert response.json["code"] == "token_expired"


@pytest.mark.parametrize("token", ["a", "a.b.c", "e30.e30.", "W10.W10.W10", "é.é.é", "a" * 10_000])
def test_malformed_token_is_refused(app, token):
    assert create_client(app, token).get("/settings").json["code"] == "token_invalid"
