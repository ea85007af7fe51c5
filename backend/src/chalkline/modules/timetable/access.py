from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from chalkline.common.errors import NotFoundError
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.timetable.schemas import SlotResponse
from chalkline.modules.users.models import User

SELECT_SLOTS = (
    select(
        TimetableSlot.id,
        TimetableSlot.class_id,
        SchoolClass.name.label("class_name"),
        TimetableSlot.teacher_id,
        User.display_name.label("teacher_name"),
        TimetableSlot.subject,
        TimetableSlot.weekday,
        func.to_char(TimetableSlot.start, "HH24:MI").label("start"),
        func.to_char(TimetableSlot.end, "HH24:MI").label("end"),
        TimetableSlot.room,
    )
    .join_from(TimetableSlot, SchoolClass)
    .join(User, User.id == TimetableSlot.teacher_id)
)


def get_slot(slot_id: UUID) -> TimetableSlot:
    slot = get_session().get(TimetableSlot, slot_id)
    if slot is None:
        raise NotFoundError
    return slot


def find_slots(*conditions: ColumnElement[bool]) -> list[SlotResponse]:
    """Return the school's slots that meet `conditions`, as `validate_slot` takes them."""
    rows = fetch_rows(SELECT_SLOTS.where(*conditions).order_by(TimetableSlot.start))
    return [SlotResponse.model_validate(row) for row in rows]
