from sqlalchemy import text

from timecard.background.tasks import purge_consumed_messages
from timecard.database import db


def list_message_visibilities(app):
    with app.app_context():
        return db.session.scalars(text("SELECT visible FROM kombu_message")).all()


def test_periodic_task_is_scheduled(celery):
    task_names = [entry["task"] for entry in celery.conf.beat_schedule.values()]

    assert purge_consumed_messages.name in task_names


def test_purge_deletes_consumed_messages(app, run_queued_tasks):
    purge_consumed_messages.delay()

    run_queued_tasks()

    assert list_message_visibilities(app) == []


def test_purge_keeps_pending_messages(app, run_queued_tasks):
    purge_consumed_messages.delay()

    purge_consumed_messages()

    assert list_message_visibilities(app) == [True]
