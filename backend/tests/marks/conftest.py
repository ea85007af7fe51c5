import pytest

from tests.marks.support import create_assessment


@pytest.fixture
def assessment(school_class):
    return create_assessment(school_class)
