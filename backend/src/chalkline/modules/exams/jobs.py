from datetime import timedelta

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import Plan
from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.coursework.service import describe_coursework, list_coursework_teacher_ids
from chalkline.modules.exams.listing import select_ungraded_count
from chalkline.modules.exams.models import Exam
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.schools.models import School

BATCH_SIZE = 200


def send_grading_notices() -> None:
    """Notify, once, the teachers of each exam that closed with answers to grade."""
    now = get_current_time()
    rows = get_session().execute(
        select(Exam, School.plan, select_ungraded_count(now))
        .join(School, School.id == Exam.school_id)
        .where(~Exam.is_close_processed, Exam.closes_at <= now)
        .order_by(Exam.closes_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Exam, skip_locked=True)
    )
    for exam, plan, ungraded_count in rows.all():
        exam.is_close_processed = True
        if ungraded_count and plan is Plan.PLUS:
            noun = "answer" if ungraded_count == 1 else "answers"
            send_notice(
                list_coursework_teacher_ids(exam),
                category=NoticeCategory.ACADEMIC,
                title=f"Exam closed: {ungraded_count} {noun} to grade",
                body=describe_coursework(exam),
                deep_link=DeepLink("exam", exam.id),
                actor_id=None,
            )


JOBS = [Job(send_grading_notices, timedelta(seconds=30))]
