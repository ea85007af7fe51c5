import pytest

from tests.learning.support import create_course


@pytest.fixture
def course(admin_client):
    return create_course(admin_client)
