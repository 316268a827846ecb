from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import Base, CreatedAt, OrgScopedModel, PrimaryKey, build_literal_check

AdminRole = Literal["owner", "admin"]


class AdminUser(OrgScopedModel):
    __tablename__ = "admin_users"
    __table_args__ = (
        Index(
            "uq_admin_users_email",
            "email",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
        Index(None, "org_id"),
        build_literal_check("role", AdminRole),
    )

    email: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[AdminRole] = mapped_column(Text)
    created_at: Mapped[CreatedAt]
    # The row outlives the account because corrections, reviews and approvals reference it.
    removed_at: Mapped[datetime | None]


class AdminSession(Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "admin_sessions"

    id: Mapped[PrimaryKey]
    admin_id: Mapped[UUID] = mapped_column(ForeignKey("admin_users.id"), index=True)
    created_at: Mapped[CreatedAt]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
