from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.pagination import Page, fetch_page
from chalkline.common.search import build_search_condition, normalize_search_text
from chalkline.infra.database import fetch_rows
from chalkline.modules.classes.access import build_teaching_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.coursework.models import Coursework
from chalkline.modules.coursework.schemas import CourseworkQuery, PeriodQuery
from chalkline.modules.students.models import Student
from chalkline.modules.users.models import User


def select_coursework(model: type[Coursework]) -> Select[*tuple[Any, ...]]:
    """Return the statement that selects the fields of `CourseworkResponse`."""
    return (
        select(
            model.id,
            model.class_id,
            SchoolClass.name.label("class_name"),
            model.subject,
            model.title,
            User.display_name.label("author_name"),
        )
        .join_from(model, SchoolClass, SchoolClass.id == model.class_id)
        .join(User, User.id == model.author_id)
    )


def build_list_condition(
    user: CurrentUser, model: type[Coursework], query: CourseworkQuery
) -> ColumnElement[bool]:
    """Return the condition that `user` may read a record and that it matches `query`."""
    search_text = normalize_search_text(model.title + " " + model.subject)
    return and_(
        build_teaching_condition(user, model.class_id),
        model.class_id == query.class_id if query.class_id else true(),
        build_search_condition(search_text, query.search),
    )


def load_student_names(record: Coursework, participant_ids: Sequence[UUID]) -> dict[UUID, str]:
    """Return names by id, alphabetically: the roster and `participant_ids`, who may have left."""
    is_enrolled = and_(Student.class_id == record.class_id, Student.is_active)
    rows = fetch_rows(
        select(Student.id, Student.full_name)
        .where(or_(is_enrolled, Student.id.in_(participant_ids)))
        .order_by(Student.full_name, Student.id)
    )
    return {row["id"]: row["full_name"] for row in rows}


def fetch_period_page(
    statement: Select[*tuple[Any, ...]],
    query: PeriodQuery,
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    *,
    end_column: InstrumentedAttribute[datetime],
) -> Page:
    """Return one page of `query.period`. A record is past from the time in `end_column`."""
    has_ended = end_column <= get_current_time()
    if query.period == "past":
        return fetch_page(statement.where(has_ended), query, sort_columns, is_descending=True)
    return fetch_page(statement.where(~has_ended), query, sort_columns)
