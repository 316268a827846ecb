"""Authentication and tenant isolation of every route."""

import json
import re

import jwt
import pytest

from tests.api.route_table import (
    DOCUMENT,
    ROUTES,
    ROUTES_BY_NAME,
    parametrize_fields,
    parametrize_routes,
)
from tests.api.sample_requests import build_request, send_request
from tests.factories import create_client
from timecard.api.openapi import build_openapi_document

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/login"),
    ("POST", "/auth/password-resets"),
    ("POST", "/auth/reset-codes"),
    ("POST", "/auth/signup"),
    ("POST", "/devices/register"),
}
DEVICE_ROUTES = {
    ("GET", "/email-requests/{email_request_id}"),
    ("GET", "/hours/{associate_id}"),
    ("GET", "/qr/{associate_id}"),
    ("GET", "/roster"),
    ("GET", "/schedule/{associate_id}"),
    ("POST", "/email-requests"),
    ("POST", "/identifications"),
    ("POST", "/punches"),
    ("POST", "/punches/batch"),
    ("POST", "/qr/regenerate"),
    ("PUT", "/punches/{punch_id}/photo"),
}
TOKEN_KINDS = {"admin", "refresh", "device"}

parametrize_protected_routes = parametrize_routes(lambda route: route.token_kind)


def is_reference(route, field):
    """A tablet generates a punch's id, and an answer is a copy that outlives its question."""
    return field.type == "uuid" and field.keys[-1] != "id" and "answers" not in field.keys


def list_routes(token_kind):
    return {(route.method, route.path) for route in ROUTES if route.token_kind == token_kind}


def get_status(route, response):
    """A batch reports the status of each punch in its body."""
    is_batch = route.name == "post_punch_batch"
    return response.json["results"][0]["status"] if is_batch else response.status_code


def test_openapi_file_is_current(app):
    with app.app_context():
        document = json.loads(json.dumps(build_openapi_document()))

    assert document == DOCUMENT, "Run npm run generate:api"


def test_every_route_is_documented(app):
    routes = {
        (method, re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {(route.method, route.path) for route in ROUTES}


def test_only_the_expected_routes_are_public():
    assert list_routes(None) == PUBLIC_ROUTES


def test_only_the_expected_routes_accept_a_device_token():
    assert list_routes("device") == DEVICE_ROUTES


@parametrize_protected_routes
def test_route_refuses_a_missing_token(client, shared_organization, route):
    response = client.open(**build_request(shared_organization, route))

    assert (response.status_code, response.json["code"]) == (401, "token_missing")


@parametrize_protected_routes
def test_route_refuses_each_other_kind_of_token(shared_organization, route):
    for token_kind in TOKEN_KINDS - {route.token_kind}:
        client = shared_organization.clients_by_token_kind[token_kind]

        response = client.open(**build_request(shared_organization, route))

        assert (response.status_code, response.json["code"]) == (401, "token_invalid")


@pytest.mark.parametrize("token_kind", sorted(TOKEN_KINDS))
@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "another key" * 4)])
def test_token_without_the_server_signature_is_refused(
    app, shared_organization, token_kind, algorithm, key
):
    route = next(route for route in ROUTES if route.token_kind == token_kind)
    token = shared_organization.clients_by_token_kind[token_kind].token
    claims = jwt.decode(token, options={"verify_signature": False})
    client = create_client(app, jwt.encode(claims, key, algorithm))

    assert client.open(**build_request(shared_organization, route)).json["code"] == "token_invalid"


@parametrize_fields(is_reference)
def test_id_of_another_organization_gives_404(organization, shared_organization, route, field):
    foreign_id, own_id = (
        owner.get_id(field.keys[-1]) for owner in (shared_organization, organization)
    )

    foreign_response = send_request(organization, route, {field.keys: foreign_id})
    own_response = send_request(organization, route, {field.keys: own_id})

    assert get_status(route, foreign_response) == 404, foreign_response.text
    assert get_status(route, own_response) < 300, own_response.text


def test_punch_id_of_another_organization_is_not_a_resend(organization, shared_organization):
    route = ROUTES_BY_NAME["post_punch"]
    foreign_id = shared_organization.get_id("punch_id")

    response = send_request(organization, route, {("body", "id"): foreign_id})

    assert response.json["code"] == "punch_id_in_use"


@parametrize_routes(lambda route: route.method == "GET")
def test_response_omits_other_organizations(organization, shared_organization, route):
    response = send_request(organization, route)

    assert response.status_code == 200, response.text
    foreign_ids = shared_organization.ids_by_name.values()
    assert [row_id for row_id in foreign_ids if row_id.encode() in response.data] == []
