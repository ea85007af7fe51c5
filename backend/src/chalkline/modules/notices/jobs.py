"""Delivers the push outbox and purges old notices."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, select, update

from chalkline.common.clock import get_current_time
from chalkline.infra.database import commit_transaction, get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.push import PushDeliveryError, get_push_gateway
from chalkline.modules.notices.schemas import NoticeResponse
from chalkline.modules.notices.service import list_recipients

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 60)]
NOTICE_RETENTION = timedelta(days=180)


def deliver_pushes() -> None:
    while notice := _claim_next_push():
        try:
            _send_push(notice)
        except PushDeliveryError as error:
            current_app.logger.warning(
                "Push attempt %d of notice %s failed: %s",
                notice.push_attempt_count,
                notice.id,
                error,
            )
        commit_transaction()


def _claim_next_push() -> Notice | None:
    """Commit the next due notice's retry time, so that no lock is held while it is sent."""
    now = get_current_time()
    notice = get_session().scalar(
        select(Notice)
        .where(Notice.push_at <= now)
        .order_by(Notice.push_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if notice:
        has_retry = notice.push_attempt_count < len(RETRY_DELAYS)
        notice.push_at = now + RETRY_DELAYS[notice.push_attempt_count] if has_retry else None
        notice.push_attempt_count += 1
        commit_transaction()
    return notice


def _send_push(notice: Notice) -> None:
    # Quiet hours can begin, or the user be deactivated, between two attempts.
    for recipient in list_recipients([notice.user_id], notice.category):
        if not recipient.is_silenced:
            get_push_gateway().send(notice.user_id, NoticeResponse.model_validate(notice))
    # A newer notice with the same collapse key changes `created_at` and needs its own push.
    get_session().execute(
        update(Notice).filter_by(id=notice.id, created_at=notice.created_at).values(push_at=None)
    )


def purge_old_notices() -> None:
    cutoff = get_current_time() - NOTICE_RETENTION
    get_session().execute(delete(Notice).where(Notice.created_at < cutoff))


JOBS = [Job(deliver_pushes, timedelta(seconds=2)), Job(purge_old_notices, timedelta(hours=6))]
