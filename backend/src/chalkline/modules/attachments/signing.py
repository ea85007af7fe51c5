"""Signed download URLs, which image views and audio players can fetch without a token."""

import hmac
from urllib.parse import urlencode

from chalkline.common.application import API_PREFIX
from chalkline.common.clock import get_current_time
from chalkline.common.errors import ForbiddenError
from chalkline.modules.attachments.schemas import FileQuery
from chalkline.settings import get_settings

URL_LIFETIME_SECONDS = 60 * 60


def create_signed_url(file_name: str, download_name: str) -> str:
    expires = int(get_current_time().timestamp()) + URL_LIFETIME_SECONDS
    signature = _calculate_signature(file_name, download_name, expires)
    query = urlencode({"name": download_name, "expires": expires, "signature": signature})
    return f"{API_PREFIX}/files/{file_name}?{query}"


def verify_signed_url(file_name: str, query: FileQuery) -> None:
    """Raise `ForbiddenError` unless `query` is an unexpired signature of `file_name`."""
    expected_signature = _calculate_signature(file_name, query.name, query.expires)
    if not hmac.compare_digest(query.signature.encode(), expected_signature.encode()):
        raise ForbiddenError(
            "Parameter signature does not match the URL.", code="invalid_signature"
        )
    if query.expires <= get_current_time().timestamp():
        raise ForbiddenError("This link has expired. Open the file again.", code="url_expired")


def _calculate_signature(file_name: str, download_name: str, expires: int) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    message = urlencode({"file": file_name, "name": download_name, "expires": expires})
    return hmac.new(key, message.encode(), "sha256").hexdigest()
