from chalkline.modules.subjects.access import resolve_subject_names
from chalkline.modules.subjects.models import Subject
from tests.support.database import capture_statements, list_records, reload_record
from tests.support.factories import create_class, create_school, create_slot, get_or_create_subject


def test_duplicate_name_in_any_case_is_a_field_error(admin_client):
    admin_client.post("/api/v1/subjects", json={"name": "Éthique"})

    response = admin_client.post("/api/v1/subjects", json={"name": "éTHIQUE"})

    assert response.json["fields"] == {"name": "There is already a subject with this name."}


def test_rename_changes_the_slots_of_one_school(admin_client, school, school_class):
    slots = [create_slot(school_class), create_slot(create_class(create_school()))]

    admin_client.put(
        f"/api/v1/subjects/{get_or_create_subject(school.id).id}", json={"name": "Maths"}
    )

    assert [reload_record(slot).subject for slot in slots] == ["Maths", "Mathematics"]


def test_subject_in_use_cannot_be_deleted(admin_client, school, school_class):
    create_slot(school_class)

    response = admin_client.delete(f"/api/v1/subjects/{get_or_create_subject(school.id).id}")

    assert response.json["message"] == "Mathematics is in use, so it can’t be deleted."


def test_unused_subject_is_deleted(admin_client, school):
    admin_client.delete(f"/api/v1/subjects/{get_or_create_subject(school.id).id}")

    assert list_records(Subject) == []


def test_names_resolve_in_2_statements(app, school):
    get_or_create_subject(school.id, "Art")

    with app.app_context(), capture_statements(app) as statements:
        names = resolve_subject_names(school.id, ["ART", "Music", "music"])

    assert names == {"ART": "Art", "Music": "Music", "music": "Music"}
    assert len(statements) == 2
