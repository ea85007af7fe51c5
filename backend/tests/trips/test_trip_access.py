import pytest

from chalkline.common.current_user import Role
from tests.support.clients import create_user_client
from tests.support.database import update_record
from tests.support.factories import create_route, create_user
from tests.trips.support import get_roster, post_action, post_event


@pytest.fixture
def other_driver(school):
    other_driver = create_user(school, Role.DRIVER)
    create_route(other_driver, name="Riverside")
    return other_driver


def test_other_routes_driver_cannot_read_the_trip(app, other_driver, active_trip):
    assert get_roster(create_user_client(app, other_driver), active_trip).status_code == 404


def test_other_routes_driver_cannot_mark_the_trip(app, other_driver, active_trip, rider):
    response = post_event(create_user_client(app, other_driver), active_trip, rider, "boarded")

    assert response.status_code == 404


def test_other_schools_admin_cannot_read_the_trip(other_school_client, active_trip):
    response = get_roster(other_school_client, active_trip)

    assert (response.status_code, response.json) == (
        404,
        {"code": "not_found", "message": "Item no longer available", "fields": {}},
    )


def test_other_schools_admin_cannot_end_the_trip(other_school_client, active_trip):
    assert post_action(other_school_client, active_trip, "end").status_code == 404


def test_teacher_cannot_mark_the_trip(teacher_client, active_trip, rider):
    assert post_event(teacher_client, active_trip, rider, "boarded").status_code == 403


def test_admin_who_is_not_the_assigned_driver_cannot_start(app, school, planned_trip):
    client = create_user_client(app, create_user(school, Role.ADMIN, Role.DRIVER))

    assert post_action(client, planned_trip, "start").status_code == 403


def test_starter_keeps_access_after_a_driver_change(
    driver_client, other_driver, route, active_trip, rider
):
    update_record(route, driver_id=other_driver.id)

    assert post_event(driver_client, active_trip, rider, "boarded").status_code == 200
