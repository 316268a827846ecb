"""gzip for the roster, the one response that Flask-Compress's settings do not suit.

zlib-ng needs half of zlib's time, and a thread keeps that time off the event loop.
"""

from flask import Response, request
from zlib_ng import gzip_ng

from timecard.threads import run_in_thread

COMPRESSION_LEVEL = 5


def compress_response(response: Response) -> Response:
    if request.accept_encodings["gzip"]:
        response.set_data(run_in_thread(gzip_ng.compress, response.get_data(), COMPRESSION_LEVEL))
        response.content_encoding = "gzip"
    return response
