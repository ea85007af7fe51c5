"""The rider state machine. The app has the same rules; both are tested from one case file."""

from collections.abc import Iterable
from enum import StrEnum

from chalkline.modules.trips.models import TripEventKind


class RiderState(StrEnum):
    UNMARKED = "unmarked"
    ABSENT = "absent"
    BOARDED = "boarded"
    DROPPED = "dropped"


EVENT_ORDER = list(TripEventKind)
ALLOWED_KINDS: dict[RiderState, set[TripEventKind]] = {
    RiderState.UNMARKED: {TripEventKind.BOARDED, TripEventKind.ABSENT},
    RiderState.ABSENT: {TripEventKind.BOARDED},
    RiderState.BOARDED: {TripEventKind.DROPPED},
    RiderState.DROPPED: set(),
}


def get_rider_state(effective_kinds: Iterable[TripEventKind]) -> RiderState:
    """Return the state after `effective_kinds`, in any order; phone clocks decide nothing."""
    return RiderState(max(effective_kinds, key=EVENT_ORDER.index, default=RiderState.UNMARKED))


def is_transition_allowed(state: RiderState, kind: TripEventKind) -> bool:
    return kind in ALLOWED_KINDS[state]
