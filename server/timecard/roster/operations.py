"""What a tablet caches in order to identify associates offline."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from timecard.auth.identities import DeviceIdentity
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.jobs.models import Job
from timecard.organizations.models import Site
from timecard.organizations.operations import get_organization
from timecard.questions.models import Question
from timecard.roster.entries import load_entries_json
from timecard.roster.schemas import RosterCatalog

# Covers transactions that set updated_at before the previous refresh and committed after it.
REFRESH_OVERLAP = timedelta(seconds=60)

CatalogT = TypeVar("CatalogT", Job, Question)


def build_roster_json(device: DeviceIdentity, updated_since: datetime | None) -> str:
    """Return a RosterResponse as JSON."""
    server_time = get_current_time()
    organization = get_organization(device.org_id)
    threshold = updated_since - REFRESH_OVERLAP if updated_since else None
    if threshold and organization.roster_reset_at and organization.roster_reset_at >= threshold:
        threshold = None
    catalog = RosterCatalog.model_validate(
        {
            "server_time": server_time,
            "is_full": threshold is None,
            "site_name": get_org_row(Site, device.org_id, device.site_id).name,
            "settings": organization,
            "jobs": list_changed_rows(Job, device.org_id, threshold),
            "questions": list_changed_rows(Question, device.org_id, threshold),
        }
    )
    catalog_members = catalog.model_dump_json()[1:-1]
    return f'{{{catalog_members},"associates":{load_entries_json(device.org_id, threshold)}}}'


def list_changed_rows(
    model: type[CatalogT], org_id: UUID, threshold: datetime | None
) -> Sequence[CatalogT]:
    statement = select(model).where(model.org_id == org_id)
    if threshold:
        statement = statement.where(model.updated_at >= threshold)
    return db.session.scalars(statement).all()
