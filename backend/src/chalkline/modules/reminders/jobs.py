from datetime import timedelta

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.reminders.models import Approval, Reminder

BATCH_SIZE = 200


def send_due_notices() -> None:
    """List a notice for each due reminder. The phone shows its own, scheduled notification."""
    reminders = get_session().scalars(
        select(Reminder)
        .where(
            ~Reminder.is_due_notice_sent,
            Reminder.done_at.is_(None),
            Reminder.due_at <= get_current_time(),
            Reminder.approval != Approval.REJECTED,
        )
        .order_by(Reminder.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for reminder in reminders.all():
        reminder.is_due_notice_sent = True
        send_notice(
            [reminder.owner_id],
            category=NoticeCategory.REMINDERS,
            title="Reminder due",
            body=reminder.text,
            deep_link=DeepLink("reminder", reminder.id),
            actor_id=None,
            is_list_only=True,
        )


JOBS = [Job(send_due_notices, timedelta(seconds=15))]
