from datetime import timedelta
from uuid import UUID

from celery import shared_task

from timecard.background.outbox import enqueue_outbox_task
from timecard.background.schedule import periodic_task
from timecard.database import db
from timecard.exports import operations
from timecard.exports.generation import generate_export


@shared_task
def run_export(export_id: UUID) -> None:
    generate_export(export_id)


@periodic_task(timedelta(minutes=1))
def requeue_exports() -> None:
    """Recover from a lost task or worker. A duplicate task finds the export already claimed."""
    operations.fail_abandoned_exports()
    export_ids = operations.list_claimable_export_ids()
    db.session.commit()
    for export_id in export_ids:
        enqueue_outbox_task(run_export, export_id)


@periodic_task(timedelta(minutes=10))
def purge_expired_exports() -> None:
    operations.delete_expired_exports()
    db.session.commit()
