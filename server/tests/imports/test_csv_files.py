import pytest

from tests.imports.files import get_counts, get_names_by_badge, send_file

CSV_VARIANTS = {
    "BOM and CRLF": '\ufeffName,Badge ID\r\n"José Muñoz",004217\r\n',
    "CR": "Name,Badge ID\rJosé Muñoz,004217\r",
    "semicolons": '"Name";"Badge ID"\n"José Muñoz";"004217"',
    "tabs": "Name\tBadge ID\nJosé Muñoz\t004217",
    "separator hint": "sep=;\nName;Badge ID\nJosé Muñoz;004217",
    "title rows": "Staff, by badge\n\nName;Badge ID\nJosé Muñoz;004217",
    "empty rows": "Name,Badge ID\n\n , \nJosé Muñoz,004217\n,\n",
    "header spelling": "BADGE #,full_name\n004217,José Muñoz",
    "first and last name": "Last name,First name,Badge\nMuñoz,José,004217",
    "Spanish header": "Nombre,Apellidos,Número de gafete\nJosé,Muñoz,004217",
    "name beside its parts": "Name,First,Last,Badge\nJosé Muñoz,J,M,004217",
    "stray spaces": " Name , Badge ID \n José \u00a0Muñoz , 004217 ",
    "decomposed accents": "Name,Badge\nJose\u0301 Mun\u0303oz,004217",
    "trailing delimiter": "Name,Badge\nJosé Muñoz,004217,",
    "repeated header": "Name,Badge\nJosé Muñoz,004217\nName,Badge",
    "text formula": 'Name,Badge\nJosé Muñoz,="004217"',
}


@pytest.mark.parametrize("content", CSV_VARIANTS.values(), ids=CSV_VARIANTS)
def test_variant_gives_the_clean_result(tenant, content):
    assert get_counts(send_file(tenant, content)) == {"added": 1}
    assert get_names_by_badge(tenant) == {"004217": "José Muñoz"}


@pytest.mark.parametrize("name", ["Muñoz, José", "=1+1", "<b>Ann</b>", "Ann'); --"])
def test_name_is_stored_as_text(tenant, name):
    send_file(tenant, f'\ufeffName,Badge\r\n"{name}",1001\r\n')

    assert get_names_by_badge(tenant) == {"1001": name}


def test_unused_columns_are_reported(tenant):
    response = send_file(tenant, "Badge,Email,First name,Shoe size\n1001,,Ann,9")

    assert response.json["ignoredColumns"] == ["First name", "Shoe size"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Name,Badge\nJosé,1".encode("cp1252"), "import_not_utf8"),
        ("Name,Badge\nAnn,1".encode("utf-16"), "import_not_utf8"),
        ("", "import_header_missing"),
        ("Ann,1001\nBo,1002", "import_header_missing"),
        ("Name,Badge\n,\n", "import_empty"),
        ("Name,Badge,Card number\nAnn,1,2", "import_duplicate_column"),
    ],
)
def test_unusable_file_names_its_cause(tenant, content, code):
    response = send_file(tenant, content)

    assert (response.status_code, response.json["code"]) == (422, code)


def test_unclosed_quote_names_its_row(tenant):
    error = send_file(tenant, 'Name,Badge\nAnn,1\n"Bo,2\nCy,3').json

    assert (error["code"], error["rowNumber"]) == ("import_malformed_row", 3)


@pytest.mark.parametrize("data", [{}, {"file": "Name,Badge"}])
def test_request_without_a_file_is_refused(admin_client, data):
    response = admin_client.post(
        "/associates/import", data=data, content_type="multipart/form-data"
    )

    assert response.status_code == 422


def test_row_limit_is_50000(tenant):
    response = send_file(tenant, "Name,Badge\n" + "Ann,1\n" * 50_001)

    assert response.json["code"] == "import_too_many_rows"


@pytest.mark.parametrize("excess_byte_count", [1, 1_000_000])
def test_size_limit_is_10_mb(tenant, excess_byte_count):
    response = send_file(tenant, b"a" * (10 * 2**20 + excess_byte_count))

    assert (response.status_code, response.json["code"]) == (413, "import_too_large")


def test_file_above_the_default_request_limit_is_read(tenant):
    rows = "".join(f"Ann,{number},{'a' * 100_000}\n" for number in range(30))

    assert get_counts(send_file(tenant, f"Name,Badge,Notes\n{rows}")) == {"added": 30}
