"""Builds a valid request for any route from its schema, optionally with one field replaced."""

from io import BytesIO
from uuid import uuid4

from tests.api.route_table import resolve_schema
from tests.api.sample_organization import BADGE_ID, DATE, build_photo
from tests.factories import PASSWORD, TIME_ZONE

VALUES_BY_TYPE = {
    "boolean": False,
    "date": DATE,
    "date-time": f"{DATE}T13:00:00Z",
    "string": "Sample",
}
VALUES_BY_NAME = {
    "approvalDigest": "0" * 64,
    "code": "23456789",
    "currentPassword": PASSWORD,
    "email": "sample@example.com",
    "end": "17:00",
    "newPassword": PASSWORD,
    "password": PASSWORD,
    "start": "09:00",
    "timeZone": TIME_ZONE,
}
# The values that a rule outside the schema requires.
VALUES_BY_ROUTE = {
    "post_identification": {("body", "badgeId"): BADGE_ID},
    "post_manual_punch": {("body", "type"): "out"},
    "post_punch": {("body", "type"): "out"},
    "post_punch_batch": {("body", "punches", "type"): "out"},
    "post_punch_correction": {("body", "punchTime"): f"{DATE}T12:30:00Z"},
    "post_shift_series": {("body", "untilDate"): "2026-06-07"},
}


def build_value(organization, schema, keys, values_by_keys):
    """Return a value with the required fields of schema, and those in values_by_keys."""
    schema = resolve_schema(schema)
    if schema["type"] == "array":
        return [build_value(organization, schema["items"], keys, values_by_keys)]
    if schema["type"] == "object":
        return {
            name: build_value(organization, child, (*keys, name), values_by_keys)
            for name, child in schema["properties"].items()
            if name in schema.get("required", [])
            or any(other[: len(keys) + 1] == (*keys, name) for other in values_by_keys)
        }
    if keys in values_by_keys:
        return values_by_keys[keys]
    return build_scalar(organization, schema, keys[-1])


def build_scalar(organization, schema, name):
    value_type = schema.get("format") or schema["type"]
    if value_type == "uuid":
        return str(uuid4()) if name == "id" else organization.get_id(name)
    if value_type == "binary":
        return build_photo() if name == "body" else (BytesIO(b"Name,Badge\nAnn,7"), "a.csv")
    if value_type == "integer":
        return schema.get("minimum", 0)
    if "enum" in schema:
        return schema["enum"][0]
    return VALUES_BY_NAME.get(name, VALUES_BY_TYPE[value_type])


def build_request(organization, route, values_by_keys=None):
    """Return the keyword arguments of FlaskClient.open."""
    values = VALUES_BY_ROUTE.get(route.name, {}) | (values_by_keys or {})
    request = build_value(organization, route.request_schema, (), values)
    return {
        "method": route.method,
        "path": route.path.format(**request["path"]),
        "query_string": request["query"],
        "content_type": route.media_type,
        "json" if route.media_type == "application/json" else "data": request.get("body"),
    }


def send_request(organization, route, values_by_keys=None):
    """Send the route's sample request with the token that the route requires."""
    client = organization.clients_by_token_kind[route.token_kind]
    return client.open(**build_request(organization, route, values_by_keys))
