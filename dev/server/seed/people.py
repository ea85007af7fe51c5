"""The demo school's staff, classes and students. All names are invented."""

from itertools import product
from random import Random

from chalkline.common.current_user import Role
from chalkline.infra.database import get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.models import Student
from chalkline.modules.users.schemas import CreateUserRequest
from dev.server.seed.accounts import DEMO_SCHOOL, seed_users
from dev.server.seed.demo_school import DemoSchool

CLASS_SIZE = 22
OTHER_STAFF = {
    "Mei Lin": Role.TEACHER,
    "Priya Nair": Role.TEACHER,
    "Jonas Weber": Role.TEACHER,
    "Carmen Silva": Role.TEACHER,
    "Helen Marsh": Role.ADMIN,
    "Dina Haddad": Role.DRIVER,
    "Marek Kowal": Role.DRIVER,
    "Joy Mensah": Role.DRIVER,
    "Victor Adler": Role.DRIVER,
}
HOMEROOM_USERNAMES = {
    "3A": "carmen.silva",
    "4A": "jonas.weber",
    "5A": "mei.lin",
    "5B": "nadia.karim",
    "6A": "tom.berg",
    "6B": "priya.nair",
}
# Students that tests and screenshots refer to by name.
NAMED_STUDENTS = {
    "3A": ["Émile Roux", "Łucja Nowak"],
    "4A": ["Nia Brook", "Øystein Dahl"],
    "5B": ["Adam Reed", "Zoe Hart", "Lina Koss", "Maximiliana Featherstonehaugh-Villanueva"],
}
GIVEN_NAMES = (
    "Aisha Arjun Bea Caleb Chloe Dev Elif Emma Farah Felix Hana Hugo Imani Isaac Ivy Jamal Kai "
    "Leila Leo Maya Mateo Noah Olive Omar Poppy Rafael Ruby Sofia Theo Uma Yusuf Zara"
)
FAMILY_NAMES = (
    "Abbott Adeyemi Bianchi Chen Cole Costa Diaz Evans Fischer Gill Hughes Idris Jensen Khan "
    "Lopez Murphy Novak O’Neill Patel Quinn Rahman Sato Tan Vale Wright Young"
)


def seed_people(demo: DemoSchool) -> None:
    other_accounts = [
        CreateUserRequest(username=name.replace(" ", "."), display_name=name, roles=[role])
        for name, role in OTHER_STAFF.items()
    ]
    demo.users = seed_users([*DEMO_SCHOOL.accounts, *other_accounts])
    _seed_classes(demo)
    _seed_students(demo)


def _seed_classes(demo: DemoSchool) -> None:
    for name, username in HOMEROOM_USERNAMES.items():
        demo.classes[name] = SchoolClass(name=name, homeroom_teacher_id=demo.users[username].id)
    get_session().add_all(demo.classes.values())
    get_session().flush()


def _seed_students(demo: DemoSchool) -> None:
    generated_names = list(map(" ".join, product(GIVEN_NAMES.split(), FAMILY_NAMES.split())))
    Random(1).shuffle(generated_names)
    for class_name, school_class in demo.classes.items():
        names = NAMED_STUDENTS.get(class_name, [])
        for full_name in names + [generated_names.pop() for _ in range(CLASS_SIZE - len(names))]:
            demo.students[full_name] = Student(
                full_name=full_name,
                class_id=school_class.id,
                external_id=f"{len(demo.students) + 401:05}",
            )
    get_session().add_all(demo.students.values())
    get_session().flush()
