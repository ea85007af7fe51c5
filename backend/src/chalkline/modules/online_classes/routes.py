from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles
from chalkline.modules.coursework.access import get_readable_coursework, lock_writable_coursework
from chalkline.modules.coursework.listing import build_list_condition
from chalkline.modules.coursework.schemas import CourseworkQuery, PeriodQuery
from chalkline.modules.integration.access import get_linked_student, require_integration_key
from chalkline.modules.integration.schemas import GUARDIAN_STUDENT_RULE, GuardianStudentPath
from chalkline.modules.online_classes import listing, service
from chalkline.modules.online_classes.models import OnlineClass
from chalkline.modules.online_classes.schemas import (
    OnlineClassPage,
    OnlineClassPath,
    OnlineClassRequest,
    OnlineClassResponse,
)
from chalkline.modules.subscriptions.access import require_plus

ONLINE_CLASS_RULE = "/online-classes/<uuid:online_class_id>"

blueprint = create_blueprint("online_classes")


@blueprint.get("/online-classes", responses={200: OnlineClassPage})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def list_online_classes(query: CourseworkQuery) -> OnlineClassPage:
    condition = build_list_condition(get_current_user(), OnlineClass, query)
    return listing.list_online_classes(query, condition)


@blueprint.post("/online-classes", responses={200: OnlineClassResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def create_online_class(body: OnlineClassRequest) -> OnlineClassResponse:
    return listing.serialize_online_class(service.create_online_class(get_current_user(), body))


@blueprint.get(ONLINE_CLASS_RULE, responses={200: OnlineClassResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def get_online_class(path: OnlineClassPath) -> OnlineClassResponse:
    online_class = get_readable_coursework(get_current_user(), OnlineClass, path.online_class_id)
    return listing.serialize_online_class(online_class)


@blueprint.put(ONLINE_CLASS_RULE, responses={200: OnlineClassResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def update_online_class(path: OnlineClassPath, body: OnlineClassRequest) -> OnlineClassResponse:
    user = get_current_user()
    online_class = lock_writable_coursework(user, OnlineClass, path.online_class_id)
    service.update_online_class(online_class, user, body)
    return listing.serialize_online_class(online_class)


@blueprint.post(f"{ONLINE_CLASS_RULE}/cancel", responses={200: OnlineClassResponse})
@require_plus
@require_roles(Role.TEACHER, Role.ADMIN)
def cancel_online_class(path: OnlineClassPath) -> OnlineClassResponse:
    """Cancel an online class. It stays listed, so that families see the cancellation."""
    online_class = lock_writable_coursework(get_current_user(), OnlineClass, path.online_class_id)
    service.cancel_online_class(online_class)
    return listing.serialize_online_class(online_class)


@blueprint.get(f"{GUARDIAN_STUDENT_RULE}/online-classes", responses={200: OnlineClassPage})
@require_plus
@require_integration_key
def list_student_online_classes(path: GuardianStudentPath, query: PeriodQuery) -> OnlineClassPage:
    student = get_linked_student(path.guardian_id, path.student_id)
    return listing.list_online_classes(query, OnlineClass.class_id == student.class_id)
