"""gzip for the roster, the one response that Flask-Compress's settings do not suit.

Most of a roster is hexadecimal ids and hashes, which zlib's filtered strategy compresses best.
zlib-ng does so in half of zlib's time, and a thread keeps that off the event loop.
"""

from flask import Response, request
from zlib_ng import zlib_ng

from timecard.threads import run_in_thread

GZIP_WINDOW_BITS = 16 + zlib_ng.MAX_WBITS
COMPRESSION_LEVEL = 5


def compress_response(response: Response) -> Response:
    if request.accept_encodings["gzip"]:
        response.set_data(run_in_thread(compress_body, response.get_data()))
        response.content_encoding = "gzip"
    return response


def compress_body(body: bytes) -> bytes:
    compressor = zlib_ng.compressobj(
        COMPRESSION_LEVEL, wbits=GZIP_WINDOW_BITS, strategy=zlib_ng.Z_FILTERED
    )
    return compressor.compress(body) + compressor.flush()
