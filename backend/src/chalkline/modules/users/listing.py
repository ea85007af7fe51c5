"""Lists and searches a school's users."""

from sqlalchemy import select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.common.search import build_search_condition, normalize_search_text
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import StaffPage, UserPage, UserQuery


def list_users(query: UserQuery) -> UserPage:
    search_text = normalize_search_text(User.display_name.concat(" ").concat(User.username))
    statement = select(User).where(
        User.is_active == query.is_active, build_search_condition(search_text, query.search)
    )
    page = fetch_page(statement, query, [User.display_name, User.id])
    return UserPage.model_validate(page)


def list_staff(query: PageQuery) -> StaffPage:
    statement = select(User.id, User.display_name, User.roles).where(User.is_active)
    page = fetch_page(statement, query, [User.display_name, User.id])
    return StaffPage.model_validate(page)
