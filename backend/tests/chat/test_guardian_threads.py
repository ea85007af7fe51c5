from datetime import timedelta

import pytest

from chalkline.common.current_user import Role
from chalkline.infra.database import commit_transaction
from chalkline.modules.auth.access import authenticate_user
from chalkline.modules.auth.service import create_auth_session
from chalkline.modules.chat.service import post_guardian_system_messages
from chalkline.modules.trips.models import TripStatus
from tests.chat.support import get_url, list_messages, open_guardian_chat, send_message
from tests.support.clients import create_user_client
from tests.support.database import capture_statements, update_record
from tests.support.factories import (
    create_class,
    create_guardian,
    create_slot,
    create_student,
    create_user,
)


def list_contacts(client, search=""):
    return client.get("/api/v1/guardian-contacts", query_string={"search": search}).json["items"]


def post_system_messages(app, user, messages):
    """Post `messages` as `user` and return the statements that this ran."""
    with app.app_context():
        current_user = authenticate_user(create_auth_session(user)[0].id)
        with capture_statements(app) as statements:
            post_guardian_system_messages(current_user, messages)
            commit_transaction()
    return statements


@pytest.mark.parametrize("role", Role)
def test_staff_of_the_student_can_open_a_thread(request, guardian, role):
    thread = open_guardian_chat(request.getfixturevalue(f"{role}_client"), guardian).json

    assert (thread["title"], thread["studentNames"]) == ("Julia Reed", ["Adam Reed"])


@pytest.mark.parametrize("role", [Role.TEACHER, Role.DRIVER])
def test_unrelated_staff_cannot_reach_the_guardian(app, school, guardian, role):
    client = create_user_client(app, create_user(school, role))

    assert open_guardian_chat(client, guardian).status_code == 404
    assert list_contacts(client) == []


def test_another_school_cannot_reach_the_guardian(guardian, other_school_client):
    assert open_guardian_chat(other_school_client, guardian).status_code == 404
    assert list_contacts(other_school_client) == []


def test_subject_teacher_can_open_a_thread(app, school, school_class, guardian):
    subject_teacher = create_user(school, Role.TEACHER)
    create_slot(school_class, subject_teacher)

    assert open_guardian_chat(create_user_client(app, subject_teacher), guardian).status_code == 200


def test_driver_reaches_a_rider_who_left_the_route(active_trip, rider, guardian, driver_client):
    update_record(rider, route_id=None, stop_id=None)

    assert open_guardian_chat(driver_client, guardian).status_code == 200


def test_past_trip_grants_no_access(active_trip, route, guardian, driver_client):
    update_record(route, driver_id=None)
    update_record(active_trip, status=TripStatus.ENDED, date=active_trip.date - timedelta(days=1))

    assert open_guardian_chat(driver_client, guardian).status_code == 404


def test_thread_is_read_only_after_a_withdrawal(rider, guardian, teacher_client, teacher_socket):
    thread = open_guardian_chat(teacher_client, guardian).json

    update_record(rider, is_active=False)

    assert not teacher_client.get(get_url(thread)).json["canSend"]
    assert send_message(teacher_socket, thread)["error"]["code"] == "conversation_closed"


def test_contact_omits_a_sibling_in_another_class(school, rider, teacher_client):
    guardian = create_guardian(rider, create_student(create_class(school, name="3A"), "Eve Reed"))

    assert list_contacts(teacher_client) == [
        {"id": str(guardian.id), "name": "Julia Reed", "studentNames": ["Adam Reed"]}
    ]
    assert list_contacts(teacher_client, "eve") == []


@pytest.mark.parametrize(("search", "match_count"), [("JULIA", 1), ("ádam", 1), ("zoe", 0)])
def test_search_matches_guardian_or_student(guardian, teacher_client, search, match_count):
    assert len(list_contacts(teacher_client, search)) == match_count


def test_system_messages_continue_the_thread(app, driver, driver_client, guardian):
    post_system_messages(app, driver, [(guardian.id, "Absent"), (guardian.id, "Boarded")])
    post_system_messages(app, driver, [(guardian.id, "Late")])

    messages = list_messages(driver_client, open_guardian_chat(driver_client, guardian).json)
    assert [(item["sequence"], item["kind"], item["text"]) for item in messages] == [
        (1, "system", "Absent"),
        (2, "system", "Boarded"),
        (3, "system", "Late"),
    ]


@pytest.mark.parametrize(("guardian_count", "statement_count"), [(0, 0), (1, 5), (12, 5)])
def test_system_message_statement_count(app, driver, rider, guardian_count, statement_count):
    messages = [(create_guardian(rider).id, "Running late") for _ in range(guardian_count)]

    assert len(post_system_messages(app, driver, messages)) == statement_count
