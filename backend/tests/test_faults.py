"""Clients retry as the app's write queue does, while the server or its connections are killed."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import psutil
import pytest
import requests
from sqlalchemy import text

from chalkline.modules.duties.models import Duty
from tests.support.clients import issue_access_token
from tests.support.database import list_records, session
from tests.support.live_server import run_live_server

APPLICATION_NAME = "chalkline-fault-test"
WRITE_COUNT = 80
MAX_ATTEMPT_COUNT = 50


@pytest.fixture(scope="module")
def server(app):
    with run_live_server(app, PGAPPNAME=APPLICATION_NAME) as live_server:
        yield live_server


def kill_worker(server):
    for worker in psutil.Process(server.process_id).children():
        worker.kill()


def drop_database_connections(_server):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    session.execute(statement, {"name": APPLICATION_NAME})


def send_until_saved(url, access_token, body):
    """Return the id in the response and the number of failed attempts."""
    headers = {"Authorization": f"Bearer {access_token}", "Idempotency-Key": str(uuid4())}
    for failure_count in range(MAX_ATTEMPT_COUNT):
        with suppress(requests.RequestException):
            response = requests.post(url, json=body, headers=headers, timeout=60)
            assert response.status_code in {200, 503}
            if response.ok:
                return response.json()["id"], failure_count
    raise AssertionError(f"write not saved after {MAX_ATTEMPT_COUNT} attempts")


@pytest.mark.parametrize("inject_fault", [kill_worker, drop_database_connections])
def test_every_acknowledged_write_exists_exactly_once(app, server, admin, inject_fault):
    access_token = issue_access_token(app, admin)
    # Nothing but the idempotency key keeps two duties with this body apart.
    body = {
        "officerId": str(admin.id),
        "date": "2027-01-12",
        "place": "Gate",
        "from": "08:00",
        "to": "09:00",
    }

    with ThreadPoolExecutor(8) as executor:
        url = f"{server.url}/api/v1/duties"
        futures = [
            executor.submit(send_until_saved, url, access_token, body) for _ in range(WRITE_COUNT)
        ]
        futures[10].result()
        inject_fault(server)

    duty_ids, failure_counts = zip(*(future.result() for future in futures), strict=True)
    assert sum(failure_counts) > 0
    assert sorted(str(duty.id) for duty in list_records(Duty)) == sorted(duty_ids)
