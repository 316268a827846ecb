"""Production entry point of Celery: `celery --app timecard.worker worker`, or `beat`."""

from timecard.app import create_app

celery = create_app().extensions["celery"]
