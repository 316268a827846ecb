import os
from pathlib import Path
from uuid import UUID

from flask import current_app
from sqlalchemy import update

from timecard.database import db, get_org_row
from timecard.errors import NotFoundError
from timecard.live.changes import record_change
from timecard.photos.images import reencode_photo
from timecard.punches.models import Punch
from timecard.reviews.operations import lock_punch
from timecard.reviews.queries import build_version_condition
from timecard.threads import run_in_thread


def store_photo(org_id: UUID, punch_id: UUID, data: bytes) -> None:
    """Attach the photo to the punch and its corrections, unless the punch has one."""
    jpeg = run_in_thread(reencode_photo, data)
    punch = lock_punch(org_id, punch_id)
    if punch.photo_path:
        return
    photo_path = f"{org_id}/{punch.server_time:%Y-%m-%d}/{punch_id}.jpg"
    run_in_thread(write_file_atomically, resolve_photo_path(photo_path), jpeg)
    db.session.execute(
        update(Punch).where(build_version_condition(punch)).values(photo_path=photo_path)
    )
    record_change(org_id, "punches")


def read_photo(org_id: UUID, punch_id: UUID) -> bytes:
    photo_path = get_org_row(Punch, org_id, punch_id).photo_path
    if photo_path is None or not resolve_photo_path(photo_path).is_file():
        raise NotFoundError("The photo of punch", punch_id)
    return resolve_photo_path(photo_path).read_bytes()


def resolve_photo_path(photo_path: str) -> Path:
    return Path(current_app.config["PHOTO_DIRECTORY"], photo_path)


def write_file_atomically(path: Path, data: bytes) -> None:
    """The caller's lock excludes other writers of path."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(data)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)
