import pytest

from tests.marks.support import create_assessment
from tests.support.factories import create_class, create_student


@pytest.fixture
def school_class(school, teacher):
    return create_class(school, teacher)


@pytest.fixture
def student(school_class):
    return create_student(school_class)


@pytest.fixture
def assessment(school_class):
    return create_assessment(school_class)
