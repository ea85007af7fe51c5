"""Drives the demo school's buses: `python -m dev.server simulate`."""

import math
import time
from collections.abc import Sequence

import click

from dev.server.seed.accounts import DEMO_SCHOOL
from dev.server.seed.transport import DRIVER_USERNAMES
from dev.server.simulator.bus import SimulatedBus
from dev.server.simulator.client import DriverClient

POSITION_INTERVAL_SECONDS = 2
# An access token lasts 15 minutes, and the simulator does not refresh it.
MAX_DURATION_SECONDS = 720
# The listed test logins keep their trips for whoever signs in with them.
LISTED_USERNAMES = {account.username for account in DEMO_SCHOOL.accounts}
DEFAULT_USERNAMES = [name for name in DRIVER_USERNAMES.values() if name not in LISTED_USERNAMES]


@click.command("simulate", context_settings={"show_default": True})
@click.option("--port", envvar="API_PORT", default=4000, help="The API's port on 127.0.0.1.")
@click.option("--school", "school_code", default=DEMO_SCHOOL.code)
@click.option("--driver", "usernames", multiple=True, default=DEFAULT_USERNAMES)
@click.option(
    "--duration",
    "duration_seconds",
    type=click.IntRange(1, MAX_DURATION_SECONDS),
    default=180,
    help="Seconds from Start to End.",
)
def simulate_buses(
    port: int, school_code: str, usernames: Sequence[str], duration_seconds: int
) -> None:
    """Drive one trip per driver through the development API, from Start to End."""
    buses = [SimulatedBus(DriverClient(port, school_code, username)) for username in usernames]
    step_count = math.ceil(duration_seconds / POSITION_INTERVAL_SECONDS)
    for bus in buses:
        bus.start_trip()
        bus.advance_trip(0)
    for step in range(1, step_count + 1):
        time.sleep(duration_seconds / step_count)
        for bus in buses:
            bus.advance_trip(step / step_count)
    for bus in buses:
        bus.end_trip()
