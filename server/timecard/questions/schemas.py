from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from timecard.api.pagination import PageResponse
from timecard.api.schemas import OMITTED, TEXT_PATTERN, ApiModel, Name
from timecard.punches.types import PunchType
from timecard.questions.models import QuestionType

MAX_OPTION_COUNT = 10

ValueT = TypeVar("ValueT")


def validate_unique(values: list[ValueT]) -> list[ValueT]:
    if len(set(values)) < len(values):
        raise ValueError(f"values must be unique, got {values}")
    return values


QuestionText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=200, pattern=TEXT_PATTERN),
]
Answers = Annotated[list[Name], Field(max_length=MAX_OPTION_COUNT), AfterValidator(validate_unique)]
PunchTypes = Annotated[
    list[PunchType], Field(min_length=1, max_length=5), AfterValidator(validate_unique)
]
Order = Annotated[int, Field(ge=0, le=1_000_000)]


class QuestionCreate(ApiModel):
    """Without `order`, the question comes last."""

    text: QuestionText
    type: QuestionType
    options: Answers = Field(default_factory=list)
    applies_to: PunchTypes
    required: bool = True
    flagged_answers: Answers = Field(default_factory=list)
    order: Order = OMITTED
    active: bool = True


class QuestionUpdate(ApiModel):
    """A new `order` moves the question there; the questions in between move by one."""

    text: QuestionText = OMITTED
    type: QuestionType = OMITTED
    options: Answers = OMITTED
    applies_to: PunchTypes = OMITTED
    required: bool = OMITTED
    flagged_answers: Answers = OMITTED
    order: Order = OMITTED
    active: bool = OMITTED


class QuestionResponse(ApiModel):
    id: UUID
    text: str
    type: QuestionType
    options: list[str]
    applies_to: list[PunchType]
    required: bool
    flagged_answers: list[str]
    order: int
    active: bool


class QuestionPage(PageResponse[QuestionResponse]):
    pass
