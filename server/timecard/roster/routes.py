from flask import Blueprint, after_this_request

from timecard.api.openapi import declare_response
from timecard.auth.guards import device_required, get_current_device, get_current_org_id
from timecard.roster import operations
from timecard.roster.compression import compress_response
from timecard.roster.schemas import IdentificationRequest, RosterEntry, RosterQuery, RosterResponse

blueprint = Blueprint("roster", __name__)


@blueprint.get("/roster")
@device_required
@declare_response(200, RosterResponse)
def get_roster(query: RosterQuery) -> RosterResponse:
    roster = operations.build_roster(get_current_device(), query.updated_since)
    after_this_request(compress_response)
    return roster


@blueprint.post("/identifications")
@device_required
@declare_response(200, RosterEntry)
def post_identification(json: IdentificationRequest) -> RosterEntry:
    return operations.identify_associate(get_current_org_id(), json)
