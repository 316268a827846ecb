from uuid import UUID

from celery import shared_task

from timecard.background.outbox import enqueue_outbox_task
from timecard.background.schedule import periodic_task
from timecard.database import db
from timecard.emails.operations import (
    STALE_REQUEST_AGE,
    deliver_email_request,
    list_stale_request_ids,
)


@shared_task
def send_email_request(email_request_id: UUID) -> None:
    deliver_email_request(email_request_id)
    db.session.commit()


@periodic_task(STALE_REQUEST_AGE)
def retry_stale_email_requests() -> None:
    for email_request_id in list_stale_request_ids():
        enqueue_outbox_task(send_email_request, email_request_id)
