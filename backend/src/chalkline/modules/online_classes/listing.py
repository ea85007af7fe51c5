"""Reads online classes. A cancelled one has no `meeting_url`."""

from sqlalchemy import ColumnElement, case

from chalkline.infra.database import fetch_rows
from chalkline.modules.coursework.listing import fetch_period_page, select_coursework
from chalkline.modules.coursework.schemas import PeriodQuery
from chalkline.modules.online_classes.models import OnlineClass
from chalkline.modules.online_classes.schemas import OnlineClassPage, OnlineClassResponse

SELECT_ONLINE_CLASSES = select_coursework(OnlineClass).add_columns(
    OnlineClass.starts_at,
    OnlineClass.ends_at,
    OnlineClass.duration_min,
    case((~OnlineClass.is_cancelled, OnlineClass.meeting_url)).label("meeting_url"),
    OnlineClass.is_cancelled,
)


def list_online_classes(query: PeriodQuery, condition: ColumnElement[bool]) -> OnlineClassPage:
    page = fetch_period_page(
        SELECT_ONLINE_CLASSES.where(condition),
        query,
        [OnlineClass.starts_at, OnlineClass.id],
        end_column=OnlineClass.ends_at,
    )
    return OnlineClassPage.model_validate(page)


def serialize_online_class(online_class: OnlineClass) -> OnlineClassResponse:
    [row] = fetch_rows(SELECT_ONLINE_CLASSES.where(OnlineClass.id == online_class.id))
    return OnlineClassResponse.model_validate(row)
