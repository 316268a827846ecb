"""Keeps CPU-bound library calls from stalling the other requests of a gevent worker."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT],
    *arguments: Parameters.args,
    **options: Parameters.kwargs,
) -> ResultT:
    """Call function in a native thread. It must release the GIL, as zlib and hashlib do."""
    result: ResultT = gevent.get_hub().threadpool.apply(function, arguments, options)
    return result
