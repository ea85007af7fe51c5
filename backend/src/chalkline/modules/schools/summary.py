"""The record counts behind the Admin Console's tiles and set-up checklist."""

from sqlalchemy import func, select

from chalkline.infra.database import fetch_rows
from chalkline.modules.bus_routes.models import Route
from chalkline.modules.classes.models import SchoolClass
from chalkline.modules.schools.schemas import SchoolSummaryResponse
from chalkline.modules.students.access import select_student_count
from chalkline.modules.subjects.models import Subject
from chalkline.modules.timetable.models import TimetableSlot
from chalkline.modules.users.models import User

SELECT_COUNTS = select(
    select(func.count(User.id)).where(User.is_active).label("user_count"),
    select(func.count(SchoolClass.id)).where(~SchoolClass.is_archived).label("class_count"),
    select(func.count(Subject.id)).label("subject_count"),
    select_student_count().label("student_count"),
    select(func.count(TimetableSlot.id)).label("slot_count"),
    select(func.count(Route.id)).where(~Route.is_archived).label("route_count"),
)


def get_school_summary() -> SchoolSummaryResponse:
    return SchoolSummaryResponse.model_validate(fetch_rows(SELECT_COUNTS)[0])
