from datetime import timedelta
from functools import partial

import pytest

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import Role
from chalkline.infra.scheduler import run_job
from chalkline.modules.trips.jobs import purge_old_positions
from chalkline.modules.trips.models import BusPosition, TripStatus
from tests.support.clients import connect_user_socket, receive_events, run_concurrently
from tests.support.database import capture_statements, list_records, update_record
from tests.support.factories import create_school, create_user
from tests.trips.support import create_position_body, get_past_time, post_action, post_position


@pytest.fixture
def trip(active_trip):
    return update_record(active_trip, started_at=get_past_time(minutes=5))


@pytest.fixture
def driver_socket(app, driver):
    return connect_user_socket(app, driver)


@pytest.fixture
def admin_socket(app, admin):
    return connect_user_socket(app, admin)


def emit_position(socket, trip, **values):
    return socket.emit("bus:position", create_position_body(trip, **values), callback=True)


def list_coordinates():
    return [(position.lat, position.lng) for position in list_records(BusPosition)]


def test_socket_position_reaches_the_admin(driver_socket, admin_socket, trip):
    body = create_position_body(trip)

    acknowledgement = driver_socket.emit("bus:position", body, callback=True)

    assert acknowledgement == {"result": None}
    assert receive_events(admin_socket, "bus:update") == [
        body | {"at": body["at"].replace("+00:00", "Z")}
    ]


def test_posted_position_needs_no_idempotency_key(driver_client, admin_socket, trip):
    response = driver_client.post(
        "/api/v1/bus-positions", json=create_position_body(trip), headers={"Idempotency-Key": ""}
    )

    assert response.status_code == 204
    assert len(receive_events(admin_socket, "bus:update")) == 1


def test_only_the_schools_admins_receive_the_update(app, driver_socket, teacher, officer, trip):
    users = [teacher, officer, create_user(create_school(), Role.ADMIN)]
    sockets = [driver_socket, *(connect_user_socket(app, user) for user in users)]

    emit_position(driver_socket, trip)

    assert [receive_events(socket, "bus:update") for socket in sockets] == [[], [], [], []]


@pytest.mark.parametrize(
    ("roles", "expected_status"),
    [
        ([Role.DRIVER], 404),
        ([Role.DRIVER, Role.ADMIN], 403),
        ([Role.ADMIN], 403),
        ([Role.TEACHER], 403),
        ([Role.OFFICER], 403),
    ],
)
def test_position_from_another_user_is_refused(app, school, trip, roles, expected_status):
    socket = connect_user_socket(app, create_user(school, *roles))

    assert emit_position(socket, trip)["status"] == expected_status
    assert list_coordinates() == []


def test_position_from_another_school_returns_404(other_school_client, trip):
    assert post_position(other_school_client, trip).status_code == 404
    assert list_coordinates() == []


def test_starter_and_cover_driver_can_both_send(app, school, driver_socket, route, trip):
    cover_driver = create_user(school, Role.DRIVER)
    update_record(route, driver_id=cover_driver.id)

    emit_position(driver_socket, trip, lat=1)
    assert list_coordinates() == [(1, 46.67)]
    emit_position(connect_user_socket(app, cover_driver), trip, lat=2)
    assert list_coordinates() == [(2, 46.67)]


def test_older_position_never_replaces_a_newer_one(driver_socket, admin_socket, trip):
    emit_position(driver_socket, trip)

    acknowledgement = emit_position(driver_socket, trip, lat=1, at=get_past_time(seconds=45))

    assert acknowledgement == {"result": None}
    assert list_coordinates() == [(24.71, 46.67)]
    assert len(receive_events(admin_socket, "bus:update")) == 1


def test_concurrent_positions_leave_the_newest(driver_client, trip):
    requests = [
        partial(post_position, driver_client, trip, lat=age, at=get_past_time(seconds=age))
        for age in range(1, 11)
    ]

    run_concurrently(requests)

    assert list_coordinates() == [(1, 46.67)]


@pytest.mark.parametrize(
    "values", [{"lat": 0, "lng": 0}, {"lat": 91, "lng": 10}, {"lng": -181}, {"speed": -1}]
)
def test_invalid_position_leaves_the_previous_one(driver_socket, trip, values):
    emit_position(driver_socket, trip)

    assert emit_position(driver_socket, trip, **values)["status"] == 422
    assert list_coordinates() == [(24.71, 46.67)]


def test_position_on_the_equator_without_a_speed_is_valid(driver_socket, trip):
    emit_position(driver_socket, trip, lat=0, lng=32.58, speed=None)

    assert list_coordinates() == [(0, 32.58)]


def test_future_time_is_clamped_to_now(driver_socket, trip):
    emit_position(driver_socket, trip, at=get_current_time() + timedelta(hours=1))

    assert list_records(BusPosition)[0].at <= get_current_time()


def test_position_from_before_the_start_is_not_stored(driver_socket, trip):
    emit_position(driver_socket, trip, at=get_past_time(minutes=6))

    assert list_coordinates() == []


def test_position_on_a_planned_trip_returns_422(driver_client, planned_trip):
    assert post_position(driver_client, planned_trip).json["code"] == "trip_not_started"


def test_position_on_an_ended_trip_returns_422(driver_client, trip):
    post_action(driver_client, trip, "end")

    response = post_position(driver_client, trip)

    assert response.json == {"code": "trip_ended", "message": "This trip has ended.", "fields": {}}
    assert list_coordinates() == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(0, 1), (6, 2)])
def test_position_statement_count(app, driver_socket, trip, age_minutes, expected_count):
    with capture_statements(app) as statements:
        emit_position(driver_socket, trip, at=get_past_time(minutes=age_minutes))

    assert len(statements) == expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_position_is_purged_a_day_after_the_end(
    app, driver_client, trip, age_hours, expected_count
):
    post_position(driver_client, trip)
    update_record(trip, status=TripStatus.ENDED, ended_at=get_past_time(hours=age_hours))

    run_job(app, purge_old_positions)

    assert len(list_coordinates()) == expected_count
