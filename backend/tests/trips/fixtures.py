import pytest

from tests.support.database import reload_record
from tests.support.factories import create_route, create_stop, create_student
from tests.trips.support import create_trip, post_action


@pytest.fixture
def route(driver):
    return create_route(driver)


@pytest.fixture
def stop(route):
    return create_stop(route)


@pytest.fixture
def rider(school_class, stop):
    """Adam Reed of class 5B, a student on the driver's route."""
    return create_student(school_class, "Adam Reed", stop=stop)


@pytest.fixture
def planned_trip(route, rider):
    return create_trip(route)


@pytest.fixture
def active_trip(driver_client, planned_trip):
    post_action(driver_client, planned_trip, "start")
    return reload_record(planned_trip)
