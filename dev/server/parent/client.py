"""A client of the parent product's API (docs/parent-api.md)."""

import mimetypes
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import uuid4

import click
import requests

TIMEOUT_SECONDS = 15

JsonObject = dict[str, Any]


class ParentApiError(click.ClickException):
    """A failed request. The command line prints it without a traceback."""


@dataclass(frozen=True)
class LinkedStudent:
    """A student, and the guardian who acts for them."""

    guardian_id: str
    student_id: str

    @property
    def path(self) -> str:
        return f"/guardians/{self.guardian_id}/students/{self.student_id}"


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

    def list_assignments(self, student: LinkedStudent, period: str) -> list[JsonObject]:
        return list(self._iterate_items(f"{student.path}/assignments", period=period))

    def submit_work(
        self, student: LinkedStudent, assignment_id: str, text: str, paths: Sequence[Path] = ()
    ) -> JsonObject:
        attachments = [self.upload_file(student.guardian_id, path) for path in paths]
        return self._send_request(
            "PUT",
            f"{student.path}/assignments/{assignment_id}/submission",
            body={"text": text, "attachments": attachments},
        )

    def list_exams(self, student: LinkedStudent, period: str) -> list[JsonObject]:
        return list(self._iterate_items(f"{student.path}/exams", period=period))

    def start_attempt(self, student: LinkedStudent, exam_id: str) -> JsonObject:
        return self._send_request("POST", f"{student.path}/exams/{exam_id}/attempt")

    def save_attempt(
        self, student: LinkedStudent, exam_id: str, answers: list[JsonObject], *, is_final: bool
    ) -> JsonObject:
        body = {"answers": answers, "isFinal": is_final}
        return self._send_request("PUT", f"{student.path}/exams/{exam_id}/attempt", body=body)

    def list_exam_schedules(self, student: LinkedStudent) -> list[JsonObject]:
        return list(self._iterate_items(f"{student.path}/exam-schedules"))

    def list_online_classes(self, student: LinkedStudent, period: str) -> list[JsonObject]:
        return list(self._iterate_items(f"{student.path}/online-classes", period=period))

    def _iterate_items(self, path: str, **filters: str) -> Iterator[JsonObject]:
        cursor: str | None = ""
        while cursor is not None:
            query = {**filters, "cursor": cursor, "limit": "200"}
            page = self._send_request("GET", path, query=query)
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
