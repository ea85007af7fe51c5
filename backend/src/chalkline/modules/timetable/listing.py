"""Reads slots with the names of their classes and teachers."""

from sqlalchemy import ColumnElement, func, select

from chalkline.common.pagination import PageQuery, fetch_page
from chalkline.infra.database import fetch_rows
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.timetable.schemas import ClassNamePage, SlotPage, SlotQuery, SlotResponse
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


def load_slots(*conditions: ColumnElement[bool]) -> list[SlotResponse]:
    """Return the school's slots that meet `conditions`, as `validate_slot` takes them."""
    rows = fetch_rows(SELECT_SLOTS.where(*conditions).order_by(TimetableSlot.start))
    return [SlotResponse.model_validate(row) for row in rows]


def serialize_slot(slot: TimetableSlot) -> SlotResponse:
    [response] = load_slots(TimetableSlot.id == slot.id)
    return response


def list_slots(query: SlotQuery) -> SlotPage:
    statement = SELECT_SLOTS
    if query.class_id:
        statement = statement.where(TimetableSlot.class_id == query.class_id)
    if query.teacher_id:
        statement = statement.where(TimetableSlot.teacher_id == query.teacher_id)
    page = fetch_page(
        statement, query, [TimetableSlot.weekday, TimetableSlot.start, TimetableSlot.id]
    )
    return SlotPage.model_validate(page)


def list_class_names(query: PageQuery) -> ClassNamePage:
    statement = select(SchoolClass.id, SchoolClass.name, SchoolClass.homeroom_teacher_id)
    page = fetch_page(
        statement.where(~SchoolClass.is_archived), query, [SchoolClass.name, SchoolClass.id]
    )
    return ClassNamePage.model_validate(page)
