from datetime import date, datetime
from decimal import Decimal

import pytest
from openpyxl import load_workbook

from timecard.exports.writers import MAX_XLSX_CELL_LENGTH, write_xlsx


@pytest.fixture
def write_and_read_values(tmp_path):
    def write_and_read(values):
        path = tmp_path / "report.xlsx"
        write_xlsx(path, {"Value": 10}, ([value] for value in values))
        return [row[0] for row in load_workbook(path).active.iter_rows(values_only=True)]

    return write_and_read


def test_report_without_rows_has_its_header(write_and_read_values):
    assert write_and_read_values([]) == ["Value"]


def test_each_cell_keeps_its_own_type(write_and_read_values):
    values = write_and_read_values([None, 2, Decimal("7.25"), "004217", date(2026, 6, 7)])

    assert values[1:] == [None, 2, 7.25, "004217", datetime.fromisoformat("2026-06-07")]


def test_text_is_truncated_to_the_cell_limit(write_and_read_values):
    _, text = write_and_read_values(["é" * 40_000])

    assert text == "é" * MAX_XLSX_CELL_LENGTH
