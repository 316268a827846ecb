"""Lists, adds, changes and removes an organization's administrators."""

from uuid import UUID

from sqlalchemy import Select, select

from timecard.accounts.schemas import AdminCreate
from timecard.api.pagination import Page, PageQuery, fetch_page
from timecard.auth.identities import AdminIdentity
from timecard.auth.models import AdminRole, AdminUser
from timecard.auth.operations import create_admin, revoke_admin_sessions
from timecard.clock import get_current_time
from timecard.database import db
from timecard.errors import ApiError, ConflictError, NotFoundError
from timecard.live.changes import record_change


def select_admins(org_id: UUID) -> Select[AdminUser]:
    return select(AdminUser).where(AdminUser.org_id == org_id, AdminUser.removed_at.is_(None))


def list_admins(org_id: UUID, query: PageQuery) -> Page[AdminUser]:
    return fetch_page(select_admins(org_id), [AdminUser.email], query)


def add_admin(caller: AdminIdentity, fields: AdminCreate) -> AdminUser:
    lock_owners(caller)
    return create_admin(caller.org_id, fields.email, fields.password, fields.role)


def change_role(caller: AdminIdentity, admin_id: UUID, role: AdminRole) -> AdminUser:
    owner_ids = lock_owners(caller)
    admin = get_admin(caller.org_id, admin_id)
    if role != "owner":
        require_another_owner(owner_ids, admin_id)
    admin.role = role
    record_change(caller.org_id, "admins")
    return admin


def remove_admin(caller: AdminIdentity, admin_id: UUID) -> None:
    owner_ids = lock_owners(caller)
    admin = get_admin(caller.org_id, admin_id)
    require_another_owner(owner_ids, admin_id)
    admin.removed_at = get_current_time()
    revoke_admin_sessions(admin)


def get_admin(org_id: UUID, admin_id: UUID) -> AdminUser:
    admin = db.session.scalar(select_admins(org_id).where(AdminUser.id == admin_id))
    if admin is None:
        raise NotFoundError(AdminUser.__name__, admin_id)
    return admin


def lock_owners(caller: AdminIdentity) -> set[UUID]:
    """Return the owners' ids, or raise a 403 ApiError if the caller is not among them.

    All administrators are locked, so that concurrent changes run in turn and each sees the roles
    that the previous one left.
    """
    admins = db.session.scalars(
        select_admins(caller.org_id).order_by(AdminUser.id).with_for_update(key_share=True)
    )
    owner_ids = {admin.id for admin in admins if admin.role == "owner"}
    if caller.id not in owner_ids:
        raise ApiError(403, "owner_required", f"The role of administrator {caller.id} is not owner")
    return owner_ids


def require_another_owner(owner_ids: set[UUID], admin_id: UUID) -> None:
    if owner_ids == {admin_id}:
        raise ConflictError("last_owner", f"Administrator {admin_id} is the only owner")
