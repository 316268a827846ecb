from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import Base


class PasswordResetCode(Base):
    """An administrator's latest reset code. Setting a password deletes the row."""

    __tablename__ = "password_reset_codes"

    admin_id: Mapped[UUID] = mapped_column(ForeignKey("admin_users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
