from uuid import UUID

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import ForbiddenError, NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.behaviour.models import BehaviourEntry
from chalkline.modules.students.access import get_teaching_student


def lock_writable_entry(user: CurrentUser, entry_id: UUID) -> BehaviourEntry:
    """Return a teacher's own entry about a student whom they teach, or any entry for an admin."""
    entry = get_session().get(BehaviourEntry, entry_id, with_for_update=True)
    if entry is None:
        raise NotFoundError
    get_teaching_student(user, entry.student_id)
    if entry.author_id != user.id and not user.has_role(Role.ADMIN):
        raise ForbiddenError("Only its author or an administrator can change this note.")
    return entry
