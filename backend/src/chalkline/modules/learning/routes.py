from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.modules.auth.access import require_roles, require_staff
from chalkline.modules.learning import access, awards, listing, notices, progress, service
from chalkline.modules.learning.models import Course, CourseProgress
from chalkline.modules.learning.schemas import (
    AwardCertificateRequest,
    BadgePage,
    CertificatePage,
    CertificatePath,
    CertificateResponse,
    CourseContentResponse,
    CourseLessonPath,
    CoursePage,
    CoursePath,
    CourseResponse,
    CourseStepResponse,
    ManagedCoursePage,
    ManagedCourseResponse,
    QuizResultResponse,
    SaveCourseRequest,
    StaffProgressPage,
    SubmitQuizRequest,
)
from chalkline.modules.subscriptions.access import require_plus
from chalkline.modules.users.access import get_user

blueprint = create_blueprint("learning")


@blueprint.get("/courses", responses={200: CoursePage})
@require_staff
def list_courses(query: PageQuery) -> CoursePage:
    return listing.list_published_courses(get_current_user().id, query)


@blueprint.get("/courses/<uuid:course_id>", responses={200: CourseResponse})
@require_staff
def get_course(path: CoursePath) -> CourseResponse:
    """Return a published course without its answer key, and the caller's progress."""
    user = get_current_user()
    course = access.get_published_course(path.course_id)
    return CourseResponse(
        course=CourseContentResponse.model_validate(course),
        progress=listing.serialize_progress(course, progress.find_progress(course, user.id)),
        certificate_id=listing.find_certificate_id(course, user.id),
    )


@blueprint.post(
    "/courses/<uuid:course_id>/lessons/<uuid:lesson_id>/complete",
    responses={200: CourseStepResponse},
)
@require_staff
def complete_course_lesson(path: CourseLessonPath) -> CourseStepResponse:
    course = access.lock_published_course(path.course_id)
    course_progress = progress.ensure_progress(course, get_current_user().id)
    progress.complete_lesson(course, course_progress, path.lesson_id)
    return _finish_step(course, course_progress)


@blueprint.post("/courses/<uuid:course_id>/quiz-attempts", responses={200: QuizResultResponse})
@require_staff
def submit_quiz(path: CoursePath, body: SubmitQuizRequest) -> QuizResultResponse:
    course = access.lock_published_course(path.course_id)
    course_progress = progress.ensure_progress(course, get_current_user().id)
    grade = progress.grade_quiz(course, course_progress, body)
    step = _finish_step(course, course_progress)
    return QuizResultResponse(correct_count=grade.correct_count, score=grade.score, step=step)


@blueprint.get("/certificates", responses={200: CertificatePage})
@require_plus
@require_staff
def list_certificates(query: PageQuery) -> CertificatePage:
    return listing.list_certificates(get_current_user().id, query)


@blueprint.get("/certificates/<uuid:certificate_id>", responses={200: CertificateResponse})
@require_plus
@require_staff
def get_certificate(path: CertificatePath) -> CertificateResponse:
    certificate = access.get_own_certificate(get_current_user(), path.certificate_id)
    return CertificateResponse.model_validate(certificate)


@blueprint.post("/certificates", responses={200: CertificateResponse})
@require_plus
@require_roles(Role.ADMIN)
def award_certificate(body: AwardCertificateRequest) -> CertificateResponse:
    certificate = awards.award_certificate(get_user(body.user_id), body.title)
    notices.notify_certificate_earners([body.user_id], body.title, actor_id=get_current_user().id)
    return CertificateResponse.model_validate(certificate)


@blueprint.get("/badges", responses={200: BadgePage})
@require_plus
@require_staff
def list_badges() -> BadgePage:
    return BadgePage(items=awards.list_badges(get_current_user().id))


@blueprint.get("/managed-courses", responses={200: ManagedCoursePage})
@require_roles(Role.ADMIN)
def list_managed_courses(query: PageQuery) -> ManagedCoursePage:
    return listing.list_managed_courses(query)


@blueprint.get("/managed-courses/<uuid:course_id>", responses={200: ManagedCourseResponse})
@require_roles(Role.ADMIN)
def get_managed_course(path: CoursePath) -> ManagedCourseResponse:
    return ManagedCourseResponse.model_validate(access.get_course(path.course_id))


@blueprint.post("/managed-courses", responses={200: ManagedCourseResponse})
@require_roles(Role.ADMIN)
def create_course(body: SaveCourseRequest) -> ManagedCourseResponse:
    course = service.create_course(body)
    notices.schedule_announcement(course, actor_id=get_current_user().id)
    return ManagedCourseResponse.model_validate(course)


@blueprint.put("/managed-courses/<uuid:course_id>", responses={200: ManagedCourseResponse})
@require_roles(Role.ADMIN)
def update_course(path: CoursePath, body: SaveCourseRequest) -> ManagedCourseResponse:
    admin = get_current_user()
    course = access.lock_course(path.course_id)
    service.update_course(course, body)
    awards.issue_earned_awards(admin.plan, progress.update_all_completions(course))
    notices.schedule_announcement(course, actor_id=admin.id)
    return ManagedCourseResponse.model_validate(course)


@blueprint.delete("/managed-courses/<uuid:course_id>", responses={204: None})
@require_roles(Role.ADMIN)
def delete_course(path: CoursePath) -> None:
    service.delete_course(access.lock_course(path.course_id))


@blueprint.get("/managed-courses/<uuid:course_id>/progress", responses={200: StaffProgressPage})
@require_roles(Role.ADMIN)
def list_staff_progress(path: CoursePath, query: PageQuery) -> StaffProgressPage:
    return listing.list_staff_progress(access.get_course(path.course_id), query)


def _finish_step(course: Course, course_progress: CourseProgress) -> CourseStepResponse:
    user = get_current_user()
    completes_course = progress.update_completion(course, course_progress)
    if completes_course:
        awards.issue_earned_awards(user.plan, [user.id])
    return CourseStepResponse(
        progress=listing.serialize_progress(course, course_progress),
        certificate_id=listing.find_certificate_id(course, user.id),
        completes_course=completes_course,
    )
