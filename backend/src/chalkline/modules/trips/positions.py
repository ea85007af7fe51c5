"""Stores and relays each active trip's newest position."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import Insert, insert

from chalkline.common.current_user import CurrentUser, Role
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_role_room
from chalkline.modules.trips.access import IS_TRIP_DRIVER, assert_trip_driver, get_readable_trip
from chalkline.modules.trips.models import BusPosition, Trip, TripStatus
from chalkline.modules.trips.schemas import BusPositionRequest, BusPositionResponse
from chalkline.modules.trips.service import TripEndedError, TripNotStartedError


def _build_upsert_statement() -> Insert:
    """Return the statement that stores a position if it is valid for its trip and the newest."""
    values = {
        column.key: bindparam(f"new_{column.key}", type_=column.type)
        for column in (BusPosition.lat, BusPosition.lng, BusPosition.speed, BusPosition.at)
    }
    rows = (
        select(Trip.school_id, Trip.id, *values.values())
        .join(Trip.route)
        .where(
            Trip.id == bindparam("new_trip_id"),
            Trip.status == TripStatus.ACTIVE,
            Trip.started_at <= values["at"],
            IS_TRIP_DRIVER,
        )
    )
    statement = insert(BusPosition).from_select(["school_id", "trip_id", *values], rows)
    return statement.on_conflict_do_update(
        index_elements=[BusPosition.trip_id],
        set_={name: statement.excluded[name] for name in values},
        where=BusPosition.at < statement.excluded.at,
    ).execution_options(preserve_rowcount=True)


UPSERT_POSITION = _build_upsert_statement()


def record_position(driver: CurrentUser, position: BusPositionRequest) -> None:
    """Store `position` and send it to the school's admins, in one statement.

    Ignores a position that is older than the stored one or than the trip's Start.
    """
    parameters = {"user_id": driver.id} | {f"new_{name}": value for name, value in position}
    if get_session().connection().execute(UPSERT_POSITION, parameters).rowcount:
        admin_room = get_role_room(driver.school_id, Role.ADMIN)
        emit_after_commit("bus:update", BusPositionResponse.model_validate(position), [admin_room])
        return

    trip = get_readable_trip(driver, position.trip_id)
    assert_trip_driver(driver, trip, action="share its location")
    if trip.status is TripStatus.PLANNED:
        raise TripNotStartedError
    if trip.status is TripStatus.ENDED:
        raise TripEndedError
