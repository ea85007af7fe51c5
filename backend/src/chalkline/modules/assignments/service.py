"""Changes assignments and submissions. An existing `Assignment` argument must be locked."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import get_session
from chalkline.modules.assignments.models import Assignment, Submission
from chalkline.modules.assignments.schemas import AssignmentRequest, SubmissionRequest
from chalkline.modules.attachments.service import delete_attachments, set_attachments
from chalkline.modules.classes.access import list_class_teacher_ids
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.coursework.service import (
    describe_coursework,
    list_coursework_teacher_ids,
    set_coursework_fields,
    validate_future_time,
)
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.students.models import Student


def create_assignment(user: CurrentUser, request: AssignmentRequest) -> Assignment:
    assignment = Assignment(author_id=user.id)
    _store_assignment(assignment, user, request)
    send_notice(
        list_class_teacher_ids(get_session().get_one(SchoolClass, assignment.class_id)),
        category=NoticeCategory.ACADEMIC,
        title=f"{user.display_name} set an assignment",
        body=describe_coursework(assignment),
        deep_link=DeepLink("assignment", assignment.id),
        actor_id=user.id,
    )
    return assignment


def update_assignment(
    assignment: Assignment, user: CurrentUser, request: AssignmentRequest
) -> None:
    if request.class_id != assignment.class_id and _list_submission_ids(assignment):
        raise FieldError("classId", "Work has been handed in, so the class can’t change.")
    _store_assignment(assignment, user, request)


def delete_assignment(assignment: Assignment) -> None:
    delete_attachments(Submission, _list_submission_ids(assignment))
    delete_attachments(Assignment, [assignment.id])
    get_session().delete(assignment)


def save_submission(
    assignment: Assignment, student: Student, guardian_id: UUID, request: SubmissionRequest
) -> None:
    """Create or replace the submission of `student`."""
    values = {"text": request.text, "submitted_at": get_current_time()}
    statement = (
        insert(Submission)
        .values(
            school_id=student.school_id,
            assignment_id=assignment.id,
            student_id=student.id,
            **values,
        )
        .on_conflict_do_update(
            index_elements=[Submission.assignment_id, Submission.student_id], set_=values
        )
        .returning(Submission)
    )
    submission = get_session().scalars(statement).one()
    set_attachments(submission, request.attachments, uploader_id=guardian_id)
    _send_submission_notice(assignment, student)


def _store_assignment(
    assignment: Assignment, user: CurrentUser, request: AssignmentRequest
) -> None:
    set_coursework_fields(assignment, user, request)
    if request.due_at != assignment.due_at:
        validate_future_time("dueAt", request.due_at)
    assignment.body = request.body
    assignment.due_at = request.due_at
    get_session().add(assignment)
    get_session().flush()
    set_attachments(assignment, request.attachments, uploader_id=user.id)


def _list_submission_ids(assignment: Assignment) -> list[UUID]:
    statement = select(Submission.id).where(Submission.assignment_id == assignment.id)
    return list(get_session().scalars(statement))


def _send_submission_notice(assignment: Assignment, student: Student) -> None:
    """Notify the author, or the assignment's other teachers if the author has lost access."""
    teacher_ids = list_coursework_teacher_ids(assignment)
    send_notice(
        [assignment.author_id] if assignment.author_id in teacher_ids else teacher_ids,
        category=NoticeCategory.ACADEMIC,
        title=f"{student.full_name} handed in work",
        body=describe_coursework(assignment),
        deep_link=DeepLink("assignment", assignment.id),
        actor_id=None,
        collapse_key=f"submissions:{assignment.id}",
    )
