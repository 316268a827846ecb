from celery import shared_task

from timecard.accounts.passwords import RESET_CODE_LIFETIME, create_reset_code
from timecard.accounts.reset_mail import send_reset_mail
from timecard.auth.operations import find_admin_by_email
from timecard.database import db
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
