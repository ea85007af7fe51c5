"""The attendance changes that the parent product receives."""

from collections.abc import Iterable

from chalkline.modules.attendance.models import AttendanceStatus
from chalkline.modules.attendance.service import StatusChange
from chalkline.modules.feed.schemas import AbsenceFeedEvent

ABSENCE_STATUSES = (AttendanceStatus.ABSENT, AttendanceStatus.EXCUSED)


def create_absence_events(changes: Iterable[StatusChange]) -> list[AbsenceFeedEvent]:
    """Return an event for each of `changes` that records or ends an absence."""
    return [
        AbsenceFeedEvent(
            type="absence" if change.status in ABSENCE_STATUSES else "absence_correction",
            student_id=change.student_id,
            date=change.sheet.date,
            class_id=change.sheet.class_id,
            status=change.status,
        )
        for change in changes
        if change.status in ABSENCE_STATUSES or change.previous_status in ABSENCE_STATUSES
    ]
