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
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: str = Field(min_length=32)
    photo_directory: Path
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    signup_enabled: bool = True
    trusted_proxy_count: int = Field(default=1, ge=0)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_flask_config(environment: Environment) -> dict[str, Any]:
    return {
        **{name.upper(): value for name, value in environment.model_dump().items()},
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": environment.database_pool_size,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
            # Bound parameters include badge IDs, which must not reach the log.
            "hide_parameters": True,
        },
        "MAX_CONTENT_LENGTH": 2 * 1024 * 1024,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 1,
        "COMPRESS_MIN_SIZE": 2048,
        # No environment variable changes these two; only create_app's overrides do.
        "HTTPS_REQUIRED": True,
        "RATE_LIMIT_MULTIPLIER": 1,
    }
