from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles
from chalkline.modules.coursework.access import get_readable_coursework, lock_writable_coursework
from chalkline.modules.coursework.schemas import CourseworkQuery
from chalkline.modules.exams import listing, results, service
from chalkline.modules.exams.models import Exam
from chalkline.modules.exams.schemas import (
    ExamAnswerPath,
    ExamPage,
    ExamPath,
    ExamRequest,
    ExamResponse,
    ExamResultsResponse,
    GradeAnswerRequest,
)
from chalkline.modules.subscriptions.access import require_plus

EXAM_RULE = "/exams/<uuid:exam_id>"

blueprint = create_blueprint("exams")


@blueprint.get("/exams", responses={200: ExamPage})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def list_exams(query: CourseworkQuery) -> ExamPage:
    return listing.list_exams(get_current_user(), query)


@blueprint.post("/exams", responses={200: ExamResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def create_exam(body: ExamRequest) -> ExamResponse:
    return listing.serialize_exam(service.create_exam(get_current_user(), body))


@blueprint.get(EXAM_RULE, responses={200: ExamResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def get_exam(path: ExamPath) -> ExamResponse:
    return listing.serialize_exam(get_readable_coursework(get_current_user(), Exam, path.exam_id))


@blueprint.put(EXAM_RULE, responses={200: ExamResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def update_exam(path: ExamPath, body: ExamRequest) -> ExamResponse:
    """Replace an exam that has not opened."""
    user = get_current_user()
    exam = lock_writable_coursework(user, Exam, path.exam_id)
    service.update_exam(exam, user, body)
    return listing.serialize_exam(exam)


@blueprint.delete(EXAM_RULE, responses={204: None})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_exam(path: ExamPath) -> None:
    """Delete an exam that has no attempts."""
    service.delete_exam(lock_writable_coursework(get_current_user(), Exam, path.exam_id))


@blueprint.get(f"{EXAM_RULE}/results", responses={200: ExamResultsResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def get_exam_results(path: ExamPath) -> ExamResultsResponse:
    return results.load_results(get_readable_coursework(get_current_user(), Exam, path.exam_id))


@blueprint.put(
    f"{EXAM_RULE}/attempts/<uuid:attempt_id>/scores/<uuid:question_id>", responses={204: None}
)
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def grade_exam_answer(path: ExamAnswerPath, body: GradeAnswerRequest) -> None:
    exam = lock_writable_coursework(get_current_user(), Exam, path.exam_id)
    service.grade_answer(exam, path.attempt_id, path.question_id, body.score)


@blueprint.put(f"{EXAM_RULE}/assessment", responses={200: ExamResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def add_exam_to_marks(path: ExamPath) -> ExamResponse:
    """Create or update the exam's one assessment from its graded attempts."""
    exam = lock_writable_coursework(get_current_user(), Exam, path.exam_id)
    service.add_to_marks(exam)
    return listing.serialize_exam(exam)
