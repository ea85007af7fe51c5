"""Lists a school's or a student's safety alerts."""

from sqlalchemy import or_, select

from chalkline.common.clock import get_school_date
from chalkline.common.current_user import CurrentUser
from chalkline.common.pagination import fetch_page
from chalkline.modules.safety_alerts.models import SafetyAlert
from chalkline.modules.safety_alerts.schemas import SafetyAlertPage, SafetyAlertQuery


def list_alerts(user: CurrentUser, query: SafetyAlertQuery) -> SafetyAlertPage:
    is_open = SafetyAlert.resolved_at.is_(None)
    statement = select(SafetyAlert).where(is_open)
    if query.student_id:
        has_note_today = SafetyAlert.resolved_by.is_not(None) & (
            SafetyAlert.date == get_school_date(user.time_zone)
        )
        statement = select(SafetyAlert).where(
            SafetyAlert.student_id == query.student_id, or_(is_open, has_note_today)
        )
    page = fetch_page(statement, query, [SafetyAlert.raised_at, SafetyAlert.id], is_descending=True)
    return SafetyAlertPage.model_validate(page)
