"""Signs access tokens, which refer to an `AuthSession`, and hashes long-lived secrets."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from hashlib import sha256
from uuid import UUID

import jwt
from pydantic import SecretStr

from chalkline.common.clock import get_current_time
from chalkline.common.errors import UnauthorizedError
from chalkline.settings import get_settings

ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessTokenClaims:
    auth_session_id: UUID
    expires_at: datetime


def create_access_token(auth_session_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(seconds=ACCESS_TOKEN_LIFETIME_SECONDS)
    claims = {"sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(get_settings().secret_key), ALGORITHM)


def decode_access_token(access_token: str) -> AccessTokenClaims:
    """Return the claims of `access_token`. Raise `UnauthorizedError` if invalid or expired."""
    claims = _verify_access_token(access_token, get_settings().secret_key)
    # `claims` may have been cached before the token expired.
    if claims.expires_at <= get_current_time():
        raise UnauthorizedError
    return claims


@lru_cache(maxsize=4096)
def _verify_access_token(access_token: str, secret_key: SecretStr) -> AccessTokenClaims:
    try:
        claims = jwt.decode(
            access_token, _load_signing_key(secret_key), [ALGORITHM], {"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return AccessTokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def hash_secret(secret: str) -> bytes:
    """Hash a refresh token or an integration key. Its 256 random bits need no slow hash."""
    return sha256(secret.encode()).digest()


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
