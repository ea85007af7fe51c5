from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import contains_eager

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.trips.models import BusPosition, Trip, TripStatus
from chalkline.modules.trips.notices import notify_admins

BATCH_SIZE = 200
POSITION_TIMEOUT_MINUTES = 10
MAX_TRIP_HOURS = 3
# An ended trip can be resumed on the same day, and then needs its last position.
POSITION_RETENTION = timedelta(days=1)


def send_position_timeout_notices() -> None:
    cutoff = get_current_time() - timedelta(minutes=POSITION_TIMEOUT_MINUTES)
    for trip in _claim_active_trips(
        ~Trip.is_timeout_notice_sent,
        Trip.is_location_enabled.is_(True),
        func.greatest(BusPosition.at, Trip.started_at, Trip.tracking_resumed_at) <= cutoff,
    ):
        trip.is_timeout_notice_sent = True
        notify_admins(
            trip,
            title=f"No signal from {trip.route.name}",
            body=f"The bus hasn’t sent its position for {POSITION_TIMEOUT_MINUTES} minutes.",
        )


def send_overrun_notices() -> None:
    cutoff = get_current_time() - timedelta(hours=MAX_TRIP_HOURS)
    for trip in _claim_active_trips(~Trip.is_overrun_notice_sent, Trip.started_at <= cutoff):
        trip.is_overrun_notice_sent = True
        notify_admins(
            trip,
            title=f"{trip.route.name} hasn’t ended its trip",
            body=f"It started over {MAX_TRIP_HOURS} hours ago. Check that the bus is empty.",
        )


def purge_old_positions() -> None:
    cutoff = get_current_time() - POSITION_RETENTION
    get_session().execute(
        delete(BusPosition).where(BusPosition.trip_id == Trip.id, Trip.ended_at < cutoff)
    )


def _claim_active_trips(*conditions: ColumnElement[bool]) -> Sequence[Trip]:
    statement = (
        select(Trip)
        .join(Trip.route)
        .outerjoin(BusPosition, BusPosition.trip_id == Trip.id)
        .options(contains_eager(Trip.route))
        .where(Trip.status == TripStatus.ACTIVE, *conditions)
        .limit(BATCH_SIZE)
        .with_for_update(of=Trip, key_share=True, skip_locked=True)
    )
    return get_session().scalars(statement).all()


JOBS = [
    Job(send_position_timeout_notices, timedelta(seconds=30)),
    Job(send_overrun_notices, timedelta(minutes=1)),
    Job(purge_old_positions, timedelta(hours=1)),
]
