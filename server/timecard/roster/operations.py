"""What a tablet caches in order to identify associates offline."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from timecard.associates.models import Associate
from timecard.auth.identities import DeviceIdentity
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.errors import ApiError
from timecard.jobs.models import Job
from timecard.organizations.models import Site
from timecard.organizations.operations import get_organization
from timecard.questions.models import Question
from timecard.roster.schemas import IdentificationRequest, RosterEntry, RosterResponse

# Covers transactions that set updated_at before the previous refresh and committed after it.
REFRESH_OVERLAP = timedelta(seconds=60)

SELECT_ROSTER_ENTRIES = select(
    Associate.id,
    Associate.display_name,
    Associate.badge_id,
    Associate.qr_token_hash,
    Associate.email.is_not(None).label("has_email"),
    Associate.active,
    Associate.status,
    Associate.current_job_id,
    Associate.shift_started_at,
    Associate.last_punch_type,
    Associate.last_punch_time,
    Associate.updated_at,
)

CatalogT = TypeVar("CatalogT", Job, Question)


def build_roster(device: DeviceIdentity, updated_since: datetime | None) -> RosterResponse:
    server_time = get_current_time()
    organization = get_organization(device.org_id)
    threshold = updated_since - REFRESH_OVERLAP if updated_since else None
    if threshold and organization.roster_reset_at and organization.roster_reset_at >= threshold:
        threshold = None
    entries = SELECT_ROSTER_ENTRIES.where(
        Associate.org_id == device.org_id,
        Associate.updated_at >= threshold if threshold else Associate.active,
    )
    return RosterResponse.model_validate(
        {
            "server_time": server_time,
            "is_full": threshold is None,
            "site_name": get_org_row(Site, device.org_id, device.site_id).name,
            "settings": organization,
            "jobs": list_changed_rows(Job, device.org_id, threshold),
            "questions": list_changed_rows(Question, device.org_id, threshold),
            "associates": db.session.execute(entries).mappings().all(),
        }
    )


def list_changed_rows(
    model: type[CatalogT], org_id: UUID, threshold: datetime | None
) -> Sequence[CatalogT]:
    statement = select(model).where(model.org_id == org_id)
    if threshold:
        statement = statement.where(model.updated_at >= threshold)
    return db.session.scalars(statement).all()


def identify_associate(org_id: UUID, request: IdentificationRequest) -> RosterEntry:
    matches_credential = (
        func.upper(Associate.badge_id) == request.badge_id.upper()
        if request.badge_id
        else Associate.qr_token_hash == request.qr_token_hash
    )
    row = db.session.execute(
        SELECT_ROSTER_ENTRIES.where(
            Associate.org_id == org_id, Associate.active, matches_credential
        )
    ).first()
    if row is None:
        raise ApiError(404, "not_found", "No active associate has this badgeId or qrTokenHash")
    return RosterEntry.model_validate(row)
