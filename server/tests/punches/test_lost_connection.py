from contextlib import ExitStack

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.factories import build_punch
from timecard.database import db

STALE_CONNECTION_COUNT = 3
TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def stale_connections(app, device_client, associate):
    """Fill the pool with connections whose server processes have ended, as after a restart."""
    with app.app_context(), ExitStack() as stack:
        url = db.engine.url
        connections = [
            stack.enter_context(db.engine.connect()) for _ in range(STALE_CONNECTION_COUNT)
        ]
        process_ids = [item.scalar(text("SELECT pg_backend_pid()")) for item in connections]
    with create_engine(url, poolclass=NullPool).connect() as connection:
        connection.execute(
            text("SELECT pg_terminate_backend(:pid, :timeout)"),
            [{"pid": pid, "timeout": TERMINATION_TIMEOUT_MS} for pid in process_ids],
        )


@pytest.mark.usefixtures("stale_connections")
def test_stale_connections_fail_one_punch_with_503_and_then_recover(device_client, associate):
    punch = build_punch(associate, "in")

    statuses = [device_client.post("/punches", json=punch).status_code for _ in range(3)]

    assert statuses == [503, 201, 200]
