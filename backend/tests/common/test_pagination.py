import pytest
from sqlalchemy import select

from chalkline.common.errors import FieldError
from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.modules.students.models import Student
from tests.support.factories import create_student

SORT_COLUMNS = [Student.full_name, Student.id]


@pytest.fixture(autouse=True)
def create_students(app, school_class):
    for full_name in ["Zoe", "Émile", "adam", "Émile"]:
        create_student(school_class, full_name)
    with app.app_context():
        yield


@pytest.mark.parametrize(
    ("is_descending", "expected_names"),
    [(False, ["adam", "Émile", "Émile", "Zoe"]), (True, ["Zoe", "Émile", "Émile", "adam"])],
)
def test_pages_continue_across_equal_names(is_descending, expected_names):
    def fetch_students(cursor):
        query = PageQuery(limit=2, cursor=cursor)
        return fetch_page(select(Student), query, SORT_COLUMNS, is_descending=is_descending)

    first_page = fetch_students("")
    last_page = fetch_students(first_page.next_cursor)

    assert [student.full_name for student in first_page.items + last_page.items] == expected_names
    assert last_page.next_cursor is None


def test_page_of_columns_holds_dicts():
    statement = select(Student.full_name, Student.is_active)

    page = fetch_page(statement, PageQuery(limit=1), SORT_COLUMNS)

    assert page.items == [{"full_name": "adam", "is_active": True}]


@pytest.mark.parametrize("cursor", ["x", "W10=", "WyJhIiwiYiJd"])
def test_invalid_cursor_is_refused(cursor):
    with pytest.raises(FieldError):
        fetch_page(select(Student), PageQuery(cursor=cursor), SORT_COLUMNS)
