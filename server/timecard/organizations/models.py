from datetime import date, datetime
from typing import Literal

from sqlalchemy import CheckConstraint, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import Base, CreatedAt, OrgScopedModel, PrimaryKey, build_literal_check

Language = Literal["en", "es"]
PayPeriod = Literal["weekly", "biweekly", "semimonthly", "monthly"]
OvertimeRule = Literal["weekly", "california", "none"]


class Organization(Base):
    """An employer, with its settings."""

    __tablename__ = "organizations"
    __table_args__ = (
        CheckConstraint("allow_badge OR allow_qr OR allow_hid", name="identification_method"),
        CheckConstraint("min_break_minutes BETWEEN 0 AND 120", name="min_break_minutes"),
        CheckConstraint("workweek_start_day BETWEEN 0 AND 6", name="workweek_start_day"),
        build_literal_check("default_language", Language),
        build_literal_check("pay_period", PayPeriod),
        build_literal_check("overtime_rule", OvertimeRule),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[CreatedAt]
    # A tablet whose roster is older than this instant receives the full roster.
    roster_reset_at: Mapped[datetime | None]

    allow_badge: Mapped[bool] = mapped_column(default=True)
    allow_qr: Mapped[bool] = mapped_column(default=True)
    allow_hid: Mapped[bool] = mapped_column(default=True)
    transfers_enabled: Mapped[bool] = mapped_column(default=True)
    schedule_email_enabled: Mapped[bool] = mapped_column(default=True)
    min_break_minutes: Mapped[int] = mapped_column(default=0)
    punch_photo: Mapped[bool] = mapped_column(default=False)
    idle_timeout_sec: Mapped[int] = mapped_column(default=30)
    max_shift_hours: Mapped[int] = mapped_column(default=16)
    default_language: Mapped[Language] = mapped_column(Text, default="en")

    # 0 is Sunday.
    workweek_start_day: Mapped[int] = mapped_column(default=0)
    pay_period: Mapped[PayPeriod] = mapped_column(Text, default="weekly")
    pay_period_anchor_date: Mapped[date | None]
    paid_break_max_minutes: Mapped[int] = mapped_column(default=20)
    overtime_rule: Mapped[OvertimeRule] = mapped_column(Text, default="weekly")


class Site(OrgScopedModel):
    __tablename__ = "sites"
    __table_args__ = (UniqueConstraint("org_id", "id"), UniqueConstraint("org_id", "name"))

    name: Mapped[str]
