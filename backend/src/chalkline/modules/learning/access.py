from uuid import UUID

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Certificate, Course


def get_course(course_id: UUID) -> Course:
    """Return a published course or a draft."""
    return _get_course(course_id, includes_drafts=True, for_update=False)


def lock_course(course_id: UUID) -> Course:
    """Return a published course or a draft. Its row lock serializes edits and progress."""
    return _get_course(course_id, includes_drafts=True, for_update=True)


def get_published_course(course_id: UUID) -> Course:
    return _get_course(course_id, includes_drafts=False, for_update=False)


def lock_published_course(course_id: UUID) -> Course:
    return _get_course(course_id, includes_drafts=False, for_update=True)


def get_own_certificate(user: CurrentUser, certificate_id: UUID) -> Certificate:
    certificate = get_session().get(Certificate, certificate_id)
    if certificate is None or certificate.user_id != user.id:
        raise NotFoundError
    return certificate


def _get_course(course_id: UUID, *, includes_drafts: bool, for_update: bool) -> Course:
    course = get_session().get(Course, course_id, with_for_update=for_update)
    if course is None or not (course.is_published or includes_drafts):
        raise NotFoundError
    return course
