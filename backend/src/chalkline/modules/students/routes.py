from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.search import SearchQuery
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth.access import require_roles
from chalkline.modules.students import access, listing, service
from chalkline.modules.students.models import Student
from chalkline.modules.students.schemas import (
    GuardianPage,
    MoveStudentsRequest,
    StudentPage,
    StudentPath,
    StudentQuery,
    StudentRequest,
    StudentResponse,
    StudentStatusRequest,
)

blueprint = create_blueprint("students")


@blueprint.get("/students", responses={200: StudentPage})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def list_students(query: StudentQuery) -> StudentPage:
    """List readable students by name. `search` matches parts of a name, or a whole external id."""
    return listing.list_students(get_current_user(), query)


@blueprint.get("/students/<uuid:student_id>", responses={200: StudentResponse})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def get_student(path: StudentPath) -> StudentResponse:
    user = get_current_user()
    return listing.serialize_student(user, access.get_readable_student(user, path.student_id))


@blueprint.post("/students", responses={200: StudentResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def create_student(body: StudentRequest) -> StudentResponse:
    student = Student()
    service.save_student(student, body)
    return listing.serialize_student(get_current_user(), student)


@blueprint.put("/students/<uuid:student_id>", responses={200: StudentResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_student(path: StudentPath, body: StudentRequest) -> StudentResponse:
    admin = get_current_user()
    student = access.get_readable_student(admin, path.student_id)
    service.save_student(student, body)
    return listing.serialize_student(admin, student)


@blueprint.put("/students/<uuid:student_id>/status", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def set_student_status(path: StudentPath, body: StudentStatusRequest) -> None:
    """Withdraw or re-enrol a student."""
    student = access.get_readable_student(get_current_user(), path.student_id)
    service.set_student_status(student, is_active=body.is_active)


@blueprint.post("/students/move", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def move_students(body: MoveStudentsRequest) -> None:
    """Move all of the students to one class, or none of them."""
    service.move_students(body)


@blueprint.get("/guardians", responses={200: GuardianPage})
@require_roles(Role.ADMIN)
def list_guardians(query: SearchQuery) -> GuardianPage:
    return listing.list_guardians(query)
