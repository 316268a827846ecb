from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from timecard.api.pagination import PageQuery, PageResponse
from timecard.api.schemas import OMITTED, SINGLE_LINE_PATTERN, ApiModel, Name, SearchText
from timecard.jobs.models import JobType

JobCode = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=32, pattern=SINGLE_LINE_PATTERN
    ),
]


class JobCreate(ApiModel):
    code: JobCode
    name: Name
    type: JobType = "job"
    active: bool = True


class JobUpdate(ApiModel):
    code: JobCode = OMITTED
    name: Name = OMITTED
    type: JobType = OMITTED
    active: bool = OMITTED


class JobQuery(PageQuery):
    search: SearchText | None = None
    type: JobType | None = None
    active: bool | None = None


class JobResponse(ApiModel):
    id: UUID
    code: str
    name: str
    type: JobType
    active: bool


class JobPage(PageResponse[JobResponse]):
    pass
