from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Course
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.users.models import User


def announce_first_publication(course: Course, *, actor_id: UUID) -> None:
    if not course.is_published or course.first_published_at:
        return
    course.first_published_at = get_current_time()
    send_notice(
        get_session().scalars(select(User.id)),
        category=NoticeCategory.ACADEMIC,
        title="New course",
        body=course.title,
        deep_link=DeepLink("course", course.id),
        actor_id=actor_id,
    )


def notify_certificate_earners(
    user_ids: Sequence[UUID], title: str, *, actor_id: UUID | None = None
) -> None:
    send_notice(
        user_ids,
        category=NoticeCategory.ACADEMIC,
        title="You earned a certificate",
        body=title,
        deep_link=DeepLink("learning", "certificates"),
        actor_id=actor_id,
    )


def notify_badge_earners(user_ids: Sequence[UUID], title: str) -> None:
    send_notice(
        user_ids,
        category=NoticeCategory.ACADEMIC,
        title="You earned a badge",
        body=title,
        deep_link=DeepLink("learning", "badges"),
        actor_id=None,
    )
