from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.pagination import PageQuery
from chalkline.common.schemas import DeletionResponse
from chalkline.common.setup_writes import define_setup_write
from chalkline.modules.auth.access import require_roles
from chalkline.modules.classes import access, listing, service
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.classes.schemas import (
    ClassPage,
    ClassPath,
    ClassQuery,
    ClassRequest,
    ClassRosterPage,
    ClassRosterResponse,
    ClassStatusRequest,
)

blueprint = create_blueprint("classes")


@blueprint.get("/classes", responses={200: ClassPage})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def list_classes(query: ClassQuery) -> ClassPage:
    """List a teacher's own classes, or every class for an officer or an admin."""
    return listing.list_classes(get_current_user(), query)


@blueprint.get("/own-classes/rosters", responses={200: ClassRosterPage})
@require_roles(Role.TEACHER, Role.ADMIN)
def list_own_rosters(query: PageQuery) -> ClassRosterPage:
    """List the rosters of the classes that the caller personally teaches, for use offline."""
    return listing.list_own_rosters(get_current_user(), query)


@blueprint.get("/classes/<uuid:class_id>", responses={200: ClassRosterResponse})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def get_class(path: ClassPath) -> ClassRosterResponse:
    user = get_current_user()
    return listing.serialize_class_roster(user, access.get_readable_class(user, path.class_id))


@blueprint.post("/classes", responses={200: ClassRosterResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def create_class(body: ClassRequest) -> ClassRosterResponse:
    admin = get_current_user()
    school_class = SchoolClass()
    service.save_class(school_class, admin, body)
    return listing.serialize_class_roster(admin, school_class)


@blueprint.put("/classes/<uuid:class_id>", responses={200: ClassRosterResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def update_class(path: ClassPath, body: ClassRequest) -> ClassRosterResponse:
    admin = get_current_user()
    school_class = access.get_teaching_class(admin, path.class_id)
    service.save_class(school_class, admin, body)
    return listing.serialize_class_roster(admin, school_class)


@blueprint.put("/classes/<uuid:class_id>/status", responses={204: None})
@require_roles(Role.ADMIN)
@define_setup_write
def set_class_status(path: ClassPath, body: ClassStatusRequest) -> None:
    """Archive a class without students, which deletes its slots, or restore it."""
    school_class = access.get_teaching_class(get_current_user(), path.class_id)
    if body.is_archived:
        service.archive_class(school_class)
    else:
        service.restore_class(school_class)


@blueprint.delete("/classes/<uuid:class_id>", responses={200: DeletionResponse})
@require_roles(Role.ADMIN)
@define_setup_write
def delete_class(path: ClassPath) -> DeletionResponse:
    return service.delete_class(access.get_teaching_class(get_current_user(), path.class_id))
