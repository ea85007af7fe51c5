"""Idempotency keys: a replayed write returns its stored response and runs no side effect."""

from collections.abc import Callable
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from flask import Response, request
from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.common.access_rules import View
from chalkline.common.clock import get_current_time
from chalkline.common.errors import ValidationError
from chalkline.infra.database import Model, get_session
from chalkline.infra.scheduler import Job

KEY_RETENTION = timedelta(days=90)


class IdempotencyRecord(Model):
    __tablename__ = "idempotency_records"

    caller_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    response_status: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


# Every write runs these two statements, so they are built once.
INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.key)
UPDATE_RECORD = update(IdempotencyRecord).where(
    IdempotencyRecord.caller_id == bindparam("record_caller_id"),
    IdempotencyRecord.key == bindparam("record_key"),
)


def skip_idempotency(view: View) -> View:
    """Exempt a write that takes or returns a secret, a file or a position."""
    vars(view)["skips_idempotency"] = True
    return view


def requires_idempotency_key(view: Callable[..., object]) -> bool:
    return request.method not in {"GET", "HEAD"} and "skips_idempotency" not in vars(view)


def run_idempotent_write(caller_id: UUID, run_view: Callable[[], Response]) -> Response:
    """Call `run_view` unless `caller_id` has already committed this request's key.

    The key shares the write's transaction: a refused write releases it, and a concurrent replay
    blocks on the insert until the first request ends.
    """
    key = _parse_key()
    request_hash = sha256(
        f"{request.method} {request.full_path}\n".encode() + request.get_data()
    ).digest()
    connection = get_session().connection()

    values = {"caller_id": caller_id, "key": key, "request_hash": request_hash}
    if connection.scalar(INSERT_RECORD, values) is None:
        return _replay_response(caller_id, key, request_hash)

    response = run_view()
    connection.execute(
        UPDATE_RECORD,
        {
            "record_caller_id": caller_id,
            "record_key": key,
            "response_status": response.status_code,
            "response_body": response.get_data(),
        },
    )
    return response


def _parse_key() -> UUID:
    header = request.headers.get("Idempotency-Key", "")
    try:
        return UUID(header)
    except ValueError:
        raise ValidationError(
            f"Header Idempotency-Key must be a UUID, got {header[:64]!r}.",
            code="invalid_idempotency_key",
        ) from None


def _replay_response(caller_id: UUID, key: UUID, request_hash: bytes) -> Response:
    record = get_session().get_one(IdempotencyRecord, (caller_id, key))
    if record.request_hash != request_hash:
        raise ValidationError(
            f"Idempotency-Key {key} was already used for a different request.",
            code="idempotency_key_reused",
        )
    return Response(record.response_body, record.response_status, mimetype="application/json")


def purge_idempotency_records() -> None:
    cutoff = get_current_time() - KEY_RETENTION
    get_session().execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))


PURGE_JOB = Job(purge_idempotency_records, timedelta(hours=1))
