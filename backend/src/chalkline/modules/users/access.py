from uuid import UUID

from sqlalchemy import select

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import normalize_username


def get_user(user_id: UUID) -> User:
    user = get_session().get(User, user_id)
    if user is None:
        raise NotFoundError
    return user


def find_user_by_username(username: str) -> User | None:
    """Return the current tenant's user with `username`, ignoring case and outer spaces."""
    return get_session().scalar(select(User).where(User.username == normalize_username(username)))
