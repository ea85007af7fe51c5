import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.auth.tokens import hash_secret
from chalkline.modules.integration.models import IntegrationKey

SUFFIX_LENGTH = 4


def find_key() -> IntegrationKey | None:
    return get_session().scalar(select(IntegrationKey))


def generate_secret() -> str:
    return f"chalkline_{secrets.token_hex(32)}"


def replace_key(school_id: UUID, secret: str) -> None:
    """Make `secret` the only key of `school_id`."""
    values = {
        "secret_hash": hash_secret(secret),
        "suffix": secret[-SUFFIX_LENGTH:],
        "created_at": get_current_time(),
    }
    get_session().execute(
        insert(IntegrationKey)
        .values(school_id=school_id, **values)
        .on_conflict_do_update(index_elements=[IntegrationKey.school_id], set_=values)
    )


def revoke_key(school_id: UUID) -> None:
    get_session().execute(delete(IntegrationKey).filter_by(school_id=school_id))
