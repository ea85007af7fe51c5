from uuid import uuid4

import pytest

from chalkline.modules.attachments.models import Attachment
from chalkline.modules.behaviour import listing
from chalkline.modules.behaviour.models import BehaviourEntry
from tests.support.attachments import upload_file, upload_image
from tests.support.database import capture_statements, list_records
from tests.support.factories import create_class, create_student

ENTRY_BODY = {"kind": "positive", "category": "Effort", "note": "", "images": []}
RECENT_PATH = "/api/v1/own-classes/behaviour"


def post_entry(client, student, **values):
    body = ENTRY_BODY | {"id": str(uuid4()), "at": "2026-01-12T08:00:00Z"}
    return client.post(f"/api/v1/students/{student.id}/behaviour", json=body | values)


def put_entry(client, entry, **values):
    return client.put(f"/api/v1/behaviour/{entry['id']}", json=ENTRY_BODY | values)


def get_entries(client, student):
    return client.get(f"/api/v1/students/{student.id}/behaviour")


def test_entries_are_ordered_by_the_time_at_which_the_user_acted(teacher_client, student):
    post_entry(teacher_client, student, category="Newer", at="2026-01-13T08:00:00Z")
    post_entry(teacher_client, student, category="Older")

    items = get_entries(teacher_client, student).json["items"]

    assert [entry["category"] for entry in items] == ["Newer", "Older"]


@pytest.mark.parametrize("values", [{"category": " "}, {"kind": "neutral"}, {"note": "x" * 2001}])
def test_invalid_value_is_reported_at_its_field(teacher_client, student, values):
    assert post_entry(teacher_client, student, **values).json["fields"].keys() == values.keys()


def test_document_is_refused_as_an_image(teacher_client, student):
    images = [{"id": upload_file(teacher_client).json["id"]}]

    response = post_entry(teacher_client, student, images=images)

    assert response.json["fields"] == {"images": "Only pictures can be added here."}


def test_existing_id_cannot_be_created_again(teacher_client, admin_client, student):
    entry = post_entry(admin_client, student).json

    response = post_entry(teacher_client, student, id=entry["id"])

    assert response.json["fields"] == {"id": "id is already in use."}


def test_admins_edit_keeps_the_author_and_the_images(teacher_client, admin_client, student):
    images = [upload_image(teacher_client)]
    entry = post_entry(teacher_client, student, images=images).json

    result = put_entry(admin_client, entry, note="Edited", images=images).json

    assert (result["note"], result["authorName"], len(result["images"])) == (
        "Edited",
        "Nadia Karim",
        1,
    )


def test_teacher_cannot_edit_a_colleagues_entry(teacher_client, admin_client, student):
    response = put_entry(teacher_client, post_entry(admin_client, student).json)

    assert response.json == {
        "code": "forbidden",
        "message": "Only its author or an administrator can change this note.",
        "fields": {},
    }


def test_deleting_an_entry_deletes_its_images(teacher_client, student):
    entry = post_entry(teacher_client, student, images=[upload_image(teacher_client)]).json

    teacher_client.delete(f"/api/v1/behaviour/{entry['id']}")

    assert (list_records(BehaviourEntry), list_records(Attachment)) == ([], [])


@pytest.mark.parametrize(
    ("user_kind", "expected_status"),
    [("driver", 403), ("officer", 403), ("teacher", 404), ("other_school", 404)],
)
def test_user_who_does_not_teach_the_student_is_refused(
    request, school, admin_client, user_kind, expected_status
):
    client = request.getfixturevalue(f"{user_kind}_client")
    student = create_student(create_class(school))
    entry = post_entry(admin_client, student).json

    responses = [
        get_entries(client, student),
        post_entry(client, student),
        put_entry(client, entry),
        client.delete(f"/api/v1/behaviour/{entry['id']}"),
    ]

    assert {response.status_code for response in responses} == {expected_status}


def test_recent_behaviour_counts_the_entries_that_it_omits(monkeypatch, teacher_client, student):
    monkeypatch.setattr(listing, "RECENT_ENTRY_COUNT", 1)
    post_entry(teacher_client, student, kind="negative")
    post_entry(teacher_client, student, at="2026-01-13T08:00:00Z")

    recent = teacher_client.get(RECENT_PATH).json

    assert [entry["kind"] for entry in recent["entries"]] == ["positive"]
    assert recent["olderCounts"] == [
        {"studentId": str(student.id), "kind": "negative", "entryCount": 1}
    ]


def test_admin_without_classes_has_no_recent_behaviour(admin_client, student):
    post_entry(admin_client, student)

    assert admin_client.get(RECENT_PATH).json == {"classIds": [], "entries": [], "olderCounts": []}


@pytest.mark.parametrize("entry_count", [1, 4])
def test_reads_run_a_fixed_number_of_statements(app, teacher_client, student, entry_count):
    for _ in range(entry_count):
        post_entry(teacher_client, student, images=[upload_image(teacher_client)])

    with capture_statements(app) as statements:
        get_entries(teacher_client, student)
        teacher_client.get(RECENT_PATH)

    assert len(statements) == 10
