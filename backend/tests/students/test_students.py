import pytest

from chalkline.common.current_user import Role
from tests.support.database import capture_statements, reload_record, update_record
from tests.support.factories import (
    create_class,
    create_route,
    create_school,
    create_stop,
    create_student,
    create_user,
)
from tests.trips.support import list_event_kinds, post_event


def post_student(client, school_class, **values):
    return client.post(
        "/api/v1/students", json={"fullName": "Zoe Hart", "classId": school_class.id, **values}
    )


def put_status(client, student, *, is_active):
    return client.put(f"/api/v1/students/{student.id}/status", json={"isActive": is_active})


def post_move(client, students, school_class):
    body = {"studentIds": [student.id for student in students], "classId": school_class.id}
    return client.post("/api/v1/students/move", json=body)


def list_names(client, **query):
    return [
        student["fullName"]
        for student in client.get("/api/v1/students", query_string=query).json["items"]
    ]


def test_new_student_reaches_the_drivers_schedule(admin_client, driver_client, school_class, stop):
    post_student(
        admin_client,
        school_class,
        routeId=stop.route_id,
        stopId=stop.id,
        transportNote="Front seat",
    )

    [rider] = driver_client.get("/api/v1/driver/schedule").json["routes"][0]["riders"]

    assert (rider["stopId"], rider["transportNote"]) == (str(stop.id), "Front seat")


def test_stop_must_be_on_the_route(admin_client, school_class, driver, route):
    other_stop = create_stop(create_route(driver, name="Riverside"))

    response = post_student(admin_client, school_class, routeId=route.id, stopId=other_stop.id)

    assert response.json["fields"] == {"stopId": "Choose a stop on the student’s route."}


def test_stop_needs_a_route(admin_client, school_class, stop):
    assert list(post_student(admin_client, school_class, stopId=stop.id).json["fields"]) == [
        "stopId"
    ]


def test_route_of_another_school_is_a_field_error(admin_client, school_class):
    other_route = create_route(create_user(create_school(), Role.DRIVER))

    response = post_student(admin_client, school_class, routeId=other_route.id)

    assert response.json["fields"] == {"routeId": "Choose a current route."}


def test_class_of_another_school_is_a_field_error(other_school_client, school_class):
    assert post_student(other_school_client, school_class).json["fields"] == {
        "classId": "Choose a current class."
    }


def test_duplicate_external_id_is_a_field_error(admin_client, school_class):
    create_student(school_class, external_id="00417")

    response = post_student(admin_client, school_class, externalId="00417")

    assert response.json["fields"] == {"externalId": "Another student already has this ID."}


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("emile", ["Émile Roux"]),
        ("NOWAK luc", ["Łucja Nowak"]),
        ("o'neill", ["Øystein O’Neill"]),
        ("ИВАН", ["Иван Петров"]),
        ("00417", ["Zoe Hart"]),
        ("%", []),
        ("_", []),
        ("\\", []),
    ],
)
def test_search_ignores_case_and_accents(officer_client, school_class, search, expected_names):
    for name in ["Émile Roux", "Łucja Nowak", "Øystein O’Neill", "Иван Петров"]:
        create_student(school_class, name)
    create_student(school_class, "Zoe Hart", external_id="00417")

    assert list_names(officer_client, search=search) == expected_names


def test_teacher_finds_only_students_of_own_classes(teacher_client, school, rider):
    other_student = create_student(create_class(school, name="6A"), "Zoe Hart")

    assert list_names(teacher_client) == ["Adam Reed"]
    assert teacher_client.get(f"/api/v1/students/{other_student.id}").status_code == 404


@pytest.mark.parametrize(
    ("role", "is_teaching"), [("teacher", True), ("admin", True), ("officer", False)]
)
def test_profile_reports_teaching_access(request, rider, role, is_teaching):
    response = request.getfixturevalue(f"{role}_client").get(f"/api/v1/students/{rider.id}")

    assert response.json["isTeaching"] is is_teaching


def test_page_takes_2_statements(app, admin_client, school_class, stop):
    for index in range(6):
        create_student(school_class, f"Student {index}", stop=stop)
    cursor = admin_client.get("/api/v1/students?limit=3").json["nextCursor"]

    with capture_statements(app) as statements:
        names = list_names(admin_client, cursor=cursor)

    assert names == ["Student 3", "Student 4", "Student 5"]
    assert len(statements) == 2


def test_withdrawn_student_is_listed_separately(admin_client, rider):
    put_status(admin_client, rider, is_active=False)

    assert (list_names(admin_client), list_names(admin_client, isActive="false")) == (
        [],
        ["Adam Reed"],
    )


def test_student_withdrawn_while_on_board_can_be_dropped(
    admin_client, driver_client, active_trip, rider
):
    post_event(driver_client, active_trip, rider, "boarded")
    put_status(admin_client, rider, is_active=False)

    post_event(driver_client, active_trip, rider, "dropped")

    assert list_event_kinds(driver_client, active_trip) == ["boarded", "dropped"]


def test_student_cannot_return_to_an_archived_class(admin_client, school_class):
    student = create_student(school_class, is_active=False)
    update_record(school_class, is_archived=True)

    response = put_status(admin_client, student, is_active=True)

    assert response.json["message"] == "5B is archived. Move Adam Reed to a current class first."


def test_move_of_20_students_takes_7_statements(app, admin_client, school, school_class):
    students = [create_student(school_class) for _ in range(20)]
    new_class = create_class(school, name="6B")

    with capture_statements(app) as statements:
        post_move(admin_client, students, new_class)

    assert len(list_names(admin_client, classId=new_class.id)) == 20
    assert len(statements) == 7


def test_move_with_a_student_of_another_school_moves_nobody(
    admin_client, school, school_class, rider
):
    other_student = create_student(create_class(create_school()))

    response = post_move(admin_client, [rider, other_student], create_class(school, name="6B"))

    assert response.json["fields"] == {
        "studentIds": "One of these students is no longer available."
    }
    assert reload_record(rider).class_id == school_class.id
