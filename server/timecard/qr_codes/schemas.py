from uuid import UUID

from timecard.api.schemas import ApiModel


class QrRegenerationRequest(ApiModel):
    associate_id: UUID


class QrTokenResponse(ApiModel):
    qr_token: str
