from codecs import BOM_UTF8
from uuid import uuid4

import pytest

from tests.factories import create_associate, insert_row
from tests.timecards.builders import (
    HOUR,
    approve_timecard,
    correct_punch,
    get_timecard,
    list_timecards,
    parse_local_time,
    send_daily_shifts,
    send_punches,
    send_shift,
    update_settings,
)
from timecard.jobs.models import Job

HOUR_HEADERS = ("Regular hours", "Overtime hours", "Double time hours", "Total hours")


def select_values(rows, *headers):
    return [tuple(row[header] for header in headers) for row in rows]


def build_answers(text):
    return {"answers": [{"questionId": str(uuid4()), "questionText": "Any notes", "answer": text}]}


def test_totals_agree_with_the_screen(tenant, device_client, associate, read_csv_export):
    update_settings(tenant, overtimeRule="california")
    send_daily_shifts(device_client, associate, "2026-06-07", [9] * 7)
    send_shift(device_client, create_associate(tenant), "2026-06-08 08:00", "2026-06-08 16:47")
    create_associate(tenant)
    names = ("regularSeconds", "overtimeSeconds", "doubleTimeSeconds", "workedSeconds")

    expected = [
        tuple(f"{item[name] / HOUR:.2f}" for name in names)
        for item in list_timecards(tenant)["items"]
    ]

    assert select_values(read_csv_export(), *HOUR_HEADERS) == expected
    assert ("40.00", "22.00", "1.00", "63.00") in expected


def test_totals_carry_payroll_id_approval_and_exceptions(tenant, device_client, read_csv_export):
    associate = create_associate(tenant, payrollId="E17")
    send_punches(device_client, associate, ("in", "2026-06-08 08:00"))
    approve_timecard(tenant, get_timecard(tenant, associate))
    send_daily_shifts(device_client, associate, "2026-06-09", [8])

    values = select_values(
        read_csv_export(), "Payroll ID", "Approval", "Exception count", "Exceptions"
    )

    assert values == [("E17", "Changed since approval", "1", "Missing clock-out (2026-06-08)")]


def test_total_is_rounded_once(tenant, device_client, associate, read_csv_export):
    jobs = [{"jobId": str(insert_row(tenant, Job, code=code, name=code).id)} for code in "ABC"]
    types = ("in", "transfer", "transfer")
    punches = [(types[index], f"2026-06-08 08:{20 * index:02}", jobs[index]) for index in range(3)]
    send_punches(device_client, associate, *punches, ("out", "2026-06-08 09:00"))

    assert select_values(read_csv_export(), "Total hours") == [("1.00",)]
    assert select_values(read_csv_export("daily"), "Job code", "Total hours") == [
        (code, "0.33") for code in "ABC"
    ]


def test_inactive_associate_with_hours_is_included(
    tenant, device_client, associate, read_csv_export
):
    send_daily_shifts(device_client, associate, "2026-06-08", [8])
    create_associate(tenant, active=False)
    tenant.client.delete(f"/associates/{associate['id']}")

    assert select_values(read_csv_export(), "Total hours") == [("8.00",)]


def test_export_can_cover_one_associate(tenant, associate, read_csv_export):
    create_associate(tenant)

    rows = read_csv_export(associateId=associate["id"])

    assert select_values(rows, "Badge ID") == [(associate["badgeId"],)]


def test_daily_report_shows_a_day_with_only_an_exception(device_client, associate, read_csv_export):
    send_punches(device_client, associate, ("in", "2026-06-08 08:00"))
    send_shift(device_client, associate, "2026-06-09 22:00", "2026-06-10 06:00")

    assert select_values(read_csv_export("daily"), "Date", "Total hours", "Exceptions") == [
        ("2026-06-08", "0.00", "Missing clock-out"),
        ("2026-06-09", "2.00", ""),
        ("2026-06-10", "6.00", ""),
    ]


def test_punch_log_holds_answers_and_corrections(tenant, device_client, associate, read_csv_export):
    [punch_id] = send_punches(
        device_client, associate, ("in", "2026-06-08 08:00", build_answers("No"))
    )
    correct_punch(tenant, punch_id, punchTime=parse_local_time("2026-06-08 08:30").isoformat())

    rows = read_csv_export("punches")

    assert select_values(rows, "Time", "Status", "Answers", "Edited by", "Corrects punch ID") == [
        ("2026-06-08 08:00:00-04:00", "Superseded", "Any notes: No", "", ""),
        ("2026-06-08 08:30:00-04:00", "Accepted", "Any notes: No", tenant.email, punch_id),
    ]


def test_badge_zeros_survive(tenant, read_csv_export, read_xlsx_export):
    create_associate(tenant, displayName="Ann", badgeId="004217")
    create_associate(tenant, displayName="Ben", badgeId="4217")

    assert [row["Badge ID"] for row in read_csv_export()] == ["004217", "4217"]
    assert [row["Badge ID"].value for row in read_xlsx_export()] == ["004217", "4217"]


def test_csv_keeps_accents_and_commas_behind_a_byte_order_mark(tenant, download_export):
    create_associate(tenant, displayName="Muñoz, José")

    content = download_export()

    assert content.startswith(BOM_UTF8)
    assert '\r\n"Muñoz, José",'.encode() in content


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_escapes_a_name_that_looks_like_a_formula(tenant, read_csv_export, name):
    create_associate(tenant, displayName=name)

    assert read_csv_export()[0]["Name"] == f"'{name}"


@pytest.mark.parametrize("separator", [";", "\t", "\n"])
def test_csv_escapes_a_formula_after_another_separator(
    device_client, associate, read_csv_export, separator
):
    answers = build_answers(f"ok{separator}=1+1")
    send_punches(device_client, associate, ("in", "2026-06-08 08:00", answers))

    assert read_csv_export("punches")[0]["Answers"] == f"Any notes: ok{separator}'=1+1"


@pytest.mark.parametrize("name", ["=1+1", "#N/A", "<b>Ann</b>", "<r>A & B</r>", "Muñoz, José"])
def test_xlsx_stores_a_name_as_text(tenant, read_xlsx_export, name):
    create_associate(tenant, displayName=name)

    cell = read_xlsx_export()[0]["Name"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_xlsx_stores_hours_as_numbers(device_client, associate, read_xlsx_export):
    send_shift(device_client, associate, "2026-06-08 08:00", "2026-06-08 16:30")

    assert read_xlsx_export()[0]["Total hours"].value == 8.5


def test_xlsx_shows_only_hours_with_two_decimals(associate, read_xlsx_export):
    [row] = read_xlsx_export()

    formats = [row[name].number_format for name in ("Total hours", "Exception count")]

    assert formats == ["0.00", "General"]


def test_xlsx_replaces_control_characters(device_client, associate, read_xlsx_export):
    send_punches(device_client, associate, ("in", "2026-06-08 08:00", build_answers("a\x07b")))

    assert read_xlsx_export("punches")[0]["Answers"].value == "Any notes: a b"


def test_punch_log_holds_the_voided_punch_of_an_inactive_associate(
    tenant, device_client, associate, read_csv_export
):
    [punch_id] = send_punches(device_client, associate, ("in", "2026-06-08 08:00"))
    correct_punch(tenant, punch_id, voided=True)
    tenant.client.delete(f"/associates/{associate['id']}")

    assert [row["Status"] for row in read_csv_export("punches")] == ["Superseded", "Voided"]
