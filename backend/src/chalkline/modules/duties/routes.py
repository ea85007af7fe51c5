from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles
from chalkline.modules.duties import access, listing, service
from chalkline.modules.duties.schemas import (
    CreateDutiesRequest,
    DeleteDutyQuery,
    DutyPage,
    DutyPath,
    DutyQuery,
    DutyResponse,
    SetDutyDoneRequest,
    UpdateDutyRequest,
)

blueprint = create_blueprint("duties")


@blueprint.get("/duties", responses={200: DutyPage})
@require_roles(Role.OFFICER, Role.ADMIN)
def list_duties(query: DutyQuery) -> DutyPage:
    return listing.list_duties(get_current_user(), query)


@blueprint.post("/duties", responses={200: DutyResponse})
@require_roles(Role.ADMIN)
def create_duties(body: CreateDutiesRequest) -> DutyResponse:
    """Create one duty or a weekly series, and return its first duty."""
    return listing.serialize_duty(service.create_duties(get_current_user(), body))


@blueprint.get("/duties/<uuid:duty_id>", responses={200: DutyResponse})
@require_roles(Role.OFFICER, Role.ADMIN)
def get_duty(path: DutyPath) -> DutyResponse:
    return listing.serialize_duty(access.get_duty(get_current_user(), path.duty_id))


@blueprint.put("/duties/<uuid:duty_id>", responses={200: DutyResponse})
@require_roles(Role.ADMIN)
def update_duty(path: DutyPath, body: UpdateDutyRequest) -> DutyResponse:
    admin = get_current_user()
    duty = access.get_duty(admin, path.duty_id)
    service.update_duty(duty, admin, body)
    return listing.serialize_duty(duty)


@blueprint.put("/duties/<uuid:duty_id>/done", responses={200: DutyResponse})
@require_roles(Role.OFFICER, Role.ADMIN)
def set_duty_done(path: DutyPath, body: SetDutyDoneRequest) -> DutyResponse:
    user = get_current_user()
    duty = access.get_duty(user, path.duty_id)
    service.set_duty_done(duty, user, done=body.done)
    return listing.serialize_duty(duty)


@blueprint.delete("/duties/<uuid:duty_id>", responses={204: None})
@require_roles(Role.ADMIN)
def delete_duty(path: DutyPath, query: DeleteDutyQuery) -> None:
    duty = access.get_duty(get_current_user(), path.duty_id)
    service.delete_duty(duty, includes_later_weeks=query.includes_later_weeks)
