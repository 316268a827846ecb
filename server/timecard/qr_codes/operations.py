from uuid import UUID

from timecard.associates.models import Associate, generate_qr_token
from timecard.associates.operations import save_associate
from timecard.clock import get_current_time
from timecard.database import get_org_row
from timecard.errors import ConflictError, NotFoundError
from timecard.organizations.operations import get_organization


def get_qr_associate(org_id: UUID, associate_id: UUID) -> Associate:
    """Return the associate, provided that a tablet may show their QR token."""
    associate = get_org_row(Associate, org_id, associate_id)
    if not associate.active:
        raise NotFoundError("Active associate", associate_id)
    if not get_organization(org_id).allow_qr:
        raise ConflictError("qr_disabled", "allowQr is false for this organization")
    return associate


def replace_qr_token(associate: Associate) -> Associate:
    values = {"qr_token": generate_qr_token(), "qr_token_issued_at": get_current_time()}
    return save_associate(associate, values)
