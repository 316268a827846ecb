"""Index the unreviewed punches from a wrong clock"""

import sqlalchemy as sa
from alembic import op

revision = "5c1e7d42b9f3"
down_revision = "a9ab39ce8d08"


def upgrade() -> None:
    op.create_index(
        "ix_punches_unreviewed_clock_skew",
        "punches",
        ["associate_id", "server_time"],
        postgresql_where=sa.text("needs_review AND 'clock_skew' = ANY (flag_reasons)"),
    )
