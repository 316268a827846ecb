"""Publishes committed changes from a background thread, so that no request waits for a NOTIFY."""

import atexit
import time
from contextlib import suppress
from threading import Event, Lock, Thread

from psycopg import Connection, OperationalError
from sqlalchemy import URL

from timecard.live.changes import Change
from timecard.live.notifications import notify_changes, open_connection, run_with_reconnection

PUBLISH_INTERVAL_SECONDS = 1


class ChangePublisher:
    """Publishes a change at once, and later ones together after PUBLISH_INTERVAL_SECONDS."""

    def __init__(self, database_url: URL) -> None:
        self.database_url = database_url
        self.pending_changes: set[Change] = set()
        self.has_pending_changes = Event()
        self.lock = Lock()
        self.thread: Thread | None = None

    def add_changes(self, *changes: Change) -> None:
        with self.lock:
            self.pending_changes.update(changes)
            self.has_pending_changes.set()
            # Started on first use, because a thread does not survive a fork.
            if self.thread is None:
                arguments = (self.database_url, self.publish_continuously)
                self.thread = Thread(target=run_with_reconnection, args=arguments, daemon=True)
                self.thread.start()
                atexit.register(self.flush_changes)

    def publish_continuously(self, connection: Connection) -> None:
        while self.has_pending_changes.wait():
            self.publish_pending_changes(connection)
            time.sleep(PUBLISH_INTERVAL_SECONDS)

    def publish_pending_changes(self, connection: Connection) -> None:
        with self.lock:
            changes, self.pending_changes = self.pending_changes, set()
            self.has_pending_changes.clear()
        try:
            notify_changes(connection, changes)
        except OperationalError:
            self.add_changes(*changes)
            raise

    def flush_changes(self) -> None:
        """Publish what is pending before the process exits, unless the database is unavailable."""
        if self.pending_changes:
            with suppress(OperationalError), open_connection(self.database_url) as connection:
                self.publish_pending_changes(connection)
