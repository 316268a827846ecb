"""Development entry point of Celery."""

from dev.server.app import create_development_app

celery = create_development_app().extensions["celery"]
