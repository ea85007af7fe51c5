from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.modules.auth.access import require_roles
from chalkline.modules.classes.access import build_teaching_condition
from chalkline.modules.coursework.access import get_requested_class
from chalkline.modules.exam_schedules import access, listing, service
from chalkline.modules.exam_schedules.models import ExamSchedule
from chalkline.modules.exam_schedules.schemas import (
    CreateExamSchedulesRequest,
    ExamSchedulePage,
    ExamSchedulePath,
    ExamScheduleQuery,
    ExamScheduleResponse,
)
from chalkline.modules.integration.access import get_linked_student, require_integration_key
from chalkline.modules.integration.schemas import GUARDIAN_STUDENT_RULE, GuardianStudentPath

blueprint = create_blueprint("exam_schedules")


@blueprint.get("/exam-schedules", responses={200: ExamSchedulePage})
@require_roles(Role.TEACHER, Role.ADMIN)
def list_exam_schedules(query: ExamScheduleQuery) -> ExamSchedulePage:
    conditions = [build_teaching_condition(get_current_user(), ExamSchedule.class_id)]
    if query.class_id:
        conditions.append(ExamSchedule.class_id == query.class_id)
    return listing.list_schedules(query, *conditions)


@blueprint.post("/exam-schedules", responses={200: ExamSchedulePage})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_exam_schedules(body: CreateExamSchedulesRequest) -> ExamSchedulePage:
    user = get_current_user()
    school_class = get_requested_class(user, body.class_id)
    return service.create_schedules(school_class, user, body.attachments)


@blueprint.get("/exam-schedules/<uuid:schedule_id>", responses={200: ExamScheduleResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_exam_schedule(path: ExamSchedulePath) -> ExamScheduleResponse:
    schedule = access.get_readable_schedule(get_current_user(), path.schedule_id)
    return listing.serialize_schedule(schedule)


@blueprint.delete("/exam-schedules/<uuid:schedule_id>", responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_exam_schedule(path: ExamSchedulePath) -> None:
    service.delete_schedule(access.lock_deletable_schedule(get_current_user(), path.schedule_id))


@blueprint.get(f"{GUARDIAN_STUDENT_RULE}/exam-schedules", responses={200: ExamSchedulePage})
@require_integration_key
def list_student_exam_schedules(path: GuardianStudentPath, query: PageQuery) -> ExamSchedulePage:
    student = get_linked_student(path.guardian_id, path.student_id)
    return listing.list_schedules(query, ExamSchedule.class_id == student.class_id)
