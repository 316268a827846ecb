"""gzip for the roster, the one response that Flask-Compress's settings do not suit.

Most of a roster is hexadecimal ids and hashes, which zlib's filtered strategy compresses best.
Compressing 10,000 entries takes about 100 ms, so it runs in a thread, off the event loop.
"""

import zlib

from flask import Response, request

from timecard.threads import run_in_thread

GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
COMPRESSION_LEVEL = 5


def compress_response(response: Response) -> Response:
    if request.accept_encodings["gzip"]:
        response.set_data(run_in_thread(compress_body, response.get_data()))
        response.content_encoding = "gzip"
    return response


def compress_body(body: bytes) -> bytes:
    compressor = zlib.compressobj(
        COMPRESSION_LEVEL, wbits=GZIP_WINDOW_BITS, strategy=zlib.Z_FILTERED
    )
    return compressor.compress(body) + compressor.flush()
