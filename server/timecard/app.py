"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import import_string

from timecard.api.error_handlers import register_error_handlers
from timecard.api.hooks import register_request_hooks
from timecard.api.openapi import print_openapi_document
from timecard.api.sessions import NoCookieSessionInterface
from timecard.auth.tokens import jwt_manager
from timecard.background.celery_app import register_celery
from timecard.config import Environment, build_flask_config
from timecard.database import db
from timecard.live.extension import register_live_updates

PACKAGE_DIRECTORY = Path(__file__).parent
MIGRATION_DIRECTORY = PACKAGE_DIRECTORY.parent / "migrations"


def create_app(
    environment: Environment | None = None, overrides: Mapping[str, Any] | None = None
) -> Flask:
    app = Flask("timecard", static_folder=None)
    app.session_interface = NoCookieSessionInterface()
    app.config.update(build_flask_config(environment or Environment()))
    app.config.update(overrides or {})

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    jwt_manager.init_app(app)
    Compress(app)
    Mail(app)
    register_celery(app)
    register_live_updates(app)
    register_request_hooks(app)
    register_error_handlers(app)
    for path in sorted(PACKAGE_DIRECTORY.glob("*/routes.py")):
        app.register_blueprint(import_string(f"timecard.{path.parent.name}.routes:blueprint"))
    app.cli.add_command(print_openapi_document)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
