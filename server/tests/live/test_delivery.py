import requests
from sqlalchemy import text

from benchmarks.harness.processes import HOST, PROXY_HEADERS
from tests.factories import create_job, create_question, send_punch
from timecard.database import db


def post_job(port, tenant, code):
    headers = {**PROXY_HEADERS, "Authorization": f"Bearer {tenant.access_token}"}
    body = {"code": code, "name": "Packing"}
    requests.post(f"http://{HOST}:{port}/jobs", json=body, headers=headers).raise_for_status()


def terminate_notification_connections(app):
    with app.app_context():
        db.session.execute(
            text("""
                SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                WHERE datname = current_database() AND application_name = 'timecard_changes'
            """)
        )


def test_change_reaches_the_sockets_of_every_server(open_socket, server_ports, tenant):
    sockets = [open_socket(tenant.access_token, port) for port in server_ports]

    post_job(server_ports[0], tenant, "PACK")

    assert [socket.receive_until("jobs")[-1] for socket in sockets] == ["jobs", "jobs"]


def test_tablet_receives_no_punches(open_socket, tenant, device_client, associate):
    admin_socket, device_socket = open_socket(tenant.access_token), open_socket(device_client.token)
    send_punch(device_client, associate, "in")
    admin_socket.receive_until("punches")

    create_job(tenant)

    assert "punches" not in device_socket.receive_until("jobs")


def test_change_stays_within_its_organization(open_socket, tenant, other_tenant):
    socket, other_socket = open_socket(tenant.access_token), open_socket(other_tenant.access_token)
    create_question(other_tenant)
    other_socket.receive_until("questions")

    create_job(tenant)

    assert "questions" not in socket.receive_until("jobs")


def test_lost_database_connection_closes_the_transport(app, open_socket, tenant):
    socket = open_socket(tenant.access_token)

    terminate_notification_connections(app)

    assert socket.receive_until("transport close")[-1] == "transport close"


def test_delivery_resumes_after_a_lost_database_connection(app, open_socket, tenant):
    old_socket = open_socket(tenant.access_token)
    terminate_notification_connections(app)
    old_socket.receive_until("transport close")
    socket = open_socket(tenant.access_token)

    create_job(tenant)

    assert socket.receive_until("jobs")[-1] == "jobs"
