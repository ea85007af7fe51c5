from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.modules.auth.access import require_roles
from chalkline.modules.behaviour import access, listing, service
from chalkline.modules.behaviour.models import BehaviourEntry
from chalkline.modules.behaviour.schemas import (
    BehaviourEntryPage,
    BehaviourEntryPath,
    BehaviourEntryRequest,
    BehaviourEntryResponse,
    CreateBehaviourEntryRequest,
    RecentBehaviourResponse,
)
from chalkline.modules.students.access import get_teaching_student
from chalkline.modules.students.schemas import StudentPath

blueprint = create_blueprint("behaviour")


@blueprint.get("/own-classes/behaviour", responses={200: RecentBehaviourResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def get_recent_behaviour() -> RecentBehaviourResponse:
    """Return the newest entries in the classes that the caller personally teaches."""
    return listing.load_recent_behaviour(get_current_user())


@blueprint.get("/students/<uuid:student_id>/behaviour", responses={200: BehaviourEntryPage})
@require_roles(Role.TEACHER, Role.ADMIN)
def list_behaviour_entries(path: StudentPath, query: PageQuery) -> BehaviourEntryPage:
    """List a student's entries, newest first."""
    return listing.list_entries(get_teaching_student(get_current_user(), path.student_id), query)


@blueprint.post("/students/<uuid:student_id>/behaviour", responses={200: BehaviourEntryResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def create_behaviour_entry(
    path: StudentPath, body: CreateBehaviourEntryRequest
) -> BehaviourEntryResponse:
    user = get_current_user()
    student = get_teaching_student(user, path.student_id)
    entry = BehaviourEntry(id=body.id, student_id=student.id, author_id=user.id, at=body.at)
    service.save_entry(entry, user, body)
    return listing.serialize_entry(entry)


@blueprint.put("/behaviour/<uuid:entry_id>", responses={200: BehaviourEntryResponse})
@require_roles(Role.TEACHER, Role.ADMIN)
def update_behaviour_entry(
    path: BehaviourEntryPath, body: BehaviourEntryRequest
) -> BehaviourEntryResponse:
    user = get_current_user()
    entry = access.lock_writable_entry(user, path.entry_id)
    service.save_entry(entry, user, body)
    return listing.serialize_entry(entry)


@blueprint.delete("/behaviour/<uuid:entry_id>", responses={204: None})
@require_roles(Role.TEACHER, Role.ADMIN)
def delete_behaviour_entry(path: BehaviourEntryPath) -> None:
    service.delete_entry(access.lock_writable_entry(get_current_user(), path.entry_id))
