from uuid import UUID

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import get_session
from chalkline.modules.timetable.models import TimetableSlot


def get_slot(slot_id: UUID) -> TimetableSlot:
    slot = get_session().get(TimetableSlot, slot_id)
    if slot is None:
        raise NotFoundError
    return slot
