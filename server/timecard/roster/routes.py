from flask import Blueprint, Response

from timecard.api.openapi import declare_response
from timecard.auth.guards import device_required, get_current_device, get_current_org_id
from timecard.database import db
from timecard.roster import entries, operations
from timecard.roster.compression import compress_response
from timecard.roster.schemas import IdentificationRequest, RosterEntry, RosterQuery, RosterResponse

blueprint = Blueprint("roster", __name__)


@blueprint.get("/roster")
@device_required
@declare_response(200, RosterResponse)
def get_roster(query: RosterQuery) -> Response:
    roster = operations.build_roster_json(get_current_device(), query.updated_since)
    return compress_response(Response(roster, mimetype="application/json"))


@blueprint.post("/identifications")
@device_required
@declare_response(200, RosterEntry)
def post_identification(json: IdentificationRequest) -> Response:
    entry = entries.identify_associate(get_current_org_id(), json)
    # As after a GET, this keeps the connection's prepared statements.
    db.session.commit()
    return Response(entry, mimetype="application/json")
