"""Returns every error as {code, message}, with fieldErrors for validation."""

from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from timecard.errors import ApiError, DatabaseUnavailableError


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)


def build_error_response(error: ApiError) -> Response:
    field_errors = {"fieldErrors": error.field_errors} if error.field_errors else {}
    response = jsonify(code=error.code, message=error.message, **field_errors, **error.details)
    response.status_code = error.status
    return response


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    return build_error_response(ApiError(error.code or 500, code, error.description or error.name))


def handle_database_error(error: Exception) -> Response:
    current_app.logger.error("Database operation failed: %s", error)
    return build_error_response(DatabaseUnavailableError())
