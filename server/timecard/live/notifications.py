"""Carries changes between processes through PostgreSQL's LISTEN and NOTIFY."""

import logging
import time
from collections.abc import Callable, Iterable, Iterator
from typing import NoReturn, cast
from uuid import UUID

from psycopg import Connection
from sqlalchemy import URL

from timecard.live.changes import Change, Resource

CHANNEL = "timecard_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def open_connection(database_url: URL) -> Connection:
    return Connection.connect(
        database_url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        application_name=CHANNEL,
        connect_timeout=5,
        # A listener never writes, so only keepalives reveal that its peer has gone.
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    )


def run_with_reconnection(database_url: URL, run: Callable[[Connection], None]) -> NoReturn:
    """Call run with a connection outside the request pool, and with a new one after a failure."""
    while True:
        try:
            with open_connection(database_url) as connection:
                run(connection)
        except Exception as error:
            logger.warning("%s failed and will reconnect: %r", run.__qualname__, error)
        time.sleep(RECONNECT_DELAY_SECONDS)


def notify_changes(connection: Connection, changes: Iterable[Change]) -> None:
    payloads = [f"{change.org_id} {change.resource}" for change in changes]
    connection.execute(
        "SELECT pg_notify(%s, payload) FROM unnest(%s::text[]) AS payload", (CHANNEL, payloads)
    )


def listen_for_changes(connection: Connection) -> Iterator[Change]:
    """Subscribe at once, and return a blocking iterator over the changes of all processes."""
    connection.execute(f"LISTEN {CHANNEL}")
    return (parse_change(notification.payload) for notification in connection.notifies())


def parse_change(payload: str) -> Change:
    org_id, resource = payload.split()
    return Change(UUID(org_id), cast(Resource, resource))
