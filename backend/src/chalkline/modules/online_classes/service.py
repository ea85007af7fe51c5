"""Changes online classes. An existing `OnlineClass` argument must be locked."""

from datetime import UTC, timedelta

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.coursework.service import set_coursework_fields, validate_future_time
from chalkline.modules.online_classes.models import OnlineClass
from chalkline.modules.online_classes.schemas import OnlineClassRequest


def create_online_class(user: CurrentUser, request: OnlineClassRequest) -> OnlineClass:
    online_class = OnlineClass(author_id=user.id)
    _store_online_class(online_class, user, request)
    return online_class


def update_online_class(
    online_class: OnlineClass, user: CurrentUser, request: OnlineClassRequest
) -> None:
    _assert_not_ended(online_class)
    if online_class.is_cancelled:
        raise ValidationError("This online class was cancelled.", code="online_class_cancelled")
    _store_online_class(online_class, user, request)


def cancel_online_class(online_class: OnlineClass) -> None:
    _assert_not_ended(online_class)
    online_class.is_cancelled = True


def _assert_not_ended(online_class: OnlineClass) -> None:
    if online_class.ends_at <= get_current_time():
        raise ValidationError("This online class has ended.", code="online_class_ended")


def _store_online_class(
    online_class: OnlineClass, user: CurrentUser, request: OnlineClassRequest
) -> None:
    set_coursework_fields(online_class, user, request)
    # Adding a duration in the school's zone would ignore a change of its UTC offset.
    starts_at = request.starts_at.astimezone(UTC)
    if starts_at != online_class.starts_at:
        validate_future_time("startsAt", starts_at)
    if (starts_at, request.meeting_url) != (online_class.starts_at, online_class.meeting_url):
        # A start notice that was already sent has the previous time or URL.
        online_class.is_start_processed = False
    online_class.starts_at = starts_at
    online_class.duration_min = request.duration_min
    online_class.ends_at = starts_at + timedelta(minutes=request.duration_min)
    online_class.meeting_url = request.meeting_url
    get_session().add(online_class)
    get_session().flush()
