"""The demo school's trips: a few days of history, and three buses that are on the road."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert

from chalkline.common.clock import convert_to_school_time, get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.students.models import Student
from chalkline.modules.trips.models import (
    BusPosition,
    Rider,
    Trip,
    TripDirection,
    TripEvent,
    TripEventKind,
    TripStatus,
)
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.transport import STOPS

HISTORY_DAY_COUNT = 3
HISTORY_ABSENCE_RATE = 0.06
TRIP_DURATION = timedelta(minutes=30)
ACTIVE_TRIP_AGE = timedelta(minutes=14)
MINUTES_BETWEEN_STOPS = 5
END_TIMES = {TripDirection.AM: time(7, 52), TripDirection.PM: time(16, 5)}


@dataclass
class TripSeeder:
    """Collects the riders and events of many trips, which `insert_rows` stores in bulk."""

    demo: DemoSchool
    now: datetime
    random: Random = field(default_factory=lambda: Random(4))
    riders: list[dict[str, object]] = field(default_factory=list)
    events: list[dict[str, object]] = field(default_factory=list)

    def add_ended_trip(self, route: Route, day: date, direction: TripDirection) -> None:
        usual_end = datetime.combine(
            day, END_TIMES[direction], ZoneInfo(self.demo.school.time_zone)
        )
        ended_at = min(usual_end, self.now)
        started_at = ended_at - TRIP_DURATION
        trip = self._start_trip(route, day, direction, started_at)
        trip.status, trip.ended_at, trip.ended_by = TripStatus.ENDED, ended_at, route.driver_id
        for student, stop_offset in self._list_stop_offsets(route, direction):
            if direction is TripDirection.AM:
                boarded_at, dropped_at = started_at + stop_offset, ended_at - timedelta(minutes=2)
            else:
                boarded_at, dropped_at = started_at + timedelta(minutes=1), started_at + stop_offset
            if day < self.now.date() and self.random.random() < HISTORY_ABSENCE_RATE:
                self._add_event(trip, student, TripEventKind.ABSENT, boarded_at)
            else:
                self._add_event(trip, student, TripEventKind.BOARDED, boarded_at)
                self._add_event(trip, student, TripEventKind.DROPPED, dropped_at)

    def add_active_trip(self, route: Route, *, position_age: timedelta | None) -> None:
        """Add a trip between its last two stops. Without `position_age`, its location is off."""
        direction = TripDirection.AM if self.now.hour < 12 else TripDirection.PM
        started_at = self.now - ACTIVE_TRIP_AGE
        trip = self._start_trip(route, self.now.date(), direction, started_at)
        trip.is_location_enabled = position_age is not None
        for student, stop_offset in self._list_stop_offsets(route, direction):
            offset = stop_offset if direction is TripDirection.AM else timedelta(minutes=1)
            if offset < ACTIVE_TRIP_AGE:
                self._add_event(trip, student, TripEventKind.BOARDED, started_at + offset)
        if position_age is not None:
            _names, lats, lngs = zip(*STOPS[route.name][-2:], strict=True)
            at = self.now - position_age
            get_session().flush()
            get_session().add(
                BusPosition(trip_id=trip.id, lat=sum(lats) / 2, lng=sum(lngs) / 2, speed=8, at=at)
            )

    def insert_rows(self) -> None:
        get_session().flush()
        get_session().execute(insert(Rider), self.riders)
        get_session().execute(insert(TripEvent), self.events)

    def _start_trip(
        self, route: Route, day: date, direction: TripDirection, started_at: datetime
    ) -> Trip:
        trip = Trip(
            id=uuid4(),
            route_id=route.id,
            date=day,
            direction=direction,
            status=TripStatus.ACTIVE,
            started_at=started_at,
            started_by=route.driver_id,
        )
        get_session().add(trip)
        self.riders += [
            _create_rider_key(trip, student) | {"stop_id": student.stop_id}
            for student in self.demo.students.values()
            if student.route_id == route.id
        ]
        return trip

    def _list_stop_offsets(
        self, route: Route, direction: TripDirection
    ) -> list[tuple[Student, timedelta]]:
        """Return each student of `route` with the time from Start to their stop."""
        stops = [stop for stop in self.demo.stops if stop.route_id == route.id]
        return [
            (student, timedelta(minutes=number * MINUTES_BETWEEN_STOPS))
            for number, stop in enumerate(
                stops if direction is TripDirection.AM else stops[::-1], 1
            )
            for student in self.demo.students.values()
            if student.stop_id == stop.id
        ]

    def _add_event(self, trip: Trip, student: Student, kind: TripEventKind, at: datetime) -> None:
        values = {"id": uuid4(), "kind": kind, "at": at, "recorded_by": trip.started_by}
        self.events.append(_create_rider_key(trip, student) | values)


def seed_trips(demo: DemoSchool) -> None:
    """Today's North Loop trips stay planned, so that the demo driver can run them."""
    now = convert_to_school_time(get_current_time(), demo.school.time_zone)
    seeder = TripSeeder(demo, now)
    for day_offset in range(1, HISTORY_DAY_COUNT + 1):
        for route in demo.routes.values():
            for direction in TripDirection:
                seeder.add_ended_trip(route, now.date() - timedelta(days=day_offset), direction)
    # The seeded safety alert depends on this trip.
    seeder.add_ended_trip(demo.routes["Riverside"], now.date(), TripDirection.AM)
    seeder.add_active_trip(demo.routes["Old Town"], position_age=timedelta())
    seeder.add_active_trip(demo.routes["Hill Road"], position_age=timedelta(minutes=3))
    seeder.add_active_trip(demo.routes["Canal Side"], position_age=None)
    seeder.insert_rows()


def _create_rider_key(trip: Trip, student: Student) -> dict[str, object]:
    return {"school_id": trip.school_id, "trip_id": trip.id, "student_id": student.id}
