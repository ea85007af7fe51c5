"""Real gunicorn processes on the test database."""

import socket
from contextlib import contextmanager
from dataclasses import dataclass

import requests

from dev.server.gunicorn_process import run_gunicorn


@dataclass(frozen=True)
class LiveServer:
    url: str
    process_id: int


@contextmanager
def run_live_server(app, **environment):
    """Yield the production server, with the settings of `app` and any further `environment`."""
    settings = app.extensions["settings"]
    environment |= {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
    }
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        run_gunicorn("chalkline.wsgi:app", listener, environment) as process,
    ):
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        requests.get(f"{url}/healthz", timeout=60).raise_for_status()
        yield LiveServer(url, process.pid)
