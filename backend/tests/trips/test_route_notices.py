import pytest

from chalkline.common.current_user import Role
from chalkline.infra.scheduler import run_job
from chalkline.modules.notices.models import Notice
from chalkline.modules.trips.jobs import send_overrun_notices, send_position_timeout_notices
from tests.support.database import list_records, update_record
from tests.support.factories import create_school, create_student, create_user
from tests.trips.support import (
    get_past_time,
    list_event_kinds,
    post_action,
    post_event,
    post_position,
    put_location_status,
)


@pytest.fixture(autouse=True)
def create_admins(admin):
    create_user(create_school(), Role.ADMIN)


def list_notice_summaries():
    return [(notice.user_id, notice.title, notice.deep_link) for notice in list_records(Notice)]


def test_bus_without_a_position_for_10_minutes_notifies_once(app, admin, active_trip):
    update_record(active_trip, started_at=get_past_time(minutes=10))

    run_job(app, send_position_timeout_notices)
    run_job(app, send_position_timeout_notices)

    assert list_notice_summaries() == [
        (admin.id, "No signal from North Loop", f"app://trip/{active_trip.id}")
    ]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 0), (10, 1)])
def test_timeout_counts_from_the_newest_position(
    app, driver_client, active_trip, age_minutes, expected_count
):
    update_record(active_trip, started_at=get_past_time(minutes=30))
    post_position(driver_client, active_trip, at=get_past_time(minutes=age_minutes))

    run_job(app, send_position_timeout_notices)

    assert len(list_notice_summaries()) == expected_count


def test_timeout_restarts_when_the_trip_is_resumed(app, driver_client, active_trip):
    update_record(active_trip, started_at=get_past_time(minutes=30))
    post_action(driver_client, active_trip, "end")
    post_action(driver_client, active_trip, "resume")

    run_job(app, send_position_timeout_notices)

    assert list_notice_summaries() == []


def test_timeout_restarts_when_location_is_enabled(app, driver_client, active_trip):
    update_record(active_trip, started_at=get_past_time(minutes=30), is_location_enabled=False)
    put_location_status(driver_client, active_trip, is_enabled=True)

    run_job(app, send_position_timeout_notices)

    assert list_notice_summaries() == []


@pytest.mark.parametrize("values", [{"is_location_enabled": False}, {"status": "ended"}])
def test_trip_that_shares_no_position_never_times_out(app, active_trip, values):
    update_record(active_trip, started_at=get_past_time(minutes=30), **values)

    run_job(app, send_position_timeout_notices)

    assert list_notice_summaries() == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(179, 0), (180, 1)])
def test_trip_active_for_3_hours_notifies_once(
    app, admin, active_trip, age_minutes, expected_count
):
    update_record(active_trip, started_at=get_past_time(minutes=age_minutes))

    run_job(app, send_overrun_notices)
    run_job(app, send_overrun_notices)

    notice = (admin.id, "North Loop hasn’t ended its trip", f"app://trip/{active_trip.id}")
    assert list_notice_summaries() == [notice] * expected_count


def test_offline_marks_all_arrive_after_an_admins_end_and_notify_once(
    admin, admin_client, driver_client, active_trip, rider, school_class, stop
):
    zoe, lina = (create_student(school_class, name, stop=stop) for name in ["Zoe", "Lina"])
    post_action(admin_client, active_trip, "end")

    for student, kind in [(lina, "absent"), (rider, "boarded"), (zoe, "boarded"), (zoe, "dropped")]:
        post_event(driver_client, active_trip, student, kind)

    assert list_event_kinds(admin_client, active_trip) == [
        "absent",
        "boarded",
        "boarded",
        "dropped",
    ]
    assert list_notice_summaries() == [
        (admin.id, "North Loop is active again", f"app://trip/{active_trip.id}")
    ]


def test_offline_marks_that_an_admin_already_recorded_are_accepted(
    admin_client, driver_client, active_trip, rider
):
    at = get_past_time(minutes=5).isoformat()
    for kind in ["boarded", "dropped"]:
        post_event(admin_client, active_trip, rider, kind)
    post_action(admin_client, active_trip, "end")

    responses = [
        post_event(driver_client, active_trip, rider, kind, at=at)
        for kind in ["boarded", "dropped"]
    ]

    assert [response.json["trip"]["status"] for response in responses] == ["ended", "ended"]
    assert list_notice_summaries() == []


def test_new_route_notifies_its_driver(admin_client, driver):
    body = {"name": "Riverside", "driverId": driver.id}

    route = admin_client.post("/api/v1/routes", json=body).json

    assert list_notice_summaries() == [(driver.id, "Route assigned", f"app://route/{route['id']}")]


def test_driver_change_notifies_only_the_new_driver(school, admin_client, route):
    cover_driver = create_user(school, Role.DRIVER)
    body = {"name": route.name, "driverId": cover_driver.id}

    admin_client.put(f"/api/v1/routes/{route.id}", json=body)

    assert list_notice_summaries() == [
        (cover_driver.id, "Route assigned", f"app://route/{route.id}")
    ]


def test_renaming_a_route_notifies_nobody(admin_client, driver, route):
    admin_client.put(f"/api/v1/routes/{route.id}", json={"name": "East", "driverId": driver.id})

    assert list_notice_summaries() == []
