"""Conversion of pydantic errors to the API's fieldErrors."""

import reprlib

from pydantic import ValidationError
from pydantic_core import ErrorDetails

MAX_FIELD_ERROR_COUNT = 20


def collect_field_errors(error: ValidationError) -> dict[str, str]:
    field_errors = {}
    for details in error.errors(include_url=False)[:MAX_FIELD_ERROR_COUNT]:
        field_path = ".".join(map(str, details["loc"])) or "body"
        field_errors[field_path] = format_field_error(field_path, details)
    return field_errors


def format_field_error(field_path: str, details: ErrorDetails) -> str:
    message = details["msg"].removeprefix("Value error, ")
    value = details["input"]
    if "password" in field_path.lower() or isinstance(value, dict | list):
        return message
    return f"{message}, got {reprlib.repr(value)}"
