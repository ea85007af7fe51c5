from flask import Response

from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.common.workbooks import XLSX_RESPONSE, send_workbook
from chalkline.modules.auth.access import require_roles
from chalkline.modules.classes.access import get_teaching_class
from chalkline.modules.exports import service
from chalkline.modules.exports.schemas import DateRangeQuery, MarksExportQuery

blueprint = create_blueprint("exports")


@blueprint.get("/exports/attendance", responses={200: XLSX_RESPONSE})
@require_roles(Role.TEACHER, Role.OFFICER, Role.ADMIN)
def export_attendance(query: DateRangeQuery) -> Response:
    return send_workbook("attendance", service.build_attendance_table(get_current_user(), query))


@blueprint.get("/exports/marks", responses={200: XLSX_RESPONSE})
@require_roles(Role.TEACHER, Role.ADMIN)
def export_marks(query: MarksExportQuery) -> Response:
    school_class = get_teaching_class(get_current_user(), query.class_id)
    return send_workbook("marks", service.build_marks_table(school_class))


@blueprint.get("/exports/trip-events", responses={200: XLSX_RESPONSE})
@require_roles(Role.ADMIN)
def export_trip_events(query: DateRangeQuery) -> Response:
    return send_workbook("trip-events", service.build_trip_event_table(get_current_user(), query))
