from celery import shared_task
from flask import current_app
from kombu.exceptions import OperationalError

from timecard.accounts.passwords import RESET_CODE_LIFETIME, create_reset_code
from timecard.accounts.reset_mail import send_reset_mail
from timecard.auth.operations import find_admin_by_email
from timecard.database import db
from timecard.errors import ApiError
from timecard.organizations.models import Language


@shared_task(
    autoretry_for=(OSError,), retry_backoff=10, expires=RESET_CODE_LIFETIME.total_seconds()
)
def send_reset_code(email: str, language: Language) -> None:
    """Create and email a reset code if the account exists.

    The worker does both, so that the response time reveals no account and the broker holds no code.
    """
    admin = find_admin_by_email(email)
    if admin:
        code = create_reset_code(admin)
        db.session.commit()
        send_reset_mail(email, code, language)


def enqueue_reset_code(email: str, language: Language) -> None:
    try:
        send_reset_code.apply_async((email, language), retry=False)
    except OperationalError as error:
        current_app.logger.error("A reset code could not be enqueued: %r", error)
        raise ApiError(503, "mail_unavailable", "The task broker is unavailable") from None
