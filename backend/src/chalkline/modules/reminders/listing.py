"""Lists and serializes reminders with a constant number of statements."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.pagination import Page, fetch_page
from chalkline.infra.database import get_session
from chalkline.modules.attachments.service import serialize_attachments
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.preferences import get_preferences, is_silenced
from chalkline.modules.notices.schemas import NotifPrefs
from chalkline.modules.reminders.models import Approval, Reminder
from chalkline.modules.reminders.schemas import (
    ApprovalQuery,
    ReminderPage,
    ReminderQuery,
    ReminderResponse,
)
from chalkline.modules.users.models import User


def list_reminders(owner: CurrentUser, query: ReminderQuery) -> ReminderPage:
    statement = select(Reminder).where(Reminder.owner_id == owner.id)
    if query.status == "upcoming":
        statement = statement.where(Reminder.due_at > get_current_time())
    if query.status == "done":
        statement = statement.where(Reminder.done_at.is_not(None))
        page = fetch_page(statement, query, [Reminder.done_at, Reminder.id], is_descending=True)
    else:
        statement = statement.where(Reminder.done_at.is_(None))
        page = fetch_page(statement, query, [Reminder.due_at, Reminder.id])
    return _serialize_page(page, owner)


def list_approvals(approver: CurrentUser, query: ApprovalQuery) -> ReminderPage:
    statement = select(Reminder).where(Reminder.approver_id == approver.id)
    if query.status == "decided":
        statement = statement.where(Reminder.decided_at.is_not(None))
        page = fetch_page(statement, query, [Reminder.decided_at, Reminder.id], is_descending=True)
    else:
        statement = statement.where(Reminder.decided_at.is_(None))
        page = fetch_page(statement, query, [Reminder.due_at, Reminder.id])
    return _serialize_page(page, approver)


def serialize_reminder(reminder: Reminder, viewer: CurrentUser) -> ReminderResponse:
    return _serialize_reminders([reminder], viewer)[0]


def _serialize_page(page: Page, viewer: CurrentUser) -> ReminderPage:
    return ReminderPage(
        items=_serialize_reminders(page.items, viewer), next_cursor=page.next_cursor
    )


def _serialize_reminders(
    reminders: Sequence[Reminder], viewer: CurrentUser
) -> list[ReminderResponse]:
    if not reminders:
        return []
    images = serialize_attachments(Reminder, [reminder.id for reminder in reminders])
    preferences = get_preferences(viewer)
    user_ids = {reminder.owner_id for reminder in reminders}
    user_ids |= {reminder.approver_id for reminder in reminders if reminder.approver_id}
    users = get_session().execute(select(User.id, User.display_name).where(User.id.in_(user_ids)))
    names = {user.id: user.display_name for user in users}
    return [
        ReminderResponse(
            id=reminder.id,
            owner_id=reminder.owner_id,
            owner_name=names[reminder.owner_id],
            text=reminder.text,
            due_at=reminder.due_at,
            notify_at=_get_notify_time(reminder, viewer, preferences),
            done_at=reminder.done_at,
            images=images[reminder.id],
            version=reminder.version,
            needs_approval=reminder.approval is not Approval.NONE,
            approval=reminder.approval,
            approver_id=reminder.approver_id,
            approver_name=names.get(reminder.approver_id),
            decided_at=reminder.decided_at,
            reject_reason=reminder.reject_reason,
        )
        for reminder in reminders
    ]


def _get_notify_time(
    reminder: Reminder, viewer: CurrentUser, preferences: NotifPrefs
) -> datetime | None:
    if reminder.owner_id != viewer.id or reminder.done_at or reminder.approval is Approval.REJECTED:
        return None
    if is_silenced(
        preferences, NoticeCategory.REMINDERS, at=reminder.due_at, time_zone=viewer.time_zone
    ):
        return None
    return reminder.due_at
