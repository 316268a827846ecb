"""A development SMTP server that stores messages in a Maildir, and a reader of that Maildir."""

import asyncio
import json
from base64 import b64encode
from contextlib import suppress
from email import message_from_bytes, policy
from email.message import EmailMessage, Message
from mailbox import Maildir
from pathlib import Path
from typing import Any

import click
from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import SMTP


class PrintingMailbox(Mailbox):
    def handle_message(self, message: Message) -> None:
        key = self.mailbox.add(message)
        summary = decode_message(self.mailbox.get_bytes(key))
        path = Path(self.mail_dir, "new", key)
        click.echo(f"To: {summary['to']}\nSubject: {summary['subject']}\nFile: {path}")
        click.echo(summary["text"])


def get_body(message: EmailMessage, subtype: str) -> str | None:
    body = message.get_body((subtype,))
    return body.get_content() if body else None


def decode_message(data: bytes) -> dict[str, Any]:
    message = message_from_bytes(data, policy=policy.default)
    return {
        "to": message["To"],
        "subject": message["Subject"],
        "text": get_body(message, "plain"),
        "html": get_body(message, "html"),
        "attachments": [
            {
                "filename": part.get_filename(),
                "contentType": part.get_content_type(),
                "base64": b64encode(part.get_payload(decode=True)).decode(),
            }
            for part in message.walk()
            if part.get_filename()
        ],
    }


async def run_smtp_server(directory: Path, port: int) -> None:
    handler = PrintingMailbox(directory)
    loop = asyncio.get_running_loop()
    server = await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


@click.group()
def main() -> None:
    pass


@main.command("serve")
@click.argument("directory", type=Path)
@click.argument("port", type=int)
def serve_smtp(directory: Path, port: int) -> None:
    directory.parent.mkdir(parents=True, exist_ok=True)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_smtp_server(directory, port))


@main.command("read")
@click.argument("directory", type=Path)
@click.argument("recipient")
def print_messages(directory: Path, recipient: str) -> None:
    """Print the messages to RECIPIENT as JSON, earliest first."""
    maildir = Maildir(directory)
    keys = sorted(maildir.keys(), key=lambda key: maildir[key].get_date())
    messages = [decode_message(maildir.get_bytes(key)) for key in keys]
    click.echo(json.dumps([message for message in messages if message["to"] == recipient]))


if __name__ == "__main__":
    main()
