from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from icalendar import Calendar

from tests.factories import create_job, create_shift
from timecard.emails.qr_code_mail import render_qr_image

DASH = "\N{EN DASH}"


@pytest.fixture
def tenant(current_date, tenant):
    return tenant


@pytest.fixture
def current_date(request):
    """Sets the clock to 02:00 UTC on the next day, which is still this date in New York."""
    current_date = getattr(request, "param", "2026-03-02")
    with time_machine.travel(
        datetime.fromisoformat(f"{current_date}T00:00Z") + timedelta(hours=26)
    ):
        yield current_date


def get_body(message, subtype):
    return message.get_body((subtype,)).get_content()


def list_attachments(message):
    return [part for part in message.walk() if part.get_filename()]


def list_events(message):
    [attachment] = list_attachments(message)
    return Calendar.from_ical(attachment.get_content()).events


def test_schedule_covers_fourteen_local_days(tenant, associate, receive_email):
    for date in ["2026-03-01", "2026-03-02", "2026-03-15", "2026-03-16"]:
        create_shift(tenant, associate, date=date)

    message = receive_email()

    assert message["Subject"] == f"Your schedule: Mar 2 {DASH} Mar 15"
    assert [event.start.day for event in list_events(message)] == [2, 15]


@pytest.mark.parametrize(
    ("language", "expected_line"),
    [
        ("en", f"Wed Mar 4: 10:00 PM {DASH} 12:30 AM (Ends next day), Packing"),
        ("es", f"Mié 4 mar: 22:00 {DASH} 0:30 (Termina al día siguiente), Packing"),
    ],
)
def test_overnight_shift_is_marked(tenant, associate, receive_email, language, expected_line):
    job = create_job(tenant)
    create_shift(tenant, associate, date="2026-03-04", start="22:00", end="00:30", jobId=job["id"])

    assert expected_line in get_body(receive_email(language=language), "plain").splitlines()


@pytest.mark.parametrize(
    ("current_date", "expected_start", "expected_hours"),
    [
        ("2026-03-07", datetime(2026, 3, 8, 3, tzinfo=UTC), 7),
        ("2026-10-31", datetime(2026, 11, 1, 2, tzinfo=UTC), 9),
    ],
    indirect=["current_date"],
)
def test_calendar_follows_daylight_saving_time(
    tenant, associate, receive_email, current_date, expected_start, expected_hours
):
    create_shift(tenant, associate, date=current_date, start="22:00", end="06:00")

    [event] = list_events(receive_email())

    assert (event.start, event.duration) == (expected_start, timedelta(hours=expected_hours))


def test_calendar_keeps_punctuation_in_a_job_name(tenant, associate, receive_email):
    create_shift(tenant, associate, jobId=create_job(tenant, name="Envíos; A, B")["id"])

    [event] = list_events(receive_email())

    assert event["summary"] == "Riverside Logistics: Envíos; A, B"


def test_empty_schedule_says_so_without_a_calendar(receive_email):
    message = receive_email()

    assert "you have no shifts scheduled" in get_body(message, "html")
    assert list_attachments(message) == []


@pytest.mark.parametrize("kind", ["schedule", "qrCode"])
def test_markup_in_names_stays_text(tenant, associate, receive_email, kind):
    name = "<b>Ann</b> {name}"
    tenant.client.patch(f"/associates/{associate['id']}", json={"displayName": name})
    tenant.client.patch("/settings", json={"name": name})
    create_shift(tenant, associate, jobId=create_job(tenant, name=name)["id"])

    html = get_body(receive_email(kind=kind), "html")

    assert "&lt;b&gt;Ann&lt;/b&gt; {name}" in html
    assert "<b>" not in html


def test_qr_code_holds_the_token_at_the_time_of_sending(
    device_client, associate, request_email, run_queued_tasks, smtp_server
):
    request_email(kind="qrCode")
    response = device_client.post("/qr/regenerate", json={"associateId": associate["id"]})

    run_queued_tasks()

    [image] = list_attachments(smtp_server.messages[0])
    assert image.get_content() == render_qr_image(response.json["qrToken"])
