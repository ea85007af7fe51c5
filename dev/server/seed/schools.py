"""The two schools of the development database."""

from collections.abc import Callable

from chalkline.common.current_user import Plan
from dev.server.seed.accounts import DEMO_SCHOOL, EMPTY_SCHOOL, seed_school, seed_users
from dev.server.seed.attendance import seed_attendance
from dev.server.seed.behaviour import seed_behaviour
from dev.server.seed.branding import seed_branding
from dev.server.seed.chat import seed_chat
from dev.server.seed.coursework import seed_coursework
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.duties import seed_duties
from dev.server.seed.guardians import seed_guardians
from dev.server.seed.integration import seed_integration_key
from dev.server.seed.learning import seed_learning
from dev.server.seed.lessons import seed_lessons
from dev.server.seed.marks import seed_marks
from dev.server.seed.people import seed_people
from dev.server.seed.reminders import seed_reminders
from dev.server.seed.timetable import seed_timetable
from dev.server.seed.transport import seed_transport
from dev.server.seed.trips import seed_trips

DEMO_SEED_STEPS: list[Callable[[DemoSchool], None]] = [
    seed_branding,
    seed_people,
    seed_guardians,
    seed_timetable,
    seed_transport,
    seed_reminders,
    seed_trips,
    seed_attendance,
    seed_duties,
    seed_learning,
    seed_marks,
    seed_behaviour,
    seed_lessons,
    seed_chat,
    seed_integration_key,
    seed_coursework,
]


def create_demo_school(code: str, time_zone: str) -> DemoSchool:
    demo = DemoSchool(seed_school(DEMO_SCHOOL.name, code, time_zone, Plan.PLUS))
    # Seven school days give every screen content at weekends too.
    demo.school.school_weekdays = [1, 2, 3, 4, 5, 6, 7]
    for seed_step in DEMO_SEED_STEPS:
        seed_step(demo)
    return demo


def create_empty_school(code: str, time_zone: str) -> None:
    seed_school(EMPTY_SCHOOL.name, code, time_zone, Plan.FREE)
    seed_users(EMPTY_SCHOOL.accounts)
