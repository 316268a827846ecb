"""Strict parsing of JSON request bodies."""

from typing import Any

from flask import Request
from pydantic_core import from_json
from werkzeug.exceptions import UnsupportedMediaType

from timecard.errors import ApiError


class StrictJsonRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        """Return the body's JSON object, or raise a 4xx error even if silent is true.

        SpecTree passes silent=True and reads any failure as {}, which a PATCH would accept.
        Unlike the json module, from_json refuses lone surrogates and limits the nesting depth.
        """
        if not self.is_json:
            raise UnsupportedMediaType(
                f"Content-Type must be application/json, got {self.mimetype!r}"
            )
        try:
            body = from_json(self.get_data(), allow_inf_nan=False)
        except ValueError as error:
            raise ApiError(400, "invalid_json", f"The body is not valid JSON: {error}") from None
        if not isinstance(body, dict):
            message = f"The body must be a JSON object, got {type(body).__name__}"
            raise ApiError(400, "invalid_json", message)
        return body
