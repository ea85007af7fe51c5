import pytest

from chalkline.modules.students.models import Guardian
from tests.support.database import list_records
from tests.support.factories import create_class, create_guardian, create_school, create_student


def put_guardians(client, student, guardians):
    body = {"fullName": student.full_name, "classId": student.class_id, "guardians": guardians}
    return client.put(f"/api/v1/students/{student.id}", json=body)


def test_guardian_ids_are_the_chat_ids(admin_client, rider):
    student = put_guardians(
        admin_client, rider, [{"name": "Martin Reed"}, {"name": "Julia Reed"}]
    ).json

    assert [guardian["name"] for guardian in student["guardians"]] == ["Julia Reed", "Martin Reed"]
    assert student["guardianChatIds"] == [guardian["id"] for guardian in student["guardians"]]


def test_siblings_share_a_guardian(admin_client, school_class, rider):
    guardian = create_guardian(rider)
    sibling = create_student(school_class, "Bea Reed")

    put_guardians(admin_client, sibling, [{"id": guardian.id, "name": "Júlia Reed"}])

    [match] = admin_client.get("/api/v1/guardians?search=julia").json["items"]
    assert (match["name"], match["studentNames"]) == ("Júlia Reed", ["Adam Reed", "Bea Reed"])


def test_unlinking_deletes_only_a_guardian_without_other_students(
    admin_client, school_class, rider
):
    create_guardian(rider, name="Martin Reed")
    create_guardian(rider, create_student(school_class, "Bea Reed"), name="Julia Reed")

    response = put_guardians(admin_client, rider, [])

    assert response.json["guardians"] == []
    assert [guardian.name for guardian in list_records(Guardian)] == ["Julia Reed"]


def test_guardian_of_another_school_is_a_field_error(admin_client, rider):
    other_guardian = create_guardian(create_student(create_class(create_school())))

    response = put_guardians(admin_client, rider, [{"id": other_guardian.id, "name": "Ann"}])

    assert response.json["fields"] == {"guardians.0.id": "Ann is no longer available."}


def test_invalid_email_is_a_field_error(admin_client, rider):
    response = put_guardians(admin_client, rider, [{"name": "Ann", "email": "ann"}])

    assert response.json["fields"] == {
        "guardians.0.email": "Enter an email address such as name@example.org."
    }


def test_duplicate_external_id_is_refused(admin_client, rider):
    response = put_guardians(
        admin_client, rider, [{"name": name, "externalId": "G1"} for name in ["Ann", "Ben"]]
    )

    assert response.json["message"] == "Another guardian already has this ID."


@pytest.mark.parametrize(
    ("role", "expected_email"),
    [("admin", "julia@example.org"), ("teacher", None), ("officer", None)],
)
def test_only_an_admin_sees_the_email(request, rider, role, expected_email):
    create_guardian(rider, email="julia@example.org")

    student = request.getfixturevalue(f"{role}_client").get(f"/api/v1/students/{rider.id}").json

    assert student["guardians"][0]["email"] == expected_email
