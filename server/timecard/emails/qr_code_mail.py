"""The email that carries an associate's QR code."""

from io import BytesIO
from typing import NamedTuple

import segno
from flask import render_template
from flask_mail import Attachment

from timecard.associates.models import Associate
from timecard.mail.smtp import send_mail
from timecard.organizations.models import Language, Organization

IMAGE_CONTENT_ID = "qr-code@workforce-timecard"
MODULE_SIZE_PIXELS = 16


class QrCodeText(NamedTuple):
    heading: str
    instruction: str
    notice: str
    filename: str


TEXT_BY_LANGUAGE: dict[Language, QrCodeText] = {
    "en": QrCodeText(
        heading="Your QR code",
        instruction="Hi {name}, save this image to your phone."
        " At the time clock, tap Scan QR and hold it up to the camera.",
        notice="Anyone with this code can punch as you, so keep it private."
        " If you lose it, regenerate it at the time clock and this one stops working.",
        filename="qr-code.png",
    ),
    "es": QrCodeText(
        heading="Tu código QR",
        instruction="Hola, {name}. Guarda esta imagen en tu teléfono."
        " En la tableta, toca Escanear QR y muéstrala a la cámara.",
        notice="Cualquier persona con este código puede marcar por ti, así que no lo compartas."
        " Si lo pierdes, genera otro en la tableta y este dejará de funcionar.",
        filename="codigo-qr.png",
    ),
}


def render_qr_image(qr_token: str) -> bytes:
    output = BytesIO()
    segno.make_qr(qr_token, error="m").save(output, kind="png", scale=MODULE_SIZE_PIXELS)
    return output.getvalue()


def send_qr_code_mail(
    address: str, organization: Organization, associate: Associate, language: Language
) -> None:
    text = TEXT_BY_LANGUAGE[language]
    instruction = text.instruction.format(name=associate.display_name)
    image = Attachment(
        text.filename,
        "image/png",
        render_qr_image(associate.qr_token),
        headers={"Content-ID": f"<{IMAGE_CONTENT_ID}>"},
    )
    send_mail(
        address,
        subject=text.heading,
        text=f"{instruction}\n\n{text.notice}\n\n{organization.name}\n",
        html=render_template(
            "mail/qr_code.html",
            language=language,
            organization_name=organization.name,
            heading=text.heading,
            instruction=instruction,
            notice=text.notice,
            image_content_id=IMAGE_CONTENT_ID,
        ),
        attachments=[image],
    )
