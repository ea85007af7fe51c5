"""Builds the learning module's lists and responses."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import get_session
from chalkline.modules.learning.models import Certificate, Course, CourseLesson, CourseProgress
from chalkline.modules.learning.schemas import (
    CertificatePage,
    CoursePage,
    CourseProgressResponse,
    CourseSummaryResponse,
    ManagedCoursePage,
    StaffProgressPage,
    StaffProgressResponse,
)
from chalkline.modules.users.models import User


def list_published_courses(user_id: UUID, query: PageQuery) -> CoursePage:
    is_own_progress = (CourseProgress.course_id == Course.id) & (CourseProgress.user_id == user_id)
    statement = (
        select(Course, CourseProgress)
        .outerjoin(CourseProgress, is_own_progress)
        .where(Course.is_published)
        .options(selectinload(Course.lessons).load_only(CourseLesson.id))
    )
    page = fetch_page(statement, query, [Course.title, Course.id])
    items = [_summarize_course(row["Course"], row["CourseProgress"]) for row in page.items]
    return CoursePage(items=items, next_cursor=page.next_cursor)


def list_managed_courses(query: PageQuery) -> ManagedCoursePage:
    lesson_count = select(func.count(CourseLesson.id)).where(CourseLesson.course_id == Course.id)
    completion_count = select(func.count(CourseProgress.completed_at)).where(
        CourseProgress.course_id == Course.id
    )
    statement = select(
        Course.id,
        Course.title,
        Course.description,
        Course.pass_score,
        Course.is_published,
        lesson_count.label("lesson_count"),
        completion_count.label("completion_count"),
    )
    return ManagedCoursePage.model_validate(fetch_page(statement, query, [Course.title, Course.id]))


def list_staff_progress(course: Course, query: PageQuery) -> StaffProgressPage:
    is_own_progress = (CourseProgress.course_id == course.id) & (CourseProgress.user_id == User.id)
    statement = (
        select(User.id, User.display_name, CourseProgress)
        .outerjoin_from(User, CourseProgress, is_own_progress)
        .where(User.is_active)
    )
    page = fetch_page(statement, query, [User.display_name, User.id])
    items = [
        StaffProgressResponse(
            id=row["id"],
            display_name=row["display_name"],
            progress=serialize_progress(course, row["CourseProgress"]),
        )
        for row in page.items
    ]
    return StaffProgressPage(items=items, next_cursor=page.next_cursor)


def list_certificates(user_id: UUID, query: PageQuery) -> CertificatePage:
    statement = select(Certificate).where(Certificate.user_id == user_id)
    page = fetch_page(statement, query, [Certificate.issued_at, Certificate.id], is_descending=True)
    return CertificatePage.model_validate(page)


def find_certificate_id(course: Course, user_id: UUID) -> UUID | None:
    return get_session().scalar(
        select(Certificate.id).where(
            Certificate.course_id == course.id, Certificate.user_id == user_id
        )
    )


def serialize_progress(course: Course, progress: CourseProgress | None) -> CourseProgressResponse:
    if progress is None:
        return CourseProgressResponse()
    return CourseProgressResponse(
        completed_lesson_ids=[
            lesson.id for lesson in course.lessons if lesson.id in progress.completed_lesson_ids
        ],
        quiz_score=progress.quiz_score,
        completed_at=progress.completed_at,
    )


def _summarize_course(course: Course, progress: CourseProgress | None) -> CourseSummaryResponse:
    return CourseSummaryResponse(
        id=course.id,
        title=course.title,
        description=course.description,
        pass_score=course.pass_score,
        lesson_count=len(course.lessons),
        progress=serialize_progress(course, progress),
    )
