"""The demo school's subjects and weekly timetable."""

from datetime import time
from itertools import product
from typing import NamedTuple

from sqlalchemy import insert

from chalkline.infra.database import get_session
from chalkline.modules.subjects.access import resolve_subject_names
from chalkline.modules.timetable.models import TimetableSlot
from dev.server.seed.demo_school import DemoSchool


class Period(NamedTuple):
    start: time
    end: time
    # The weekday selects one of these.
    subjects: list[str]
    # Class `n` is taught by the homeroom teacher of class `n + teacher_offset`.
    teacher_offset: int = 0


PERIODS = [
    Period(time(8, 0), time(8, 45), ["Mathematics"]),
    Period(time(9, 15), time(10, 0), ["Science"], teacher_offset=1),
    Period(time(10, 30), time(11, 15), ["English", "History", "English", "Geography"]),
    Period(time(13, 30), time(14, 15), ["Art", "Music", "Sport"], teacher_offset=-1),
]


def seed_timetable(demo: DemoSchool) -> None:
    resolve_subject_names(demo.school.id, [name for period in PERIODS for name in period.subjects])
    classes = list(demo.classes.values())
    slots = [
        {
            "school_id": demo.school.id,
            "class_id": school_class.id,
            "teacher_id": classes[
                (index + period.teacher_offset) % len(classes)
            ].homeroom_teacher_id,
            "subject": period.subjects[weekday % len(period.subjects)],
            "weekday": weekday,
            "start": period.start,
            "end": period.end,
            "room": f"Room {index + 9}",
        }
        for (index, school_class), weekday, period in product(
            enumerate(classes), demo.school.school_weekdays, PERIODS
        )
    ]
    get_session().execute(insert(TimetableSlot), slots)
