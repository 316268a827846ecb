"""Sends email through Flask-Mail, with certificate verification and a timeout."""

import smtplib
import ssl
from collections.abc import Sequence
from contextlib import ExitStack, suppress

from flask import current_app
from flask_mail import Attachment, Connection, Message


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = config["MAIL_SERVER"], config["MAIL_PORT"]
        timeout = config["MAIL_TIMEOUT_SECONDS"]
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
            if config["MAIL_USE_SSL"]
            else smtplib.SMTP(*address, timeout=timeout)
        )
        with ExitStack() as cleanup:
            cleanup.callback(host.close)
            if config["MAIL_USE_TLS"]:
                host.starttls(context=context)
            if config["MAIL_USERNAME"]:
                host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
            cleanup.pop_all()
        return host

    def __exit__(self, *exception_info: object) -> None:
        # A failed QUIT must neither report an accepted message as unsent nor replace the error.
        with suppress(OSError):
            super().__exit__(*exception_info)  # type: ignore[arg-type]


def send_mail(
    recipient: str,
    subject: str,
    text: str,
    html: str | None = None,
    attachments: Sequence[Attachment] = (),
) -> None:
    """Send one message. Every SMTP, TLS and network failure raises a subclass of OSError."""
    message = Message(
        subject,
        recipients=[recipient],
        body=text,
        html=html,
        attachments=list(attachments),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
