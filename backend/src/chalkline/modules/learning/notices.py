from collections.abc import Sequence
from uuid import UUID

from chalkline.common.clock import get_current_time
from chalkline.modules.learning.models import Course
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice


def schedule_announcement(course: Course, *, actor_id: UUID) -> None:
    """At the first publication of `course`, leave its notices to `announce_new_courses`."""
    if course.is_published and not course.first_published_at:
        course.first_published_at = get_current_time()
        course.pending_announcer_id = actor_id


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
