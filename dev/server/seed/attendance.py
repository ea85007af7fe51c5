"""The demo school's recent attendance sheets, with some of today's still to take."""

from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import insert

from chalkline.common.clock import get_current_time, get_school_date, set_current_time_zone
from chalkline.infra.database import get_session
from chalkline.modules.attendance.models import (
    AttendanceDay,
    AttendanceRecord,
    AttendanceSheet,
    AttendanceStatus,
    SheetStatus,
)
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.safety_alerts.service import update_attendance_alerts
from dev.server.seed.demo_school import DemoSchool

HISTORY_DAY_COUNT = 18
CLASSES_TAKEN_TODAY = ["3A", "4A", "5A", "6B"]
STATUS_WEIGHTS = {
    AttendanceStatus.PRESENT: 91,
    AttendanceStatus.ABSENT: 3,
    AttendanceStatus.LATE: 4,
    AttendanceStatus.EXCUSED: 2,
}
# Nia Brook boarded this morning's bus, so her absence raises a safety alert.
TODAY_STATUSES = {"Nia Brook": AttendanceStatus.ABSENT, "Émile Roux": AttendanceStatus.EXCUSED}


def seed_attendance(demo: DemoSchool) -> None:
    session = get_session()
    today = get_school_date(demo.school.time_zone)
    sheets = [
        _create_sheet(demo, school_class, today - timedelta(days=offset))
        for offset in range(HISTORY_DAY_COUNT + 1)
        for school_class in demo.classes.values()
        if offset > 0 or school_class.name in CLASSES_TAKEN_TODAY
    ]
    session.add_all(sheets)
    session.add_all(AttendanceDay(user_id=sheet.submitted_by, date=sheet.date) for sheet in sheets)
    session.flush()

    random = Random(3)

    def choose_status(sheet: AttendanceSheet, full_name: str) -> AttendanceStatus:
        if sheet.date == today:
            return TODAY_STATUSES.get(full_name, AttendanceStatus.PRESENT)
        return random.choices(list(STATUS_WEIGHTS), list(STATUS_WEIGHTS.values()))[0]

    records = [
        {
            "school_id": demo.school.id,
            "sheet_id": sheet.id,
            "student_id": student.id,
            "status": choose_status(sheet, student.full_name),
            "taken_by": sheet.submitted_by,
            "taken_at": sheet.submitted_at,
        }
        for sheet in sheets
        for student in demo.students.values()
        if student.class_id == sheet.class_id
    ]
    session.execute(insert(AttendanceRecord), records)
    set_current_time_zone(demo.school.time_zone)
    update_attendance_alerts(demo.school.id, today, [demo.students["Nia Brook"].id])


def _create_sheet(demo: DemoSchool, school_class: SchoolClass, day: date) -> AttendanceSheet:
    usual_time = datetime.combine(day, time(8, 20), ZoneInfo(demo.school.time_zone))
    return AttendanceSheet(
        class_id=school_class.id,
        date=day,
        status=SheetStatus.SUBMITTED,
        submitted_at=min(usual_time, get_current_time()),
        submitted_by=school_class.homeroom_teacher_id,
    )
