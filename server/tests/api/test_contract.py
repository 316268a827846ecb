"""Requests that Schemathesis generates from openapi.json, both valid and invalid."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.route_table import DOCUMENT, list_fields, parametrize_routes
from tests.api.sample_requests import build_scalar

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Random values of these types seldom match a stored row.
SAMPLED_TYPES = {"uuid", "date", "date-time"}

# A failed request can change the database, so Hypothesis could not repeat it to shrink it.
GENERATION_SETTINGS = settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(scope="module")
def schema(app):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    return schema


def replace_value(container, keys, value):
    """Replace the value at keys wherever the generated container has one."""
    if isinstance(container, list):
        for item in container:
            replace_value(item, keys, value)
    elif isinstance(container, dict) and container.get(keys[0]) is not None:
        if len(keys) > 1:
            replace_value(container[keys[0]], keys[1:], value)
        elif isinstance(container[keys[0]], list):
            container[keys[0]] = [value]
        else:
            container[keys[0]] = value


def insert_sample_values(case, organization, route):
    request = {"path": case.path_parameters, "query": case.query, "body": case.body}
    for field in list_fields(route.request_schema):
        if field.type in SAMPLED_TYPES and field.keys[-1] != "id":
            value = build_scalar(organization, field.schema, field.keys[-1])
            replace_value(request, field.keys, value)


@parametrize_routes(lambda route: True)
def test_generated_requests_get_documented_responses(schema, organization, route):
    operation = schema[route.path][route.method]
    client = organization.clients_by_token_kind[route.token_kind]
    headers = {
        "Authorization": client.environ_base.get("HTTP_AUTHORIZATION", ""),
        # The test client does not decompress responses.
        "Accept-Encoding": "identity",
    }
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @GENERATION_SETTINGS
    @given(cases, st.booleans())
    def check_request(case, keeps_random_values):
        if not keeps_random_values:
            insert_sample_values(case, organization, route)
        case.validate_response(case.call(session=client, headers=headers), checks=CHECKS)

    check_request()
