"""Password hashing and generation."""

import secrets

import bcrypt

from chalkline.infra.thread_pool import run_in_thread
from chalkline.settings import get_settings

MAX_PASSWORD_BYTES = 72
# Omits i, l, o, 0 and 1, which are easy to misread.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    return run_in_thread(lambda: bcrypt.hashpw(password.encode(), salt)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. The duration is the same if `password_hash` is None."""
    if password_hash is None or len(password.encode()) > MAX_PASSWORD_BYTES:
        hash_password("")
        return False
    return run_in_thread(lambda: bcrypt.checkpw(password.encode(), password_hash.encode()))


def generate_temporary_password() -> str:
    """Return three groups of four random characters, such as `k7mq-x2vd-9hrt`."""
    characters = "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(12))
    return f"{characters[:4]}-{characters[4:8]}-{characters[8:]}"
