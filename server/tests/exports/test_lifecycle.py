from dataclasses import replace
from datetime import date

import pytest
from sqlalchemy import func, select, update

from tests.factories import get_past_time, insert_row, post_created
from tests.timecards.builders import WEEK
from timecard.database import db
from timecard.exports import generation, routes, writers
from timecard.exports.models import Export, ExportChunk
from timecard.exports.operations import MAX_ATTEMPT_COUNT
from timecard.exports.tasks import purge_expired_exports, requeue_exports, run_export


def request_export(tenant, format="csv"):
    return post_created(tenant.client, "/exports", {**WEEK, "report": "totals", "format": format})[
        "id"
    ]


def insert_export(tenant, **values):
    """Store an export without queueing its task, and return its id."""
    range_values = {"range_start": date(2026, 6, 7), "range_end": date(2026, 6, 13)}
    values |= {"report": "totals", "format": "csv", "expires_at": get_past_time(days=-1)}
    return insert_row(tenant, Export, **range_values, **values).id


def get_export(tenant, export_id):
    return tenant.client.get(f"/exports/{export_id}").json


@pytest.fixture
def ready_export_id(tenant, associate, run_queued_tasks):
    export_id = request_export(tenant)
    run_queued_tasks()
    return export_id


@pytest.fixture
def expired_export_id(app, ready_export_id):
    with app.app_context():
        statement = update(Export).where(Export.id == ready_export_id)
        db.session.execute(statement.values(expires_at=get_past_time(seconds=1)))
        db.session.commit()
    return ready_export_id


def test_queued_export_has_no_file(tenant):
    response = tenant.client.get(f"/exports/{request_export(tenant)}/file")

    assert (response.status_code, response.json["code"]) == (409, "export_not_ready")


def test_export_is_accepted_while_the_broker_is_down(tenant, broker_outage):
    assert get_export(tenant, request_export(tenant))["status"] == "queued"


def test_exports_are_rate_limited(tenant, monkeypatch):
    monkeypatch.setattr(routes, "EXPORT_LIMIT", replace(routes.EXPORT_LIMIT, max_attempt_count=1))
    request_export(tenant)

    response = tenant.client.post("/exports", json={**WEEK, "report": "totals", "format": "csv"})

    assert response.status_code == 429


def test_finished_export_reports_its_progress_and_size(tenant, ready_export_id):
    content = tenant.client.get(f"/exports/{ready_export_id}/file").data

    expected = {"status": "ready", "progressPercent": 100, "byteCount": len(content)}
    assert expected.items() <= get_export(tenant, ready_export_id).items()


def test_file_of_several_chunks_downloads_whole(associate, download_export, monkeypatch):
    expected = download_export()
    monkeypatch.setattr(generation, "CHUNK_BYTE_COUNT", 50)

    assert download_export() == expected


def test_duplicate_task_changes_nothing(tenant, ready_export_id):
    expected = get_export(tenant, ready_export_id)

    run_export(ready_export_id)

    assert get_export(tenant, ready_export_id) == expected


@pytest.mark.parametrize(
    ("status", "idle_minutes", "attempt_count", "expected_status"),
    [
        ("queued", 1, 0, "ready"),
        ("running", 5, 1, "ready"),
        ("running", 1, 1, "running"),
        ("running", 5, MAX_ATTEMPT_COUNT, "failed"),
    ],
)
def test_periodic_task_recovers_a_lost_export(
    tenant, run_queued_tasks, status, idle_minutes, attempt_count, expected_status
):
    updated_at = get_past_time(minutes=idle_minutes)
    export_id = insert_export(
        tenant, status=status, updated_at=updated_at, attempt_count=attempt_count
    )

    requeue_exports()
    run_queued_tasks()

    assert get_export(tenant, export_id)["status"] == expected_status


def test_export_over_the_xlsx_row_limit_fails(tenant, associate, run_queued_tasks, monkeypatch):
    monkeypatch.setattr(writers, "MAX_XLSX_ROW_COUNT", 1)
    export_id = request_export(tenant, "xlsx")

    with pytest.raises(writers.RowLimitError):
        run_queued_tasks()

    assert get_export(tenant, export_id)["failureCode"] == "export_too_large"


def test_expired_export_is_not_served(tenant, expired_export_id):
    assert tenant.client.get(f"/exports/{expired_export_id}/file").status_code == 404


def test_expired_file_is_deleted(app, expired_export_id):
    purge_expired_exports()

    with app.app_context():
        statement = select(func.count()).where(ExportChunk.export_id == expired_export_id)
        assert db.session.scalar(statement) == 0


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_export_of_another_organization_is_not_found(other_tenant, ready_export_id, suffix):
    assert other_tenant.client.get(f"/exports/{ready_export_id}{suffix}").status_code == 404
