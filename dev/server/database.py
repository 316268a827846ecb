"""Creates, migrates and drops the database that DATABASE_URL names."""

import os

import click
from flask_migrate import upgrade
from sqlalchemy import Connection, create_engine, text
from sqlalchemy.exc import OperationalError

from dev.server.app import create_development_app
from timecard.config import parse_database_url

DATABASE_URL = parse_database_url(os.environ["DATABASE_URL"])


def connect_to_server() -> Connection:
    engine = create_engine(
        DATABASE_URL.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": 5},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"Cannot connect to PostgreSQL ({cause}). Start it, or set DATABASE_URL to"
            " postgresql://USER:PASSWORD@HOST:PORT/timecard_dev."
        ) from None


def quote_database_name(connection: Connection) -> str:
    return connection.dialect.identifier_preparer.quote(DATABASE_URL.database or "")


@click.group()
def main() -> None:
    pass


@main.command("create")
def create_database() -> None:
    """Create the database if it is missing, and migrate it."""
    with connect_to_server() as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(statement, {"name": DATABASE_URL.database}):
            connection.execute(text(f"CREATE DATABASE {quote_database_name(connection)}"))
    with create_development_app().app_context():
        upgrade()


@main.command("drop")
def drop_database() -> None:
    with connect_to_server() as connection:
        name = quote_database_name(connection)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


if __name__ == "__main__":
    main()
