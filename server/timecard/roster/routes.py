from flask import Blueprint

from timecard.api.openapi import declare_response
from timecard.auth.guards import device_required, get_current_device, get_current_org_id
from timecard.roster import operations
from timecard.roster.schemas import IdentificationRequest, RosterEntry, RosterQuery, RosterResponse

blueprint = Blueprint("roster", __name__)


@blueprint.get("/roster")
@device_required
@declare_response(200, RosterResponse)
def get_roster(query: RosterQuery) -> RosterResponse:
    return operations.build_roster(get_current_device(), query.updated_since)


@blueprint.post("/identifications")
@device_required
@declare_response(200, RosterEntry)
def post_identification(json: IdentificationRequest) -> RosterEntry:
    return operations.identify_associate(get_current_org_id(), json)
