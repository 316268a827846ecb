"""Changes a password, given the current one or an emailed reset code."""

import hmac
from datetime import timedelta
from secrets import randbelow
from uuid import UUID

from flask import current_app
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from timecard.accounts.models import PasswordResetCode
from timecard.accounts.schemas import RESET_CODE_LENGTH, PasswordChange, PasswordReset
from timecard.auth.identities import AdminIdentity
from timecard.auth.models import AdminUser
from timecard.auth.operations import find_admin_by_email, revoke_admin_sessions
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.errors import ApiError
from timecard.threads import run_in_thread

RESET_CODE_LIFETIME = timedelta(minutes=15)


def change_password(caller: AdminIdentity, change: PasswordChange) -> None:
    admin = get_org_row(AdminUser, caller.org_id, caller.id, lock=True)
    if not run_in_thread(check_password_hash, admin.password_hash, change.current_password):
        raise ApiError(403, "wrong_password", "currentPassword does not match")
    set_password(admin, change.new_password, kept_session_id=caller.session_id)


def create_reset_code(admin: AdminUser) -> str:
    """Return a new code, which replaces the administrator's previous one."""
    code = str(randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    values = {
        "code_hash": hash_reset_code(admin.id, code),
        "expires_at": get_current_time() + RESET_CODE_LIFETIME,
    }
    db.session.execute(
        insert(PasswordResetCode)
        .values(admin_id=admin.id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.admin_id], set_=values)
    )
    return code


def reset_password(reset: PasswordReset) -> AdminUser:
    admin = find_admin_by_email(reset.email, lock=True)
    if admin is None or not is_reset_code_valid(admin.id, reset.code):
        raise ApiError(403, "reset_code_invalid", "code is wrong, expired or already used")
    set_password(admin, reset.new_password)
    return admin


def is_reset_code_valid(admin_id: UUID, code: str) -> bool:
    row = db.session.get(PasswordResetCode, admin_id)
    return (
        row is not None
        and row.expires_at > get_current_time()
        and hmac.compare_digest(row.code_hash, hash_reset_code(admin_id, code))
    )


def hash_reset_code(admin_id: UUID, code: str) -> str:
    # An unkeyed hash of so short a code could be reversed from a copy of the database.
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, f"reset:{admin_id}:{code}".encode(), "sha256").hexdigest()


def set_password(admin: AdminUser, password: str, kept_session_id: UUID | None = None) -> None:
    admin.password_hash = run_in_thread(generate_password_hash, password)
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.admin_id == admin.id))
    revoke_admin_sessions(admin, kept_session_id)
