from datetime import timedelta
from uuid import UUID

from flask import Blueprint

from timecard.api.openapi import declare_response
from timecard.auth.guards import device_required, get_current_device, get_current_org_id
from timecard.auth.rate_limits import RateLimit
from timecard.background.outbox import enqueue_outbox_task
from timecard.database import db, get_org_row
from timecard.emails import operations
from timecard.emails.models import EmailRequest
from timecard.emails.schemas import EmailRequestCreate, EmailRequestResponse
from timecard.emails.tasks import send_email_request

blueprint = Blueprint("emails", __name__)

DEVICE_EMAIL_LIMIT = RateLimit("Email from one device", 300, timedelta(hours=1))
ASSOCIATE_EMAIL_LIMIT = RateLimit("Email to one associate", 5, timedelta(minutes=15))


@blueprint.post("/email-requests")
@device_required
@declare_response(201, EmailRequestResponse)
def post_email_request(json: EmailRequestCreate) -> EmailRequest:
    """Queue an email to the associate's address. Poll the request for the result."""
    device = get_current_device()
    DEVICE_EMAIL_LIMIT.count_attempt(device.id)
    ASSOCIATE_EMAIL_LIMIT.count_attempt((device.org_id, json.associate_id))
    email_request = operations.create_email_request(device.org_id, json)
    db.session.commit()
    enqueue_outbox_task(send_email_request, email_request.id)
    return email_request


@blueprint.get("/email-requests/<uuid:email_request_id>")
@device_required
@declare_response(200, EmailRequestResponse)
def get_email_request(email_request_id: UUID) -> EmailRequest:
    return get_org_row(EmailRequest, get_current_org_id(), email_request_id)
