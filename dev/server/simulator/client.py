"""A signed-in demo driver's client of the staff API."""

from collections.abc import Mapping
from typing import Any
from uuid import uuid4

import click
import requests

from dev.server.seed.accounts import DEMO_PASSWORD

TIMEOUT_SECONDS = 15


class DriverClient:
    """A failed request raises `ClickException`, which the command line prints as one line."""

    def __init__(self, port: int, school_code: str, username: str) -> None:
        self._api_url = f"http://127.0.0.1:{port}/api/v1"
        self._session = requests.Session()
        # A proxy from the environment must not receive loopback requests.
        self._session.trust_env = False
        credentials = {"schoolCode": school_code, "username": username, "password": DEMO_PASSWORD}
        response = self.send_request("POST", "/auth/sign-in", credentials)
        self._session.headers["Authorization"] = f"Bearer {response['accessToken']}"
        self.username = username
        self.time_zone: str = response["account"]["school"]["timeZone"]

    def send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> dict[str, Any]:
        headers = {"Idempotency-Key": str(uuid4())}
        try:
            response = self._session.request(
                method, self._api_url + path, json=body, headers=headers, timeout=TIMEOUT_SECONDS
            )
        except (requests.ConnectionError, requests.Timeout):
            message = f"No response from {self._api_url}. Start it with `npm run dev`."
            raise click.ClickException(message) from None
        if not response.ok:
            raise click.ClickException(f"{method} {path}: {response.status_code} {response.text}")
        return response.json() if response.content else {}
