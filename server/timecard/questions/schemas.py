from uuid import UUID

from timecard.api.schemas import ApiModel
from timecard.punches.types import PunchType
from timecard.questions.models import QuestionType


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
