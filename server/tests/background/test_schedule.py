from kombu.transport.sqlalchemy import Channel
from sqlalchemy.exc import OperationalError

from timecard.background.schedule import PooledScheduler
from timecard.background.tasks import purge_consumed_messages


def test_beat_publishes_again_after_a_broker_outage(celery, monkeypatch):
    def refuse_connection(channel):
        raise OperationalError(None, None, ConnectionRefusedError())

    scheduler = PooledScheduler(celery)
    entry = scheduler.schedule[purge_consumed_messages.name]
    celery.control.purge()
    with monkeypatch.context() as patch:
        patch.setattr(Channel, "session", property(refuse_connection))
        scheduler.apply_entry(entry, scheduler.producer)

    scheduler.apply_entry(entry, scheduler.producer)

    assert celery.control.purge() == 1
