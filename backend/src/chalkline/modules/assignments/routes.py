from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.assignments import listing, service
from chalkline.modules.assignments.models import Assignment, Submission
from chalkline.modules.assignments.schemas import (
    AssignmentPage,
    AssignmentPath,
    AssignmentRequest,
    AssignmentResponse,
    StudentAssignmentPage,
    StudentAssignmentPath,
    SubmissionRequest,
    SubmissionResponse,
)
from chalkline.modules.auth.access import require_roles
from chalkline.modules.coursework.access import (
    get_readable_coursework,
    lock_student_coursework,
    lock_writable_coursework,
)
from chalkline.modules.coursework.schemas import CourseworkQuery, PeriodQuery
from chalkline.modules.integration.access import get_linked_student, require_integration_key
from chalkline.modules.integration.schemas import GUARDIAN_STUDENT_RULE, GuardianStudentPath

ASSIGNMENT_RULE = "/assignments/<uuid:assignment_id>"

blueprint = create_blueprint("assignments")


@blueprint.get("/assignments", responses={200: AssignmentPage})
@require_roles(Role.TEACHER, Role.ADMIN)
def list_assignments(query: CourseworkQuery) -> AssignmentPage:
    return listing.list_assignments(get_current_user(), query)


@blueprint.post("/assignments", responses={200: AssignmentResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_assignment(body: AssignmentRequest) -> AssignmentResponse:
    return listing.serialize_assignment(service.create_assignment(get_current_user(), body))


@blueprint.get(ASSIGNMENT_RULE, responses={200: AssignmentResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_assignment(path: AssignmentPath) -> AssignmentResponse:
    assignment = get_readable_coursework(get_current_user(), Assignment, path.assignment_id)
    return listing.serialize_assignment(assignment)


@blueprint.put(ASSIGNMENT_RULE, responses={200: AssignmentResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def update_assignment(path: AssignmentPath, body: AssignmentRequest) -> AssignmentResponse:
    user = get_current_user()
    assignment = lock_writable_coursework(user, Assignment, path.assignment_id)
    service.update_assignment(assignment, user, body)
    return listing.serialize_assignment(assignment)


@blueprint.delete(ASSIGNMENT_RULE, responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_assignment(path: AssignmentPath) -> None:
    """Delete an assignment with its submissions."""
    assignment = lock_writable_coursework(get_current_user(), Assignment, path.assignment_id)
    service.delete_assignment(assignment)


@blueprint.get(f"{GUARDIAN_STUDENT_RULE}/assignments", responses={200: StudentAssignmentPage})
@require_integration_key
def list_student_assignments(
    path: GuardianStudentPath, query: PeriodQuery
) -> StudentAssignmentPage:
    student = get_linked_student(path.guardian_id, path.student_id)
    return listing.list_student_assignments(student, query)


@blueprint.put(
    f"{GUARDIAN_STUDENT_RULE}{ASSIGNMENT_RULE}/submission", responses={200: SubmissionResponse}
)
@require_integration_key
def save_submission(path: StudentAssignmentPath, body: SubmissionRequest) -> SubmissionResponse:
    """Submit the student's work. It replaces an earlier submission and its time."""
    student = get_linked_student(path.guardian_id, path.student_id)
    assignment = lock_student_coursework(student, Assignment, path.assignment_id)
    service.save_submission(assignment, student, path.guardian_id, body)
    submissions = listing.load_submissions(
        Submission.assignment_id == assignment.id, Submission.student_id == student.id
    )
    return submissions[assignment.id, student.id]
