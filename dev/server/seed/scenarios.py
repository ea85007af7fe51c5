"""The schools that the end-to-end tests start from."""

from chalkline.common.current_user import Plan
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from dev.server.seed.accounts import DEMO_SCHOOL, EMPTY_SCHOOL, seed_school, seed_users
from dev.server.seed.schools import create_demo_school, create_empty_school


def create_new_school(code: str, time_zone: str) -> None:
    """Create the empty school as `flask create-school` leaves it: the password is temporary."""
    seed_school(EMPTY_SCHOOL.name, code, time_zone, Plan.FREE)
    for user in seed_users(EMPTY_SCHOOL.accounts).values():
        user.must_change_password = True


def create_staff_only_school(code: str, time_zone: str) -> None:
    seed_school(DEMO_SCHOOL.name, code, time_zone, Plan.PLUS)
    seed_users(DEMO_SCHOOL.accounts)


def create_single_rider_school(code: str, time_zone: str) -> None:
    """Create the demo accounts and one route that has two stops and one student."""
    session = get_session()
    seed_school(DEMO_SCHOOL.name, code, time_zone, Plan.PLUS)
    users = seed_users(DEMO_SCHOOL.accounts)
    school_class = SchoolClass(name="5B", homeroom_teacher_id=users["nadia.karim"].id)
    route = Route(name="North Loop", driver_id=users["sam.ortiz"].id)
    session.add_all([school_class, route])
    session.flush()
    stops = [
        Stop(route_id=route.id, name="Orchard Way", lat=51.4862, lng=-2.6121, order=0),
        Stop(route_id=route.id, name="Mill Lane", lat=51.4809, lng=-2.6043, order=1),
    ]
    session.add_all(stops)
    session.flush()
    session.add(
        Student(
            full_name="Adam Reed", class_id=school_class.id, route_id=route.id, stop_id=stops[0].id
        )
    )


SCENARIOS = {
    "demo": create_demo_school,
    "empty": create_empty_school,
    "new": create_new_school,
    "single-rider": create_single_rider_school,
    "staff-only": create_staff_only_school,
}
