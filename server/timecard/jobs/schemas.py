from uuid import UUID

from timecard.api.schemas import ApiModel
from timecard.jobs.models import JobType


class JobResponse(ApiModel):
    id: UUID
    code: str
    name: str
    type: JobType
    active: bool
