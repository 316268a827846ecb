"""Add a sort name to jobs"""

import sqlalchemy as sa
from alembic import op

revision = "a9ab39ce8d08"
down_revision = "3e60d8520aa9"


def upgrade() -> None:
    expression = r"lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))"
    op.add_column(
        "jobs",
        sa.Column("sort_name", sa.Text(), sa.Computed(expression, persisted=True), nullable=False),
    )
