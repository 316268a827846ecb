"""Production entry point of Celery: `celery --app timecard.worker worker`, or `beat`."""

import gc

from timecard.app import create_app
from timecard.config import Environment

# A client retries a request that met a stale connection, but nothing would retry such a task.
celery = create_app(Environment(database_pool_pre_ping=True)).extensions["celery"]
# Otherwise each full collection during an export scans the loaded modules.
gc.freeze()
