from datetime import time

from sqlalchemy import or_

from chalkline.common.current_user import CurrentUser
from chalkline.infra.database import get_session
from chalkline.modules.classes.access import get_assignable_class
from chalkline.modules.subjects.access import resolve_subject_name
from chalkline.modules.timetable.listing import load_slots
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.timetable.rules import validate_slot
from chalkline.modules.timetable.schemas import SlotRequest, SlotResponse
from chalkline.modules.users.access import get_assignable_teacher


def save_slot(slot: TimetableSlot, admin: CurrentUser, request: SlotRequest) -> SlotResponse:
    """Create or update `slot`, whose `id` must be set."""
    school_class = get_assignable_class(request.class_id)
    teacher = get_assignable_teacher(request.teacher_id or admin.id, field="teacherId")
    values = SlotResponse(
        id=slot.id,
        class_id=school_class.id,
        class_name=school_class.name,
        teacher_id=teacher.id,
        teacher_name=teacher.display_name,
        subject=resolve_subject_name(admin.school_id, request.subject),
        weekday=request.weekday,
        start=request.start,
        end=request.end,
        room=request.room,
    )
    same_day_slots = load_slots(
        TimetableSlot.weekday == values.weekday,
        or_(TimetableSlot.class_id == values.class_id, TimetableSlot.teacher_id == teacher.id),
    )
    validate_slot(values, same_day_slots)

    slot.class_id = values.class_id
    slot.teacher_id = values.teacher_id
    slot.subject = values.subject
    slot.weekday = values.weekday
    slot.start = time.fromisoformat(values.start)
    slot.end = time.fromisoformat(values.end)
    slot.room = values.room
    get_session().add(slot)
    return values


def delete_slot(slot: TimetableSlot) -> None:
    get_session().delete(slot)
