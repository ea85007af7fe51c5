from uuid import UUID

from sqlalchemy import select

from chalkline.infra.database import get_session
from chalkline.modules.schools.models import School


def find_school_by_code(code: str) -> School | None:
    """Return the school with `code`, ignoring case and outer spaces."""
    return get_session().scalar(select(School).where(School.code == code.strip().upper()))


def get_school(school_id: UUID) -> School:
    """Return the school of an authenticated user. `school_id` never comes from a request."""
    return get_session().get_one(School, school_id)
