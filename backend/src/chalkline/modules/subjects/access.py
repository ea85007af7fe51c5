from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.subjects.models import Subject, normalize_subject_name


def get_subject(subject_id: UUID) -> Subject:
    subject = get_session().get(Subject, subject_id)
    if subject is None:
        raise NotFoundError
    return subject


def resolve_subject_name(school_id: UUID, name: str) -> str:
    """Return the stored spelling of the subject `name`, ignoring case. Create it if it is new."""
    return resolve_subject_names(school_id, [name])[name]


def resolve_subject_names(school_id: UUID, names: Collection[str]) -> dict[str, str]:
    """Map each of `names` as `resolve_subject_name` does, in two statements."""
    if not names:
        return {}
    session = get_session()
    keys = {name: normalize_subject_name(name) for name in names}
    rows = [
        {"school_id": school_id, "name": name, "normalized_name": key} for name, key in keys.items()
    ]
    session.execute(insert(Subject).values(rows).on_conflict_do_nothing())
    subjects = session.scalars(
        select(Subject).where(
            Subject.school_id == school_id, Subject.normalized_name.in_(keys.values())
        )
    )
    stored_names = {subject.normalized_name: subject.name for subject in subjects}
    return {name: stored_names[key] for name, key in keys.items()}
