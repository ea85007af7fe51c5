from chalkline.common.application import create_blueprint
from chalkline.common.current_user import get_current_user
from chalkline.common.idempotency import skip_idempotency
from chalkline.common.pagination import PageQuery
from chalkline.modules.auth.access import get_auth_session_id, require_staff
from chalkline.modules.notices import listing, preferences, service
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.push import PushToken, get_push_gateway
from chalkline.modules.notices.schemas import (
    MarkAllNoticesReadRequest,
    MarkNoticeReadRequest,
    NoticePage,
    NotificationSettings,
    PushTokenRequest,
    UnreadNoticeCountResponse,
)

blueprint = create_blueprint("notices")


@blueprint.get("/notices", responses={200: NoticePage})
@require_staff
def list_notices(query: PageQuery) -> NoticePage:
    """List the caller's notices, newest first."""
    return listing.list_notices(get_current_user().id, query)


@blueprint.get("/notices/unread-count", responses={200: UnreadNoticeCountResponse})
@require_staff
def count_unread_notices() -> UnreadNoticeCountResponse:
    return UnreadNoticeCountResponse(count=listing.count_unread_notices(get_current_user().id))


@blueprint.post("/notices/read", responses={204: None})
@require_staff
def mark_notice_read(body: MarkNoticeReadRequest) -> None:
    """Mark one notice as read. An id that is not one of the caller's notices changes nothing."""
    service.mark_notices_read(get_current_user().id, Notice.id == body.notice_id)


@blueprint.post("/notices/read-all", responses={204: None})
@require_staff
def mark_all_notices_read(body: MarkAllNoticesReadRequest) -> None:
    service.mark_notices_read(get_current_user().id, Notice.created_at <= body.until)


@blueprint.get("/account/notification-settings", responses={200: NotificationSettings})
@require_staff
def get_notification_settings() -> NotificationSettings:
    return NotificationSettings(notif_prefs=preferences.get_preferences(get_current_user()))


@blueprint.put("/account/notification-settings", responses={200: NotificationSettings})
@require_staff
def update_notification_settings(body: NotificationSettings) -> NotificationSettings:
    preferences.save_preferences(get_current_user(), body.notif_prefs)
    return body


@blueprint.put("/account/push-token", responses={204: None})
@require_staff
@skip_idempotency
def register_push_token(body: PushTokenRequest) -> None:
    """Push the caller's notices to this phone until its session ends."""
    school_id = get_current_user().school_id
    token = PushToken(body.token, body.platform, school_id, get_auth_session_id())
    get_push_gateway().register(token)
