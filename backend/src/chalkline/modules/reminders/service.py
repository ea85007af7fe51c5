"""Changes reminders. An existing `Reminder` argument must be locked."""

from uuid import UUID

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError, ValidationError
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_user_room
from chalkline.modules.attachments.service import delete_attachments, set_attachments
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.reminders.access import list_approvers
from chalkline.modules.reminders.models import Approval, Reminder
from chalkline.modules.reminders.schemas import ReminderChangedEvent, SaveReminderRequest


def create_reminder(owner: CurrentUser, request: SaveReminderRequest) -> Reminder:
    reminder = Reminder(owner_id=owner.id, version=0)
    save_reminder(reminder, owner, request)
    return reminder


def save_reminder(reminder: Reminder, owner: CurrentUser, request: SaveReminderRequest) -> None:
    """Apply `request`. It voids any decision: the approval becomes PENDING or NONE."""
    previous_approver_id = reminder.approver_id
    reminder.approver_id = _validate_approver_id(owner, request)
    reminder.approval = Approval.PENDING if reminder.approver_id else Approval.NONE
    reminder.decided_at = None
    reminder.reject_reason = None
    reminder.version += 1
    reminder.text = request.text
    if reminder.due_at != request.due_at:
        reminder.due_at = request.due_at
        reminder.is_due_notice_sent = False
    get_session().add(reminder)
    get_session().flush()
    set_attachments(
        reminder, request.images, uploader_id=owner.id, field_name="images", images_only=True
    )

    _emit_change(reminder, previous_approver_id)
    if reminder.approver_id:
        send_notice(
            [reminder.approver_id],
            category=NoticeCategory.APPROVALS,
            title=f"{owner.display_name} needs your approval",
            body=reminder.text,
            deep_link=DeepLink("approval", reminder.id),
            actor_id=owner.id,
            collapse_key=f"approval:{reminder.id}",
        )


def set_reminder_done(reminder: Reminder, *, is_done: bool) -> None:
    reminder.done_at = (reminder.done_at or get_current_time()) if is_done else None
    _emit_change(reminder)


def delete_reminder(reminder: Reminder) -> None:
    delete_attachments(Reminder, [reminder.id])
    get_session().delete(reminder)
    _emit_change(reminder)


def decide_reminder(
    reminder: Reminder, approver: CurrentUser, *, version: int, reject_reason: str | None
) -> None:
    """Reject the pending `reminder` with `reject_reason`, or approve it if that is None."""
    if reminder.approval is not Approval.PENDING:
        raise ValidationError(f"This was already {reminder.approval}.", code="already_decided")
    if reminder.version != version:
        raise ValidationError(
            "This reminder has changed. Read it again before you decide.", code="reminder_changed"
        )
    reminder.approval = Approval.REJECTED if reject_reason else Approval.APPROVED
    reminder.reject_reason = reject_reason
    reminder.decided_at = get_current_time()

    _emit_change(reminder)
    send_notice(
        [reminder.owner_id],
        category=NoticeCategory.APPROVALS,
        title=f"{approver.display_name} {reminder.approval} your reminder",
        body=reminder.text,
        deep_link=DeepLink("reminder", reminder.id),
        actor_id=approver.id,
    )


def _validate_approver_id(owner: CurrentUser, request: SaveReminderRequest) -> UUID | None:
    if not request.needs_approval:
        return None
    if request.approver_id not in {approver.id for approver in list_approvers(owner)}:
        raise FieldError("approverId", "Choose an administrator from the list.")
    return request.approver_id


def _emit_change(reminder: Reminder, previous_approver_id: UUID | None = None) -> None:
    user_ids = {reminder.owner_id, reminder.approver_id, previous_approver_id}
    rooms = [get_user_room(user_id) for user_id in user_ids if user_id]
    emit_after_commit("reminder:changed", ReminderChangedEvent(reminder_id=reminder.id), rooms)
