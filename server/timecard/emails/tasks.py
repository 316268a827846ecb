import logging
from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError

from timecard.background.schedule import periodic_task
from timecard.database import db
from timecard.emails.operations import (
    STALE_REQUEST_AGE,
    deliver_email_request,
    list_stale_request_ids,
)

logger = logging.getLogger(__name__)


@shared_task
def send_email_request(email_request_id: UUID) -> None:
    deliver_email_request(email_request_id)
    db.session.commit()


def enqueue_email_request(email_request_id: UUID) -> None:
    """Ask a worker to send a committed request. If the broker is down, the retry task will."""
    try:
        send_email_request.apply_async((email_request_id,), retry=False)
    except OperationalError as error:
        logger.warning("Email request %s could not be enqueued: %r", email_request_id, error)


@periodic_task(STALE_REQUEST_AGE)
def retry_stale_email_requests() -> None:
    for email_request_id in list_stale_request_ids():
        enqueue_email_request(email_request_id)
