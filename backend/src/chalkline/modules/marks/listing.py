"""Reads marks. The caller has already authorized access to each class or student."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import build_any_condition, fetch_rows, get_session
from chalkline.modules.classes.access import build_teaching_condition
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.marks.models import Assessment, Mark
from chalkline.modules.marks.rules import calculate_average
from chalkline.modules.marks.schemas import (
    EarlierAverageResponse,
    MarkColumnResponse,
    MarkSheetResponse,
    MarkStudentResponse,
    StudentMarkResponse,
    StudentMarksResponse,
)
from chalkline.modules.students.access import list_active_students
from chalkline.modules.students.models import Student

SELECT_ASSESSMENTS = select(
    Assessment.id,
    Assessment.class_id,
    Assessment.subject,
    Assessment.title,
    Assessment.max_score,
    Assessment.created_at,
).order_by(Assessment.created_at, Assessment.id)


def load_mark_sheet(class_id: UUID) -> MarkSheetResponse:
    """Return every assessment of a class, with the scores of its active students."""
    return load_mark_sheets([class_id])[0]


def load_mark_sheets(class_ids: Sequence[UUID]) -> list[MarkSheetResponse]:
    """Return the sheet of each of `class_ids`, from three statements."""
    sheets = {
        class_id: MarkSheetResponse(class_id=class_id, students=[], assessments=[])
        for class_id in class_ids
    }
    for student in list_active_students(Student.class_id.in_(class_ids)):
        sheets[student.class_id].students.append(MarkStudentResponse.model_validate(student))

    rows = fetch_rows(SELECT_ASSESSMENTS.where(Assessment.class_id.in_(class_ids)))
    stored_scores = load_scores([row["id"] for row in rows])
    for row in rows:
        sheet, scores_by_student = sheets[row["class_id"]], stored_scores[row["id"]]
        scores = [scores_by_student.get(student.id) for student in sheet.students]
        sheet.assessments.append(MarkColumnResponse(**row, scores=scores))
    return list(sheets.values())


def load_scores(assessment_ids: Sequence[UUID]) -> dict[UUID, dict[UUID, Decimal | None]]:
    """Return the stored scores by assessment id, then by student id."""
    statement = (
        select(Mark.assessment_id, func.array_agg(Mark.student_id), func.array_agg(Mark.score))
        .where(build_any_condition(Mark.assessment_id, assessment_ids))
        .group_by(Mark.assessment_id)
    )
    stored_scores: dict[UUID, dict[UUID, Decimal | None]] = defaultdict(dict)
    for assessment_id, student_ids, scores in get_session().execute(statement):
        stored_scores[assessment_id] = dict(zip(student_ids, scores, strict=True))
    return stored_scores


def load_student_marks(user: CurrentUser, student: Student) -> StudentMarksResponse:
    statement = (
        SELECT_ASSESSMENTS.add_columns(Mark.score)
        .join_from(Assessment, Mark)
        .where(
            Assessment.class_id == student.class_id,
            Mark.student_id == student.id,
            Mark.score.is_not(None),
        )
    )
    marks = [StudentMarkResponse.model_validate(row) for row in fetch_rows(statement)]
    return StudentMarksResponse(
        marks=marks,
        average=calculate_average([(mark.score, mark.max_score) for mark in marks]),
        earlier_averages=_list_earlier_averages(user, student),
    )


def _list_earlier_averages(user: CurrentUser, student: Student) -> list[EarlierAverageResponse]:
    statement = (
        select(
            SchoolClass.id,
            SchoolClass.name,
            Assessment.subject,
            func.sum(Mark.score),
            func.sum(Assessment.max_score),
        )
        .join_from(Mark, Assessment)
        .join(SchoolClass, SchoolClass.id == Assessment.class_id)
        .where(
            Mark.student_id == student.id,
            Mark.score.is_not(None),
            Assessment.class_id != student.class_id,
            build_teaching_condition(user, Assessment.class_id),
        )
        .group_by(SchoolClass.id, Assessment.subject)
        .order_by(SchoolClass.name, Assessment.subject)
    )
    rows = get_session().execute(statement)
    return [
        EarlierAverageResponse(
            class_id=class_id,
            class_name=class_name,
            subject=subject,
            average=calculate_average([(score_sum, max_score_sum)]),
        )
        for class_id, class_name, subject, score_sum, max_score_sum in rows
    ]
