import pytest

from chalkline.common.current_user import Role
from tests.support.clients import connect_user_socket, receive_events
from tests.support.factories import create_school, create_user


@pytest.fixture
def driver_socket(app, driver):
    return connect_user_socket(app, driver)


def test_setup_write_is_announced_to_staff(admin_client, admin, driver_socket):
    admin_client.post("/api/v1/routes", json={"name": "Hill Road"})

    assert receive_events(driver_socket, "school:changed") == [{"actorId": str(admin.id)}]


def test_upgrade_is_announced_to_staff(admin_client, school, driver_socket):
    admin_client.post(
        "/api/v1/subscription/receipts", json={"receipt": f"fake-receipt:{school.id}"}
    )

    assert len(receive_events(driver_socket, "school:changed")) == 1


def test_refused_setup_write_is_not_announced(app, admin_client, driver):
    admin_client.post("/api/v1/routes", json={"name": "Hill Road"})
    socket = connect_user_socket(app, driver)

    response = admin_client.post("/api/v1/routes", json={"name": "Hill Road"})

    assert (response.status_code, receive_events(socket, "school:changed")) == (422, [])


def test_setup_write_is_not_announced_to_another_school(app, admin_client):
    socket = connect_user_socket(app, create_user(create_school(), Role.ADMIN))

    admin_client.post("/api/v1/routes", json={"name": "Hill Road"})

    assert receive_events(socket, "school:changed") == []
