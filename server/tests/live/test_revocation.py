from tests.factories import (
    PASSWORD,
    create_admin_client,
    create_job,
    register_device,
    send_login,
)


def test_retirement_is_announced_before_the_socket_closes(open_socket, tenant, device_client):
    socket = open_socket(device_client.token)

    tenant.client.post(f"/devices/{device_client.device_id}/retire")

    assert socket.receive_until("disconnect")[-2:] == ["retired", "disconnect"]


def test_retirement_leaves_other_tablets_connected(open_socket, tenant, device_client):
    retired_socket = open_socket(device_client.token)
    other_socket = open_socket(register_device(tenant).token)
    tenant.client.post(f"/devices/{device_client.device_id}/retire")
    retired_socket.receive_until("disconnect")

    create_job(tenant)

    assert "disconnect" not in other_socket.receive_until("jobs")


def test_sign_out_closes_the_socket(open_socket, tenant):
    admin_client = create_admin_client(tenant, "admin")
    socket = open_socket(admin_client.token)

    admin_client.refresh_client.post("/auth/logout")

    assert socket.receive_until("disconnect")[-1] == "disconnect"


def test_sign_out_leaves_other_sessions_connected(open_socket, tenant):
    admin_client = create_admin_client(tenant, "admin")
    closed_socket, other_socket = open_socket(admin_client.token), open_socket(tenant.access_token)
    admin_client.refresh_client.post("/auth/logout")
    closed_socket.receive_until("disconnect")

    create_job(tenant)

    assert "disconnect" not in other_socket.receive_until("jobs")


def test_removal_closes_the_socket(open_socket, tenant):
    admin_client = create_admin_client(tenant, "admin")
    socket = open_socket(admin_client.token)

    tenant.client.delete(f"/admins/{admin_client.get('/account').json['id']}")

    assert socket.receive_until("disconnect")[-1] == "disconnect"


def test_password_change_closes_the_socket_of_another_session(open_socket, client, tenant):
    socket = open_socket(send_login(client, tenant.email).json["accessToken"])
    body = {"currentPassword": PASSWORD, "newPassword": "another long password"}

    tenant.client.post("/account/password", json=body)

    assert socket.receive_until("disconnect")[-1] == "disconnect"
