from datetime import timedelta

from sqlalchemy import text

from timecard.background.schedule import periodic_task
from timecard.database import db


@periodic_task(timedelta(minutes=10))
def purge_consumed_messages() -> None:
    """The PostgreSQL broker hides a message on delivery and never deletes it."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()
