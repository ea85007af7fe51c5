from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from chalkline.common.idempotency import IdempotencyRecord, purge_idempotency_records
from chalkline.infra.scheduler import run_job
from chalkline.modules.trips.models import TripStatus
from tests.support.clients import run_concurrently
from tests.support.database import list_records, reload_record
from tests.trips.support import create_event_body, post_action

KEY = str(uuid4())


def post_with_key(client, trip, action, body, key=KEY):
    url = f"/api/v1/trips/{trip.id}/{action}"
    return client.post(url, json=body, headers={"Idempotency-Key": key})


def test_replay_returns_the_stored_response_without_running_again(driver_client, active_trip):
    first_response = post_with_key(driver_client, active_trip, "end", {})
    post_action(driver_client, active_trip, "resume")

    replayed_response = post_with_key(driver_client, active_trip, "end", {})

    assert replayed_response.json == first_response.json
    assert reload_record(active_trip).status is TripStatus.ACTIVE


def test_concurrent_replays_all_get_the_first_response(driver_client, active_trip, rider):
    body = create_event_body(rider, "absent")

    responses = run_concurrently(
        [lambda: post_with_key(driver_client, active_trip, "events", body)] * 4
    )

    assert [response.json["event"]["id"] for response in responses] == [body["id"]] * 4


def test_same_key_with_another_body_returns_422(driver_client, active_trip, rider):
    post_with_key(driver_client, active_trip, "events", create_event_body(rider, "absent"))

    body = create_event_body(rider, "boarded")
    response = post_with_key(driver_client, active_trip, "events", body)

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")


def test_keys_are_unique_per_user(driver_client, admin_client, active_trip, rider):
    post_with_key(driver_client, active_trip, "events", create_event_body(rider, "absent"))

    assert post_with_key(admin_client, active_trip, "end", {}).status_code == 200


def test_refused_write_releases_its_key(driver_client, planned_trip):
    post_with_key(driver_client, planned_trip, "end", {})
    post_action(driver_client, planned_trip, "start")

    assert post_with_key(driver_client, planned_trip, "end", {}).status_code == 200


def test_write_without_a_uuid_key_returns_422(driver_client, planned_trip):
    response = post_with_key(driver_client, planned_trip, "start", {}, key="17")

    assert response.status_code == 422
    assert response.json["message"] == "Header Idempotency-Key must be a UUID, got '17'."


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_purge_deletes_keys_older_than_90_days(app, active_trip, age_days, expected_count):
    with time_machine.travel(timedelta(days=age_days)):
        run_job(app, purge_idempotency_records)

    assert len(list_records(IdempotencyRecord)) == expected_count
