import time

import gevent


def wait_until(predicate, timeout_seconds=5):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate still false after {timeout_seconds} s"
        # Unlike `time.sleep`, this lets the in-process server's timers run.
        gevent.sleep(0.01)
