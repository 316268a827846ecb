from datetime import timedelta

import pytest
import time_machine

from tests.factories import (
    create_associate,
    get_associate,
    get_past_time,
    run_concurrently,
    send_punch,
)
from tests.imports.files import get_counts, get_names_by_badge, list_associates, send_file
from timecard.imports.writing import BATCH_SIZE

FULL_FILE = "Name,Badge ID,Email,Payroll ID,Active\nAnn Lee,1001,Ann@Example.com,007,no\n"


def test_import_stores_every_column(tenant):
    send_file(tenant, FULL_FILE)

    [associate] = list_associates(tenant)
    fields = ("displayName", "badgeId", "email", "payrollId", "active")
    expected = ["Ann Lee", "1001", "ann@example.com", "007", False]
    assert [associate[field] for field in fields] == expected


def test_dry_run_stores_nothing(tenant):
    create_associate(tenant, badgeId="1001")

    response = send_file(tenant, "Name,Badge\nAnn,1001\nBo,1002", dryRun=True)

    assert get_counts(response) == {"added": 1, "updated": 1}
    assert get_names_by_badge(tenant) == {"1001": "Maya Santos"}


def test_second_import_changes_nothing(tenant):
    send_file(tenant, FULL_FILE)

    assert get_counts(send_file(tenant, FULL_FILE)) == {"unchanged": 1}


def test_rows_match_by_badge_in_any_letter_case(tenant):
    create_associate(tenant, badgeId="AB12")

    send_file(tenant, "Name,Badge\nMaya Ruiz,ab12")

    assert get_names_by_badge(tenant) == {"AB12": "Maya Ruiz"}


def test_update_lists_the_stored_and_the_new_value(tenant):
    create_associate(tenant, badgeId="1001")

    [row] = send_file(tenant, "Name,Badge\nMaya Ruiz,1001").json["updated"]["rows"]

    expected = {"field": "displayName", "storedValue": "Maya Santos", "value": "Maya Ruiz"}
    assert row["changes"] == [expected]


@pytest.mark.parametrize(
    "content", ["Badge,Payroll ID\n1001,P1", "Name,Badge,Email,Payroll ID,Active\n,1001,,P1,"]
)
def test_absent_columns_and_empty_cells_change_nothing(tenant, content):
    associate = create_associate(tenant, badgeId="1001", email="maya@example.com", active=False)

    send_file(tenant, content)

    assert get_associate(tenant, associate) == associate | {"payrollId": "P1"}


def test_leading_zeros_distinguish_associates(tenant):
    send_file(tenant, "Name,Badge\nAnn,004217\nBo,4217")

    assert get_names_by_badge(tenant) == {"004217": "Ann", "4217": "Bo"}


def test_other_organizations_are_untouched(tenant, other_tenant):
    create_associate(other_tenant, badgeId="1001")

    send_file(tenant, "Name,Badge\nAnn,1001")

    assert get_names_by_badge(other_tenant) == {"1001": "Maya Santos"}


def test_import_reactivates(tenant):
    associate = create_associate(tenant, badgeId="1001", active=False)

    send_file(tenant, "Badge,Status\n1001,Active")

    assert get_associate(tenant, associate)["active"] is True


def test_deactivation_keeps_earlier_offline_punches_valid(tenant, device_client):
    associate = create_associate(tenant, badgeId="1001")

    send_file(tenant, "Badge,Status\n1001,Terminated")

    assert send_punch(device_client, associate, "in", get_past_time(hours=1)).status_code == 201
    assert send_punch(device_client, associate, "out").status_code == 409


def test_roster_delta_holds_only_changed_rows(tenant, device_client):
    send_file(tenant, "Name,Badge\nAnn,1\nBo,2")
    with time_machine.travel(timedelta(minutes=2)):
        query = {"updatedSince": device_client.get("/roster").json["serverTime"]}
        send_file(tenant, "Name,Badge\nAnn,1\nBob,2\nCy,3")

        roster = device_client.get("/roster", query_string=query).json

    assert sorted(entry["displayName"] for entry in roster["associates"]) == ["Bob", "Cy"]


def test_concurrent_imports_add_each_badge_once(tenant):
    responses = run_concurrently(*[lambda: send_file(tenant, "Name,Badge\nAnn,1\nBo,2")] * 4)

    assert {response.status_code for response in responses} <= {200, 409}
    assert len(list_associates(tenant)) == 2


def build_long_file(name, row_count):
    return "Name,Badge\n" + "".join(f"{name},{number}\n" for number in range(row_count))


def test_group_lists_1000_rows_and_counts_all(tenant):
    added = send_file(tenant, build_long_file("Ann", 1001)).json["added"]

    assert (added["count"], len(added["rows"])) == (1001, 1000)


def test_every_batch_is_stored(tenant):
    row_count = BATCH_SIZE + 1
    send_file(tenant, build_long_file("Ann", row_count))
    send_file(tenant, build_long_file("Bo", row_count))

    response = send_file(tenant, build_long_file("Bo", row_count), dryRun=True)

    assert get_counts(response) == {"unchanged": row_count}
