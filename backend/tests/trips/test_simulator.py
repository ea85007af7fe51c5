from urllib.parse import urlsplit

import pytest
from click.testing import CliRunner

from chalkline.modules.auth.passwords import hash_password
from chalkline.modules.trips.models import BusPosition, Trip, TripEvent, TripStatus
from dev.server.seed.accounts import DEMO_PASSWORD
from dev.server.simulator.commands import simulate_buses
from tests.support.database import list_records, update_record
from tests.support.live_server import run_live_server


@pytest.fixture
def api_port(app, driver):
    with app.app_context():
        update_record(driver, password_hash=hash_password(DEMO_PASSWORD))
    with run_live_server(app) as server:
        yield urlsplit(server.url).port


def test_simulator_completes_both_trips_and_can_run_again(api_port, rider):
    arguments = ["--port", str(api_port), "--driver", "sam.ortiz", "--duration", "1"]

    results = [CliRunner().invoke(simulate_buses, arguments) for _ in range(3)]

    assert [result.output.splitlines()[-1] for result in results] == ["North Loop: ended"] * 3
    assert len(list_records(Trip, status=TripStatus.ENDED)) == 2
    assert len(list_records(BusPosition)) == 2
    assert len(list_records(TripEvent)) == 4
