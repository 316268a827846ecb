"""Marks flagged and rejected punches as reviewed."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, all_, exists, literal, select, update
from sqlalchemy.orm import aliased

from timecard.auth.identities import AdminIdentity
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.live.changes import record_change
from timecard.punches.history import lock_associates
from timecard.punches.models import Punch
from timecard.reviews.queries import build_punch_conditions
from timecard.reviews.schemas import BulkPunchReview, BulkReviewResponse
from timecard.reviews.shift_exceptions import load_shift_exceptions


def lock_punch(org_id: UUID, punch_id: UUID) -> Punch:
    """Take the lock of the punch's associate, and return the punch as of that lock."""
    punch = get_org_row(Punch, org_id, punch_id)
    lock_associates(org_id, [punch.associate_id])
    db.session.refresh(punch)
    return punch


def review_punch(admin: AdminIdentity, punch_id: UUID) -> None:
    """The punch need not be flagged: a review also clears the timecard exception of its shift."""
    mark_reviewed(admin, Punch.id == lock_punch(admin.org_id, punch_id).id)


def review_matching_punches(admin: AdminIdentity, request: BulkPunchReview) -> BulkReviewResponse:
    """Review the punches that match request and are unchanged since loaded_at.

    A punch with a shift exception is skipped, because the list does not show that exception.
    """
    conditions = [Punch.needs_review.expression, *build_punch_conditions(admin.org_id, request)]
    associate_ids = db.session.scalars(
        select(Punch.associate_id).where(*conditions).distinct()
    ).all()
    lock_associates(admin.org_id, associate_ids)

    # A punch's result can change only when a punch is stored at or before its time (the punch
    # itself included), or when another punch of the associate is corrected.
    newer_punch = aliased(Punch)
    has_changed = exists().where(
        newer_punch.associate_id == Punch.associate_id,
        newer_punch.server_time > request.loaded_at,
        (newer_punch.punch_time <= Punch.punch_time) | newer_punch.corrected_from_id.is_not(None),
    )
    skipped_ids = list(load_shift_exceptions(*conditions))
    has_no_exception = Punch.id != all_(literal(skipped_ids, ARRAY(Uuid)))
    count = mark_reviewed(admin, ~has_changed, has_no_exception, *conditions)
    return BulkReviewResponse(count=count, shift_exception_count=len(skipped_ids))


def mark_reviewed(admin: AdminIdentity, *conditions: ColumnElement[bool]) -> int:
    """Return the number of punches marked. The caller holds their associates' locks."""
    punch_ids = db.session.scalars(
        update(Punch)
        .where(Punch.reviewed_at.is_(None), *conditions)
        .values(reviewed_at=get_current_time(), reviewed_by_id=admin.id)
        .returning(Punch.id)
        .execution_options(synchronize_session=False)
    ).all()
    record_change(admin.org_id, "punches")
    return len(punch_ids)
