"""Text search that ignores case and accents."""

import re
from typing import Annotated

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, and_, func, true

from chalkline.common.pagination import PageQuery
from chalkline.common.schemas import constrain_text

LIKE_SPECIAL_CHARACTER = re.compile(r"[\\%_]")


class SearchQuery(PageQuery):
    search: Annotated[str, constrain_text(max_length=120)] = ""


def normalize_search_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Call the SQL function that lowercases `text` and removes its accents."""
    return func.normalize_search_text(text, type_=Text)


def build_search_condition(
    normalized_text: SQLColumnExpression[str], search: str
) -> ColumnElement[bool]:
    """Return the condition that `normalized_text` contains every word of `search`."""
    terms = LIKE_SPECIAL_CHARACTER.sub(r"\\\g<0>", search).split()
    return and_(
        true(), *(normalized_text.like(normalize_search_text(f"%{term}%")) for term in terms)
    )


def create_search_index(column_name: str) -> Index:
    """Return the trigram index that serves `build_search_condition` on `column_name`."""
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        # A pending list would be scanned by every search from an import until the next vacuum.
        postgresql_with={"fastupdate": "off"},
    )
