"""Create the tables of Celery's PostgreSQL broker

kombu would create them on first use, but processes that start together race and one fails.
"""

import sqlalchemy as sa
from alembic import op

revision = "4b1c9e07a5d3"
down_revision = "e62d83f6f170"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE queue_id_sequence")
    # The sequence can wrap around, because consumed messages are purged.
    op.execute("CREATE SEQUENCE message_id_sequence AS integer CYCLE")
    op.create_table(
        "kombu_queue",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(200), unique=True),
    )
    op.create_table(
        "kombu_message",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("visible", sa.Boolean(), index=True),
        sa.Column("timestamp", sa.DateTime()),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("version", sa.SmallInteger(), nullable=False),
        sa.Column("queue_id", sa.Integer(), sa.ForeignKey("kombu_queue.id")),
    )
    op.execute("INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery')")
