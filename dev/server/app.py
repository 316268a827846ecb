"""The server with the relaxations that development on loopback needs."""

import os
import re

from flask import Flask
from flask_cors import CORS

from timecard.app import create_app

# 10.0.2.2 is the host's loopback address in the Android emulator.
HOSTS = ["127.0.0.1", "localhost", "10.0.2.2", os.environ.get("DEVICE_HOST", "localhost")]
ALLOWED_ORIGIN = re.compile(rf"^http://({'|'.join(map(re.escape, HOSTS))}):\d+$")


def create_development_app() -> Flask:
    app = create_app(
        overrides={
            "HTTPS_REQUIRED": False,
            "MAIL_USE_TLS": False,
            # End-to-end tests create many organizations from one address.
            "RATE_LIMIT_MULTIPLIER": 100,
            "SOCKET_ALLOWED_ORIGINS": lambda origin: bool(ALLOWED_ORIGIN.match(origin or "")),
        }
    )
    CORS(
        app,
        origins=ALLOWED_ORIGIN,
        expose_headers=["X-Server-Time", "Content-Disposition"],
        max_age=3600,
    )
    return app
