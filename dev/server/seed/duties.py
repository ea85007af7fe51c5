"""The demo school's duties, from last week to four weeks ahead."""

from datetime import timedelta

from chalkline.common.clock import get_school_date
from chalkline.infra.database import get_session
from chalkline.modules.duties.models import Duty
from dev.server.seed.demo_school import DemoSchool

DAILY_DUTIES = [
    ("owen.price", "Main gate", "07:45", "08:20"),
    ("tom.berg", "Playground", "12:15", "12:45"),
    ("owen.price", "Bus bay", "15:00", "15:30"),
]


def seed_duties(demo: DemoSchool) -> None:
    today = get_school_date(demo.school.time_zone)
    get_session().add_all(
        Duty(
            officer_id=demo.users[username].id,
            date=today + timedelta(days=offset),
            place=place,
            start_time=start_time,
            end_time=end_time,
            done=offset < 0,
        )
        for offset in range(-7, 28)
        for username, place, start_time, end_time in DAILY_DUTIES
    )
