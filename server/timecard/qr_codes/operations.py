from uuid import UUID

from timecard.associates.models import Associate, generate_qr_token
from timecard.associates.operations import get_active_associate, save_associate
from timecard.clock import get_current_time
from timecard.errors import ConflictError
from timecard.organizations.operations import get_organization


def get_qr_associate(org_id: UUID, associate_id: UUID) -> Associate:
    """Return the associate, provided that a tablet may show their QR token."""
    associate = get_active_associate(org_id, associate_id)
    if not get_organization(org_id).allow_qr:
        raise ConflictError("qr_disabled", "allowQr is false for this organization")
    return associate


def replace_qr_token(associate: Associate) -> Associate:
    values = {"qr_token": generate_qr_token(), "qr_token_issued_at": get_current_time()}
    return save_associate(associate, values)
