import pytest

from tests.factories import create_associate
from tests.imports.files import get_counts, get_names_by_badge, list_refusals, send_file


@pytest.mark.parametrize(
    ("row", "cause", "field"),
    [
        ("Ann,,,,", "missing_value", "badgeId"),
        (",1001,,,", "missing_value", "displayName"),
        ("Ann,10-01,,,", "invalid_value", "badgeId"),
        (f"{'A' * 101},1001,,,", "invalid_value", "displayName"),
        ("A\0nn,1001,,,", "invalid_value", "displayName"),
        ("Ann,1001,ann@,,", "invalid_value", "email"),
        ("Ann,1001,,,On leave", "invalid_value", "active"),
        ("Ann,1.23457E+11,,,", "number_format", "badgeId"),
        ('Ann,1001,,"1,23457E+11",', "number_format", "payrollId"),
        ("#N/A,1001,,,", "formula_error", "displayName"),
        ("Lee, Ann,1001,,,", "extra_cells", None),
    ],
)
def test_refusal_names_the_row_and_the_cause(tenant, row, cause, field):
    content = f"Name,Badge,Email,Payroll ID,Active\nBo,1002,,,\n\n{row}"

    assert list_refusals(send_file(tenant, content)) == [(4, cause, field)]


def test_other_rows_are_imported_beside_a_refused_one(tenant):
    send_file(tenant, "Name,Badge\nAnn,10-01\nBo,1002")

    assert get_names_by_badge(tenant) == {"1002": "Bo"}


def test_differing_rows_with_one_badge_are_all_refused(tenant):
    rows = send_file(tenant, "Name,Badge\nAnn,a1\nBo,A1").json["refused"]["rows"]

    assert [(row["rowNumber"], row["refusal"]["otherRowNumber"]) for row in rows] == [
        (2, 3),
        (3, 2),
    ]


def test_repeated_row_is_imported_once(tenant):
    response = send_file(tenant, "Name,Badge\nAnn,1001\nAnn,1001")

    assert get_counts(response) == {"added": 1, "refused": 1}


@pytest.mark.parametrize("name", ["Maya Santos", '"SANTOS, Maya"', ""])
def test_badge_that_lost_its_zeros_is_refused(tenant, name):
    create_associate(tenant, badgeId="004217")

    response = send_file(tenant, f"Name,Badge\n{name},4217")

    assert list_refusals(response) == [(2, "leading_zeros", "badgeId")]


def test_unpadded_badge_of_another_person_is_added(tenant):
    create_associate(tenant, badgeId="004217")

    assert get_counts(send_file(tenant, "Name,Badge\nJon Weber,4217")) == {"added": 1}


def test_payroll_id_that_lost_its_zeros_is_refused(tenant):
    create_associate(tenant, badgeId="1001", payrollId="00042")

    response = send_file(tenant, "Badge,Payroll ID\n1001,42")

    assert list_refusals(response) == [(2, "leading_zeros", "payrollId")]
