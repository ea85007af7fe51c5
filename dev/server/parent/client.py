"""A client of the parent product's API (docs/parent-api.md)."""

import mimetypes
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path
from typing import Any
from uuid import uuid4

import click
import requests

TIMEOUT_SECONDS = 15

JsonObject = dict[str, Any]


class ParentApiError(click.ClickException):
    """A failed request. The command line prints it without a traceback."""


class ParentClient:
    """One method per operation. `base_url` is the server's origin."""

    def __init__(self, base_url: str, secret: str) -> None:
        self._api_url = f"{base_url}/api/v1/integration"
        self._session = requests.Session()
        self._session.headers["Authorization"] = f"Bearer {secret}"

    def list_guardians(self) -> list[JsonObject]:
        return list(self._iterate_items("/guardians"))

    def list_contacts(self, guardian_id: str, student_id: str) -> list[JsonObject]:
        return list(self._iterate_items(f"/guardians/{guardian_id}/students/{student_id}/contacts"))

    def upload_file(self, guardian_id: str, path: Path) -> JsonObject:
        """Upload `path` and return its reference for a request body."""
        mime = mimetypes.guess_type(path)[0] or "application/octet-stream"
        attachment = self._send_request(
            "PUT",
            f"/guardians/{guardian_id}/attachments/{uuid4()}",
            files={"file": (path.name, path.read_bytes(), mime)},
        )
        return {"id": attachment["id"]}

    def send_message(
        self, guardian_id: str, staff_id: str, text: str, paths: Sequence[Path] = ()
    ) -> JsonObject:
        attachments = [self.upload_file(guardian_id, path) for path in paths]
        body = {"staffId": staff_id, "text": text, "attachments": attachments}
        return self._send_request("POST", f"/guardians/{guardian_id}/messages", body=body)

    def list_events(self, cursor: int) -> JsonObject:
        return self._send_request("GET", "/events", query={"cursor": str(cursor)})

    def _iterate_items(self, path: str) -> Iterator[JsonObject]:
        cursor: str | None = ""
        while cursor is not None:
            page = self._send_request("GET", path, query={"cursor": cursor, "limit": "200"})
            yield from page["items"]
            cursor = page["nextCursor"]

    def _send_request(
        self,
        method: str,
        path: str,
        *,
        query: Mapping[str, str] | None = None,
        body: JsonObject | None = None,
        files: Mapping[str, tuple[str, bytes, str]] | None = None,
    ) -> JsonObject:
        try:
            response = self._session.request(
                method,
                self._api_url + path,
                params=query,
                json=body,
                files=files,
                headers={"Idempotency-Key": str(uuid4())},
                timeout=TIMEOUT_SECONDS,
            )
        except requests.ConnectionError:
            raise ParentApiError(f"Cannot connect to {self._api_url}.") from None
        if not response.ok:
            raise ParentApiError(f"{method} {path}: {response.status_code} {response.text}")
        content: JsonObject = response.json()
        return content
