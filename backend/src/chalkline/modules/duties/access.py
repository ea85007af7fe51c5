from uuid import UUID

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.duties.models import Duty


def get_duty(user: CurrentUser, duty_id: UUID) -> Duty:
    """Return one of an officer's own duties, or any duty for an admin."""
    duty = get_session().get(Duty, duty_id)
    if duty is None or not (user.has_role(Role.ADMIN) or duty.officer_id == user.id):
        raise NotFoundError
    return duty
