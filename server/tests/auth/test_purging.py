from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tests.factories import create_tenant, get_past_time, send_login
from timecard.auth.models import AdminSession, AdminUser, RateLimitCounter
from timecard.auth.tasks import purge_expired_rate_limit_counters, purge_expired_sessions
from timecard.auth.tokens import SESSION_LIFETIME
from timecard.database import db


def count_rows(app, statement):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(statement.subquery()))


@pytest.mark.parametrize(("margin_hours", "expected_count"), [(-1, 1), (1, 0)])
def test_session_is_purged_once_expired(app, margin_hours, expected_count):
    with time_machine.travel(get_past_time(hours=margin_hours) - SESSION_LIFETIME):
        org_id = create_tenant(app).org_id

    purge_expired_sessions()

    sessions = select(AdminSession).join(AdminUser).where(AdminUser.org_id == org_id)
    assert count_rows(app, sessions) == expected_count


@pytest.mark.parametrize(("age", "is_kept"), [(timedelta(0), True), (timedelta(days=2), False)])
def test_rate_limit_counter_is_purged_once_expired(app, client, age, is_kept):
    with time_machine.travel(get_past_time() - age):
        send_login(client, "nobody@example.com")

    purge_expired_rate_limit_counters()

    assert (count_rows(app, select(RateLimitCounter)) > 0) == is_kept
