"""One simulated bus, which makes the requests that its driver's phone would."""

from uuid import uuid4

import click

from chalkline.common.clock import convert_to_school_time, get_current_time
from chalkline.modules.bus_routes.schemas import StopResponse
from chalkline.modules.trips.models import TripDirection, TripEventKind, TripStatus
from chalkline.modules.trips.schemas import DriverScheduleResponse, TripResponse, TripRosterResponse
from chalkline.modules.trips.transitions import RiderState, get_rider_state
from dev.server.simulator.client import DriverClient

SCHOOL_COORDINATE = (51.4722, -2.5934)
SPEED_METRES_PER_SECOND = 8
STATUS_PRIORITY = [TripStatus.ACTIVE, TripStatus.PLANNED, TripStatus.ENDED]
PREVIOUS_STATES = {
    TripEventKind.BOARDED: RiderState.UNMARKED,
    TripEventKind.DROPPED: RiderState.BOARDED,
}

# None stands for the school.
Waypoint = StopResponse | None


class SimulatedBus:
    def __init__(self, client: DriverClient) -> None:
        self._client = client
        self._trip = _select_trip(client)
        roster = self._fetch_roster()
        self._route_name = roster.route_name
        self._waypoints: list[Waypoint] = [*roster.stops, None]
        if self._trip.direction is TripDirection.PM:
            self._waypoints.reverse()
        self._visited_count = 0

    def start_trip(self) -> None:
        self._post_action("resume" if self._trip.status is TripStatus.ENDED else "start")
        path = f"/trips/{self._trip.id}/location-status"
        self._client.send_request("PUT", path, {"isLocationEnabled": True})
        click.echo(f"{self._route_name}: started")

    def advance_trip(self, progress: float) -> None:
        """Move to `progress`, from 0 to 1, and mark the riders of each waypoint that is passed."""
        index, fraction = divmod(progress * (len(self._waypoints) - 1), 1)
        segment = self._waypoints[int(index) : int(index) + 2]
        lat, lng = (
            start + (end - start) * fraction
            for start, end in zip(
                _get_coordinate(segment[0]), _get_coordinate(segment[-1]), strict=True
            )
        )
        position = {
            "tripId": str(self._trip.id),
            "lat": lat,
            "lng": lng,
            "speed": SPEED_METRES_PER_SECOND,
            "at": get_current_time().isoformat(),
        }
        self._client.send_request("POST", "/bus-positions", position)
        while self._visited_count <= index:
            self._visit_waypoint(self._waypoints[self._visited_count])
            self._visited_count += 1

    def end_trip(self) -> None:
        # In the afternoon, a rider without a stop is still on board.
        self._mark_riders(TripEventKind.DROPPED, None)
        self._post_action("end")
        click.echo(f"{self._route_name}: ended")

    def _visit_waypoint(self, stop: Waypoint) -> None:
        boarding_direction = TripDirection.AM if stop else TripDirection.PM
        is_boarding = self._trip.direction is boarding_direction
        kind = TripEventKind.BOARDED if is_boarding else TripEventKind.DROPPED
        rider_count = self._mark_riders(kind, stop)
        click.echo(f"{self._route_name}: {rider_count} {kind} at {stop.name if stop else 'school'}")

    def _mark_riders(self, kind: TripEventKind, stop: Waypoint) -> int:
        """Record `kind` for the riders of `stop`, or for all, who need it. Return their number."""
        roster = self._fetch_roster()
        rider_count = 0
        for rider in roster.riders:
            kinds = [event.kind for event in roster.events if event.student_id == rider.student_id]
            is_at_waypoint = stop is None or rider.stop_id == stop.id
            if is_at_waypoint and get_rider_state(kinds) is PREVIOUS_STATES[kind]:
                at = get_current_time().isoformat()
                self._post_action(
                    "events", id=str(uuid4()), studentId=str(rider.student_id), kind=kind, at=at
                )
                rider_count += 1
        return rider_count

    def _fetch_roster(self) -> TripRosterResponse:
        path = f"/trips/{self._trip.id}/roster"
        return TripRosterResponse.model_validate(self._client.send_request("GET", path))

    def _post_action(self, action: str, **body: str) -> None:
        self._client.send_request("POST", f"/trips/{self._trip.id}/{action}", body)


def _select_trip(client: DriverClient) -> TripResponse:
    """Return one of today's trips: by `STATUS_PRIORITY`, then the current direction."""
    schedule = DriverScheduleResponse.model_validate(client.send_request("GET", "/driver/schedule"))
    now = convert_to_school_time(get_current_time(), client.time_zone)
    direction = TripDirection.AM if now.hour < 12 else TripDirection.PM
    trips = [trip for trip in schedule.trips if trip.date == now.date()]
    if not trips:
        raise click.ClickException(f"Driver {client.username} has no route.")
    return min(
        trips, key=lambda trip: (STATUS_PRIORITY.index(trip.status), trip.direction != direction)
    )


def _get_coordinate(stop: Waypoint) -> tuple[float, float]:
    return (stop.lat, stop.lng) if stop else SCHOOL_COORDINATE
