"""What happens before and after every request."""

import logging
import time
from http import HTTPStatus
from secrets import token_hex

from flask import Flask, Response, current_app, g, has_request_context, request

from timecard.database import db
from timecard.errors import ApiError

HSTS_POLICY = "max-age=31536000; includeSubDomains"

access_logger = logging.getLogger("timecard.access")


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        return True


def register_request_hooks(app: Flask) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(RequestIdFilter())
    logging.basicConfig(
        format="%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        level=app.config["LOG_LEVEL"],
        handlers=[handler],
    )
    app.before_request(start_request)
    app.after_request(finish_request)
    app.after_request(commit_read_transaction)


def start_request() -> None:
    g.request_id = token_hex(8)
    g.request_start_time = time.perf_counter()
    require_https()


def require_https() -> None:
    if current_app.config["HTTPS_REQUIRED"] and not request.is_secure:
        raise ApiError(403, "https_required", "The request scheme must be https, got http")


def commit_read_transaction(response: Response) -> Response:
    """After a rollback, which is the default, psycopg deallocates its prepared statements."""
    # A prepared search would normalize its pattern for every row, which is 3 to 5 times slower.
    is_search = "search" in request.args
    if request.method == "GET" and response.status_code == HTTPStatus.OK and not is_search:
        db.session.commit()
    return response


def finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    # Tablets measure their clock offset against this header, and use its presence to tell this
    # API's responses from those of a captive portal or proxy.
    response.headers["X-Server-Time"] = str(time.time_ns() // 1_000_000)
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = HSTS_POLICY
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The query string is omitted because a search parameter can hold a badge ID.
    access_logger.info(
        "%s %r %d %.1f ms", request.method, request.path, response.status_code, duration_ms
    )
    return response
