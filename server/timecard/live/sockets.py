"""The Socket.IO server of one process. It relays each published change to its own sockets."""

from collections.abc import Mapping
from threading import Event
from typing import Any, NoReturn
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from psycopg import Connection
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from timecard.api.hooks import require_https
from timecard.errors import ApiError, DatabaseUnavailableError
from timecard.live.changes import Change, Resource
from timecard.live.notifications import listen_for_changes, run_with_reconnection
from timecard.live.subscribers import (
    Subscriber,
    SubscriberKind,
    authenticate_subscriber,
    list_authorized_subject_ids,
)

DEVICE_RESOURCES: set[Resource] = {"associates", "jobs", "questions", "settings", "shifts", "sites"}
# A change of one of these resources can revoke the access of that kind of subscriber.
REVOKED_KINDS: Mapping[Resource, SubscriberKind] = {"admins": "admin", "devices": "device"}
LISTEN_TIMEOUT_SECONDS = 5
AUTHENTICATION_TIMEOUT_SECONDS = 5
# A client sends nothing but its token.
MAX_MESSAGE_BYTES = 4096


def format_room(org_id: UUID, kind: SubscriberKind) -> str:
    return f"{org_id}:{kind}"


class SocketServer:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.subscribers_by_sid: dict[str, Subscriber] = {}
        self.is_listening = Event()
        self.listener: object | None = None
        self.socketio = SocketIO(
            app,
            async_mode="gevent",
            # Long polling would need sticky sessions on the load balancer.
            transports=["websocket"],
            cors_allowed_origins=app.config["SOCKET_ALLOWED_ORIGINS"],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.socketio.on_event("connect", self.handle_connect)
        self.socketio.on_event("disconnect", self.handle_disconnect)

    def handle_connect(self, auth: object = None) -> None:
        try:
            self.add_subscriber(get_sid(), auth)
        except ApiError as error:
            self.subscribers_by_sid.pop(get_sid(), None)
            raise ConnectionRefusedError(error.message, {"code": error.code}) from None

    def handle_disconnect(self, _reason: Any) -> None:
        self.subscribers_by_sid.pop(get_sid(), None)

    def add_subscriber(self, sid: str, auth: object) -> None:
        require_https()
        self.wait_until_listening()
        try:
            subscriber = self.subscribers_by_sid[sid] = authenticate_subscriber(auth)
            # A revocation that was relayed during the first check did not find this socket.
            authenticate_subscriber(auth)
        except (OperationalError, PoolTimeoutError):
            raise DatabaseUnavailableError from None
        join_room(format_room(subscriber.org_id, subscriber.kind))

    def wait_until_listening(self) -> None:
        if self.listener is None:
            database_url = self.app.config["SQLALCHEMY_DATABASE_URI"]
            self.listener = self.socketio.start_background_task(
                run_with_reconnection, database_url, self.relay_changes
            )
        if not self.is_listening.wait(LISTEN_TIMEOUT_SECONDS):
            raise DatabaseUnavailableError

    def relay_changes(self, connection: Connection) -> None:
        changes = listen_for_changes(connection)
        self.is_listening.set()
        try:
            for change in changes:
                self.relay_change(change)
        finally:
            # PostgreSQL does not replay notifications. A client that reconnects is authenticated
            # again and refetches, so it misses neither a revocation nor a change.
            self.is_listening.clear()
            self.close_sockets()

    def relay_change(self, change: Change) -> None:
        if change.resource in REVOKED_KINDS:
            self.disconnect_revoked_subscribers(change.org_id, REVOKED_KINDS[change.resource])
        event = {"resource": change.resource}
        self.socketio.emit("change", event, to=format_room(change.org_id, "admin"))
        if change.resource in DEVICE_RESOURCES:
            self.socketio.emit("change", event, to=format_room(change.org_id, "device"))

    def disconnect_revoked_subscribers(self, org_id: UUID, kind: SubscriberKind) -> None:
        subject_ids_by_sid = {
            sid: subscriber.subject_id
            for sid, subscriber in self.subscribers_by_sid.items()
            if subscriber.org_id == org_id and subscriber.kind == kind
        }
        if not subject_ids_by_sid:
            return
        with self.app.app_context():
            authorized_ids = list_authorized_subject_ids(org_id, kind)
        for sid, subject_id in subject_ids_by_sid.items():
            if subject_id not in authorized_ids:
                if kind == "device":
                    self.socketio.emit("retired", to=sid)
                self.socketio.server.disconnect(sid)

    def close_unauthenticated_sockets_continuously(self) -> NoReturn:
        """Engine.IO keeps a transport that answers pings, even if it never sends a valid token."""
        while True:
            sockets = list(self.socketio.server.eio.sockets.values())
            self.socketio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
            for socket in sockets:
                if not self.socketio.server.manager.sid_from_eio_sid(socket.sid, "/"):
                    socket.close(wait=False)

    def close_sockets(self) -> None:
        """Close every transport, which makes its client reconnect."""
        for socket in list(self.socketio.server.eio.sockets.values()):
            socket.close(wait=False)


def get_sid() -> str:
    sid: str = request.sid  # type: ignore[attr-defined]
    return sid
