import pytest
import time_machine

from tests.coursework.support import NOW, build_student_path
from tests.support.factories import create_class, create_guardian, create_slot


@pytest.fixture(autouse=True)
def clock():
    """Freeze time at `NOW`. Access tokens expire if a test shifts it by 15 minutes."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def school_class(school, teacher):
    """A class in which `teacher` teaches only Science."""
    school_class = create_class(school)
    create_slot(school_class, teacher, subject="Science")
    return school_class


@pytest.fixture
def student_path(student):
    return build_student_path(create_guardian(student), student)
