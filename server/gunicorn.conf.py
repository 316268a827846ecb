"""gunicorn's settings. Command-line options and GUNICORN_CMD_ARGS override them."""

import os
from typing import Any

import gevent

from timecard.garbage_collection import tune_garbage_collector

wsgi_app = "timecard.app:create_app()"
# The application trusts X-Forwarded-* headers, so only the TLS proxy may reach this address.
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gevent"
# Each connected tablet holds one websocket.
worker_connections = 4000
# Longer than the proxy's idle timeout, so that the proxy never reuses a closed connection.
keepalive = 75
graceful_timeout = 15
control_socket_disable = True


def post_worker_init(worker: Any) -> None:
    tune_garbage_collector()
    # The benchmark's baseline application runs under these settings without sockets.
    if socket_server := worker.wsgi.extensions.get("socket_server"):
        gevent.spawn(socket_server.close_unauthenticated_sockets_continuously)
        gevent.spawn(close_sockets_at_shutdown, worker, socket_server)


def close_sockets_at_shutdown(worker: Any, socket_server: Any) -> None:
    """Close the websockets, which would otherwise last until graceful_timeout."""
    while worker.alive:
        gevent.sleep(0.5)
    while True:
        socket_server.close_sockets()
        # The worker accepts connections for up to a second after the signal.
        gevent.sleep(0.5)
