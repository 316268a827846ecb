import pytest
import time_machine
from sqlalchemy import delete

from tests.factories import run_concurrently
from timecard.clock import get_current_time
from timecard.database import db
from timecard.emails.models import EmailRequest
from timecard.emails.operations import STALE_REQUEST_AGE
from timecard.emails.tasks import retry_stale_email_requests, send_email_request


@pytest.fixture(autouse=True)
def empty_outbox(app):
    """The retry task covers all organizations, so earlier tests' requests would fill its batch."""
    with app.app_context():
        db.session.execute(delete(EmailRequest))
        db.session.commit()


def run_retry_task_later():
    with time_machine.travel(get_current_time() + STALE_REQUEST_AGE * 2):
        retry_stale_email_requests()


def test_request_is_sent_after_the_broker_loses_its_task(
    celery, request_email, run_queued_tasks, get_status
):
    email_request = request_email()
    celery.control.purge()

    run_retry_task_later()
    run_queued_tasks()

    assert get_status(email_request) == "sent"


def test_request_is_accepted_while_the_broker_is_down(request_email, broker_outage):
    assert request_email()["status"] == "queued"


def test_repeated_task_sends_one_message(request_email, run_queued_tasks, smtp_server):
    email_request = request_email()
    send_email_request.delay(email_request["id"])

    run_queued_tasks()

    assert len(smtp_server.messages) == 1


def test_concurrent_tasks_send_one_message(request_email, smtp_server):
    email_request = request_email()

    run_concurrently(*[lambda: send_email_request(email_request["id"])] * 4)

    assert len(smtp_server.messages) == 1
