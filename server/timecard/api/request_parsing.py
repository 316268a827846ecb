"""Reads a request's query, JSON body or form into the model that its view declares."""

from collections.abc import Callable
from typing import Any

from flask import request
from pydantic import BaseModel, ValidationError
from pydantic_core import from_json
from werkzeug.datastructures import MultiDict
from werkzeug.exceptions import UnsupportedMediaType

from timecard.api.validation import collect_field_errors
from timecard.errors import ApiError, InvalidFieldError


def require_media_type(media_type: str) -> None:
    if request.mimetype != media_type:
        raise UnsupportedMediaType(f"Content-Type must be {media_type}, got {request.mimetype!r}")


def flatten_values(values: MultiDict[str, Any]) -> dict[str, Any]:
    """A repeated name keeps its list, which validation then refuses."""
    return {name: items[0] if len(items) == 1 else items for name, items in values.lists()}


def read_query() -> dict[str, Any]:
    return flatten_values(request.args)


def read_form() -> dict[str, Any]:
    require_media_type("multipart/form-data")
    return flatten_values(request.form) | flatten_values(request.files)


def read_json() -> dict[str, Any]:
    """Unlike the json module, from_json refuses lone surrogates and limits the nesting depth."""
    require_media_type("application/json")
    try:
        body = from_json(request.get_data(), allow_inf_nan=False)
    except ValueError as error:
        raise ApiError(400, "invalid_json", f"The body is not valid JSON: {error}") from None
    if not isinstance(body, dict):
        message = f"The body must be a JSON object, got {type(body).__name__}"
        raise ApiError(400, "invalid_json", message)
    return body


# Keyed by the name of the view's parameter.
READERS: dict[str, Callable[[], dict[str, Any]]] = {
    "query": read_query,
    "json": read_json,
    "form": read_form,
}


def parse_request(models_by_name: dict[str, type[BaseModel]]) -> dict[str, BaseModel]:
    try:
        return {
            name: model.model_validate(READERS[name]()) for name, model in models_by_name.items()
        }
    except ValidationError as error:
        raise InvalidFieldError(collect_field_errors(error)) from None
