from typing import Literal

from sqlalchemy import ARRAY, CheckConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from timecard.database import OrgScopedModel, UpdatedAt, build_literal_check
from timecard.punches.types import PunchType

QuestionType = Literal["yesno", "choice", "text"]


class Question(OrgScopedModel):
    """An attestation question. A yesno question's answers are "yes" and "no"."""

    __tablename__ = "questions"
    __table_args__ = (
        Index(None, "org_id", "order"),
        CheckConstraint("char_length(text) BETWEEN 1 AND 200", name="text"),
        build_literal_check("type", QuestionType),
    )

    text: Mapped[str]
    type: Mapped[QuestionType] = mapped_column(Text)
    options: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    applies_to: Mapped[list[PunchType]] = mapped_column(ARRAY(Text))
    required: Mapped[bool] = mapped_column(default=True)
    flagged_answers: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    order: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[UpdatedAt]
