"""What a tablet caches in order to identify associates offline."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, func, select

from timecard.associates.models import Associate
from timecard.auth.identities import DeviceIdentity
from timecard.clock import get_current_time
from timecard.database import db, execute_core, get_org_row
from timecard.errors import ApiError
from timecard.jobs.models import Job
from timecard.organizations.models import Site
from timecard.organizations.operations import get_organization
from timecard.questions.models import Question
from timecard.roster.schemas import IdentificationRequest, RosterEntry, RosterResponse

# Covers transactions that set updated_at before the previous refresh and committed after it.
REFRESH_OVERLAP = timedelta(seconds=60)
# A worker serves other requests while it waits for the next chunk of rows.
CHUNK_ROW_COUNT = 500
ENTRY_LIST_ADAPTER = TypeAdapter(list[RosterEntry])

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
    func.date_trunc("milliseconds", Associate.updated_at).label("updated_at"),
).where(Associate.org_id == bindparam("org_id"))
SELECT_ENTRY_BY_BADGE = SELECT_ROSTER_ENTRIES.where(
    Associate.active, func.upper(Associate.badge_id) == func.upper(bindparam("badge_id"))
)
SELECT_ENTRY_BY_QR_TOKEN_HASH = SELECT_ROSTER_ENTRIES.where(
    Associate.active, Associate.qr_token_hash == bindparam("qr_token_hash")
)

CatalogT = TypeVar("CatalogT", Job, Question)


def build_roster(device: DeviceIdentity, updated_since: datetime | None) -> RosterResponse:
    server_time = get_current_time()
    organization = get_organization(device.org_id)
    threshold = updated_since - REFRESH_OVERLAP if updated_since else None
    if threshold and organization.roster_reset_at and organization.roster_reset_at >= threshold:
        threshold = None
    return RosterResponse.model_validate(
        {
            "server_time": server_time,
            "is_full": threshold is None,
            "site_name": get_org_row(Site, device.org_id, device.site_id).name,
            "settings": organization,
            "jobs": list_changed_rows(Job, device.org_id, threshold),
            "questions": list_changed_rows(Question, device.org_id, threshold),
            "associates": list_entries(device.org_id, threshold),
        }
    )


def list_entries(org_id: UUID, threshold: datetime | None) -> list[RosterEntry]:
    statement = (
        SELECT_ROSTER_ENTRIES.where(
            Associate.updated_at >= threshold if threshold else Associate.active
        )
        # Similar entries compress better next to each other.
        .order_by(Associate.last_punch_type, Associate.updated_at)
        .execution_options(yield_per=CHUNK_ROW_COUNT)
    )
    result = execute_core(statement, {"org_id": org_id})
    names = list(result.keys())
    entries = []
    for rows in result.partitions():
        # pydantic reads a dict several times faster than a Row or a RowMapping.
        values = [dict(zip(names, row, strict=True)) for row in rows]
        entries += ENTRY_LIST_ADAPTER.validate_python(values)
    return entries


def list_changed_rows(
    model: type[CatalogT], org_id: UUID, threshold: datetime | None
) -> Sequence[CatalogT]:
    statement = select(model).where(model.org_id == org_id)
    if threshold:
        statement = statement.where(model.updated_at >= threshold)
    return db.session.scalars(statement).all()


def identify_associate(org_id: UUID, request: IdentificationRequest) -> RosterEntry:
    statement = SELECT_ENTRY_BY_BADGE if request.badge_id else SELECT_ENTRY_BY_QR_TOKEN_HASH
    row = execute_core(statement, {"org_id": org_id, **dict(request)}).first()
    if row is None:
        raise ApiError(404, "not_found", "No active associate has this badgeId or qrTokenHash")
    return RosterEntry.model_validate(row._asdict())
