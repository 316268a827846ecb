"""The routes and request fields that openapi.json describes."""

import json
from pathlib import Path
from typing import NamedTuple

import pytest

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))


class Field(NamedTuple):
    """keys is the location (path, query or body), and then the names down to the field."""

    keys: tuple[str, ...]
    schema: dict

    @property
    def type(self):
        return self.schema.get("format") or self.schema["type"]


class Route(NamedTuple):
    name: str
    method: str
    path: str
    token_kind: str | None
    media_type: str | None
    # An object schema with the properties path, query and body.
    request_schema: dict


def resolve_schema(schema):
    """Return schema without its reference and its null alternative."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_object_schema(properties, required_names):
    return {"type": "object", "properties": properties, "required": list(required_names)}


def build_parameter_schema(operation, location):
    parameters = [item for item in operation.get("parameters", []) if item["in"] == location]
    return build_object_schema(
        {item["name"]: item["schema"] for item in parameters},
        [item["name"] for item in parameters if item.get("required")],
    )


def parse_route(path, method, operation):
    schemas = {name: build_parameter_schema(operation, name) for name in ("path", "query")}
    content = operation.get("requestBody", {}).get("content", {})
    media_type = next(iter(content), None)
    if media_type:
        schemas["body"] = content[media_type]["schema"]
    scheme_name = next(iter(operation.get("security", [{}])[0]), None)
    return Route(
        name=operation["operationId"],
        method=method.upper(),
        path=path,
        token_kind=scheme_name and scheme_name.removesuffix("Token"),
        media_type=media_type,
        request_schema=build_object_schema(schemas, schemas),
    )


ROUTES = [
    parse_route(path, method, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
ROUTES_BY_NAME = {route.name: route for route in ROUTES}


def list_fields(schema, keys=()):
    schema = resolve_schema(schema)
    if schema["type"] == "array":
        return list_fields(schema["items"], keys)
    if schema["type"] != "object":
        return [Field(keys, schema)]
    return [
        field
        for name, child in schema["properties"].items()
        for field in list_fields(child, (*keys, name))
    ]


def parametrize_routes(is_included):
    routes = [pytest.param(route, id=route.name) for route in ROUTES if is_included(route)]
    return pytest.mark.parametrize("route", routes)


def parametrize_fields(is_included):
    parameters = [
        pytest.param(route, field, id=f"{route.name}:{'.'.join(field.keys)}")
        for route in ROUTES
        for field in list_fields(route.request_schema)
        if is_included(route, field)
    ]
    return pytest.mark.parametrize(("route", "field"), parameters)
