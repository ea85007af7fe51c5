"""This morning's finished trip on the demo school's Riverside route."""

from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from chalkline.common.clock import get_current_time, get_school_date
from chalkline.infra.database import get_session
from chalkline.modules.trips.models import (
    Rider,
    Trip,
    TripDirection,
    TripEvent,
    TripEventKind,
    TripStatus,
)
from dev.server.seed.demo_school import DemoSchool

TRIP_DURATION = timedelta(minutes=30)


def seed_trips(demo: DemoSchool) -> None:
    session = get_session()
    route = demo.routes["Riverside"]
    today = get_school_date(demo.school.time_zone)
    ended_at = min(
        datetime.combine(today, time(7, 52), ZoneInfo(demo.school.time_zone)), get_current_time()
    )
    started_at = ended_at - TRIP_DURATION
    trip = Trip(
        route_id=route.id,
        date=today,
        direction=TripDirection.AM,
        status=TripStatus.ENDED,
        started_at=started_at,
        started_by=route.driver_id,
        ended_at=ended_at,
        ended_by=route.driver_id,
    )
    session.add(trip)
    session.flush()

    students = [student for student in demo.students.values() if student.route_id == route.id]
    session.add_all(
        Rider(trip_id=trip.id, student_id=student.id, stop_id=student.stop_id)
        for student in students
    )
    session.flush()
    session.add_all(
        TripEvent(
            id=uuid4(),
            trip_id=trip.id,
            student_id=student.id,
            kind=kind,
            at=at,
            recorded_by=route.driver_id,
        )
        for index, student in enumerate(students)
        for kind, at in [
            (TripEventKind.BOARDED, started_at + timedelta(minutes=3 + index)),
            (TripEventKind.DROPPED, ended_at - timedelta(minutes=2)),
        ]
    )
