from datetime import timedelta

from sqlalchemy import select

from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.learning.models import Course
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.users.models import User


def announce_new_courses() -> None:
    """Notify all staff, once, of each published course whose announcement is pending."""
    session = get_session()
    courses = session.scalars(
        select(Course)
        .where(Course.is_published, Course.pending_announcer_id.is_not(None))
        .with_for_update(skip_locked=True, key_share=True)
    )
    for course in courses.all():
        send_notice(
            session.scalars(select(User.id).where(User.school_id == course.school_id)),
            category=NoticeCategory.ACADEMIC,
            title="New course",
            body=course.title,
            deep_link=DeepLink("course", course.id),
            actor_id=course.pending_announcer_id,
        )
        course.pending_announcer_id = None


JOBS = [Job(announce_new_courses, timedelta(seconds=10))]
