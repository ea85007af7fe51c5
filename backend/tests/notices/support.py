from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.preferences import DEFAULT_PREFERENCES
from chalkline.modules.notices.service import DeepLink, send_notice

NOTICE_OPTIONS = {
    "category": NoticeCategory.ACADEMIC,
    "title": "New course",
    "body": "First aid",
    "deep_link": DeepLink("learning"),
    "actor_id": None,
}


def notify_users(app, *users, **options):
    """Send a notice as a job does: without a tenant or a current user."""
    run_job(app, lambda: send_notice([user.id for user in users], **NOTICE_OPTIONS | options))


def put_preferences(client, **fields):
    body = {"notifPrefs": DEFAULT_PREFERENCES.model_dump() | fields}
    return client.put("/api/v1/account/notification-settings", json=body)
