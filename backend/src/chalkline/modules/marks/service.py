"""Changes assessments and marks. An existing `Assessment` argument must be locked."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.marks.access import lock_assessments
from chalkline.modules.marks.listing import load_scores
from chalkline.modules.marks.models import Assessment, Mark
from chalkline.modules.marks.rules import find_score_error, format_score
from chalkline.modules.marks.schemas import (
    AssessmentRequest,
    CreateAssessmentRequest,
    MarkChangeRequest,
)
from chalkline.modules.students.models import Student
from chalkline.modules.subjects.access import resolve_subject_name

MAX_ASSESSMENTS_PER_CLASS = 1000


def create_assessment(school_class: SchoolClass, request: CreateAssessmentRequest) -> Assessment:
    assessment = _build_assessment(school_class)
    assessment.id, assessment.created_at = request.id, request.created_at
    _store_assessment(assessment, request)
    return assessment


def update_assessment(assessment: Assessment, request: AssessmentRequest) -> None:
    _store_assessment(assessment, request)
    _validate_highest_score(assessment)


def delete_assessment(assessment: Assessment) -> None:
    get_session().delete(assessment)


def save_assessment_with_scores(
    school_class: SchoolClass,
    assessment_id: UUID | None,
    request: AssessmentRequest,
    scores: Mapping[UUID, Decimal | None],
) -> Assessment:
    """Update the assessment, or create one if `assessment_id` is None or deleted, and set `scores`.

    `scores` is keyed by student id and overwrites without a conflict check; other students keep
    their marks. The caller has already authorized `request.subject` and the students.
    """
    for score in scores.values():
        if message := find_score_error(score, request.max_score):
            raise FieldError("scores", message)
    matches = lock_assessments(
        Assessment.id == assessment_id, Assessment.class_id == school_class.id
    )
    assessment = next(iter(matches.values()), None) or _build_assessment(school_class)
    _store_assessment(assessment, request)
    _store_scores(
        school_class, {(assessment.id, student_id): score for student_id, score in scores.items()}
    )
    _validate_highest_score(assessment)
    return assessment


def save_marks(
    school_class: SchoolClass,
    assessments: Mapping[UUID, Assessment],
    changes: Sequence[MarkChangeRequest],
) -> None:
    """Apply all of `changes`, or raise `ValidationError` with a message for each refused one."""
    _validate_changes(school_class, assessments, changes)
    _assert_no_conflicts(changes)
    _store_scores(
        school_class,
        {(change.assessment_id, change.student_id): change.score for change in changes},
    )


def _build_assessment(school_class: SchoolClass) -> Assessment:
    statement = select(func.count(Assessment.id)).where(Assessment.class_id == school_class.id)
    if get_session().scalars(statement).one() >= MAX_ASSESSMENTS_PER_CLASS:
        raise ValidationError(
            f"A class can have up to {MAX_ASSESSMENTS_PER_CLASS} assessments.",
            code="too_many_assessments",
        )
    return Assessment(school_id=school_class.school_id, class_id=school_class.id)


def _store_assessment(assessment: Assessment, request: AssessmentRequest) -> None:
    assessment.subject = resolve_subject_name(assessment.school_id, request.subject)
    assessment.title = request.title
    assessment.max_score = request.max_score
    get_session().add(assessment)
    get_session().flush()


def _validate_highest_score(assessment: Assessment) -> None:
    highest_score = get_session().scalar(
        select(func.max(Mark.score)).where(Mark.assessment_id == assessment.id)
    )
    if highest_score is not None and highest_score > assessment.max_score:
        score_text = format_score(highest_score)
        raise FieldError(
            "maxScore", f"A student already has {score_text}. Enter {score_text} or more."
        )


def _validate_changes(
    school_class: SchoolClass,
    assessments: Mapping[UUID, Assessment],
    changes: Sequence[MarkChangeRequest],
) -> None:
    # Withdrawn students are included, because a queued mark can predate the withdrawal.
    student_ids = set(
        get_session().scalars(select(Student.id).where(Student.class_id == school_class.id))
    )
    fields = {}
    for index, change in enumerate(changes):
        assessment = assessments.get(change.assessment_id)
        if assessment is None:
            fields[f"changes.{index}.assessmentId"] = "An assessment has been deleted."
        elif change.student_id not in student_ids:
            fields[f"changes.{index}.studentId"] = f"A student is no longer in {school_class.name}."
        elif message := find_score_error(change.score, assessment.max_score):
            fields[f"changes.{index}.score"] = message
    if fields:
        raise ValidationError(next(iter(fields.values())), fields=fields)


def _assert_no_conflicts(changes: Sequence[MarkChangeRequest]) -> None:
    stored_scores = load_scores(list({change.assessment_id for change in changes}))
    fields = {}
    for index, change in enumerate(changes):
        stored_score = stored_scores[change.assessment_id].get(change.student_id)
        if stored_score not in {change.previous_score, change.score}:
            score_text = "empty" if stored_score is None else format_score(stored_score)
            fields[f"changes.{index}.previousScore"] = f"This mark is now {score_text}."
    if fields:
        raise ValidationError(
            f"Someone else changed {len(fields)} of these marks. Choose which to keep.",
            code="mark_conflict",
            fields=fields,
        )


def _store_scores(
    school_class: SchoolClass, scores: Mapping[tuple[UUID, UUID], Decimal | None]
) -> None:
    """Upsert `scores`, which is keyed by (assessment id, student id), in one statement."""
    if not scores:
        return
    statement = insert(Mark).values(
        [
            {
                "school_id": school_class.school_id,
                "assessment_id": assessment_id,
                "student_id": student_id,
                "score": score,
            }
            for (assessment_id, student_id), score in scores.items()
        ]
    )
    get_session().execute(
        statement.on_conflict_do_update(
            index_elements=[Mark.assessment_id, Mark.student_id],
            set_={"score": statement.excluded.score},
        )
    )
