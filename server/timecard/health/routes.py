from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from timecard.api.openapi import declare_response
from timecard.api.schemas import ApiModel
from timecard.database import db

blueprint = Blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@declare_response(200, HealthResponse)
def get_health() -> HealthResponse:
    """Return 200 if the database answers, otherwise 503."""
    db.session.execute(select(1))
    return HealthResponse(status="ok")
