from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy import delete

from chalkline.common.clock import get_school_date
from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.duties.models import Duty
from chalkline.modules.duties.schemas import CreateDutiesRequest, UpdateDutyRequest
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.users.access import find_active_user

MAX_SERIES_DURATION = timedelta(days=366)


def create_duties(admin: CurrentUser, request: CreateDutiesRequest) -> Duty:
    """Create one duty or a weekly series, notify its officer once, and return the first duty."""
    _validate_duty(request)
    dates = _list_weekly_dates(request.date, request.repeat_until or request.date)
    series_id = uuid4() if len(dates) > 1 else None
    values = request.model_dump(by_alias=False, exclude={"date", "repeat_until"})
    duties = [Duty(**values, date=day, series_id=series_id) for day in dates]
    get_session().add_all(duties)
    get_session().flush()
    _notify_officer(duties[0], admin, title="New weekly duty" if series_id else "New duty")
    return duties[0]


def update_duty(duty: Duty, admin: CurrentUser, request: UpdateDutyRequest) -> None:
    _validate_duty(request)
    is_reassigned = request.officer_id != duty.officer_id
    duty.done = duty.done and not is_reassigned and request.date == duty.date
    duty.officer_id, duty.date, duty.place = request.officer_id, request.date, request.place
    duty.start_time, duty.end_time = request.start_time, request.end_time
    if is_reassigned:
        _notify_officer(duty, admin, title="New duty")


def set_duty_done(duty: Duty, user: CurrentUser, *, done: bool) -> None:
    if done and duty.date > get_school_date(user.time_zone):
        raise ValidationError("This duty is on a later day.", code="duty_in_future")
    duty.done = done


def delete_duty(duty: Duty, *, includes_later_weeks: bool) -> None:
    if includes_later_weeks and duty.series_id:
        get_session().execute(
            delete(Duty).where(Duty.series_id == duty.series_id, Duty.date >= duty.date)
        )
    else:
        get_session().delete(duty)


def _validate_duty(request: UpdateDutyRequest) -> None:
    if request.end_time <= request.start_time:
        raise FieldError("to", "The end must be later than the start.")
    if find_active_user(request.officer_id, Role.OFFICER, Role.ADMIN) is None:
        raise FieldError("officerId", "Choose an active officer or administrator.")


def _list_weekly_dates(first_date: date, last_date: date) -> list[date]:
    if not first_date <= last_date <= first_date + MAX_SERIES_DURATION:
        raise FieldError("repeatUntil", "Choose a date in the year after the first duty.")
    week_count = (last_date - first_date).days // 7 + 1
    return [first_date + timedelta(weeks=week_index) for week_index in range(week_count)]


def _notify_officer(duty: Duty, admin: CurrentUser, *, title: str) -> None:
    day_text = f"{duty.date:%a} {duty.date.day} {duty.date:%b}"
    send_notice(
        [duty.officer_id],
        category=NoticeCategory.REMINDERS,
        title=title,
        body=f"{duty.place}, {day_text}, {duty.start_time}–{duty.end_time}",
        deep_link=DeepLink("duties"),
        actor_id=admin.id,
    )
