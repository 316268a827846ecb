"""Keeps organization-wide computations from taking the connections that punches need."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from flask import current_app

from timecard.database import db

# A computation holds up to three pooled connections, so at most 60% of the pool is used for them.
POOL_SIZE_PER_COMPUTATION = 5


@contextmanager
def limit_concurrent_computations() -> Iterator[None]:
    """Commit, so that no connection is held, then wait until this process has capacity."""
    max_count = current_app.config["DATABASE_POOL_SIZE"] // POOL_SIZE_PER_COMPUTATION
    semaphore = current_app.extensions.setdefault("computations", BoundedSemaphore(max_count))
    db.session.commit()
    with semaphore:
        yield
