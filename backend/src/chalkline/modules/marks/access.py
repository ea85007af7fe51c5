from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import assert_subject_writable, get_writable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.marks.models import Assessment


def lock_writable_assessment(user: CurrentUser, assessment_id: UUID) -> Assessment:
    assessment = lock_assessments(Assessment.id == assessment_id).get(assessment_id)
    if assessment is None:
        raise NotFoundError
    get_writable_class(user, assessment.class_id, assessment.subject)
    return assessment


def lock_writable_assessments(
    user: CurrentUser, school_class: SchoolClass, assessment_ids: Collection[UUID]
) -> dict[UUID, Assessment]:
    """Return those of `assessment_ids` that are in `school_class`. Raise if one is read-only."""
    assessments = lock_assessments(
        Assessment.class_id == school_class.id, Assessment.id.in_(assessment_ids)
    )
    for subject in sorted({assessment.subject for assessment in assessments.values()}):
        assert_subject_writable(user, school_class, subject)
    return assessments


def lock_assessments(*conditions: ColumnElement[bool]) -> dict[UUID, Assessment]:
    """Return the matching assessments by id. Locking in id order prevents deadlocks."""
    statement = select(Assessment).where(*conditions).order_by(Assessment.id).with_for_update()
    return {assessment.id: assessment for assessment in get_session().scalars(statement)}
