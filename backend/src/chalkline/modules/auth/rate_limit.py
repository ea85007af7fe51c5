"""The limit on failed password checks per account."""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, func, select

from chalkline.common.clock import get_current_time
from chalkline.common.errors import RateLimitError
from chalkline.infra.database import commit_transaction, get_session
from chalkline.modules.auth.models import SignInAttempt

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


def record_attempt(school_code: str, username: str) -> None:
    """Count one attempt as failed until `clear_attempts`. Raise `RateLimitError` at the limit.

    Commits, so that the attempt survives the rollback of a 401 and no database connection is
    checked out while bcrypt runs.
    """
    session = get_session()
    account_hash = _hash_account(school_code, username)
    now = get_current_time()

    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(account_hash.hex()))))
    attempt_count = session.execute(
        select(func.count()).where(
            SignInAttempt.account_hash == account_hash, SignInAttempt.at > now - ATTEMPT_WINDOW
        )
    ).scalar_one()
    if attempt_count >= MAX_ATTEMPT_COUNT:
        raise RateLimitError("Too many attempts. Wait 15 minutes, or ask your administrator.")
    session.add(SignInAttempt(account_hash=account_hash, at=now))
    commit_transaction()


def clear_attempts(school_code: str, username: str) -> None:
    account_hash = _hash_account(school_code, username)
    get_session().execute(delete(SignInAttempt).where(SignInAttempt.account_hash == account_hash))


def _hash_account(school_code: str, username: str) -> bytes:
    return sha256(f"{school_code.upper()}\0{username}".encode()).digest()
