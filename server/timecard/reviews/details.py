"""Builds the detail of one punch."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from timecard.auth.models import AdminUser
from timecard.database import db, get_org_row
from timecard.punches.models import Punch
from timecard.reviews.queries import build_version_condition, find_previous_punch, select_punches
from timecard.reviews.schemas import PunchDetail, PunchResponse, PunchVersion
from timecard.reviews.shift_exceptions import load_shift_exceptions


def get_punch_detail(org_id: UUID, punch_id: UUID) -> PunchDetail:
    punch = get_org_row(Punch, org_id, punch_id)
    versions = build_versions(list_correction_chain(punch))
    return PunchDetail.model_validate(
        {
            **dict(next(version for version in versions if version.id == punch_id)),
            "site": punch.device.site if punch.device else None,
            "has_photo": punch.photo_path is not None,
            "versions": versions,
            "previous_punch": find_previous_punch(punch),
            "shift_exceptions": load_shift_exceptions(Punch.id == punch_id).get(punch_id, []),
        }
    )


def list_correction_chain(punch: Punch) -> list[Punch]:
    """Return the original of punch, followed by each correction."""
    rows = db.session.scalars(select_punches(build_version_condition(punch)))
    successors = {row.corrected_from_id: row for row in rows}
    chain = [successors[None]]
    while chain[-1].id in successors:
        chain.append(successors[chain[-1].id])
    return chain


def build_versions(punches: Sequence[Punch]) -> list[PunchVersion]:
    admin_ids = {key for punch in punches for key in (punch.created_by_id, punch.reviewed_by_id)}
    admins_by_id: dict[UUID | None, AdminUser] = {
        admin.id: admin
        for admin in db.session.scalars(select(AdminUser).where(AdminUser.id.in_(admin_ids)))
    }
    return [
        PunchVersion.model_validate(
            {
                **dict(PunchResponse.model_validate(punch)),
                "created_by": admins_by_id.get(punch.created_by_id),
                "reviewed_by": admins_by_id.get(punch.reviewed_by_id),
            }
        )
        for punch in punches
    ]
