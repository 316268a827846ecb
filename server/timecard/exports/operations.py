from collections.abc import Iterator, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from timecard.associates.operations import get_associate
from timecard.clock import get_current_time
from timecard.database import db, get_org_row
from timecard.errors import ConflictError, NotFoundError
from timecard.exports.models import Export, ExportChunk
from timecard.exports.schemas import ExportCreate

EXPORT_LIFETIME = timedelta(hours=24)
# A running export that has not reported progress for this long has lost its worker.
WORKER_TIMEOUT = timedelta(minutes=3)
MAX_ATTEMPT_COUNT = 3


def create_export(org_id: UUID, request: ExportCreate) -> Export:
    if request.associate_id:
        get_associate(org_id, request.associate_id)
    expires_at = get_current_time() + EXPORT_LIFETIME
    export = Export(org_id=org_id, expires_at=expires_at, **request.get_set_values())
    db.session.add(export)
    db.session.flush()
    return export


def get_export(org_id: UUID, export_id: UUID) -> Export:
    export = get_org_row(Export, org_id, export_id)
    if export.expires_at <= get_current_time():
        raise NotFoundError("Export", export_id)
    return export


def get_ready_export(org_id: UUID, export_id: UUID) -> Export:
    export = get_export(org_id, export_id)
    if export.status != "ready":
        message = f"The status of export {export_id} must be ready, got {export.status}"
        raise ConflictError("export_not_ready", message)
    return export


def stream_file(export: Export) -> Iterator[bytes]:
    """Yield the chunks, without holding a database connection while the client reads one."""
    byte_offset = 0
    while byte_offset < (export.byte_count or 0):
        content = db.session.get_one(ExportChunk, (export.id, byte_offset)).content
        db.session.commit()
        byte_offset += len(content)
        yield content


def build_abandoned_condition() -> ColumnElement[bool]:
    return (Export.status == "running") & (Export.updated_at < get_current_time() - WORKER_TIMEOUT)


def build_claimable_condition() -> ColumnElement[bool]:
    return (Export.status == "queued") | build_abandoned_condition()


def claim_export(export_id: UUID) -> Export | None:
    return db.session.scalar(
        update(Export)
        .where(Export.id == export_id, build_claimable_condition())
        .values(status="running", attempt_count=Export.attempt_count + 1)
        .returning(Export)
    )


def update_unfinished_export(export_id: UUID, **values: Any) -> bool:
    """Return False if another worker has finished the export, or it has been deleted."""
    statement = update(Export).where(Export.id == export_id, Export.status == "running")
    return db.session.scalar(statement.values(values).returning(Export.id)) is not None


def fail_abandoned_exports() -> None:
    db.session.execute(
        update(Export)
        .where(build_abandoned_condition(), Export.attempt_count >= MAX_ATTEMPT_COUNT)
        .values(status="failed", failure_code="export_failed")
    )


def list_claimable_export_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Export.id).where(build_claimable_condition())).all()


def delete_expired_exports() -> None:
    db.session.execute(delete(Export).where(Export.expires_at <= get_current_time()))
