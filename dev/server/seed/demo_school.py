"""The records that the demo school's seed steps share."""

from dataclasses import dataclass, field

from chalkline.modules.bus_routes.models import Route, Stop
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.schools.models import School
from chalkline.modules.students.models import Guardian, Student
from chalkline.modules.users.models import User


@dataclass
class DemoSchool:
    """`users` is keyed by username; `classes`, `students` and `routes` by name."""

    school: School
    users: dict[str, User] = field(default_factory=dict)
    classes: dict[str, SchoolClass] = field(default_factory=dict)
    students: dict[str, Student] = field(default_factory=dict)
    routes: dict[str, Route] = field(default_factory=dict)
    # Each route's stops are in morning order.
    stops: list[Stop] = field(default_factory=list)
    # Keyed by the name of their student.
    guardians: dict[str, list[Guardian]] = field(default_factory=dict)
