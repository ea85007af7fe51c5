"""When Late is allowed. The app has the same rule; both are tested from one case file."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select

from chalkline.common.clock import get_current_time_zone
from chalkline.common.errors import ValidationError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.timetable.models import TimetableSlot


def is_late_allowed(sheet_date: date, first_start: str | None, local_time: datetime) -> bool:
    """`first_start` is the `HH:mm` of the class's first slot on `sheet_date`, if it has one."""
    return f"{local_time:%Y-%m-%d %H:%M}" >= f"{sheet_date} {first_start or '00:00'}"


def load_first_starts(class_ids: Iterable[UUID]) -> dict[tuple[UUID, int], str]:
    """Return the `HH:mm` at which each class's first slot starts, by class id and ISO weekday."""
    rows = get_session().execute(
        select(TimetableSlot.class_id, TimetableSlot.weekday, func.min(TimetableSlot.start))
        .where(build_any_condition(TimetableSlot.class_id, set(class_ids)))
        .group_by(TimetableSlot.class_id, TimetableSlot.weekday)
    )
    return {(class_id, weekday): f"{start:%H:%M}" for class_id, weekday, start in rows}


def validate_late_students(
    students: list[tuple[str, UUID]], sheet_date: date, taken_at: datetime
) -> None:
    """Raise unless every (full name, class id) in `students` can be Late at `taken_at`."""
    if not students:
        return
    first_starts = load_first_starts(class_id for _, class_id in students)
    local_time = taken_at.astimezone(get_current_time_zone())
    for full_name, class_id in students:
        first_start = first_starts.get((class_id, sheet_date.isoweekday()))
        if not is_late_allowed(sheet_date, first_start, local_time):
            raise ValidationError(
                f"{full_name} can’t be late before the first lesson starts at {first_start}.",
                code="late_before_start",
            )
