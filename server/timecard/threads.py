from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast

import gevent
from gevent.util import wrap_errors

from timecard.errors import ApiError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run blocking work on a native thread, so that the gevent worker serves other requests."""
    # gevent logs any exception that leaves a thread, so an ApiError is returned instead.
    result = gevent.get_hub().threadpool.apply(wrap_errors(ApiError, function), args, kwargs)
    if isinstance(result, ApiError):
        raise result
    return cast(ResultT, result)
