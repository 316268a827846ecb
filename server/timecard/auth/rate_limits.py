"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from flask import current_app
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from timecard.auth.models import RateLimitCounter
from timecard.clock import get_current_time
from timecard.database import db
from timecard.errors import ApiError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def count_attempt(self, subject: object) -> None:
        """Count one attempt by subject, and raise a 429 ApiError past the limit.

        Commits the session, so that the count outlives a rollback of the attempt. Call it before
        the request's other writes.
        """
        now = get_current_time()
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key_hash=self.hash_key(subject), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter.attempt_count)
        )
        attempt_count = db.session.execute(statement).scalar_one()
        db.session.commit()
        if attempt_count > self.max_attempt_count * current_app.config["RATE_LIMIT_MULTIPLIER"]:
            window_seconds = int(self.window.total_seconds())
            message = f"{self.name} allows {self.max_attempt_count} attempts in {window_seconds} s"
            raise ApiError(429, "rate_limited", message)

    def discount_attempt(self, subject: object) -> None:
        """Remove a successful attempt from the count, so that only failures reach the limit."""
        db.session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key_hash == self.hash_key(subject))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )

    def clear_attempts(self, subject: object) -> None:
        db.session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key_hash == self.hash_key(subject))
        )

    def hash_key(self, subject: object) -> str:
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


# Sign-in counts toward this limit, and a password reset clears it.
LOGIN_EMAIL_LIMIT = RateLimit("Sign-in per email", 10, timedelta(minutes=15))
