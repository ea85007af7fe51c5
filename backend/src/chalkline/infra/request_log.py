"""Logs that identify a request without holding any of its data."""

import logging
import time
import traceback
from types import TracebackType
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

logger = logging.getLogger("chalkline.request")

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Adds the request id. Omits exceptions' messages, which can quote rows and request bodies."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = get_request_id() if has_app_context() else "-"
        # Another formatter may have cached the full traceback on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines = []
        error = exception_info[1]
        while error:
            lines += [f"{type(error).__name__}\n", *traceback.format_tb(error.__traceback__)]
            error = error.__cause__
        return "".join(lines).rstrip()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logger.setLevel(logging.INFO)


def init_request_log(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_response)


def get_request_id() -> str:
    """Return the id of the current request, socket event or job."""
    if "request_id" not in g:
        g.request_id = uuid4().hex
    request_id: str = g.request_id
    return request_id


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = get_request_id()
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    # The rule, not the URL, which can hold a file name, a search term or a signature.
    logger.info(
        "%s %s %d %.0f ms", request.method, request.url_rule, response.status_code, duration_ms
    )
    return response
