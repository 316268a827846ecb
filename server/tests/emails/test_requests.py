import pytest

from tests.factories import create_associate, register_device
from timecard.emails.routes import ASSOCIATE_EMAIL_LIMIT


def post_request(device_client, associate, **fields):
    return device_client.post("/email-requests", json={"associateId": associate["id"], **fields})


def get_error(response):
    return response.status_code, response.json["code"]


def test_request_moves_from_queued_to_sent(request_email, run_queued_tasks, get_status):
    email_request = request_email()

    run_queued_tasks()

    assert (email_request["status"], get_status(email_request)) == ("queued", "sent")


def test_message_goes_to_the_address_on_file(receive_email):
    assert receive_email()["To"] == "maya@example.com"


def test_smtp_refusal_fails_the_request(request_email, smtp_server, run_queued_tasks, get_status):
    smtp_server.refusal = "550 Mailbox unavailable"
    email_request = request_email()

    run_queued_tasks()

    assert get_status(email_request) == "failed"


@pytest.mark.parametrize("kind", ["schedule", "qrCode"])
def test_associate_without_email_is_refused(tenant, device_client, kind):
    response = post_request(device_client, create_associate(tenant), kind=kind)

    assert get_error(response) == (409, "no_email")


@pytest.mark.parametrize("kind", ["schedule", "qrCode"])
def test_inactive_associate_is_refused(admin_client, device_client, associate, kind):
    admin_client.patch(f"/associates/{associate['id']}", json={"active": False})

    assert post_request(device_client, associate, kind=kind).status_code == 404


@pytest.mark.parametrize(
    ("setting", "kind", "expected_code"),
    [("scheduleEmailEnabled", "schedule", "email_disabled"), ("allowQr", "qrCode", "qr_disabled")],
)
def test_disabled_kind_is_refused(
    admin_client, device_client, associate, setting, kind, expected_code
):
    admin_client.patch("/settings", json={setting: False})

    assert get_error(post_request(device_client, associate, kind=kind)) == (409, expected_code)


def test_qr_code_is_sent_while_schedule_email_is_disabled(admin_client, receive_email):
    admin_client.patch("/settings", json={"scheduleEmailEnabled": False})

    assert receive_email(kind="qrCode")["Subject"] == "Your QR code"


def test_language_defaults_to_the_organization_setting(admin_client, request_email):
    admin_client.patch("/settings", json={"defaultLanguage": "es"})

    assert request_email()["language"] == "es"


def test_requests_for_one_associate_are_rate_limited(request_email, device_client, associate):
    for _ in range(ASSOCIATE_EMAIL_LIMIT.max_attempt_count):
        request_email()

    assert get_error(post_request(device_client, associate)) == (429, "rate_limited")


def test_another_organization_cannot_read_a_request(request_email, other_tenant):
    response = register_device(other_tenant).get(f"/email-requests/{request_email()['id']}")

    assert response.status_code == 404


def test_deleting_the_associate_cancels_the_request(
    request_email, admin_client, associate, run_queued_tasks, smtp_server
):
    request_email()

    admin_client.delete(f"/associates/{associate['id']}")
    run_queued_tasks()

    assert admin_client.get(f"/associates/{associate['id']}").status_code == 404
    assert smtp_server.messages == []


def test_deactivation_fails_a_queued_request(
    request_email, admin_client, associate, run_queued_tasks, get_status
):
    email_request = request_email(kind="qrCode")
    admin_client.patch(f"/associates/{associate['id']}", json={"active": False})

    run_queued_tasks()

    assert get_status(email_request) == "failed"
