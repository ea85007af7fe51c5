from chalkline.common.application import create_blueprint
from chalkline.modules.coursework.access import lock_student_coursework
from chalkline.modules.coursework.schemas import PeriodQuery
from chalkline.modules.exam_attempts import listing, service
from chalkline.modules.exam_attempts.schemas import (
    SaveAttemptRequest,
    StudentAttemptResponse,
    StudentExamPage,
    StudentExamPath,
)
from chalkline.modules.exams.models import Exam
from chalkline.modules.integration.access import get_linked_student, require_integration_key
from chalkline.modules.integration.schemas import GUARDIAN_STUDENT_RULE, GuardianStudentPath
from chalkline.modules.subscriptions.access import require_plus

ATTEMPT_RULE = f"{GUARDIAN_STUDENT_RULE}/exams/<uuid:exam_id>/attempt"

blueprint = create_blueprint("exam_attempts")


@blueprint.get(f"{GUARDIAN_STUDENT_RULE}/exams", responses={200: StudentExamPage})
@require_plus
@require_integration_key
def list_student_exams(path: GuardianStudentPath, query: PeriodQuery) -> StudentExamPage:
    """List the exams of the student's class, without their questions."""
    return listing.list_student_exams(get_linked_student(path.guardian_id, path.student_id), query)


@blueprint.post(ATTEMPT_RULE, responses={200: StudentAttemptResponse})
@require_plus
@require_integration_key
def start_exam_attempt(path: StudentExamPath) -> StudentAttemptResponse:
    """Start or resume the student's only attempt, and return the questions."""
    student = get_linked_student(path.guardian_id, path.student_id)
    exam = lock_student_coursework(student, Exam, path.exam_id)
    service.start_attempt(exam, student)
    return listing.serialize_student_attempt(exam, student)


@blueprint.put(ATTEMPT_RULE, responses={200: StudentAttemptResponse})
@require_plus
@require_integration_key
def save_exam_attempt(path: StudentExamPath, body: SaveAttemptRequest) -> StudentAttemptResponse:
    """Save the answers of an attempt in progress. The last save before `endsAt` counts."""
    student = get_linked_student(path.guardian_id, path.student_id)
    exam = lock_student_coursework(student, Exam, path.exam_id)
    service.save_attempt(exam, student, body)
    return listing.serialize_student_attempt(exam, student)
