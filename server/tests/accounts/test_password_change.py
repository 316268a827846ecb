from tests.factories import PASSWORD, create_client, record_changes, run_concurrently, send_login

NEW_PASSWORD = "another long password"


def send_change(admin_client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return admin_client.post("/account/password", json=body)


def test_new_password_replaces_the_old_one(client, tenant):
    send_change(tenant.client)

    assert send_login(client, tenant.email, NEW_PASSWORD).status_code == 200
    assert send_login(client, tenant.email, PASSWORD).status_code == 401


def test_wrong_current_password_is_refused_without_a_401(admin_client):
    response = send_change(admin_client, current_password="wrong password")

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


def test_short_new_password_is_refused(admin_client):
    assert "newPassword" in send_change(admin_client, new_password="short").json["fieldErrors"]


def test_change_keeps_the_current_session(admin_client):
    send_change(admin_client)

    assert admin_client.get("/settings").status_code == 200


def test_change_revokes_the_other_sessions(app, client, tenant):
    refresh_client = create_client(app, send_login(client, tenant.email).json["refreshToken"])

    send_change(tenant.client)

    assert refresh_client.post("/auth/refresh").json["code"] == "session_revoked"


def test_sign_in_during_a_change_leaves_no_session(app, client, tenant):
    login, _ = run_concurrently(
        lambda: send_login(client, tenant.email), lambda: send_change(tenant.client)
    )

    assert create_client(app, login.json.get("accessToken")).get("/settings").status_code == 401


def test_change_announces_the_revocation(tenant):
    with record_changes() as changes:
        send_change(tenant.client)

    assert changes == [(tenant.org_id, "admins")]


def test_change_is_rate_limited_after_ten_failures(admin_client):
    for _ in range(10):
        send_change(admin_client, current_password="wrong password")

    assert send_change(admin_client).status_code == 429
