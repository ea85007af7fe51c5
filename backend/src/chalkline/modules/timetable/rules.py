"""The rules of a slot. They run no SQL, so a bulk write can check many slots in memory."""

from collections.abc import Iterable

from chalkline.common.errors import FieldError
from chalkline.modules.timetable.schemas import SlotResponse


def validate_slot(slot: SlotResponse, other_slots: Iterable[SlotResponse]) -> None:
    """Raise `FieldError` if `slot` is empty, or overlaps a slot of its class or its teacher."""
    if slot.end <= slot.start:
        raise FieldError("end", "The end must be later than the start.")
    for other_slot in other_slots:
        if other_slot.id == slot.id or not _is_overlapping(slot, other_slot):
            continue
        times = f"{other_slot.start}–{other_slot.end}"
        if other_slot.class_id == slot.class_id:
            raise FieldError(
                "start", f"{other_slot.class_name} already has {other_slot.subject} at {times}."
            )
        if other_slot.teacher_id == slot.teacher_id:
            raise FieldError(
                "start",
                f"{other_slot.teacher_name} already teaches {other_slot.subject} "
                f"to {other_slot.class_name} at {times}.",
            )


def _is_overlapping(slot: SlotResponse, other_slot: SlotResponse) -> bool:
    return (
        slot.weekday == other_slot.weekday
        and slot.start < other_slot.end
        and other_slot.start < slot.end
    )
