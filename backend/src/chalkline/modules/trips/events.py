"""Records and voids riders' events. Callers hold the trip's row lock (`lock_writable_trip`)."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, insert, or_, select

from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import NotFoundError, ValidationError
from chalkline.infra.database import get_session
from chalkline.modules.students.models import Student
from chalkline.modules.trips.access import is_trip_driver
from chalkline.modules.trips.models import Rider, Trip, TripEvent, TripEventKind, TripStatus
from chalkline.modules.trips.notices import notify_admins
from chalkline.modules.trips.schemas import RecordTripEventRequest
from chalkline.modules.trips.service import TripEndedError, TripNotStartedError, reactivate_trip
from chalkline.modules.trips.transitions import RiderState, get_rider_state, is_transition_allowed

INVALID_TRANSITION_MESSAGES = {
    RiderState.UNMARKED: "Mark this student boarded before marking them dropped.",
    RiderState.ABSENT: "This student is marked absent. Mark them boarded first.",
    RiderState.BOARDED: "This student is on board. Undo that before marking them absent.",
    RiderState.DROPPED: "This student has already been dropped off.",
}

INSERT_EVENT = insert(TripEvent)
SELECT_RIDER = select(Rider.student_id).where(
    Rider.trip_id == bindparam("trip_id"), Rider.student_id == bindparam("student_id")
)
SELECT_RELATED_EVENTS = select(TripEvent).where(
    TripEvent.trip_id == bindparam("trip_id"),
    or_(TripEvent.student_id == bindparam("student_id"), TripEvent.id == bindparam("event_id")),
)


@dataclass(frozen=True)
class EventResult:
    """`event` is the event that was recorded, repeated or voided, if there is one."""

    event: TripEvent | None
    changes_state: bool = False
    # True if the rider's state became ABSENT or ceased to be.
    changes_absence: bool = False


def record_trip_event(
    trip: Trip, user: CurrentUser, request: RecordTripEventRequest
) -> EventResult:
    """Record an event. A repeated event id or rider state changes nothing.

    Neither does a queued mark that a colleague has recorded since it was made.
    """
    _validate_trip_status(trip, user)
    events = _list_related_events(trip, request.student_id, request.id)
    state = _get_state(events)
    matches = (event for event in events if event.kind is request.kind and not event.voided_at)
    match = next(matches, None)
    if state.value == request.kind.value or any(event.id == request.id for event in events):
        return EventResult(match)
    if match and match.recorded_by != user.id and request.at <= match.at:
        return EventResult(match)
    if not is_transition_allowed(state, request.kind):
        raise ValidationError(INVALID_TRANSITION_MESSAGES[state], code="invalid_transition")
    if not events:
        _ensure_rider(trip, request.student_id, request.kind)

    event = _insert_event(trip, user, request)
    new_state = RiderState(event.kind)
    _reactivate_if_boarded(trip, user, new_state)
    return _create_change_result(event, state, new_state)


def undo_trip_event(
    trip: Trip, user: CurrentUser, event_id: UUID, *, voided_at: datetime
) -> EventResult:
    """Void event `event_id`. An unknown or already voided id changes nothing."""
    _validate_trip_status(trip, user)
    event = get_session().get(TripEvent, {"trip_id": trip.id, "id": event_id})
    if event is None or event.voided_at:
        return EventResult(None)
    events = _list_related_events(trip, event.student_id, event_id)
    state = _get_state(events)
    if state.value != event.kind.value:
        raise ValidationError(
            "This student has a later mark. Undo that one first.", code="event_not_latest"
        )

    event.voided_at = voided_at
    new_state = _get_state(events)
    _reactivate_if_boarded(trip, user, new_state)
    return _create_change_result(event, state, new_state)


def _insert_event(trip: Trip, user: CurrentUser, request: RecordTripEventRequest) -> TripEvent:
    """Insert the event without the cost of an ORM flush. The result is not in the session."""
    values = {"school_id": trip.school_id, "trip_id": trip.id, "recorded_by": user.id}
    values |= request.model_dump(by_alias=False)
    # A receiver without a fix reports (0, 0). Unlike a position, the event must not be refused.
    if (request.lat, request.lng) == (0, 0):
        del values["lat"], values["lng"]
    get_session().connection().execute(INSERT_EVENT, values)
    return TripEvent(**values)


def _create_change_result(
    event: TripEvent, previous_state: RiderState, new_state: RiderState
) -> EventResult:
    changes_absence = RiderState.ABSENT in (previous_state, new_state)
    return EventResult(event, changes_state=True, changes_absence=changes_absence)


def _reactivate_if_boarded(trip: Trip, user: CurrentUser, rider_state: RiderState) -> None:
    if trip.status is TripStatus.ENDED and rider_state is RiderState.BOARDED:
        reactivate_trip(trip)
        notify_admins(
            trip,
            title=f"{trip.route.name} is active again",
            body=f"A mark from {user.display_name} shows a student on board after the trip ended.",
            actor_id=user.id,
        )


def _validate_trip_status(trip: Trip, user: CurrentUser) -> None:
    """An ended trip still accepts its driver's events, which may have been queued offline."""
    if trip.status is TripStatus.PLANNED:
        raise TripNotStartedError
    if trip.status is TripStatus.ENDED and not is_trip_driver(user, trip):
        raise TripEndedError


def _list_related_events(trip: Trip, student_id: UUID, event_id: UUID) -> Sequence[TripEvent]:
    """Return the events of `trip`, voided or not, that have `student_id` or `event_id`."""
    parameters = {"trip_id": trip.id, "student_id": student_id, "event_id": event_id}
    return get_session().scalars(SELECT_RELATED_EVENTS, parameters).all()


def _get_state(events: Iterable[TripEvent]) -> RiderState:
    return get_rider_state(event.kind for event in events if event.voided_at is None)


def _ensure_rider(trip: Trip, student_id: UUID, kind: TripEventKind) -> None:
    """Add the student to `trip` if on its route or, for BOARDED, anywhere in the school."""
    session = get_session()
    if session.connection().scalar(SELECT_RIDER, {"trip_id": trip.id, "student_id": student_id}):
        return
    student = session.get(Student, student_id)
    if student is None:
        raise NotFoundError
    is_on_route = student.route_id == trip.route_id
    if not is_on_route and kind is not TripEventKind.BOARDED:
        raise ValidationError("This student is no longer on this route.", code="not_a_rider")
    stop_id = student.stop_id if is_on_route else None
    session.add(Rider(trip_id=trip.id, student_id=student_id, stop_id=stop_id))
    session.flush()
