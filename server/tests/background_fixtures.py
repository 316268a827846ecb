"""Fixtures for Celery tasks and email. conftest.py imports them."""

import os
import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from kombu.exceptions import OperationalError


class RecordingHandler:
    """Keeps each message as an EmailMessage. Set refusal to an SMTP reply to refuse messages."""

    def __init__(self):
        self.messages = []
        self.refusal = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal:
            return self.refusal
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@contextmanager
def run_smtp_server(app, monkeypatch, **options):
    """Start aiosmtpd with options, direct app's mail to it, and yield its RecordingHandler."""
    controller = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), **options)
    monkeypatch.setitem(app.config, "MAIL_SERVER", controller.hostname)
    monkeypatch.setitem(app.config, "MAIL_PORT", controller.port)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


@pytest.fixture
def smtp_server(app, monkeypatch):
    """A local SMTP server without TLS. smtp_server.messages lists what it has received."""
    monkeypatch.setitem(app.config, "MAIL_USE_TLS", False)
    with run_smtp_server(app, monkeypatch) as handler:
        yield handler


@pytest.fixture(autouse=True)
def celery(app):
    """Binds the tasks to app again, since each create_app call binds them to its own result."""
    app.extensions["celery"].set_default()
    return app.extensions["celery"]


@pytest.fixture
def run_queued_tasks(celery):
    """A function that runs the tasks that this test has queued, and raises their exceptions."""
    with celery.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:
        queue.clear()

        def run_tasks():
            while queue.qsize():
                message = queue.get_nowait()
                message.ack()
                args, kwargs, _ = message.payload
                celery.tasks[message.headers["task"]].apply(args, kwargs, throw=True)

        yield run_tasks
        # kombu leaves the channel's transaction open.
        queue.channel.session.close()


@pytest.fixture(scope="session", autouse=True)
def change_publisher(app):
    """Publishes the last changes before the test database is dropped."""
    yield app.extensions["change_publisher"]
    app.extensions["change_publisher"].flush_changes()


@pytest.fixture(scope="session")
def server_variables(environment):
    """The environment variables of a server process that shares the test database."""
    return {
        **os.environ,
        "DATABASE_URL": environment.database_url,
        "SECRET_KEY": environment.secret_key,
        "PHOTO_DIRECTORY": str(environment.photo_directory),
    }


@pytest.fixture
def broker_outage(celery, monkeypatch):
    """Makes each attempt to enqueue a task fail."""

    def refuse_task(*args, **kwargs):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(celery, "send_task", refuse_task)
