"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Any, Literal

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Environment(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=20, ge=5)
    database_pool_pre_ping: bool = False
    secret_key: str = Field(min_length=32)
    photo_directory: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    signup_enabled: bool = True
    trusted_proxy_count: int = Field(default=1, ge=0)
    celery_broker_url: str | None = None
    mail_server: str = "localhost"
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str = ""
    mail_default_sender: str = "Workforce Timecard <timecard@localhost>"
    mail_timeout_seconds: float = Field(default=15, gt=0)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_celery_config(environment: Environment) -> dict[str, Any]:
    # kombu would read the part of a scheme before "+" as the transport's name.
    database_url = make_url(environment.database_url).set(drivername="postgresql")
    database_broker = {
        "broker_url": database_url.render_as_string(hide_password=False),
        "broker_transport": "timecard.background.broker:DatabaseTransport",
        "broker_transport_options": {"pool_pre_ping": True, "connect_args": {"connect_timeout": 5}},
    }
    broker_url = environment.celery_broker_url
    return {
        **({"broker_url": broker_url} if broker_url else database_broker),
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        # Tasks mostly wait for SMTP or PostgreSQL, and a forked pool would inherit connections.
        "worker_pool": "threads",
        "worker_concurrency": 4,
        # Remote control needs fanout, which the PostgreSQL broker lacks.
        "worker_enable_remote_control": False,
        "worker_hijack_root_logger": False,
        # No task is acknowledged late; leaving this unset logs a warning at each reconnection.
        "worker_cancel_long_running_tasks_on_connection_loss": True,
        "beat_scheduler": "timecard.background.schedule:PooledScheduler",
    }


def build_flask_config(environment: Environment) -> dict[str, Any]:
    return {
        **{name.upper(): value for name, value in environment.model_dump().items()},
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": environment.database_pool_size,
            # An overflow connection is closed after use, so a burst would keep reconnecting.
            "max_overflow": 0,
            # The most recently used connection has the warmest caches.
            "pool_use_lifo": True,
            "pool_pre_ping": environment.database_pool_pre_ping,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
            # Bound parameters include badge IDs, which must not reach the log.
            "hide_parameters": True,
        },
        "MAX_CONTENT_LENGTH": 2 * 1024 * 1024,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 1,
        "COMPRESS_MIN_SIZE": 2048,
        "CELERY": build_celery_config(environment),
        "MAIL_SUPPRESS_SEND": False,
        # No environment variable relaxes these four; only create_app's overrides do.
        "MAIL_USE_TLS": not environment.mail_use_ssl,
        "HTTPS_REQUIRED": True,
        "RATE_LIMIT_MULTIPLIER": 1,
        # None accepts only the API's own origin, which is what React Native sends.
        "SOCKET_ALLOWED_ORIGINS": None,
    }
