"""Production entry point of Celery: `celery --app timecard.worker worker`, or `beat`."""

from timecard.app import create_app
from timecard.config import Environment
from timecard.garbage_collection import tune_garbage_collector

# A client retries a request that met a stale connection, but nothing would retry such a task.
celery = create_app(Environment(database_pool_pre_ping=True)).extensions["celery"]
tune_garbage_collector()
