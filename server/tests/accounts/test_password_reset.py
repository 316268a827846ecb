import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.factories import (
    PASSWORD,
    build_email,
    create_admin_client,
    create_client,
    record_changes,
    run_concurrently,
    send_login,
)
from timecard.accounts.models import PasswordResetCode
from timecard.database import db

NEW_PASSWORD = "another long password"


def send_code_request(client, email, **fields):
    return client.post("/auth/reset-codes", json={"email": email, **fields})


def send_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-resets", json=body)


def build_wrong_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)


@pytest.fixture
def receive_code(client, smtp_server, run_queued_tasks):
    """A function that requests a code and reads it from the email."""

    def request_and_read_code(email, **fields):
        send_code_request(client, email, **fields)
        run_queued_tasks()
        return re.search(r"\d{8}", smtp_server.messages[-1].get_body("plain").get_content())[0]

    return request_and_read_code


@pytest.fixture
def code(receive_code, tenant):
    return receive_code(tenant.email)


def test_reset_replaces_the_password(client, tenant, code):
    send_reset(client, tenant.email, code)

    assert send_login(client, tenant.email, NEW_PASSWORD).status_code == 200
    assert send_login(client, tenant.email, PASSWORD).status_code == 401


def test_reset_starts_a_session(app, client, tenant, code):
    token = send_reset(client, tenant.email, code).json["accessToken"]

    assert create_client(app, token).get("/account").json["email"] == tenant.email


def test_reset_revokes_earlier_sessions(client, tenant, code):
    send_reset(client, tenant.email, code)

    assert tenant.client.get("/settings").json["code"] == "session_revoked"


def test_reset_announces_the_revocation(client, tenant, code):
    with record_changes() as changes:
        send_reset(client, tenant.email, code)

    assert changes == [(tenant.org_id, "admins")]


def test_reset_lifts_the_sign_in_rate_limit(client, tenant, code):
    for _ in range(10):
        send_login(client, tenant.email, "wrong password")

    send_reset(client, tenant.email, code)

    assert send_login(client, tenant.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("language", "subject"), [("en", "Reset your password"), ("es", "Restablece tu contraseña")]
)
def test_email_uses_the_requested_language(tenant, receive_code, smtp_server, language, subject):
    receive_code(tenant.email, language=language)

    assert [(mail["To"], mail["Subject"]) for mail in smtp_server.messages] == [
        (tenant.email, subject)
    ]


def test_html_part_shows_the_code(code, smtp_server):
    assert code in smtp_server.messages[0].get_body("html").get_content()


def test_code_is_stored_hashed(app, code):
    with app.app_context():
        code_hashes = db.session.scalars(select(PasswordResetCode.code_hash)).all()

    assert code_hashes
    assert not any(code in code_hash for code_hash in code_hashes)


def test_wrong_code_is_refused(client, tenant, code):
    response = send_reset(client, tenant.email, build_wrong_code(code))

    assert (response.status_code, response.json["code"]) == (403, "reset_code_invalid")


def test_code_works_once_under_concurrent_use(app, tenant, code):
    def reset_password():
        return send_reset(app.test_client(), tenant.email, code).status_code

    assert sorted(run_concurrently(reset_password, reset_password)) == [200, 403]


def test_code_expires_after_fifteen_minutes(client, tenant, code):
    with time_machine.travel(timedelta(minutes=15)):
        assert send_reset(client, tenant.email, code).json["code"] == "reset_code_invalid"


def test_new_code_replaces_the_previous_one(client, tenant, code, receive_code):
    receive_code(tenant.email)

    assert send_reset(client, tenant.email, code).json["code"] == "reset_code_invalid"


def test_password_change_cancels_the_code(client, tenant, code):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    tenant.client.post("/account/password", json=body)

    assert send_reset(client, tenant.email, code).json["code"] == "reset_code_invalid"


def test_code_does_not_reset_another_account(client, other_tenant, code, receive_code):
    receive_code(other_tenant.email)

    assert send_reset(client, other_tenant.email, code).json["code"] == "reset_code_invalid"


def test_removed_administrator_cannot_use_a_code(client, tenant, receive_code):
    admin = create_admin_client(tenant, "admin").get("/account").json
    code = receive_code(admin["email"])
    tenant.client.delete(f"/admins/{admin['id']}")

    assert send_reset(client, admin["email"], code).json["code"] == "reset_code_invalid"


def test_right_code_is_refused_after_five_wrong_ones(client, tenant, code):
    for _ in range(5):
        send_reset(client, tenant.email, build_wrong_code(code))

    assert send_reset(client, tenant.email, code).status_code == 429


def test_unknown_email_receives_nothing(client, smtp_server, run_queued_tasks):
    send_code_request(client, build_email())

    run_queued_tasks()

    assert smtp_server.messages == []


def test_code_requests_do_not_reveal_an_account(client, tenant):
    known, unknown = (
        [send_code_request(client, email).status_code for _ in range(6)]
        for email in (tenant.email, build_email())
    )

    assert known == unknown == [204, 204, 204, 204, 204, 429]


def test_wrong_codes_do_not_reveal_an_account(client, tenant, code):
    known, unknown = (
        [send_reset(client, email, build_wrong_code(code)).json for _ in range(6)]
        for email in (tenant.email, build_email())
    )

    assert known == unknown


def test_code_request_fails_clearly_while_the_broker_is_down(client, tenant, broker_outage):
    response = send_code_request(client, tenant.email)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
