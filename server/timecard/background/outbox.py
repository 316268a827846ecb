"""Enqueues the task of an outbox row, which a periodic task enqueues again if it stalls."""

import logging
from typing import Any
from uuid import UUID

from celery import Task
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_outbox_task(task: "Task[[UUID], Any]", row_id: UUID) -> None:
    """The row is committed, so a broker outage delays the task and must not fail the request."""
    try:
        task.apply_async((row_id,), retry=False)
    except OperationalError as error:
        logger.warning("%s could not be enqueued for row %s: %r", task.name, row_id, error)
