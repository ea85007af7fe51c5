"""Lists a school's subjects."""

from sqlalchemy import select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.modules.subjects.models import Subject
from chalkline.modules.subjects.schemas import SubjectPage


def list_subjects(query: PageQuery) -> SubjectPage:
    page = fetch_page(select(Subject.id, Subject.name), query, [Subject.name, Subject.id])
    return SubjectPage.model_validate(page)
