"""Reads assignments. The caller has already authorized each assignment or student argument."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import fetch_rows
from chalkline.modules.assignments.models import Assignment, Submission
from chalkline.modules.assignments.schemas import (
    AssignmentPage,
    AssignmentResponse,
    AssignmentStudentResponse,
    StudentAssignmentPage,
    StudentAssignmentResponse,
    SubmissionResponse,
)
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.coursework.listing import (
    build_list_condition,
    fetch_period_page,
    load_student_names,
    select_coursework,
)
from chalkline.modules.coursework.schemas import CourseworkQuery, PeriodQuery
from chalkline.modules.students.access import select_student_count
from chalkline.modules.students.models import Student

SORT_COLUMNS = (Assignment.due_at, Assignment.id)
HAS_SUBMISSION = (
    select(Submission.id)
    .where(Submission.assignment_id == Assignment.id, Submission.student_id == Student.id)
    .correlate_except(Submission)
    .exists()
)
SELECT_SUMMARIES = select_coursework(Assignment).add_columns(
    Assignment.due_at,
    select(func.count(Submission.id))
    .where(Submission.assignment_id == Assignment.id)
    .label("submission_count"),
    select_student_count(Student.class_id == Assignment.class_id, ~HAS_SUBMISSION).label(
        "missing_count"
    ),
)
SELECT_CONTENTS = select_coursework(Assignment).add_columns(Assignment.body, Assignment.due_at)


def list_assignments(user: CurrentUser, query: CourseworkQuery) -> AssignmentPage:
    statement = SELECT_SUMMARIES.where(build_list_condition(user, Assignment, query))
    page = fetch_period_page(statement, query, SORT_COLUMNS, end_column=Assignment.due_at)
    return AssignmentPage.model_validate(page)


def serialize_assignment(assignment: Assignment) -> AssignmentResponse:
    [row] = fetch_rows(SELECT_CONTENTS.where(Assignment.id == assignment.id))
    submissions = load_submissions(Submission.assignment_id == assignment.id)
    names = load_student_names(assignment, [student_id for _, student_id in submissions])
    students = [
        AssignmentStudentResponse(
            id=student_id, full_name=name, submission=submissions.get((assignment.id, student_id))
        )
        for student_id, name in names.items()
    ]
    attachments = serialize_attachments(Assignment, [assignment.id])[assignment.id]
    return AssignmentResponse(**row, attachments=attachments, students=students)


def list_student_assignments(student: Student, query: PeriodQuery) -> StudentAssignmentPage:
    statement = SELECT_CONTENTS.where(Assignment.class_id == student.class_id)
    page = fetch_period_page(statement, query, SORT_COLUMNS, end_column=Assignment.due_at)
    assignment_ids = [row["id"] for row in page.items]
    attachments = serialize_attachments(Assignment, assignment_ids)
    submissions = load_submissions(
        Submission.assignment_id.in_(assignment_ids), Submission.student_id == student.id
    )
    items = [
        StudentAssignmentResponse(
            **row,
            attachments=attachments[row["id"]],
            submission=submissions.get((row["id"], student.id)),
        )
        for row in page.items
    ]
    return StudentAssignmentPage(items=items, next_cursor=page.next_cursor)


def load_submissions(
    *conditions: ColumnElement[bool],
) -> dict[tuple[UUID, UUID], SubmissionResponse]:
    """Return the matching submissions, keyed by (assignment id, student id)."""
    rows = fetch_rows(
        select(
            Submission.id,
            Submission.assignment_id,
            Submission.student_id,
            Submission.text,
            Submission.submitted_at,
            (Submission.submitted_at > Assignment.due_at).label("is_late"),
        )
        .join_from(Submission, Assignment)
        .where(*conditions)
    )
    attachments = serialize_attachments(Submission, [row["id"] for row in rows])
    return {
        (row["assignment_id"], row["student_id"]): SubmissionResponse(
            **row, attachments=attachments[row["id"]]
        )
        for row in rows
    }
