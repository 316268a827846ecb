"""Route declarations, which drive validation, serialization and the OpenAPI document."""

import json
from collections.abc import Callable
from functools import wraps
from typing import Any, get_type_hints

import click
from flask import Response, current_app
from flask.cli import with_appcontext
from pydantic import BaseModel
from spectree import Response as ResponseSpec
from spectree import SpecTree

from timecard.api.request_parsing import READERS, parse_request, require_media_type
from timecard.api.schemas import ErrorResponse

View = Callable[..., Any]

ERROR_STATUSES = (400, 401, 403, 404, 409, 413, 415, 429, 503)

spec = SpecTree(
    "flask",
    title="Workforce Timecard",
    mode="strict",
    annotations=False,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
)


def declare_response(
    status: int, model: type[BaseModel] | None = None, *, other_statuses: tuple[int, ...] = ()
) -> Callable[[View], View]:
    """Validate the view's `json`, `query` and `form` parameters, and serialize its result.

    The view returns anything that `model` can read, such as an ORM row; a (result, status)
    tuple for one of other_statuses; or a finished Response.
    """

    def decorate_view(view: View) -> View:
        request_models = {
            name: hint for name, hint in get_type_hints(view).items() if name in READERS
        }

        @wraps(view)
        def handle_request(**path_arguments: Any) -> Response:
            result = view(**path_arguments, **parse_request(request_models))
            if isinstance(result, Response):
                return result
            body, result_status = result if type(result) is tuple else (result, status)
            content = model.model_validate(body).model_dump_json() if model else ""
            return Response(content, result_status, mimetype="application/json")

        models_by_status: dict[str, Any] = {
            **{f"HTTP_{code}": ErrorResponse for code in ERROR_STATUSES},
            **{f"HTTP_{code}": model for code in (status, *other_statuses)},
        }
        # SpecTree only writes the document. Its validation would copy the headers and cookies of
        # every request, and parse every finished Response again.
        document_view = spec.validate(
            **request_models,
            resp=ResponseSpec(**models_by_status),
            operation_id=view.__name__,
            skip_validation=True,
        )
        return document_view(handle_request)  # type: ignore[no-any-return]

    return decorate_view


def declare_binary_response(*media_types: str) -> Callable[[View], View]:
    """Like declare_response, for a view that returns Response(bytes, mimetype=<a media type>)."""

    def decorate_view(view: View) -> View:
        view.response_media_types = media_types  # type: ignore[attr-defined]
        return declare_response(200)(view)

    return decorate_view


def declare_binary_request(media_type: str) -> Callable[[View], View]:
    """Require a request body of media_type, which the view reads with request.get_data()."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def validate_media_type(**arguments: Any) -> Any:
            require_media_type(media_type)
            return view(**arguments)

        validate_media_type.request_media_type = media_type  # type: ignore[attr-defined]
        return validate_media_type

    return decorate_view


def describe_binary_bodies(operation: dict[str, Any], view: View) -> None:
    content = {"schema": {"type": "string", "format": "binary"}}
    if media_type := getattr(view, "request_media_type", None):
        operation["requestBody"] = {"required": True, "content": {media_type: content}}
    if media_types := getattr(view, "response_media_types", None):
        operation["responses"]["200"]["content"] = dict.fromkeys(media_types, content)


def build_openapi_document() -> dict[str, Any]:
    """Return the OpenAPI document, with the token kind that each route requires."""
    views_by_name = {view.__name__: view for view in current_app.view_functions.values()}
    document: dict[str, Any] = spec.spec
    security_schemes = document["components"].setdefault("securitySchemes", {})
    for operations in document["paths"].values():
        for operation in operations.values():
            view = views_by_name[operation["operationId"]]
            describe_binary_bodies(operation, view)
            token_kind = getattr(view, "token_kind", None)
            if token_kind:
                security_schemes[f"{token_kind}Token"] = {"type": "http", "scheme": "bearer"}
                operation["security"] = [{f"{token_kind}Token": []}]
    return document


@click.command("openapi")
@with_appcontext
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
