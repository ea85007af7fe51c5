"""The weekly plan: one cell per class, date and subject."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import assert_class_current, build_writable_subject_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.lessons.models import WeeklyPlanCell
from chalkline.modules.lessons.schemas import PlanCellRequest, PlanCellResponse
from chalkline.modules.subjects.access import resolve_subject_name

WEEK = timedelta(weeks=1)


def list_cells(school_class: SchoolClass, week_start: date) -> list[PlanCellResponse]:
    statement = (
        select(WeeklyPlanCell)
        .where(_build_week_condition(school_class, week_start))
        .order_by(WeeklyPlanCell.date, WeeklyPlanCell.subject)
    )
    return [
        PlanCellResponse(
            id=cell.id,
            class_id=cell.class_id,
            week_start=week_start,
            weekday=cell.date.isoweekday(),
            subject=cell.subject,
            text=cell.text,
        )
        for cell in get_session().scalars(statement)
    ]


def save_cell(school_class: SchoolClass, week_start: date, request: PlanCellRequest) -> None:
    day_offset = (request.weekday - week_start.isoweekday()) % WEEK.days
    key = {
        "class_id": school_class.id,
        "date": week_start + timedelta(days=day_offset),
        "subject": resolve_subject_name(school_class.school_id, request.subject),
    }
    if request.text:
        get_session().execute(
            insert(WeeklyPlanCell)
            .values(**key, school_id=school_class.school_id, text=request.text)
            .on_conflict_do_update(index_elements=list(key), set_={"text": request.text})
        )
    else:
        get_session().execute(delete(WeeklyPlanCell).filter_by(**key))


def copy_previous_week(school_class: SchoolClass, user: CurrentUser, week_start: date) -> int:
    """Fill the empty cells that `user` may write from the week before, and return their count."""
    assert_class_current(school_class)
    copies = select(
        func.gen_random_uuid(),
        WeeklyPlanCell.school_id,
        WeeklyPlanCell.class_id,
        WeeklyPlanCell.date + WEEK.days,
        WeeklyPlanCell.subject,
        WeeklyPlanCell.text,
    ).where(
        _build_week_condition(school_class, week_start - WEEK),
        build_writable_subject_condition(user, school_class, WeeklyPlanCell.subject),
    )
    copied_ids = get_session().scalars(
        insert(WeeklyPlanCell)
        .from_select(["id", "school_id", "class_id", "date", "subject", "text"], copies)
        .on_conflict_do_nothing()
        .returning(WeeklyPlanCell.id)
    )
    return len(copied_ids.all())


def _build_week_condition(school_class: SchoolClass, week_start: date) -> ColumnElement[bool]:
    return and_(
        WeeklyPlanCell.class_id == school_class.id,
        WeeklyPlanCell.date >= week_start,
        WeeklyPlanCell.date < week_start + WEEK,
    )
