from datetime import timedelta

from sqlalchemy import delete

from timecard.auth.models import AdminSession, RateLimitCounter
from timecard.auth.tokens import SESSION_LIFETIME
from timecard.background.schedule import periodic_task
from timecard.clock import get_current_time
from timecard.database import db


@periodic_task(timedelta(hours=1))
def purge_expired_rate_limit_counters() -> None:
    is_expired = RateLimitCounter.expires_at <= get_current_time()
    db.session.execute(delete(RateLimitCounter).where(is_expired))
    db.session.commit()


@periodic_task(timedelta(hours=1))
def purge_expired_sessions() -> None:
    is_expired = AdminSession.created_at <= get_current_time() - SESSION_LIFETIME
    db.session.execute(delete(AdminSession).where(is_expired))
    db.session.commit()
