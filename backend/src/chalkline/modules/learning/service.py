"""Course editing."""

from chalkline.common.constraints import delete_unless_referenced
from chalkline.common.errors import ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Course, CourseLesson, QuizQuestion
from chalkline.modules.learning.schemas import CourseLessonRequest, SaveCourseRequest


def create_course(request: SaveCourseRequest) -> Course:
    course = Course(questions=[], quiz_version=0)
    update_course(course, request)
    return course


def update_course(course: Course, request: SaveCourseRequest) -> None:
    if request.is_published and not (request.lessons and request.questions):
        raise ValidationError(
            "Add at least one lesson and one quiz question before you publish.",
            code="course_incomplete",
        )

    questions = [
        QuizQuestion(
            text=question.text, options=question.options, correct_index=question.correct_index
        )
        for question in request.questions
    ]
    if questions != course.questions:
        course.questions = questions
        course.quiz_version += 1
    course.title = request.title
    course.description = request.description
    course.pass_score = request.pass_score
    course.is_published = request.is_published
    _replace_lessons(course, request.lessons)
    get_session().add(course)
    get_session().flush()


def delete_course(course: Course) -> None:
    if not delete_unless_referenced(course):
        raise ValidationError(
            "Staff have started this course. Unpublish it instead.", code="course_in_use"
        )


def _replace_lessons(course: Course, requests: list[CourseLessonRequest]) -> None:
    """A lesson keeps its id, and so learners' progress, when it is edited or reordered."""
    existing_lessons = {lesson.id: lesson for lesson in course.lessons}
    lessons = []
    for order, request in enumerate(requests):
        lesson = existing_lessons.pop(request.id, None) if request.id else None
        lesson = lesson or CourseLesson()
        lesson.order, lesson.title, lesson.body = order, request.title, request.body
        lessons.append(lesson)
    course.lessons = lessons
