"""The email that carries a password reset code."""

from datetime import timedelta
from typing import NamedTuple

from flask import render_template

from timecard.accounts.passwords import RESET_CODE_LIFETIME
from timecard.mail.smtp import send_mail
from timecard.organizations.models import Language

LIFETIME_MINUTES = RESET_CODE_LIFETIME // timedelta(minutes=1)


class ResetText(NamedTuple):
    heading: str
    instruction: str
    notice: str


TEXT_BY_LANGUAGE: dict[Language, ResetText] = {
    "en": ResetText(
        "Reset your password",
        f"Enter this code in Workforce Timecard. It works once, for {LIFETIME_MINUTES} minutes.",
        "If you did not ask for it, ignore this email. Your password stays the same.",
    ),
    "es": ResetText(
        "Restablece tu contraseña",
        "Escribe este código en Workforce Timecard."
        f" Sirve una vez, durante {LIFETIME_MINUTES} minutos.",
        "Si no lo pediste, ignora este correo. Tu contraseña no cambia.",
    ),
}


def send_reset_mail(email: str, code: str, language: Language) -> None:
    text = TEXT_BY_LANGUAGE[language]
    send_mail(
        email,
        subject=text.heading,
        text=f"{text.instruction}\n\n{code}\n\n{text.notice}\n",
        html=render_template(
            "mail/reset_code.html", language=language, code=code, **text._asdict()
        ),
    )
