import os
from pathlib import Path
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import create_engine, delete, text

from tests.background_fixtures import (  # noqa: F401
    broker_outage,
    celery,
    change_publisher,
    run_queued_tasks,
    server_variables,
    smtp_server,
)
from tests.factories import create_associate, create_tenant, register_device
from timecard.app import create_app
from timecard.auth.models import RateLimitCounter
from timecard.config import Environment, parse_database_url
from timecard.database import db


@pytest.fixture(scope="session")
def database_url():
    """A new database on the PostgreSQL server that DATABASE_URL names."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL", "postgresql://"))
    database_name = f"timecard_test_{uuid4().hex[:12]}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def environment(database_url, tmp_path_factory):
    return Environment(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        photo_directory=Path(tmp_path_factory.mktemp("photos")),
    )


@pytest.fixture(scope="session")
def app(environment):
    app = create_app(environment, {"TESTING": True, "PREFERRED_URL_SCHEME": "https"})
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def reset_rate_limits(app):
    """Each test has its own organization, so these counters are the only shared rows."""
    with app.app_context():
        db.session.execute(delete(RateLimitCounter))
        db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def tenant(app):
    return create_tenant(app)


@pytest.fixture
def other_tenant(app):
    return create_tenant(app)


@pytest.fixture
def admin_client(tenant):
    return tenant.client


@pytest.fixture
def device_client(tenant):
    return register_device(tenant)


@pytest.fixture
def associate(tenant):
    return create_associate(tenant)
