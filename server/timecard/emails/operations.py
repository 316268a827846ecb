import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from timecard.associates.models import Associate
from timecard.associates.operations import get_active_associate
from timecard.clock import get_current_time
from timecard.database import db, translate_constraint_errors
from timecard.emails.models import EmailKind, EmailRequest
from timecard.emails.qr_code_mail import send_qr_code_mail
from timecard.emails.schedule_mail import get_schedule_range, send_schedule_mail
from timecard.emails.schemas import EmailRequestCreate
from timecard.errors import ApiError, ConflictError, NotFoundError
from timecard.organizations.models import Organization
from timecard.organizations.operations import get_organization
from timecard.qr_codes.operations import get_qr_associate

STALE_REQUEST_AGE = timedelta(seconds=30)
MAX_RETRY_BATCH_SIZE = 100

logger = logging.getLogger(__name__)


def get_recipient(
    organization: Organization, associate_id: UUID, kind: EmailKind
) -> tuple[Associate, str]:
    """Return the associate and their address, or raise an ApiError if they may not get the kind."""
    if kind == "qrCode":
        associate = get_qr_associate(organization.id, associate_id)
    else:
        associate = get_active_associate(organization.id, associate_id)
        if not organization.schedule_email_enabled:
            message = "scheduleEmailEnabled is false for this organization"
            raise ConflictError("email_disabled", message)
    if not associate.email:
        raise ConflictError("no_email", f"Associate {associate_id} has no email")
    return associate, associate.email


def create_email_request(org_id: UUID, request: EmailRequestCreate) -> EmailRequest:
    organization = get_organization(org_id)
    associate, _ = get_recipient(organization, request.associate_id, request.kind)
    email_request = EmailRequest(
        org_id=org_id,
        associate_id=associate.id,
        kind=request.kind,
        language=request.language or organization.default_language,
    )
    if request.kind == "schedule":
        email_request.range_start, email_request.range_end = get_schedule_range(organization)
    error = NotFoundError("Associate", associate.id)
    with translate_constraint_errors({"fk_email_requests_org_id_associate_id": error}):
        db.session.add(email_request)
    return email_request


def deliver_email_request(email_request_id: UUID) -> None:
    """Send the request and set its status, unless it is finished or another worker holds it.

    The row lock lasts until the caller commits. If the worker dies, PostgreSQL releases the lock
    and the request is still queued.
    """
    email_request = db.session.scalar(
        select(EmailRequest)
        .where(EmailRequest.id == email_request_id, EmailRequest.status == "queued")
        .with_for_update(skip_locked=True)
    )
    if email_request is None:
        return
    try:
        send_requested_mail(email_request)
    except (ApiError, OSError) as error:
        logger.warning("Email request %s failed: %r", email_request_id, error)
        email_request.status = "failed"
    else:
        email_request.status = "sent"


def send_requested_mail(email_request: EmailRequest) -> None:
    organization = get_organization(email_request.org_id)
    # The associate or the settings may have changed while the request was queued.
    associate, address = get_recipient(organization, email_request.associate_id, email_request.kind)
    send_kind = send_qr_code_mail if email_request.kind == "qrCode" else send_schedule_mail
    send_kind(address, organization, associate, email_request.language)


def list_stale_request_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(EmailRequest.id)
        .where(
            EmailRequest.status == "queued",
            EmailRequest.created_at < get_current_time() - STALE_REQUEST_AGE,
        )
        .order_by(EmailRequest.created_at)
        .limit(MAX_RETRY_BATCH_SIZE)
    ).all()
