"""Add password reset codes"""

import sqlalchemy as sa
from alembic import op

revision = "c057d69f2897"
down_revision = "4b1c9e07a5d3"


def upgrade() -> None:
    op.create_table(
        "password_reset_codes",
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["admin_users.id"], name=op.f("fk_password_reset_codes_admin_id")
        ),
        sa.PrimaryKeyConstraint("admin_id", name=op.f("pk_password_reset_codes")),
    )
