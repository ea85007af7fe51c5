"""Native threads for CPU-bound calls, which would otherwise stall every greenlet."""

from collections.abc import Callable
from concurrent.futures import Future
from typing import TypeVar

from gevent.threadpool import ThreadPool

Result = TypeVar("Result")

_thread_pool = ThreadPool(2)


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Call `function` on a native thread, where no app context is available."""
    outcome: Future[Result] = Future()

    def store_outcome() -> None:
        # gevent would print the traceback of an exception that the caller goes on to handle.
        try:
            outcome.set_result(function())
        except Exception as error:
            outcome.set_exception(error)

    _thread_pool.apply(store_outcome)
    return outcome.result()
