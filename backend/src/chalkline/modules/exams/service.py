"""Changes exams and grades. An existing `Exam` argument must be locked."""

from datetime import UTC, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, NotFoundError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.coursework.service import set_coursework_fields, validate_future_time
from chalkline.modules.exams.models import Exam, ExamAnswer, ExamAttempt, ExamQuestion
from chalkline.modules.exams.results import load_attempts
from chalkline.modules.exams.schemas import ExamRequest
from chalkline.modules.marks.rules import find_score_error
from chalkline.modules.marks.schemas import AssessmentRequest
from chalkline.modules.marks.service import save_assessment_with_scores


def create_exam(user: CurrentUser, request: ExamRequest) -> Exam:
    exam = Exam(author_id=user.id)
    _store_exam(exam, user, request)
    return exam


def update_exam(exam: Exam, user: CurrentUser, request: ExamRequest) -> None:
    if get_current_time() >= exam.opens_at:
        raise ValidationError("This exam has opened, so it can’t be changed.", code="exam_locked")
    _store_exam(exam, user, request)


def delete_exam(exam: Exam) -> None:
    if not delete_unless_referenced(exam):
        raise ValidationError(
            "Students have started this exam, so it can’t be deleted.", code="exam_has_attempts"
        )


def grade_answer(exam: Exam, attempt_id: UUID, question_id: UUID, score: Decimal) -> None:
    """Set the score of a short answer in an ended attempt at `exam`."""
    session = get_session()
    attempt = session.scalar(
        select(ExamAttempt).filter_by(id=attempt_id, exam_id=exam.id).with_for_update()
    )
    answer = session.get(ExamAnswer, {"attempt_id": attempt_id, "question_id": question_id})
    if attempt is None or answer is None:
        raise NotFoundError
    if get_current_time() < attempt.ends_at:
        raise ValidationError("This student is still writing.", code="attempt_in_progress")
    if answer.text is None:
        raise FieldError("score", "Multiple-choice answers are marked automatically.")
    if message := find_score_error(score, session.get_one(ExamQuestion, question_id).points):
        raise FieldError("score", message)
    answer.score = score


def add_to_marks(exam: Exam) -> None:
    """Write the score of each graded attempt to the linked assessment, creating it if needed."""
    scores = {
        student_id: attempt.score
        for (_, student_id), attempt in load_attempts(ExamAttempt.exam_id == exam.id).items()
        if attempt.score is not None
    }
    if not scores:
        raise ValidationError("There are no graded results to add yet.", code="no_graded_results")
    school_class = get_session().get_one(SchoolClass, exam.class_id)
    request = AssessmentRequest(subject=exam.subject, title=exam.title, max_score=exam.total_points)
    assessment = save_assessment_with_scores(school_class, exam.assessment_id, request, scores)
    exam.assessment_id = assessment.id


def _store_exam(exam: Exam, user: CurrentUser, request: ExamRequest) -> None:
    set_coursework_fields(exam, user, request)
    _validate_window(request)
    exam.questions = [
        ExamQuestion(order=order, **question.model_dump(by_alias=False))
        for order, question in enumerate(request.questions)
    ]
    exam.question_count = len(request.questions)
    exam.total_points = sum((question.points for question in request.questions), Decimal(0))
    exam.duration_min = request.duration_min
    exam.opens_at = request.opens_at
    exam.closes_at = request.closes_at
    get_session().add(exam)
    get_session().flush()


def _validate_window(request: ExamRequest) -> None:
    validate_future_time("opensAt", request.opens_at)
    # A difference of two times in one zone would ignore a change of its UTC offset.
    window = request.closes_at.astimezone(UTC) - request.opens_at
    if window <= timedelta(0):
        raise FieldError("closesAt", "Choose a time after the exam opens.")
    window_minutes = window // timedelta(minutes=1)
    if request.duration_min > window_minutes:
        raise FieldError("durationMin", f"The exam is only open for {window_minutes} min.")
