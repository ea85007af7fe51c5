"""A reminder is visible to its owner, and as an approval to its approver."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.reminders.models import Reminder
from chalkline.modules.users.access import build_active_role_condition
from chalkline.modules.users.models import User


def get_owned_reminder(user: CurrentUser, reminder_id: UUID) -> Reminder:
    return _get_reminder(reminder_id, Reminder.owner_id == user.id, for_update=False)


def lock_owned_reminder(user: CurrentUser, reminder_id: UUID) -> Reminder:
    return _get_reminder(reminder_id, Reminder.owner_id == user.id, for_update=True)


def get_approval(user: CurrentUser, reminder_id: UUID) -> Reminder:
    return _get_reminder(reminder_id, Reminder.approver_id == user.id, for_update=False)


def lock_approval(user: CurrentUser, reminder_id: UUID) -> Reminder:
    return _get_reminder(reminder_id, Reminder.approver_id == user.id, for_update=True)


def list_approvers(owner: CurrentUser) -> list[User]:
    """Return the active admins other than `owner`, or `owner` if there is no other."""
    admins = (
        get_session()
        .scalars(
            select(User)
            .where(build_active_role_condition(Role.ADMIN))
            .order_by(User.display_name, User.id)
        )
        .all()
    )
    return [admin for admin in admins if admin.id != owner.id] or list(admins)


def _get_reminder(reminder_id: UUID, scope: ColumnElement[bool], *, for_update: bool) -> Reminder:
    statement = select(Reminder).where(Reminder.id == reminder_id, scope)
    reminder = get_session().scalar(statement.with_for_update() if for_update else statement)
    if reminder is None:
        raise NotFoundError
    return reminder
