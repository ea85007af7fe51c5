import pytest

from tests.chat.support import create_group
from tests.support.clients import connect_user_socket, create_token_client
from tests.support.factories import create_guardian


@pytest.fixture
def group(teacher_client, officer):
    """The teacher's group with the officer. Its first message records its creation."""
    return create_group(teacher_client, officer).json


@pytest.fixture
def teacher_socket(app, teacher):
    return connect_user_socket(app, teacher)


@pytest.fixture
def officer_socket(app, officer):
    return connect_user_socket(app, officer)


@pytest.fixture
def guardian(rider):
    """Julia Reed, whose son is in the teacher's class and on the driver's route."""
    return create_guardian(rider)


@pytest.fixture
def parent_client(app, admin_client):
    """The client of the school's parent product."""
    secret = admin_client.post("/api/v1/school/integration-key").json["secret"]
    return create_token_client(app, secret)
