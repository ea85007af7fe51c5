from uuid import UUID

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import ForbiddenError, NotFoundError
from chalkline.modules.attendance.schemas import SheetKey
from chalkline.modules.classes.access import get_readable_class
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.users.access import OFFICE_ROLES


def can_submit_class(user: CurrentUser, school_class: SchoolClass) -> bool:
    return user.has_role(*OFFICE_ROLES) or school_class.homeroom_teacher_id == user.id


def get_readable_sheet_class(user: CurrentUser, sheet_key: SheetKey) -> SchoolClass | None:
    """Return the class of a sheet that `user` may read, or None for the gate."""
    if isinstance(sheet_key, UUID):
        return get_readable_class(user, sheet_key)
    if not user.has_role(*OFFICE_ROLES):
        raise NotFoundError
    return None


def get_writable_sheet_class(user: CurrentUser, sheet_key: SheetKey) -> SchoolClass | None:
    school_class = get_readable_sheet_class(user, sheet_key)
    if school_class and not can_submit_class(user, school_class):
        raise ForbiddenError("Only the homeroom teacher or the office takes this register.")
    return school_class
