"""Lets a feature's tasks.py declare the tasks that Celery beat runs."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import shared_task
from celery.beat import Scheduler

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Declare a task without parameters that runs once per interval."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        name = f"{function.__module__}.{function.__name__}"
        # Without an expiry, the runs that were queued while no worker was up would all execute.
        options = {"expires": interval.total_seconds()}
        BEAT_SCHEDULE[name] = {"task": name, "schedule": interval, "options": options}
        return shared_task(name=name)(function)

    return register_task


class PooledScheduler(Scheduler):
    """Keeps no state file, since every schedule is an interval, and publishes through the pool.

    Scheduler caches one producer, which never reconnects to the PostgreSQL broker after an outage.
    """

    producer = None  # type: ignore[assignment]
