import pytest

from tests.access.support import seed_example_school


@pytest.fixture
def example_school(app):
    return seed_example_school(app, "OWN")
