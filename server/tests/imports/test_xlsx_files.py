from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import load_workbook

from tests.imports.files import (
    build_workbook,
    get_names_by_badge,
    list_refusals,
    save_workbook,
    send_file,
)

HEADER = ["Name", "Badge ID"]


def build_archive(member_content):
    stream = BytesIO()
    with ZipFile(stream, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", member_content)
    return stream.getvalue()


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (4217, "000000", "004217"),
        (4217, '"E"00000', "E04217"),
        (4217, "General", "4217"),
        (4217, "#,##0.00", "4217"),
        (123456789012, "General", "123456789012"),
        ("004217", "@", "004217"),
    ],
)
def test_badge_cell_becomes_text(tenant, value, number_format, expected):
    workbook = build_workbook(HEADER, ["Ann", value])
    workbook.active["B2"].number_format = number_format

    send_file(tenant, save_workbook(workbook))

    assert get_names_by_badge(tenant) == {expected: "Ann"}


def test_number_beyond_15_digits_is_refused(tenant):
    content = save_workbook(build_workbook(["Staff"], [], HEADER, ["Ann", 1234567890123450]))

    assert list_refusals(send_file(tenant, content)) == [(4, "number_format", "badgeId")]


def test_carriage_return_escape_is_whitespace(tenant):
    send_file(tenant, save_workbook(build_workbook(HEADER, ["Ann_x000D_\nLee", "1001"])))

    assert get_names_by_badge(tenant) == {"1001": "Ann Lee"}


def test_formatted_empty_rows_do_not_count_toward_the_row_limit(tenant):
    workbook = build_workbook(HEADER, ["Ann", "1001"])
    for row_number in range(3, 51_000):
        workbook.active.cell(row_number, 2).number_format = "@"

    send_file(tenant, save_workbook(workbook))

    assert get_names_by_badge(tenant) == {"1001": "Ann"}


def test_first_visible_sheet_with_a_header_is_read(tenant):
    workbook = build_workbook(["Instructions"])
    for title, state in [("Old", "hidden"), ("Staff", "visible")]:
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = state
        sheet.append(HEADER)
        sheet.append([title, "1001"])

    assert send_file(tenant, save_workbook(workbook)).json["sheetName"] == "Staff"


@pytest.mark.parametrize(
    ("member_content", "code"),
    [
        pytest.param(b"<worksheet/>", "import_unreadable", id="damaged"),
        pytest.param(
            b"<row><c><v>1</v></c></row>" * 51_000, "import_too_many_rows", id="row count"
        ),
        pytest.param(bytes(50 * 2**20 + 1), "import_too_large", id="unpacked size"),
    ],
)
def test_unusable_archive_names_its_cause(tenant, member_content, code):
    assert send_file(tenant, build_archive(member_content)).json["code"] == code


@pytest.mark.parametrize("language", ["en", "es"])
def test_every_template_column_is_imported(tenant, language):
    template = tenant.client.get(f"/associates/import-template?language={language}").data
    workbook = load_workbook(BytesIO(template))
    workbook.active.append(["Ann", "004217", "ann@example.com", "P1", "Sí"])

    response = send_file(tenant, save_workbook(workbook))

    assert response.json["ignoredColumns"] == []
    assert get_names_by_badge(tenant) == {"004217": "Ann"}
