from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles, require_staff
from chalkline.modules.reminders import access, listing, service
from chalkline.modules.reminders.schemas import (
    ApprovalQuery,
    ApproverPage,
    DecisionRequest,
    RejectReminderRequest,
    ReminderPage,
    ReminderPath,
    ReminderQuery,
    ReminderResponse,
    SaveReminderRequest,
    SetReminderDoneRequest,
)

blueprint = create_blueprint("reminders")


@blueprint.get("/reminders", responses={200: ReminderPage})
@require_staff
def list_reminders(query: ReminderQuery) -> ReminderPage:
    """List the caller's open reminders by due time, or the done ones, latest first."""
    return listing.list_reminders(get_current_user(), query)


@blueprint.post("/reminders", responses={200: ReminderResponse})
@require_staff
def create_reminder(body: SaveReminderRequest) -> ReminderResponse:
    owner = get_current_user()
    return listing.serialize_reminder(service.create_reminder(owner, body), owner)


@blueprint.get("/reminders/<uuid:reminder_id>", responses={200: ReminderResponse})
@require_staff
def get_reminder(path: ReminderPath) -> ReminderResponse:
    owner = get_current_user()
    return listing.serialize_reminder(access.get_owned_reminder(owner, path.reminder_id), owner)


@blueprint.put("/reminders/<uuid:reminder_id>", responses={200: ReminderResponse})
@require_staff
def update_reminder(path: ReminderPath, body: SaveReminderRequest) -> ReminderResponse:
    owner = get_current_user()
    reminder = access.lock_owned_reminder(owner, path.reminder_id)
    service.save_reminder(reminder, owner, body)
    return listing.serialize_reminder(reminder, owner)


@blueprint.put("/reminders/<uuid:reminder_id>/done", responses={200: ReminderResponse})
@require_staff
def set_reminder_done(path: ReminderPath, body: SetReminderDoneRequest) -> ReminderResponse:
    owner = get_current_user()
    reminder = access.lock_owned_reminder(owner, path.reminder_id)
    service.set_reminder_done(reminder, is_done=body.is_done)
    return listing.serialize_reminder(reminder, owner)


@blueprint.delete("/reminders/<uuid:reminder_id>", responses={204: None})
@require_staff
def delete_reminder(path: ReminderPath) -> None:
    reminder = access.lock_owned_reminder(get_current_user(), path.reminder_id)
    service.delete_reminder(reminder)


@blueprint.get("/approvers", responses={200: ApproverPage})
@require_staff
def list_approvers() -> ApproverPage:
    """List the admins who may approve the caller's reminders."""
    return ApproverPage.model_validate({"items": access.list_approvers(get_current_user())})


@blueprint.get("/approvals", responses={200: ReminderPage})
@require_roles(Role.ADMIN)
def list_approvals(query: ApprovalQuery) -> ReminderPage:
    """List the reminders that were sent to the caller for approval."""
    return listing.list_approvals(get_current_user(), query)


@blueprint.get("/approvals/<uuid:reminder_id>", responses={200: ReminderResponse})
@require_roles(Role.ADMIN)
def get_approval(path: ReminderPath) -> ReminderResponse:
    approver = get_current_user()
    return listing.serialize_reminder(access.get_approval(approver, path.reminder_id), approver)


@blueprint.post("/approvals/<uuid:reminder_id>/approve", responses={200: ReminderResponse})
@require_roles(Role.ADMIN)
def approve_reminder(path: ReminderPath, body: DecisionRequest) -> ReminderResponse:
    approver = get_current_user()
    reminder = access.lock_approval(approver, path.reminder_id)
    service.decide_reminder(reminder, approver, version=body.version, reject_reason=None)
    return listing.serialize_reminder(reminder, approver)


@blueprint.post("/approvals/<uuid:reminder_id>/reject", responses={200: ReminderResponse})
@require_roles(Role.ADMIN)
def reject_reminder(path: ReminderPath, body: RejectReminderRequest) -> ReminderResponse:
    approver = get_current_user()
    reminder = access.lock_approval(approver, path.reminder_id)
    service.decide_reminder(reminder, approver, version=body.version, reject_reason=body.reason)
    return listing.serialize_reminder(reminder, approver)
