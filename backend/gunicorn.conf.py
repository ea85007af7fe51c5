"""Gunicorn configuration. Do not add `preload_app`: psycopg would block the gevent loop."""

import gc
import os
from typing import Any

import gevent

wsgi_app = "chalkline.wsgi:app"
bind = "127.0.0.1:4000"
worker_class = "gevent"
worker_connections = 5000
graceful_timeout = 5
keepalive = 75
control_socket_disable = True

# Otherwise each of a socket's greenlets keeps the stack from which it was spawned.
gevent.config.track_greenlet_tree = False


def on_starting(arbiter: Any) -> None:  # noqa: ANN401
    if arbiter.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise SystemExit(
            f"workers={arbiter.cfg.workers} requires REDIS_URL, which relays socket events."
        )


def post_worker_init(_worker: object) -> None:
    # Otherwise each full collection stalls every request while it traverses the loaded modules.
    gc.collect()
    gc.freeze()


def pre_request(_worker: object, request: Any) -> None:  # noqa: ANN401
    # WebSocket compression allocates zlib buffers per connection, which grows RSS.
    request.headers = [
        (name, value) for name, value in request.headers if name != "SEC-WEBSOCKET-EXTENSIONS"
    ]
    # Without a yield, a keep-alive connection reacquires a pooled database connection ahead of
    # the requests that already wait for one.
    gevent.sleep(0.001)
