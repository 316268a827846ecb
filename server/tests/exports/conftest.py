import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from tests.factories import post_created
from tests.timecards.builders import WEEK


@pytest.fixture
def download_export(tenant, run_queued_tasks):
    """A function that requests an export, runs it, and returns the file's bytes."""

    def download_file(report="totals", format="csv", **fields):
        export = post_created(
            tenant.client, "/exports", {**WEEK, "report": report, "format": format, **fields}
        )
        run_queued_tasks()
        return tenant.client.get(f"/exports/{export['id']}/file").data

    return download_file


@pytest.fixture
def read_csv_export(download_export):
    """A function that returns a CSV export's rows as dictionaries."""

    def read_rows(report="totals", **fields):
        text = download_export(report, **fields).decode("utf-8-sig")
        return list(csv.DictReader(StringIO(text, newline="")))

    return read_rows


@pytest.fixture
def read_xlsx_export(download_export):
    """A function that returns an XLSX export's rows as dictionaries of cells."""

    def read_rows(report="totals"):
        header, *rows = load_workbook(BytesIO(download_export(report, "xlsx"))).active.rows
        return [{key.value: cell for key, cell in zip(header, row, strict=True)} for row in rows]

    return read_rows
