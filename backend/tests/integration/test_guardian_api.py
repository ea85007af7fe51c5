from io import BytesIO
from uuid import uuid4

import pytest

from chalkline.common.current_user import Role
from tests.chat.support import list_conversations
from tests.support.clients import receive_events
from tests.support.database import capture_statements, update_record
from tests.support.factories import (
    create_class,
    create_guardian,
    create_school,
    create_student,
    create_user,
)
from tests.support.notices import list_notices

GUARDIANS_URL = "/api/v1/integration/guardians"


def post_message(client, guardian, staff_member, headers=None, **fields):
    body = {"staffId": str(staff_member.id), "text": "He is unwell."} | fields
    return client.post(f"{GUARDIANS_URL}/{guardian.id}/messages", json=body, headers=headers)


def upload_note(client, guardian):
    url = f"{GUARDIANS_URL}/{guardian.id}/attachments/{uuid4()}"
    return client.put(url, data={"file": (BytesIO(b"%PDF-1.7"), "Note.pdf")})


def get_contacts(client, guardian, student):
    return client.get(f"{GUARDIANS_URL}/{guardian.id}/students/{student.id}/contacts")


def test_guardians_are_listed_with_their_students(parent_client, guardian):
    [item] = parent_client.get(GUARDIANS_URL).json["items"]

    assert item["name"] == "Julia Reed"
    assert [(row["fullName"], row["className"]) for row in item["students"]] == [
        ("Adam Reed", "5B")
    ]


def test_guardian_of_a_withdrawn_student_is_unavailable(parent_client, guardian, rider, admin):
    update_record(rider, is_active=False)

    assert parent_client.get(GUARDIANS_URL).json["items"] == []
    assert post_message(parent_client, guardian, admin).status_code == 404


def test_guardian_of_another_school_is_unavailable(parent_client, admin):
    student = create_student(create_class(create_school()))
    guardian = create_guardian(student)

    assert parent_client.get(GUARDIANS_URL).json["items"] == []
    assert post_message(parent_client, guardian, admin).status_code == 404
    assert upload_note(parent_client, guardian).status_code == 404
    assert get_contacts(parent_client, guardian, student).status_code == 404


def test_contacts_are_the_staff_of_the_student(school, parent_client, guardian, rider):
    create_user(school, Role.TEACHER, Role.DRIVER)
    create_user(create_school(), Role.ADMIN)

    contacts = get_contacts(parent_client, guardian, rider).json["items"]

    names = [contact["displayName"] for contact in contacts]
    assert names == ["Grace Okafor", "Nadia Karim", "Sam Ortiz"]


def test_unlinked_student_returns_404(parent_client, guardian, school_class):
    student = create_student(school_class, "Zoe Hart")

    response = get_contacts(parent_client, guardian, student)

    assert response.status_code == 404
    assert response.json["message"] == (
        f"student_id {student.id} is not an enrolled student of guardian_id {guardian.id}."
    )


def test_message_with_a_file_arrives_live(parent_client, guardian, teacher, teacher_socket):
    attachments = [{"id": upload_note(parent_client, guardian).json["id"]}]

    post_message(parent_client, guardian, teacher, attachments=attachments)

    [message] = receive_events(teacher_socket, "message:new")
    assert (message["senderName"], message["attachments"][0]["name"]) == ("Julia Reed", "Note.pdf")


def test_message_notifies_the_staff_member(parent_client, guardian, teacher, teacher_client):
    post_message(parent_client, guardian, teacher)

    [notice] = list_notices(teacher_client)
    assert (notice["title"], notice["body"]) == ("Julia Reed", "He is unwell.")


def test_replay_stores_one_message(parent_client, guardian, teacher, teacher_client):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        post_message(parent_client, guardian, teacher, headers)

    assert list_conversations(teacher_client)[0]["unreadCount"] == 1


def test_message_to_unrelated_staff_is_refused(school, parent_client, guardian):
    for user in [create_user(school, Role.TEACHER), create_user(create_school(), Role.ADMIN)]:
        assert post_message(parent_client, guardian, user).json["fields"] == {
            "staffId": f"staffId {user.id} is not a contact of guardian_id {guardian.id}."
        }


def test_upload_of_another_guardian_is_refused(parent_client, guardian, rider, teacher):
    attachments = [{"id": upload_note(parent_client, create_guardian(rider)).json["id"]}]

    response = post_message(parent_client, guardian, teacher, attachments=attachments)

    assert list(response.json["fields"]) == ["attachments"]


@pytest.mark.parametrize("guardian_count", [1, 6])
def test_guardian_list_runs_three_statements(app, parent_client, rider, guardian_count):
    for _ in range(guardian_count):
        create_guardian(rider)

    with capture_statements(app) as statements:
        parent_client.get(GUARDIANS_URL)

    assert len(statements) == 3
