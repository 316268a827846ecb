from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast

from gevent.threadpool import ThreadPoolExecutor
from gevent.util import wrap_errors

from timecard.errors import ApiError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run CPU-bound work on a native thread, so that the gevent worker serves other requests."""
    with ThreadPoolExecutor(1) as executor:
        # gevent logs any exception that leaves a thread, so an ApiError is returned instead.
        result = executor.submit(wrap_errors(ApiError, function), *args, **kwargs).result()
    if isinstance(result, ApiError):
        raise result
    return cast(ResultT, result)
