from datetime import date, timedelta
from itertools import count

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.factories import create_student
from tests.trips.support import create_trip, get_roster, post_action, post_event

VALID_HISTORIES = [
    [],
    ["absent"],
    ["boarded"],
    ["absent", "boarded"],
    ["boarded", "dropped"],
    ["absent", "boarded", "dropped"],
]
STEPS = st.lists(
    st.tuples(st.sampled_from(["boarded", "dropped", "absent", "undo", "end"]), st.integers(0, 1)),
    min_size=6,
    max_size=14,
)


def test_no_sequence_of_writes_breaks_a_history_or_ends_with_a_student_on_board(
    driver_client, route, school_class, stop
):
    students = [create_student(school_class, stop=stop) for _ in range(2)]
    trip_dates = (date(2020, 1, 1) + timedelta(days=offset) for offset in count())

    @settings(max_examples=20, derandomize=True, deadline=None, database=None)
    @given(STEPS)
    def check_steps(steps):
        trip = create_trip(route, date=next(trip_dates))
        post_action(driver_client, trip, "start")
        event_ids_by_kind = [{}, {}]

        for action, index in steps:
            history = event_ids_by_kind[index]
            if action == "end":
                post_action(driver_client, trip, "end")
            elif action == "undo" and history:
                post_action(driver_client, trip, "undo", eventId=history.popitem()[1])
            elif (
                response := post_event(driver_client, trip, students[index], action)
            ).status_code == 200:
                history[action] = response.json["event"]["id"]

            roster = get_roster(driver_client, trip).json
            histories = [list(history) for history in event_ids_by_kind]
            assert all(history in VALID_HISTORIES for history in histories)
            assert len(roster["events"]) == sum(map(len, histories))
            assert roster["trip"]["status"] == "active" or all(
                history[-1:] != ["boarded"] for history in histories
            )

    check_steps()
