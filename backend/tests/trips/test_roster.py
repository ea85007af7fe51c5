from tests.support.database import capture_statements, update_record
from tests.support.factories import create_student
from tests.trips.support import create_trip, get_roster, list_rider_names, post_action


def test_roster_is_sorted_ignoring_case_and_accents(driver_client, school_class, route, stop):
    for name in ["Zoe", "de Wit", "Émile", "adam", "Emma", "Øystein", "Łucja"]:
        create_student(school_class, name, stop=stop)

    names = list_rider_names(driver_client, create_trip(route))

    assert names == ["adam", "de Wit", "Émile", "Emma", "Łucja", "Øystein", "Zoe"]


def test_roster_exposes_only_what_a_driver_may_see(driver_client, planned_trip, rider, stop):
    update_record(rider, transport_note="Sits at the front", external_id="00417")

    assert get_roster(driver_client, planned_trip).json["riders"] == [
        {
            "studentId": str(rider.id),
            "fullName": "Adam Reed",
            "className": "5B",
            "stopId": str(stop.id),
            "transportNote": "Sits at the front",
        }
    ]


def test_planned_roster_omits_a_withdrawn_student(driver_client, planned_trip, rider):
    update_record(rider, is_active=False)

    assert list_rider_names(driver_client, planned_trip) == []


def test_student_removed_from_the_route_after_start_stays(driver_client, active_trip, rider):
    update_record(rider, route_id=None, stop_id=None)

    assert list_rider_names(driver_client, active_trip) == ["Adam Reed"]


def test_student_added_after_start_appears(driver_client, active_trip, school_class, stop):
    create_student(school_class, "Zoe Hart", stop=stop)

    assert list_rider_names(driver_client, active_trip) == ["Adam Reed", "Zoe Hart"]


def test_ended_roster_holds_the_students_of_its_end(driver_client, active_trip, school_class, stop):
    create_student(school_class, "Lina Koss", stop=stop)
    post_action(driver_client, active_trip, "end")
    create_student(school_class, "Zoe Hart", stop=stop)

    assert list_rider_names(driver_client, active_trip) == ["Adam Reed", "Lina Koss"]


def test_roster_of_40_takes_5_statements(app, driver_client, active_trip, school_class, stop):
    for index in range(39):
        create_student(school_class, f"Student {index}", stop=stop)

    with capture_statements(app) as statements:
        response = get_roster(driver_client, active_trip)

    assert len(response.json["riders"]) == 40
    assert len(statements) <= 5
