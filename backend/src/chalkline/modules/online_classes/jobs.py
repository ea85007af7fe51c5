from datetime import timedelta

from sqlalchemy import select

from chalkline.common.clock import convert_to_school_time, get_current_time
from chalkline.common.current_user import Plan
from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.coursework.service import describe_coursework, list_coursework_teacher_ids
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.online_classes.models import OnlineClass
from chalkline.modules.schools.models import School

BATCH_SIZE = 200
NOTICE_LEAD_TIME = timedelta(minutes=10)


def send_start_notices() -> None:
    """Notify, once, the teachers of each online class that starts within `NOTICE_LEAD_TIME`."""
    now = get_current_time()
    rows = get_session().execute(
        select(OnlineClass, School)
        .join(School, School.id == OnlineClass.school_id)
        .where(~OnlineClass.is_start_processed, OnlineClass.starts_at <= now + NOTICE_LEAD_TIME)
        .order_by(OnlineClass.starts_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=OnlineClass, skip_locked=True)
    )
    for online_class, school in rows.all():
        online_class.is_start_processed = True
        if online_class.is_cancelled or online_class.ends_at <= now or school.plan is Plan.FREE:
            continue
        start_time = convert_to_school_time(online_class.starts_at, school.time_zone)
        send_notice(
            list_coursework_teacher_ids(online_class),
            category=NoticeCategory.ACADEMIC,
            title=f"Online class starts at {start_time:%H:%M}",
            body=describe_coursework(online_class),
            deep_link=DeepLink("online-class", online_class.id),
            actor_id=None,
            url=online_class.meeting_url,
            collapse_key=f"online-class:{online_class.id}",
        )


JOBS = [Job(send_start_notices, timedelta(seconds=30))]
