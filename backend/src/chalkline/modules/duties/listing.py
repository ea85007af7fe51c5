"""Reads duties with their officers' names."""

from sqlalchemy import select

from chalkline.common.clock import get_school_date
from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.pagination import fetch_page
from chalkline.infra.database import fetch_rows
from chalkline.modules.duties.models import Duty
from chalkline.modules.duties.schemas import DutyPage, DutyQuery, DutyResponse
from chalkline.modules.users.models import User

SELECT_DUTIES = select(
    Duty.id,
    Duty.officer_id,
    User.display_name.label("officer_name"),
    Duty.date,
    Duty.place,
    Duty.start_time,
    Duty.end_time,
    Duty.done,
    Duty.series_id,
).join_from(Duty, User)


def list_duties(user: CurrentUser, query: DutyQuery) -> DutyPage:
    today = get_school_date(user.time_zone)
    periods = {
        "today": Duty.date == today,
        "upcoming": Duty.date >= today,
        "past": Duty.date < today,
    }
    statement = SELECT_DUTIES.where(periods[query.period])
    if query.own_only or not user.has_role(Role.ADMIN):
        statement = statement.where(Duty.officer_id == user.id)
    page = fetch_page(
        statement,
        query,
        [Duty.date, Duty.start_time, Duty.id],
        is_descending=query.period == "past",
    )
    return DutyPage.model_validate(page)


def serialize_duty(duty: Duty) -> DutyResponse:
    return DutyResponse.model_validate(fetch_rows(SELECT_DUTIES.where(Duty.id == duty.id))[0])
