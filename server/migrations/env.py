"""Alembic environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from timecard.database import Base, db

# Celery's PostgreSQL broker declares the models of these tables.
BROKER_TABLE_NAMES = {"kombu_queue", "kombu_message"}

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=lambda name, _type, _parents: name not in BROKER_TABLE_NAMES,
    )
    with context.begin_transaction():
        context.run_migrations()
