from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select, true
from sqlalchemy.orm import joinedload

from timecard.api.pagination import Page, fetch_page
from timecard.associates.models import Associate
from timecard.associates.schemas import AssociateCreate, AssociateQuery, AssociateUpdate
from timecard.clock import get_current_time
from timecard.database import assign_attributes, db, get_org_row, translate_constraint_errors
from timecard.errors import ConflictError, NotFoundError
from timecard.live.changes import record_change
from timecard.organizations.operations import reset_roster
from timecard.punches.models import Punch
from timecard.search import build_name_condition


def list_associates(org_id: UUID, query: AssociateQuery) -> Page[Associate]:
    statement = (
        select(Associate)
        .where(Associate.org_id == org_id, build_search_condition(query.search))
        .options(joinedload(Associate.current_job))
    )
    if query.status:
        statement = statement.where(Associate.status == query.status)
    if query.active is not None:
        statement = statement.where(Associate.active == query.active)
    return fetch_page(statement, [Associate.sort_name, Associate.id], query)


def build_search_condition(search: str | None) -> ColumnElement[bool]:
    """Match each word of search in the name, or all of it as a badge or payroll ID prefix."""
    if not search:
        return true()
    return or_(
        build_name_condition(Associate.sort_name, search),
        # The C collation folds only ASCII letters, which halves the time of a full scan.
        Associate.badge_id.collate("C").istartswith(search, autoescape=True),
        Associate.payroll_id.collate("C").istartswith(search, autoescape=True),
    )


def get_associate(org_id: UUID, associate_id: UUID) -> Associate:
    return get_org_row(Associate, org_id, associate_id)


def get_active_associate(org_id: UUID, associate_id: UUID) -> Associate:
    associate = get_associate(org_id, associate_id)
    if not associate.active:
        raise NotFoundError("Active associate", associate_id)
    return associate


def create_associate(org_id: UUID, request: AssociateCreate) -> Associate:
    associate = Associate(org_id=org_id, active=True, activation_change_times=[])
    return save_associate(associate, request.get_set_values())


def update_associate(org_id: UUID, associate_id: UUID, changes: AssociateUpdate) -> Associate:
    associate = get_org_row(Associate, org_id, associate_id, lock=True)
    return save_associate(associate, changes.get_set_values())


def save_associate(associate: Associate, values: dict[str, Any]) -> Associate:
    if values.get("active", associate.active) != associate.active:
        change_times = [*associate.activation_change_times, get_current_time()]
        values = values | {"activation_change_times": change_times}
    error = ConflictError("badge_in_use", "badgeId belongs to another associate")
    with translate_constraint_errors({"uq_associates_org_id_badge_id": error}):
        assign_attributes(associate, values)
        db.session.add(associate)
    record_change(associate.org_id, "associates")
    return associate


def delete_associate(org_id: UUID, associate_id: UUID) -> bool:
    """Delete the associate and return True, or deactivate one with punches and return False."""
    associate = get_org_row(Associate, org_id, associate_id, lock=True)
    if db.session.scalar(select(exists().where(Punch.associate_id == associate_id))):
        save_associate(associate, {"active": False})
        return False
    db.session.delete(associate)
    reset_roster(org_id)
    record_change(org_id, "associates")
    return True
