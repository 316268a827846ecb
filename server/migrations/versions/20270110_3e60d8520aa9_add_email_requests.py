"""Add email requests"""

import sqlalchemy as sa
from alembic import op

revision = "3e60d8520aa9"
down_revision = "55f10d29be22"


def upgrade() -> None:
    op.create_table(
        "email_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("associate_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("range_start", sa.Date(), nullable=True),
        sa.Column("range_end", sa.Date(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('schedule', 'qrCode')", name=op.f("ck_email_requests_kind")),
        sa.CheckConstraint("language IN ('en', 'es')", name=op.f("ck_email_requests_language")),
        sa.CheckConstraint(
            "status IN ('queued', 'sent', 'failed')", name=op.f("ck_email_requests_status")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "associate_id"],
            ["associates.org_id", "associates.id"],
            name=op.f("fk_email_requests_org_id_associate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_email_requests_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_requests")),
    )
    op.create_index(
        op.f("ix_email_requests_associate_id"), "email_requests", ["associate_id"], unique=False
    )
    op.create_index(
        op.f("ix_email_requests_created_at"),
        "email_requests",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
