from uuid import UUID

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Certificate, Course


def get_course(course_id: UUID, *, for_update: bool = False) -> Course:
    """Return a published course or a draft. Its row lock serializes edits and progress."""
    course = get_session().get(Course, course_id, with_for_update=for_update)
    if course is None:
        raise NotFoundError
    return course


def get_published_course(course_id: UUID, *, for_update: bool = False) -> Course:
    course = get_course(course_id, for_update=for_update)
    if not course.is_published:
        raise NotFoundError
    return course


def get_own_certificate(user: CurrentUser, certificate_id: UUID) -> Certificate:
    certificate = get_session().get(Certificate, certificate_id)
    if certificate is None or certificate.user_id != user.id:
        raise NotFoundError
    return certificate
