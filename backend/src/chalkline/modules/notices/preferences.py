"""A user's category toggles and quiet hours."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import convert_to_school_time
from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.notices.models import NoticeCategory, NoticePreferences
from chalkline.modules.notices.schemas import NotifPrefs

DEFAULT_PREFERENCES = NotifPrefs(
    chat=True,
    route=True,
    approvals=True,
    reminders=True,
    academic=True,
    quiet_from=None,
    quiet_to=None,
)


def get_preferences(user: CurrentUser) -> NotifPrefs:
    return serialize_preferences(get_session().get(NoticePreferences, user.id))


def serialize_preferences(record: NoticePreferences | None) -> NotifPrefs:
    return (
        NotifPrefs.model_validate(record, from_attributes=True) if record else DEFAULT_PREFERENCES
    )


def save_preferences(user: CurrentUser, preferences: NotifPrefs) -> None:
    values = preferences.model_dump(by_alias=False)
    get_session().execute(
        insert(NoticePreferences)
        .values(school_id=user.school_id, user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[NoticePreferences.user_id], set_=values)
    )


def is_silenced(
    preferences: NotifPrefs, category: NoticeCategory, *, at: datetime, time_zone: str
) -> bool:
    """Return whether `category` is off, or `at` is in the quiet hours [from, to) of `time_zone`."""
    if not getattr(preferences, category):
        return True
    start, end = preferences.quiet_from, preferences.quiet_to
    if start is None or end is None:
        return False
    clock_time = f"{convert_to_school_time(at, time_zone):%H:%M}"
    if start < end:
        return start <= clock_time < end
    return clock_time >= start or clock_time < end
