"""Lets an end-to-end test create a school of its own."""

from uuid import uuid4

from flask import Blueprint
from sqlalchemy import update

from chalkline.common.access_rules import allow_public
from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.users.models import User
from dev.server.seed.scenarios import SCENARIOS

SCENARIO_HOUR = 8

blueprint = Blueprint("scenarios", __name__, url_prefix="/dev")


@blueprint.post("/scenarios/<name>")
@allow_public
def create_scenario(name: str) -> dict[str, str]:
    school_code = f"S{uuid4().hex[:7].upper()}"
    SCENARIOS[name](school_code, _find_morning_time_zone())
    # Only a user who has yet to choose a password starts at the Tour.
    get_session().execute(update(User).where(~User.must_change_password).values(tour_seen=True))
    return {"schoolCode": school_code}


def _find_morning_time_zone() -> str:
    """Return the zone in which the hour is `SCENARIO_HOUR`, so no test crosses noon or midnight."""
    offset_hours = (SCENARIO_HOUR - get_current_time().hour + 12) % 24 - 12
    # The sign of an Etc/GMT zone is the opposite of its UTC offset.
    return f"Etc/GMT{-offset_hours:+}"
