from typing import Any
from uuid import UUID

from sqlalchemy import or_, select

from timecard.api.pagination import Page, fetch_page
from timecard.database import assign_attributes, db, get_org_row, translate_constraint_errors
from timecard.errors import ConflictError
from timecard.jobs.models import Job
from timecard.jobs.schemas import JobCreate, JobQuery, JobUpdate
from timecard.live.changes import record_change
from timecard.search import build_name_condition


def list_jobs(org_id: UUID, query: JobQuery) -> Page[Job]:
    statement = select(Job).where(Job.org_id == org_id)
    if query.search:
        matches_name = build_name_condition(Job.sort_name, query.search)
        statement = statement.where(
            or_(matches_name, Job.code.icontains(query.search, autoescape=True))
        )
    if query.type:
        statement = statement.where(Job.type == query.type)
    if query.active is not None:
        statement = statement.where(Job.active == query.active)
    return fetch_page(statement, [Job.sort_name, Job.id], query)


def create_job(org_id: UUID, request: JobCreate) -> Job:
    return save_job(Job(org_id=org_id), request.get_set_values())


def update_job(org_id: UUID, job_id: UUID, changes: JobUpdate) -> Job:
    return save_job(get_org_row(Job, org_id, job_id), changes.get_set_values())


def save_job(job: Job, values: dict[str, Any]) -> Job:
    error = ConflictError("job_code_in_use", f"code {values.get('code')!r} belongs to another job")
    with translate_constraint_errors({"uq_jobs_org_id_code": error}):
        assign_attributes(job, values)
        db.session.add(job)
    record_change(job.org_id, "jobs")
    return job
