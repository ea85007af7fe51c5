import pytest

from chalkline.modules.trips.models import TripEventKind
from chalkline.modules.trips.transitions import RiderState, get_rider_state, is_transition_allowed
from tests.support.rule_cases import load_rule_cases

CASES = load_rule_cases("tripTransitions")


@pytest.mark.parametrize("case", CASES)
def test_events_determine_rider_state(case):
    assert get_rider_state(map(TripEventKind, case["events"])) == case["state"]


@pytest.mark.parametrize("case", CASES)
def test_state_determines_allowed_kinds(case):
    state = RiderState(case["state"])

    allowed_kinds = [kind for kind in TripEventKind if is_transition_allowed(state, kind)]

    assert allowed_kinds == case["allowedKinds"]
