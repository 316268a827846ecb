from uuid import uuid4

import pytest
from psycopg import OperationalError

from timecard.live.changes import Change
from timecard.live.notifications import listen_for_changes, notify_changes, open_connection
from timecard.live.publisher import ChangePublisher


@pytest.fixture
def connection(app):
    with open_connection(app.config["SQLALCHEMY_DATABASE_URI"]) as connection:
        yield connection


@pytest.fixture
def publisher(app, monkeypatch):
    """A publisher without its thread, so that the test decides when it publishes."""
    monkeypatch.setattr("timecard.live.publisher.run_with_reconnection", lambda *arguments: None)
    return ChangePublisher(app.config["SQLALCHEMY_DATABASE_URI"])


def list_published_resources(connection, org_id, publish_changes):
    changes = listen_for_changes(connection)
    publish_changes()
    end_marker = Change(uuid4(), "settings")
    notify_changes(connection, [end_marker])
    received_changes = iter(changes.__next__, end_marker)
    resources = sorted(change.resource for change in received_changes if change.org_id == org_id)
    changes.close()
    return resources


def test_repeated_changes_are_published_once(connection, publisher):
    org_id = uuid4()
    for resource in ["punches", "jobs", "punches", "punches"]:
        publisher.add_changes(Change(org_id, resource))

    resources = list_published_resources(connection, org_id, publisher.flush_changes)

    assert resources == ["jobs", "punches"]


def test_change_survives_a_failed_notification(connection, publisher):
    org_id = uuid4()
    publisher.add_changes(Change(org_id, "jobs"))
    closed_connection = open_connection(publisher.database_url)
    closed_connection.close()

    with pytest.raises(OperationalError):
        publisher.publish_pending_changes(closed_connection)

    assert list_published_resources(connection, org_id, publisher.flush_changes) == ["jobs"]
