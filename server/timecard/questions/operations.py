from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from timecard.api.pagination import Page, PageQuery, fetch_page
from timecard.database import assign_attributes, db, get_org_row
from timecard.errors import ConflictError, InvalidFieldError
from timecard.live.changes import record_change
from timecard.locks import lock_resource
from timecard.organizations.operations import reset_roster
from timecard.questions.models import Question
from timecard.questions.schemas import QuestionCreate, QuestionUpdate

# A clock-out on break asks the questions of two punch types; a punch holds 100 answers.
MAX_QUESTION_COUNT = 40
MIN_OPTION_COUNT = 2
YES_NO_ANSWERS = ["yes", "no"]


def list_questions(org_id: UUID, query: PageQuery) -> Page[Question]:
    statement = select(Question).where(Question.org_id == org_id)
    return fetch_page(statement, [Question.order, Question.id], query)


def lock_questions(org_id: UUID) -> Sequence[Question]:
    lock_resource(org_id, "questions")
    return db.session.scalars(select(Question).where(Question.org_id == org_id)).all()


def create_question(org_id: UUID, request: QuestionCreate) -> Question:
    questions = lock_questions(org_id)
    if len(questions) >= MAX_QUESTION_COUNT:
        raise ConflictError(
            "question_limit_reached", f"An organization has at most {MAX_QUESTION_COUNT} questions"
        )
    last_order = max((question.order for question in questions), default=-1)
    question = Question(org_id=org_id, order=last_order + 1, options=[], flagged_answers=[])
    return save_question(question, request.get_set_values(), questions)


def update_question(org_id: UUID, question_id: UUID, changes: QuestionUpdate) -> Question:
    questions = lock_questions(org_id)
    question = get_org_row(Question, org_id, question_id)
    return save_question(question, changes.get_set_values(), questions)


def save_question(
    question: Question, values: dict[str, Any], questions: Sequence[Question]
) -> Question:
    if "order" in values:
        vacate_order(questions, question.order, values["order"])
    assign_attributes(question, values)
    validate_answers(question)
    db.session.add(question)
    record_change(question.org_id, "questions")
    return question


def vacate_order(questions: Sequence[Question], old_order: int, new_order: int) -> None:
    """Move the questions between the two orders by one toward old_order."""
    for question in questions:
        if new_order <= question.order < old_order:
            question.order += 1
        elif old_order < question.order <= new_order:
            question.order -= 1


def validate_answers(question: Question) -> None:
    """Check options and flagged_answers against the question's type."""
    if question.type == "choice" and len(question.options) < MIN_OPTION_COUNT:
        raise InvalidFieldError(
            {"options": f"must have at least {MIN_OPTION_COUNT} values when type is choice"}
        )
    if question.type != "choice" and question.options:
        raise InvalidFieldError({"options": f"must be empty when type is {question.type}"})
    answers = YES_NO_ANSWERS if question.type == "yesno" else question.options
    if not set(question.flagged_answers) <= set(answers):
        raise InvalidFieldError(
            {"flaggedAnswers": f"must be a subset of {answers}, got {question.flagged_answers}"}
        )


def delete_question(org_id: UUID, question_id: UUID) -> None:
    lock_resource(org_id, "questions")
    db.session.delete(get_org_row(Question, org_id, question_id))
    reset_roster(org_id)
    record_change(org_id, "questions")
