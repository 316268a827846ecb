"""The server with the relaxations that development on loopback needs."""

from flask import Flask
from flask_cors import CORS

from timecard.app import create_app


def create_development_app() -> Flask:
    app = create_app(
        overrides={
            "HTTPS_REQUIRED": False,
            "MAIL_USE_TLS": False,
            # End-to-end tests create many organizations from one address.
            "RATE_LIMIT_MULTIPLIER": 100,
        }
    )
    CORS(
        app,
        origins=r"^http://(127\.0\.0\.1|localhost):\d+$",
        expose_headers=["X-Server-Time", "Content-Disposition"],
        max_age=3600,
    )
    return app
