import pytest

from tests.factories import (
    PASSWORD,
    build_email,
    create_admin_client,
    record_changes,
    run_concurrently,
    send_login,
)


def get_admin_path(admin_client):
    return f"/admins/{admin_client.get('/account').json['id']}"


def list_roles(admin_client):
    return sorted(admin["role"] for admin in admin_client.get("/admins").json["items"])


@pytest.fixture
def second_admin(tenant):
    return create_admin_client(tenant, "admin")


@pytest.fixture
def second_owner(tenant):
    return create_admin_client(tenant, "owner")


def test_account_is_the_signed_in_administrator(tenant):
    account = tenant.client.get("/account").json

    assert (account["email"], account["role"]) == (tenant.email, "owner")


def test_added_administrator_can_sign_in(client, tenant):
    email = build_email()
    tenant.client.post("/admins", json={"email": email, "password": PASSWORD})

    admin = send_login(client, email).json["admin"]

    assert (admin["orgId"], admin["role"]) == (str(tenant.org_id), "admin")


def test_adding_an_email_in_use_is_refused(admin_client, other_tenant):
    body = {"email": other_tenant.email, "password": PASSWORD}

    assert admin_client.post("/admins", json=body).json["code"] == "email_in_use"


def test_any_administrator_can_list_administrators(second_admin):
    assert list_roles(second_admin) == ["admin", "owner"]


def test_only_an_owner_adds_an_administrator(second_admin):
    response = second_admin.post("/admins", json={"email": build_email(), "password": PASSWORD})

    assert (response.status_code, response.json["code"]) == (403, "owner_required")


def test_only_an_owner_changes_a_role(second_admin):
    response = second_admin.patch(get_admin_path(second_admin), json={"role": "owner"})

    assert response.json["code"] == "owner_required"


def test_only_an_owner_removes_an_administrator(second_admin, second_owner):
    assert second_admin.delete(get_admin_path(second_owner)).json["code"] == "owner_required"


def test_role_change_applies_to_a_current_session(admin_client, second_admin):
    admin_client.patch(get_admin_path(second_admin), json={"role": "owner"})

    assert second_admin.get("/account").json["role"] == "owner"


def test_removed_administrator_is_not_listed(admin_client, second_admin):
    admin_client.delete(get_admin_path(second_admin))

    assert list_roles(admin_client) == ["owner"]


def test_removal_revokes_sessions(admin_client, second_admin):
    admin_client.delete(get_admin_path(second_admin))

    assert second_admin.get("/settings").json["code"] == "session_revoked"
    assert second_admin.refresh_client.post("/auth/refresh").json["code"] == "session_revoked"


def test_removal_announces_a_change(tenant, second_admin):
    with record_changes() as changes:
        tenant.client.delete(get_admin_path(second_admin))

    assert changes == [(tenant.org_id, "admins")]


def test_removed_administrator_cannot_sign_in(client, admin_client, second_admin):
    admin_client.delete(get_admin_path(second_admin))

    assert send_login(client, second_admin.email).json["code"] == "invalid_credentials"


def test_removed_administrator_cannot_be_promoted(admin_client, second_admin):
    path = get_admin_path(second_admin)
    admin_client.delete(path)

    assert admin_client.patch(path, json={"role": "owner"}).status_code == 404


def test_removed_email_can_be_added_again(admin_client, second_admin):
    admin_client.delete(get_admin_path(second_admin))

    response = admin_client.post(
        "/admins", json={"email": second_admin.email, "password": PASSWORD}
    )

    assert response.status_code == 201


@pytest.mark.usefixtures("second_admin")
def test_last_owner_cannot_be_removed(admin_client):
    assert admin_client.delete(get_admin_path(admin_client)).json["code"] == "last_owner"


def test_last_owner_cannot_be_demoted(admin_client):
    response = admin_client.patch(get_admin_path(admin_client), json={"role": "admin"})

    assert response.json["code"] == "last_owner"


def test_owner_can_leave_when_another_remains(admin_client, second_owner):
    admin_client.delete(get_admin_path(admin_client))

    assert list_roles(second_owner) == ["owner"]


def test_concurrent_demotions_leave_one_owner(admin_client, second_owner):
    first_path, second_path = get_admin_path(admin_client), get_admin_path(second_owner)

    run_concurrently(
        lambda: admin_client.patch(first_path, json={"role": "admin"}),
        lambda: second_owner.patch(second_path, json={"role": "admin"}),
    )

    assert list_roles(admin_client) == ["admin", "owner"]


def test_only_one_of_two_mutual_removals_succeeds(admin_client, second_owner):
    first_path, second_path = get_admin_path(admin_client), get_admin_path(second_owner)

    statuses = run_concurrently(
        lambda: admin_client.delete(second_path).status_code,
        lambda: second_owner.delete(first_path).status_code,
    )

    assert statuses.count(204) == 1
