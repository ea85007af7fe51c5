"""Native threads for CPU-bound calls, which would otherwise stall every greenlet."""

from collections.abc import Callable
from typing import TypeVar

from gevent.threadpool import ThreadPool

Result = TypeVar("Result")

_thread_pool = ThreadPool(2)


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Call `function` on a native thread, where no app context is available."""
    return _thread_pool.apply(function)
