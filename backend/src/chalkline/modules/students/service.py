"""Changes students and their guardians. Callers hold the set-up lock."""

from sqlalchemy import delete, select

from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.bus_routes.access import load_stop_ids_by_route
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.classes.access import get_assignable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.students.access import get_assignable_students, list_student_guardians
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.students.rules import validate_transport
from chalkline.modules.students.schemas import GuardianRequest, MoveStudentsRequest, StudentRequest


def save_student(student: Student, request: StudentRequest) -> None:
    # A withdrawn student may stay in a class that has since been archived.
    if request.class_id != student.class_id:
        _assign_class(student, get_assignable_class(request.class_id))
    stop_ids_by_route = load_stop_ids_by_route(Route.id == request.route_id)
    validate_transport(request.route_id, request.stop_id, stop_ids_by_route)

    student.full_name = request.full_name
    student.external_id = request.external_id
    student.route_id = request.route_id
    student.stop_id = request.stop_id
    student.transport_note = request.transport_note
    get_session().add(student)
    get_session().flush()
    _replace_guardians(student, request.guardians)


def set_student_status(student: Student, *, is_active: bool) -> None:
    """Withdraw or re-enrol `student`, who keeps their class, stop, guardians and history."""
    school_class = get_session().get_one(SchoolClass, student.class_id)
    if is_active and school_class.is_archived:
        raise ValidationError(
            f"{school_class.name} is archived. Move {student.full_name} to a current class first.",
            code="class_archived",
        )
    student.is_active = is_active


def move_students(request: MoveStudentsRequest) -> None:
    school_class = get_assignable_class(request.class_id)
    for student in get_assignable_students(request.student_ids, field="studentIds"):
        if student.class_id != school_class.id:
            _assign_class(student, school_class)


def _assign_class(student: Student, school_class: SchoolClass) -> None:
    student.previous_class_id = student.class_id
    student.class_id = school_class.id


def _replace_guardians(student: Student, requests: list[GuardianRequest]) -> None:
    session = get_session()
    previous_guardians = list_student_guardians(student.id)
    session.execute(delete(StudentGuardian).where(StudentGuardian.student_id == student.id))
    requested_ids = {request.id for request in requests}
    for guardian in previous_guardians:
        if guardian.id not in requested_ids:
            delete_unless_referenced(guardian)

    guardian_ids = {guardian.id for guardian in _save_guardians(requests)}
    session.add_all(
        StudentGuardian(student_id=student.id, guardian_id=guardian_id)
        for guardian_id in guardian_ids
    )


def _save_guardians(requests: list[GuardianRequest]) -> list[Guardian]:
    session = get_session()
    existing_ids = [request.id for request in requests if request.id]
    existing_guardians = {
        guardian.id: guardian
        for guardian in session.scalars(select(Guardian).where(Guardian.id.in_(existing_ids)))
    }
    guardians = []
    for index, request in enumerate(requests):
        guardian = existing_guardians.get(request.id) if request.id else Guardian()
        if guardian is None:
            raise FieldError(f"guardians.{index}.id", f"{request.name} is no longer available.")
        guardian.name = request.name
        guardian.email = request.email
        guardian.external_id = request.external_id
        guardians.append(guardian)
    session.add_all(guardians)
    session.flush()
    return guardians
