"""The punch routes that tablets call."""

from flask import Blueprint

from timecard.api.openapi import declare_response
from timecard.auth.guards import device_required, get_current_device
from timecard.database import db
from timecard.errors import ApiError
from timecard.punches.recording import record_punches
from timecard.punches.schemas import PunchBatch, PunchBatchResponse, PunchCreate, PunchResult

blueprint = Blueprint("punches", __name__)


@blueprint.post("/punches")
@device_required
@declare_response(201, PunchResult, other_statuses=(200,))
def post_punch(json: PunchCreate) -> tuple[PunchResult, int]:
    """Return 201 for a new punch, 200 for a resend, and 409 for one stored as rejected."""
    [result] = record_punches(get_current_device(), [json])
    db.session.commit()
    if result.reject_reason:
        message = (
            f"Punch {json.id} (type={json.type}, associateId={json.associate_id},"
            f" jobId={json.job_id}) was refused: {result.reject_reason}"
        )
        raise ApiError(result.status, result.reject_reason, message)
    return result, result.status


@blueprint.post("/punches/batch")
@device_required
@declare_response(200, PunchBatchResponse)
def post_punch_batch(json: PunchBatch) -> PunchBatchResponse:
    results = record_punches(get_current_device(), json.punches)
    db.session.commit()
    return PunchBatchResponse(results=results)
