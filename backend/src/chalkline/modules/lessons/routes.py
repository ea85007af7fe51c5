from datetime import date

from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles
from chalkline.modules.classes.access import get_teaching_class, get_writable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.classes.schemas import ClassPath
from chalkline.modules.lessons import access, listing, service, weekly_plan
from chalkline.modules.lessons.models import Lesson
from chalkline.modules.lessons.schemas import (
    LessonPath,
    LessonPlanPath,
    LessonPlanResponse,
    LessonRequest,
    LessonResponse,
    PlanCellRequest,
    PlanCopyResponse,
)

PLAN_RULE = "/classes/<uuid:class_id>/lesson-plans/<week_start>"

blueprint = create_blueprint("lessons")


@blueprint.get(PLAN_RULE, responses={200: LessonPlanResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_lesson_plan(path: LessonPlanPath) -> LessonPlanResponse:
    """Return one week's daily lessons and weekly plan cells."""
    return _serialize_plan(get_teaching_class(get_current_user(), path.class_id), path.week_start)


@blueprint.put(f"{PLAN_RULE}/cell", responses={200: LessonPlanResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def save_plan_cell(path: LessonPlanPath, body: PlanCellRequest) -> LessonPlanResponse:
    school_class = get_writable_class(get_current_user(), path.class_id, body.subject)
    weekly_plan.save_cell(school_class, path.week_start, body)
    return _serialize_plan(school_class, path.week_start)


@blueprint.post(f"{PLAN_RULE}/copy-previous", responses={200: PlanCopyResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def copy_previous_plan(path: LessonPlanPath) -> PlanCopyResponse:
    """Copy the previous week's cells into the empty cells of the caller's subjects."""
    user = get_current_user()
    school_class = get_teaching_class(user, path.class_id)
    copied_count = weekly_plan.copy_previous_week(school_class, user, path.week_start)
    return PlanCopyResponse(copied_count=copied_count)


@blueprint.post("/classes/<uuid:class_id>/lessons", responses={200: LessonResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_lesson(path: ClassPath, body: LessonRequest) -> LessonResponse:
    user = get_current_user()
    school_class = get_writable_class(user, path.class_id, body.subject)
    lesson = Lesson(class_id=school_class.id, teacher_id=user.id)
    service.save_lesson(lesson, user, body)
    return listing.serialize_lesson(lesson)


@blueprint.get("/lessons/<uuid:lesson_id>", responses={200: LessonResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_lesson(path: LessonPath) -> LessonResponse:
    return listing.serialize_lesson(access.get_readable_lesson(get_current_user(), path.lesson_id))


@blueprint.put("/lessons/<uuid:lesson_id>", responses={200: LessonResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def update_lesson(path: LessonPath, body: LessonRequest) -> LessonResponse:
    user = get_current_user()
    lesson = access.lock_writable_lesson(user, path.lesson_id)
    get_writable_class(user, lesson.class_id, body.subject)
    service.save_lesson(lesson, user, body)
    return listing.serialize_lesson(lesson)


@blueprint.delete("/lessons/<uuid:lesson_id>", responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_lesson(path: LessonPath) -> None:
    service.delete_lesson(access.lock_writable_lesson(get_current_user(), path.lesson_id))


def _serialize_plan(school_class: SchoolClass, week_start: date) -> LessonPlanResponse:
    return LessonPlanResponse(
        lessons=listing.list_lessons(school_class.id, week_start),
        cells=weekly_plan.list_cells(school_class, week_start),
    )
