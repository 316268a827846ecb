"""Malformed and extreme values in every field and body of the route table."""

from tests.api.route_table import list_fields, parametrize_fields, parametrize_routes
from tests.api.sample_requests import build_request, send_request

INVALID_VALUES_BY_TYPE = {
    "string": ["Sample\x00text", "a" * 10_000],
    "uuid": ["\x00", "0" * 33],
    "date": ["\x00", "0001-01-01", "9999-12-31", "2026-02-30"],
    "date-time": [
        "\x00",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "2026-06-01T12:00:00",
        10**30,
    ],
    "integer": [2**63, -(2**63) - 1, 1e308, 1.5],
    "boolean": ["maybe"],
}
LIMIT_VALUES_BY_TYPE = {
    "date": ["1900-01-01", "2999-12-31"],
    "date-time": ["1900-01-01T00:00:00+23:59", "2999-12-31T23:59:59-23:59"],
}
MALFORMED_BODIES = [
    b"",
    b'{"name": ',
    b"null",
    b"[]",
    b'"text"',
    b'{"name": NaN}',
    b'{"name": "\xff"}',
    b'{"name": "\\ud800"}',
    b'{"\\udfff": 1}',
    b'{"name": ' + b"9" * 5000 + b"}",
    b'{"name": ' + b"[" * 100_000 + b"]" * 100_000 + b"}",
]

parametrize_json_routes = parametrize_routes(lambda route: route.media_type == "application/json")


def send_body(organization, route, **body_options):
    request = build_request(organization, route)
    request.pop("json", None)
    return organization.clients_by_token_kind[route.token_kind].open(**request | body_options)


@parametrize_fields(lambda route, field: field.keys[0] != "path" and field.type != "binary")
def test_invalid_value_is_refused_by_field_name(shared_organization, route, field):
    for value in INVALID_VALUES_BY_TYPE[field.type]:
        response = send_request(shared_organization, route, {field.keys: value})

        assert response.status_code == 422, value
        assert any(field.keys[-1] in name for name in response.json["fieldErrors"]), value


@parametrize_fields(lambda route, field: field.type in LIMIT_VALUES_BY_TYPE)
def test_earliest_and_latest_dates_cause_no_server_error(organization, route, field):
    # A range is valid only if both of its bounds move.
    all_keys = [item.keys for item in list_fields(route.request_schema) if item.type == field.type]
    for value in LIMIT_VALUES_BY_TYPE[field.type]:
        for values_by_keys in ({field.keys: value}, dict.fromkeys(all_keys, value)):
            assert send_request(organization, route, values_by_keys).status_code < 500, value


@parametrize_json_routes
def test_malformed_json_is_refused(shared_organization, route):
    responses = [send_body(shared_organization, route, data=body) for body in MALFORMED_BODIES]

    assert {(item.status_code, item.json["code"]) for item in responses} == {(400, "invalid_json")}


@parametrize_routes(lambda route: route.media_type)
def test_other_media_type_is_refused(shared_organization, route):
    response = send_body(shared_organization, route, data=b"{}", content_type="text/plain")

    assert response.status_code == 415


@parametrize_json_routes
def test_body_over_2_mib_is_refused(shared_organization, route):
    body = b"{}" + b" " * (2 * 1024 * 1024)

    assert send_body(shared_organization, route, data=body).status_code == 413
