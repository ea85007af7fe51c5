"""The riders' guardians, and the messages and feed events that they receive."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from chalkline.common.clock import convert_to_school_time, get_current_time, get_school_date
from chalkline.common.current_user import CurrentUser
from chalkline.common.errors import ValidationError
from chalkline.infra.database import fetch_rows, get_session
from chalkline.modules.feed.schemas import BusFeedEvent
from chalkline.modules.students.contacts import select_guardian_ids
from chalkline.modules.students.models import Guardian, Student, StudentGuardian
from chalkline.modules.trips import roster
from chalkline.modules.trips.models import Trip, TripDirection, TripEvent, TripEventKind, TripStatus
from chalkline.modules.trips.schemas import ReportDelayRequest, TripGuardiansResponse
from chalkline.modules.trips.service import TripEndedError
from chalkline.modules.trips.transitions import RiderState

# A guardian's id and the text for that guardian.
GuardianMessage = tuple[UUID, str]

DIRECTION_NAMES = {TripDirection.AM: "morning", TripDirection.PM: "afternoon"}
MAX_DELAY_REPORT_AGE = timedelta(minutes=30)
RECORDED_TEMPLATES = {
    TripEventKind.ABSENT: "{name} was marked absent for {bus} at {time}.",
    TripEventKind.BOARDED: "Correction at {time}: {name} boarded {bus}.",
}
VOIDED_TEMPLATES = {
    TripEventKind.ABSENT: "Correction at {time}: {name} is no longer marked absent for {bus}.",
    TripEventKind.BOARDED: "Correction at {time}: {name} did not board {bus}.",
}


def list_guardians(trip: Trip, user: CurrentUser) -> TripGuardiansResponse:
    """Return the guardians of the riders of `trip` whom `user` may message."""
    statement = (
        select_guardian_ids(user.id)
        .add_columns(StudentGuardian.student_id, Guardian.name)
        .join(Guardian, Guardian.id == StudentGuardian.guardian_id)
        .where(Student.id.in_(select(roster.TRIP_MEMBERS.c.student_id)))
        .order_by(Guardian.name, Guardian.id)
    )
    rows = fetch_rows(statement, roster.create_roster_parameters(trip))
    return TripGuardiansResponse.model_validate({"guardians": rows})


def create_feed_event(trip: Trip, event: TripEvent) -> BusFeedEvent:
    return BusFeedEvent(
        type="bus_event_correction" if event.voided_at else "bus_event",
        event_id=event.id,
        trip_id=trip.id,
        student_id=event.student_id,
        kind=event.kind,
        at=event.voided_at or event.at,
        route_name=trip.route.name,
        direction=trip.direction,
    )


def create_absence_messages(trip: Trip, event: TripEvent, time_zone: str) -> list[GuardianMessage]:
    """Return the messages for `event`, whose recording or voiding began or ended an absence."""
    rows = get_session().execute(
        select(StudentGuardian.guardian_id, Student.full_name)
        .join_from(StudentGuardian, Student)
        .where(Student.id == event.student_id)
    )
    template = (VOIDED_TEMPLATES if event.voided_at else RECORDED_TEMPLATES)[event.kind]
    time_text = _format_time(event.voided_at or event.at, time_zone)
    return [
        (guardian_id, template.format(name=full_name, bus=_describe_bus(trip), time=time_text))
        for guardian_id, full_name in rows
    ]


def create_delay_messages(
    trip: Trip, request: ReportDelayRequest, time_zone: str
) -> list[GuardianMessage]:
    """Return one message for each guardian of a rider who is unmarked or on board."""
    if trip.status is TripStatus.ENDED:
        raise TripEndedError
    if trip.status is TripStatus.PLANNED and trip.date != get_school_date(time_zone):
        raise ValidationError("This trip is for another day.", code="trip_not_today")
    if get_current_time() - request.at > MAX_DELAY_REPORT_AGE:
        raise ValidationError("This message is too old to send now.", code="delay_expired")

    riders = roster.list_riders_by_state(trip, RiderState.UNMARKED, RiderState.BOARDED)
    guardian_ids = get_session().scalars(
        select(StudentGuardian.guardian_id)
        .where(StudentGuardian.student_id.in_([rider.student_id for rider in riders]))
        .distinct()
    )
    text = f"Please note: {_describe_bus(trip)} is running about {request.minutes} minutes late."
    return [(guardian_id, text) for guardian_id in guardian_ids]


def _describe_bus(trip: Trip) -> str:
    return f"the {trip.route.name} {DIRECTION_NAMES[trip.direction]} bus"


def _format_time(instant: datetime, time_zone: str) -> str:
    """Return "07:41", with the date unless it is today: a queued mark can arrive days later."""
    school_time = convert_to_school_time(instant, time_zone)
    if school_time.date() == get_school_date(time_zone):
        return f"{school_time:%H:%M}"
    return f"{school_time:%H:%M} on {school_time.day} {school_time:%B}"
