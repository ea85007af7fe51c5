"""Raises and resolves alerts. Each update recomputes them, so arrival order is irrelevant."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from chalkline.common.clock import get_current_time
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import ValidationError
from chalkline.infra.database import get_session
from chalkline.infra.socket_server import emit_after_commit, get_role_room
from chalkline.modules.notices.models import NoticeCategory
from chalkline.modules.notices.service import DeepLink, send_notice
from chalkline.modules.safety_alerts import conditions
from chalkline.modules.safety_alerts.models import SafetyAlert
from chalkline.modules.safety_alerts.schemas import SafetyAlertEvent
from chalkline.modules.trips.models import Trip, TripDirection, TripEvent, TripEventKind
from chalkline.modules.users.access import OFFICE_ROLES, build_active_role_condition
from chalkline.modules.users.models import User


def update_attendance_alerts(school_id: UUID, day: date, student_ids: list[UUID]) -> None:
    """Update the alerts of `student_ids` after their class records on `day` changed."""
    if not student_ids:
        return
    # A trip write holds its trip's row lock. Sharing those locks orders this transaction before
    # or after it, so that one of the two sees the records of both.
    get_session().execute(
        select(Trip.id).where(Trip.date == day).order_by(Trip.id).with_for_update(read=True)
    )
    _update_student_alerts(school_id, day, student_ids)


def update_trip_event_alerts(trip: Trip, event: TripEvent) -> None:
    """Update the alerts that depend on `event`, after it was recorded or voided."""
    if event.kind is TripEventKind.DROPPED:
        update_departure_alerts(trip)
    else:
        _update_student_alerts(trip.school_id, trip.date, [event.student_id])


def update_departure_alerts(trip: Trip) -> None:
    """Update all riders' alerts after a drop, End or Resume, which change `HAS_DEPARTED`."""
    if trip.direction is TripDirection.PM:
        get_session().flush()
        parameters = {
            "school_id": trip.school_id,
            "date": trip.date,
            "trip_id": trip.id,
            "route_id": trip.route_id,
        }
        student_days = conditions.load_student_days(conditions.SELECT_BY_TRIP_ID, parameters)
        _reconcile_alerts(trip.school_id, trip.date, student_days)


def resolve_alert(alert: SafetyAlert, user: CurrentUser, note: str) -> None:
    if alert.resolved_by:
        raise ValidationError("A colleague has already resolved this alert.", code="alert_resolved")
    alert.resolved_at = get_current_time()
    alert.resolved_by = user.id
    alert.resolution_note = note
    _emit_update(alert.school_id, [alert.student_id])


def _update_student_alerts(school_id: UUID, day: date, student_ids: list[UUID]) -> None:
    get_session().flush()
    parameters = {"school_id": school_id, "date": day, "student_ids": student_ids}
    student_days = conditions.load_student_days(conditions.SELECT_BY_STUDENT_IDS, parameters)
    _reconcile_alerts(school_id, day, student_days)


def _reconcile_alerts(
    school_id: UUID, day: date, student_days: list[conditions.StudentDay]
) -> None:
    new_alerts: list[dict[str, object]] = []
    corrected_keys: list[tuple[UUID, str]] = []
    for student_day in student_days:
        student_id, open_kinds = student_day.student_id, student_day.open_alert_kinds or []
        required_alerts = conditions.describe_alerts(student_day)
        corrected_keys += [(student_id, kind) for kind in open_kinds if kind not in required_alerts]
        new_alerts += [
            {"student_id": student_id, "kind": kind, "title": title, "description": description}
            for kind, (title, description) in required_alerts.items()
            if kind not in open_kinds
        ]

    if corrected_keys:
        get_session().execute(
            update(SafetyAlert)
            .where(
                SafetyAlert.date == day,
                tuple_(SafetyAlert.student_id, SafetyAlert.kind).in_(corrected_keys),
            )
            .values(resolved_at=get_current_time())
        )
        _emit_update(school_id, [student_id for student_id, _ in corrected_keys])
    if new_alerts:
        _raise_alerts(school_id, day, new_alerts)


def _raise_alerts(school_id: UUID, day: date, new_alerts: list[dict[str, object]]) -> None:
    """An alert that a correction resolved opens again; one that a user resolved does not."""
    session = get_session()
    shared_values = {
        "school_id": school_id,
        "date": day,
        "raised_at": get_current_time(),
        "resolved_at": None,
    }
    statement = insert(SafetyAlert).values([alert | shared_values for alert in new_alerts])
    alerts = session.scalars(
        statement.on_conflict_do_update(
            index_elements=[SafetyAlert.student_id, SafetyAlert.date, SafetyAlert.kind],
            set_={
                name: statement.excluded[name]
                for name in ["description", "raised_at", "resolved_at"]
            },
            where=SafetyAlert.resolved_at.is_not(None) & SafetyAlert.resolved_by.is_(None),
        ).returning(SafetyAlert)
    ).all()
    recipient_ids = session.scalars(
        select(User.id).where(build_active_role_condition(*OFFICE_ROLES))
    ).all()
    for alert in alerts:
        send_notice(
            recipient_ids,
            category=NoticeCategory.ROUTE,
            title=alert.title,
            body=alert.description,
            deep_link=DeepLink("student", alert.student_id),
            # Whoever made the second record does not know about the first, so is told too.
            actor_id=None,
        )
        _emit_update(school_id, [alert.student_id])


def _emit_update(school_id: UUID, student_ids: list[UUID]) -> None:
    rooms = [get_role_room(school_id, role) for role in OFFICE_ROLES]
    emit_after_commit("alert:update", SafetyAlertEvent(student_ids=student_ids), rooms)
