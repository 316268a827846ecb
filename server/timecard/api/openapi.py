"""Route declarations, which drive validation, serialization and the OpenAPI document."""

import json
from collections.abc import Callable
from functools import wraps
from typing import Any

import click
from flask import Request, Response, current_app, request
from flask.cli import with_appcontext
from pydantic import BaseModel, ValidationError
from spectree import Response as ResponseSpec
from spectree import SpecTree
from werkzeug.exceptions import UnsupportedMediaType

from timecard.api.schemas import ErrorResponse
from timecard.api.validation import collect_field_errors
from timecard.errors import InvalidFieldError

View = Callable[..., Any]

ERROR_STATUSES = (400, 401, 403, 404, 409, 413, 415, 429, 503)


def raise_validation_error(
    _request: Request, _response: Response, error: Exception | None, *_arguments: Any
) -> None:
    if isinstance(error, ValidationError):
        raise InvalidFieldError(collect_field_errors(error))


spec = SpecTree(
    "flask",
    title="Workforce Timecard",
    mode="strict",
    before=raise_validation_error,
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
        @wraps(view)
        def serialize_result(**arguments: Any) -> Any:
            # SpecTree passes None for a body of the wrong media type.
            if any(arguments.get(name, True) is None for name in ("json", "form")):
                raise UnsupportedMediaType("Content-Type does not match this route's request body")
            result = view(**arguments)
            if isinstance(result, Response):
                return result
            body, result_status = result if type(result) is tuple else (result, status)
            return (model.model_validate(body) if model else ""), result_status

        models_by_status: dict[str, Any] = {
            **{f"HTTP_{code}": ErrorResponse for code in ERROR_STATUSES},
            **{f"HTTP_{code}": model for code in (status, *other_statuses)},
        }
        validate = spec.validate(resp=ResponseSpec(**models_by_status), operation_id=view.__name__)
        return validate(serialize_result)  # type: ignore[no-any-return]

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
            if request.mimetype != media_type:
                raise UnsupportedMediaType(
                    f"Content-Type must be {media_type}, got {request.mimetype!r}"
                )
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
