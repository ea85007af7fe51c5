"""The demo school's guardians: at least one for each student. All names are invented."""

from itertools import cycle

from chalkline.infra.database import get_session
from chalkline.modules.students.models import Guardian, StudentGuardian
from dev.server.seed.demo_school import DemoSchool

GUARDIAN_GIVEN_NAMES = "Amara Ben Clara David Elena Farid Gwen Hassan Ingrid James Keiko Luis Marta"
# Guardians that tests and screenshots refer to by name.
NAMED_GUARDIANS = {"Adam Reed": ["Julia Reed", "Martin Reed"], "Zoe Hart": ["Paula Hart"]}


def seed_guardians(demo: DemoSchool) -> None:
    session = get_session()
    for full_name, given_name in zip(demo.students, cycle(GUARDIAN_GIVEN_NAMES.split())):
        names = NAMED_GUARDIANS.get(full_name, [f"{given_name} {full_name.split()[-1]}"])
        demo.guardians[full_name] = [
            Guardian(name=name, email=f"{name.split()[0].lower()}@example.org") for name in names
        ]
        session.add_all(demo.guardians[full_name])
    session.flush()
    session.add_all(
        StudentGuardian(student_id=demo.students[full_name].id, guardian_id=guardian.id)
        for full_name, guardians in demo.guardians.items()
        for guardian in guardians
    )
