"""Runs gunicorn with the production configuration as a child process."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from socket import socket

from dev.server.settings import BACKEND_DIRECTORY, REPOSITORY_DIRECTORY


@contextmanager
def run_gunicorn(
    app_uri: str, listener: socket, environment: Mapping[str, str], arguments: Sequence[str] = ()
) -> Iterator["subprocess.Popen[bytes]"]:
    """Yield the process that serves `app_uri` on `listener`, and terminate it on exit."""
    command = [
        *(sys.executable, "-m", "gunicorn"),
        f"--config={BACKEND_DIRECTORY / 'gunicorn.conf.py'}",
        f"--pythonpath={REPOSITORY_DIRECTORY},{BACKEND_DIRECTORY}",
        f"--bind=fd://{listener.fileno()}",
        "--graceful-timeout=1",
        "--log-level=warning",
        *arguments,
        app_uri,
    ]
    with subprocess.Popen(
        command, env={**os.environ, **environment}, pass_fds=[listener.fileno()]
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
