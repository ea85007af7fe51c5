"""Imports timetable slots. A row updates the slot with the same class, weekday and start."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import time
from uuid import UUID, uuid4

from sqlalchemy import or_, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import FieldError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.imports.class_resolver import CLASS_FIELD, ClassResolver
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.importer import (
    RowValues,
    collect_cells,
    get_outcome,
    normalize_name,
    upsert_rows,
    validate_values,
)
from chalkline.modules.imports.schemas import RowOutcome
from chalkline.modules.imports.time_parsing import WEEKDAY_NAMES, parse_time, parse_weekday
from chalkline.modules.subjects.access import resolve_subject_names
from chalkline.modules.subjects.models import normalize_subject_name
from chalkline.modules.timetable.listing import load_slots
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.timetable.rules import validate_slot
from chalkline.modules.timetable.schemas import SlotRequest, SlotResponse
from chalkline.modules.users.access import TEACHING_ROLES, build_active_role_condition
from chalkline.modules.users.models import User

SLOT_FIELDS = [
    CLASS_FIELD,
    ImportField("weekday", "Day", "weekday,day of week", ("Monday", "Tuesday"), is_required=True),
    ImportField("start", "Start", "start time,starts,from", ("08:00", "13:30"), is_required=True),
    ImportField("end", "End", "end time,ends,to,finish", ("08:45", "14:15"), is_required=True),
    ImportField("subject", "Subject", "lesson,course", ("Mathematics", "Art"), is_required=True),
    ImportField("teacherId", "Teacher", "teacher name,teacher username,staff", ("", "")),
    ImportField("room", "Room", "classroom,location", ("Room 12", "Studio")),
]


class SlotImporter:
    def __init__(
        self, admin: CurrentUser, classes: ClassResolver, rows: Sequence[RowValues]
    ) -> None:
        self._admin = admin
        self._classes = classes
        self._teachers: defaultdict[str, set[tuple[UUID, str]]] = defaultdict(set)
        # Each slot is listed under its weekday with its class's id, and with its teacher's id.
        self._slots: defaultdict[tuple[int, UUID], dict[UUID, SlotResponse]] = defaultdict(dict)
        self._row_numbers: dict[UUID, int] = {}
        self._changed_slots: list[SlotResponse] = []

        for user in get_session().scalars(
            select(User).where(build_active_role_condition(*TEACHING_ROLES))
        ):
            for name in [user.username, user.display_name]:
                self._teachers[normalize_name(name)].add((user.id, user.display_name))
        for slot in self._load_related_slots(rows):
            self._index_slot(slot)

    def plan_row(self, row_number: int, values: RowValues) -> tuple[RowOutcome, str]:
        school_class = self._classes.resolve_class(values)
        request = _parse_row(values, school_class.id)
        class_slots = self._slots[request.weekday, school_class.id].values()
        match = next((slot for slot in class_slots if slot.start == request.start), None)
        if match and match.id in self._row_numbers:
            raise FieldError(
                "start", f"Row {self._row_numbers[match.id]} has the same class, day and start."
            )

        teacher_id, teacher_name = self._resolve_teacher(values.get("teacherId"), match)
        keeps_subject = match and normalize_subject_name(match.subject) == normalize_subject_name(
            request.subject
        )
        slot = SlotResponse(
            id=match.id if match else uuid4(),
            class_id=school_class.id,
            class_name=school_class.name,
            teacher_id=teacher_id,
            teacher_name=teacher_name,
            subject=match.subject if match and keeps_subject else request.subject,
            weekday=request.weekday,
            start=request.start,
            end=request.end,
            room=request.room or (match.room if match else ""),
        )
        validate_slot(slot, [*class_slots, *self._slots[slot.weekday, teacher_id].values()])

        self._classes.register_class(school_class)
        self._row_numbers[slot.id] = row_number
        if match:
            del self._slots[match.weekday, match.teacher_id][match.id]
        self._index_slot(slot)
        if slot != match:
            self._changed_slots.append(slot)
        time_text = f"{WEEKDAY_NAMES[slot.weekday - 1]} {slot.start}–{slot.end}"
        name = f"{slot.class_name} {slot.subject} · {time_text}"
        return get_outcome(is_new=match is None, is_changed=slot != match), name

    def save_changes(self) -> None:
        school_id = self._admin.school_id
        subjects = resolve_subject_names(school_id, [slot.subject for slot in self._changed_slots])
        rows = [
            slot.model_dump(by_alias=False, exclude={"class_name", "teacher_name"})
            | {
                "subject": subjects[slot.subject],
                "start": time.fromisoformat(slot.start),
                "end": time.fromisoformat(slot.end),
            }
            for slot in self._changed_slots
        ]
        upsert_rows(TimetableSlot, school_id, rows)

    def _load_related_slots(self, rows: Sequence[RowValues]) -> list[SlotResponse]:
        """Return the slots of the classes in `rows`, and of each teacher that a row can get."""
        has_class = build_any_condition(TimetableSlot.class_id, self._classes.list_class_ids(rows))
        teacher_ids = {self._admin.id}
        teacher_ids.update(get_session().scalars(select(TimetableSlot.teacher_id).where(has_class)))
        for name in collect_cells(rows, "teacherId"):
            teacher_ids.update(user_id for user_id, _ in self._teachers[normalize_name(name)])
        return load_slots(
            or_(has_class, build_any_condition(TimetableSlot.teacher_id, teacher_ids))
        )

    def _resolve_teacher(self, name: str | None, match: SlotResponse | None) -> tuple[UUID, str]:
        """Return the id and name of the teacher whose username or full name is `name`."""
        if name is None:
            return (
                (match.teacher_id, match.teacher_name)
                if match
                else (self._admin.id, self._admin.display_name)
            )
        teachers = list(self._teachers[normalize_name(name)])
        if not teachers:
            raise FieldError("teacherId", f"No teacher is called {name}. Add them to Staff first.")
        if len(teachers) > 1:
            raise FieldError(
                "teacherId", f"More than one teacher is called {name}. Use the username."
            )
        return teachers[0]

    def _index_slot(self, slot: SlotResponse) -> None:
        self._slots[slot.weekday, slot.class_id][slot.id] = slot
        self._slots[slot.weekday, slot.teacher_id][slot.id] = slot


def _parse_row(values: RowValues, class_id: UUID) -> SlotRequest:
    request_values = {
        "classId": class_id,
        "weekday": parse_weekday(values.get("weekday", "")),
        "start": parse_time(values.get("start", ""), field="start"),
        "end": parse_time(values.get("end", ""), field="end"),
        "subject": values.get("subject", ""),
        "room": values.get("room", ""),
    }
    return validate_values(SlotRequest, request_values)
