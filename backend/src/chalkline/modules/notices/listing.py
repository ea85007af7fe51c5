"""Reads a user's in-app notices."""

from uuid import UUID

from sqlalchemy import func, select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import get_session
from chalkline.modules.notices.models import Notice
from chalkline.modules.notices.schemas import NoticePage, NoticeResponse

RESPONSE_COLUMNS = [getattr(Notice, name) for name in NoticeResponse.model_fields]


def list_notices(user_id: UUID, query: PageQuery) -> NoticePage:
    statement = select(*RESPONSE_COLUMNS).where(Notice.user_id == user_id)
    page = fetch_page(statement, query, [Notice.created_at, Notice.id], is_descending=True)
    return NoticePage.model_validate(page)


def count_unread_notices(user_id: UUID) -> int:
    statement = select(func.count(Notice.id)).where(Notice.user_id == user_id, ~Notice.is_read)
    return get_session().execute(statement).scalar_one()
