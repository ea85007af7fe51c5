"""The roles and the school boundary of every set-up operation."""

import pytest

from tests.support.factories import create_guardian, create_slot, get_or_create_subject

NIL_ID = "00000000-0000-0000-0000-000000000000"
USER = {"username": "a", "displayName": "A", "roles": ["driver"]}
STUDENT = {"fullName": "A", "classId": NIL_ID}
STOP = {"name": "A", "lat": 1, "lng": 1}
SLOT = {"classId": NIL_ID, "subject": "A", "weekday": 1, "start": "08:00", "end": "09:00"}

ADMIN_RECORD_OPERATIONS = [
    ("GET", "/users/{user}", None),
    ("PUT", "/users/{user}", USER),
    ("PUT", "/users/{user}/status", {"isActive": False}),
    ("POST", "/users/{user}/password-reset", None),
    ("PUT", "/classes/{school_class}", {"name": "A"}),
    ("PUT", "/classes/{school_class}/status", {"isArchived": True}),
    ("DELETE", "/classes/{school_class}", None),
    ("PUT", "/subjects/{subject}", {"name": "A"}),
    ("DELETE", "/subjects/{subject}", None),
    ("PUT", "/students/{student}", STUDENT),
    ("PUT", "/students/{student}/status", {"isActive": False}),
    ("GET", "/routes/{route}", None),
    ("PUT", "/routes/{route}", {"name": "A"}),
    ("DELETE", "/routes/{route}", None),
    ("POST", "/routes/{route}/stops", STOP),
    ("PUT", "/routes/{route}/stop-order", {"stopIds": []}),
    ("PUT", "/stops/{stop}", STOP),
    ("DELETE", "/stops/{stop}", None),
    ("POST", "/stops/{stop}/students", {}),
    ("PUT", "/timetable/slots/{slot}", SLOT),
    ("DELETE", "/timetable/slots/{slot}", None),
]
ADMIN_LIST_PATHS = ["/users", "/guardians", "/routes"]
CREATE_PATHS = ["/users", "/classes", "/subjects", "/students", "/routes", "/timetable/slots"]
ADMIN_OPERATIONS = [
    *ADMIN_RECORD_OPERATIONS,
    *[("GET", path, None) for path in [*ADMIN_LIST_PATHS, "/school/summary", "/countries"]],
    *[("POST", path, {}) for path in [*CREATE_PATHS, "/students/move"]],
    ("PUT", "/school", {}),
]
STAFF_RECORD_PATHS = ["/classes/{school_class}", "/students/{student}", "/timetable/slots/{slot}"]
STAFF_LIST_PATHS = ["/classes", "/students", "/subjects", "/timetable/slots", "/timetable/classes"]


@pytest.fixture
def record_ids(school, driver, school_class, route, stop, rider):
    return {
        "user": driver.id,
        "school_class": school_class.id,
        "student": rider.id,
        "guardian": create_guardian(rider).id,
        "route": route.id,
        "stop": stop.id,
        "slot": create_slot(school_class).id,
        "subject": get_or_create_subject(school.id).id,
    }


def assert_status(client, operations, record_ids, expected_status):
    for method, path, body in operations:
        response = client.open(f"/api/v1{path.format(**record_ids)}", method=method, json=body)
        assert response.status_code == expected_status, f"{method} {path}"


@pytest.mark.parametrize("role", ["driver", "teacher", "officer"])
def test_only_an_admin_sets_up_the_school(request, record_ids, role):
    assert_status(request.getfixturevalue(f"{role}_client"), ADMIN_OPERATIONS, record_ids, 403)


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("driver", 403), ("teacher", 200), ("officer", 200), ("admin", 200)],
)
def test_every_role_except_driver_reads_classes(request, record_ids, role, expected_status):
    operations = [("GET", path, None) for path in STAFF_RECORD_PATHS + STAFF_LIST_PATHS]

    assert_status(
        request.getfixturevalue(f"{role}_client"), operations, record_ids, expected_status
    )


def test_records_of_another_school_return_404(other_school_client, record_ids):
    operations = ADMIN_RECORD_OPERATIONS + [("GET", path, None) for path in STAFF_RECORD_PATHS]

    assert_status(other_school_client, operations, record_ids, 404)


@pytest.mark.parametrize("path", [*ADMIN_LIST_PATHS, *STAFF_LIST_PATHS, "/staff"])
def test_list_omits_the_records_of_another_school(other_school_client, record_ids, path):
    items = other_school_client.get(f"/api/v1{path}").json["items"]

    assert {item["id"] for item in items}.isdisjoint(map(str, record_ids.values()))
