"""Factories of the records that most modules need. Keyword arguments override columns."""

from datetime import time
from uuid import uuid4

import bcrypt

from chalkline.common.current_user import Plan, Role
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.schools.models import School
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.subjects.models import Subject, normalize_subject_name
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.models import User
from tests.support.database import list_records, save_record

PASSWORD = "correct horse"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(4)).decode()


def create_school(**values):
    defaults = {
        "name": "Maple Grove School",
        "code": uuid4().hex[:12].upper(),
        "country_code": "GB",
        "time_zone": "UTC",
        "plan": Plan.PLUS,
    }
    return save_record(School(**defaults | values))


def create_user(school, *roles, **values):
    defaults = {"username": uuid4().hex, "display_name": "Mei Lin", "password_hash": PASSWORD_HASH}
    return save_record(User(school_id=school.id, roles=list(roles), **defaults | values))


def create_class(school, homeroom_teacher=None, **values):
    teacher = homeroom_teacher or create_user(school, Role.TEACHER)
    defaults = {"name": "5B", "homeroom_teacher_id": teacher.id}
    return save_record(SchoolClass(school_id=school.id, **defaults | values))


def create_student(school_class, full_name="Adam Reed", *, stop=None, **values):
    defaults = {"full_name": full_name, "class_id": school_class.id}
    if stop:
        defaults |= {"route_id": stop.route_id, "stop_id": stop.id}
    return save_record(Student(school_id=school_class.school_id, **defaults | values))


def create_route(driver, **values):
    defaults = {"name": "North Loop", "driver_id": driver.id}
    return save_record(Route(school_id=driver.school_id, **defaults | values))


def create_stop(route, **values):
    defaults = {"name": "Orchard Way", "lat": 51.48, "lng": -2.61, "order": 0}
    return save_record(Stop(school_id=route.school_id, route_id=route.id, **defaults | values))


def create_guardian(*students, **values):
    """Create a guardian who is linked to each of `students`."""
    school_id = students[0].school_id
    guardian = save_record(Guardian(school_id=school_id, **{"name": "Julia Reed"} | values))
    for student in students:
        save_record(
            StudentGuardian(school_id=school_id, student_id=student.id, guardian_id=guardian.id)
        )
    return guardian


def get_or_create_subject(school_id, name="Mathematics"):
    if subjects := list_records(Subject, school_id=school_id, name=name):
        return subjects[0]
    return save_record(
        Subject(school_id=school_id, name=name, normalized_name=normalize_subject_name(name))
    )


def create_slot(school_class, teacher=None, *, subject="Mathematics", **values):
    """Create a slot, by default the homeroom teacher's on Monday at 08:00–08:45."""
    defaults = {
        "class_id": school_class.id,
        "teacher_id": teacher.id if teacher else school_class.homeroom_teacher_id,
        "subject": get_or_create_subject(school_class.school_id, subject).name,
        "weekday": 1,
        "start": time(8, 0),
        "end": time(8, 45),
    }
    return save_record(TimetableSlot(school_id=school_class.school_id, **defaults | values))
