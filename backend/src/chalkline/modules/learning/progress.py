"""A learner's progress. Callers hold the course's row lock."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.common.errors import NotFoundError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Course, CourseProgress
from chalkline.modules.learning.schemas import SubmitQuizRequest


@dataclass(frozen=True)
class QuizGrade:
    correct_count: int
    score: float


def find_progress(course: Course, user_id: UUID) -> CourseProgress | None:
    return get_session().get(CourseProgress, {"course_id": course.id, "user_id": user_id})


def ensure_progress(course: Course, user_id: UUID) -> CourseProgress:
    progress = find_progress(course, user_id)
    if progress is None:
        progress = CourseProgress(course_id=course.id, user_id=user_id, completed_lesson_ids=[])
        get_session().add(progress)
    return progress


def complete_lesson(course: Course, progress: CourseProgress, lesson_id: UUID) -> None:
    if all(lesson.id != lesson_id for lesson in course.lessons):
        raise NotFoundError
    if lesson_id not in progress.completed_lesson_ids:
        progress.completed_lesson_ids = [*progress.completed_lesson_ids, lesson_id]


def grade_quiz(course: Course, progress: CourseProgress, request: SubmitQuizRequest) -> QuizGrade:
    """Grade one attempt, and store its score in `progress` if it is the best so far."""
    if request.quiz_version != course.quiz_version:
        raise ValidationError("This quiz has just changed. Start it again.", code="quiz_changed")
    if len(request.selected_indexes) != len(course.questions):
        raise ValidationError("Answer every question.", code="quiz_incomplete")

    correct_count = sum(
        index == question["correct_index"]
        for index, question in zip(request.selected_indexes, course.questions, strict=True)
    )
    # Rounded down to one decimal, so that rounding never turns a fail into a pass.
    score = correct_count * 1000 // len(course.questions) / 10
    progress.quiz_score = max(score, progress.quiz_score or 0)
    return QuizGrade(correct_count, score)


def update_completion(course: Course, progress: CourseProgress) -> bool:
    """Complete `progress` if it qualifies, and return whether this call completed it."""
    is_newly_completed = (
        progress.completed_at is None
        and course.is_published
        and (progress.quiz_score or 0) >= course.pass_score
        and all(lesson.id in progress.completed_lesson_ids for lesson in course.lessons)
    )
    if is_newly_completed:
        progress.completed_at = get_current_time()
    return is_newly_completed


def update_all_completions(course: Course) -> list[UUID]:
    """Return the ids of the users for whom an edit of `course` has completed it."""
    records = get_session().scalars(
        select(CourseProgress).where(CourseProgress.course_id == course.id)
    )
    return [progress.user_id for progress in records if update_completion(course, progress)]
