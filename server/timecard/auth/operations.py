from functools import cache
from secrets import token_hex
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from werkzeug.security import check_password_hash, generate_password_hash

from timecard.auth.models import AdminRole, AdminSession, AdminUser
from timecard.auth.schemas import AdminResponse, SessionResponse, SignupRequest
from timecard.auth.tokens import create_token
from timecard.database import db, translate_constraint_errors
from timecard.errors import ConflictError, UnauthorizedError
from timecard.live.changes import record_change
from timecard.organizations.operations import create_organization
from timecard.threads import run_in_thread


def create_owner_and_organization(signup: SignupRequest) -> AdminUser:
    organization = create_organization(
        signup.organization_name, signup.time_zone, signup.default_language
    )
    return create_admin(organization.id, signup.email, signup.password, "owner")


def create_admin(org_id: UUID, email: str, password: str, role: AdminRole) -> AdminUser:
    admin = AdminUser(
        org_id=org_id,
        email=email,
        password_hash=run_in_thread(generate_password_hash, password),
        role=role,
    )
    error = ConflictError("email_in_use", f"email {email!r} belongs to another administrator")
    with translate_constraint_errors({"uq_admin_users_email": error}):
        db.session.add(admin)
    record_change(org_id, "admins")
    return admin


def find_admin_by_email(email: str, *, lock: bool = False) -> AdminUser | None:
    statement = select(AdminUser).where(AdminUser.email == email, AdminUser.removed_at.is_(None))
    return db.session.scalar(statement.with_for_update(key_share=True) if lock else statement)


def verify_credentials(email: str, password: str) -> AdminUser:
    # Without the lock, a sign-in during a password change would leave a session unrevoked.
    admin = find_admin_by_email(email, lock=True)
    # Hashing for an unknown email too keeps the response time from revealing accounts.
    is_match = run_in_thread(
        check_password_hash, admin.password_hash if admin else get_dummy_hash(), password
    )
    if admin is None or not is_match:
        raise UnauthorizedError("invalid_credentials", "email and password do not match")
    return admin


@cache
def get_dummy_hash() -> str:
    return run_in_thread(generate_password_hash, token_hex())


def create_session(admin: AdminUser) -> SessionResponse:
    session = AdminSession(id=uuid4(), admin_id=admin.id)
    db.session.add(session)
    return SessionResponse(
        access_token=create_token("admin", session.id),
        refresh_token=create_token("refresh", session.id),
        admin=AdminResponse.model_validate(admin),
    )


def revoke_session(org_id: UUID, session_id: UUID) -> None:
    db.session.execute(delete(AdminSession).where(AdminSession.id == session_id))
    record_change(org_id, "admins")


def revoke_admin_sessions(admin: AdminUser, kept_session_id: UUID | None = None) -> None:
    db.session.execute(
        delete(AdminSession).where(
            AdminSession.admin_id == admin.id, AdminSession.id.is_distinct_from(kept_session_id)
        )
    )
    record_change(admin.org_id, "admins")
