from functools import partial

import pytest

from chalkline.common.current_user import Role
from chalkline.common.idempotency import IdempotencyRecord
from chalkline.modules.users.models import User
from tests.auth.support import sign_in
from tests.support.clients import (
    connect_socket,
    create_user_client,
    issue_access_token,
    run_concurrently,
)
from tests.support.database import list_records, update_record
from tests.support.factories import create_user

NEW_USER = {"username": " Ray.Walsh ", "displayName": "Ray Walsh", "roles": ["driver"]}
LAST_ADMIN_MESSAGE = "A school needs an administrator. Add another one first."


def put_user(client, user, **values):
    body = {"username": user.username, "displayName": user.display_name, "roles": user.roles}
    return client.put(f"/api/v1/users/{user.id}", json=body | values)


def put_status(client, user, *, is_active):
    return client.put(f"/api/v1/users/{user.id}/status", json={"isActive": is_active})


def test_new_user_signs_in_with_the_temporary_password(admin_client, anonymous_client):
    password = admin_client.post("/api/v1/users", json=NEW_USER).json["temporaryPassword"]

    response = sign_in(anonymous_client, username="ray.walsh", password=password)

    assert response.json["account"]["user"]["mustChangePassword"] is True


def test_temporary_password_is_not_stored_for_replay(admin_client, driver):
    admin_client.post("/api/v1/users", json=NEW_USER)
    admin_client.post(f"/api/v1/users/{driver.id}/password-reset")

    assert list_records(IdempotencyRecord) == []


def test_concurrent_duplicate_username_is_a_field_error(app, admin):
    clients = [create_user_client(app, admin) for _ in range(2)]

    responses = run_concurrently(
        [partial(client.post, "/api/v1/users", json=NEW_USER) for client in clients]
    )

    assert [response.json for response in responses if response.status_code != 200] == [
        {
            "code": "validation_failed",
            "message": "Someone already has this username.",
            "fields": {"username": "Someone already has this username."},
        }
    ]


def test_rename_to_a_taken_username_is_a_field_error(admin_client, driver, teacher):
    response = put_user(admin_client, driver, username="Nadia.Karim")

    assert response.json["fields"] == {"username": "Someone already has this username."}


def test_password_reset_signs_the_user_out(admin_client, driver, driver_client):
    admin_client.post(f"/api/v1/users/{driver.id}/password-reset")

    assert driver_client.get("/api/v1/account").status_code == 401


def test_admin_cannot_reset_their_own_password(admin_client, admin):
    response = admin_client.post(f"/api/v1/users/{admin.id}/password-reset")

    assert (response.status_code, response.json["code"]) == (422, "own_password_reset")


@pytest.mark.parametrize(
    ("values", "is_connected"), [({"roles": ["teacher"]}, False), ({"displayName": "Sam O"}, True)]
)
def test_only_a_role_change_closes_the_socket(app, admin_client, driver, values, is_connected):
    socket = connect_socket(app, issue_access_token(app, driver))

    put_user(admin_client, driver, **values)

    assert socket.is_connected() is is_connected


def test_role_change_applies_to_the_existing_token(admin_client, driver, driver_client):
    put_user(admin_client, driver, roles=["teacher"])

    assert driver_client.get("/api/v1/driver/schedule").status_code == 403


def test_deactivation_closes_the_socket(app, admin_client, driver):
    socket = connect_socket(app, issue_access_token(app, driver))

    put_status(admin_client, driver, is_active=False)

    assert not socket.is_connected()


def test_reactivation_needs_a_new_sign_in(admin_client, anonymous_client, driver, driver_client):
    put_status(admin_client, driver, is_active=False)

    put_status(admin_client, driver, is_active=True)

    assert driver_client.get("/api/v1/account").status_code == 401
    assert sign_in(anonymous_client).status_code == 200


def test_last_admin_keeps_the_role(admin_client, admin):
    assert put_user(admin_client, admin, roles=["teacher"]).json["fields"] == {
        "roles": LAST_ADMIN_MESSAGE
    }


def test_last_active_admin_cannot_be_deactivated(admin_client, admin, school):
    create_user(school, Role.ADMIN, is_active=False)

    assert put_status(admin_client, admin, is_active=False).json["message"] == LAST_ADMIN_MESSAGE


def test_concurrent_deactivations_leave_one_admin(app, school):
    admins = [create_user(school, Role.ADMIN) for _ in range(4)]

    run_concurrently(
        [
            partial(put_status, create_user_client(app, admin), admin, is_active=False)
            for admin in admins
        ]
    )

    assert len(list_records(User, is_active=True)) == 1


def test_user_search_ignores_case_and_accents(admin_client, driver):
    update_record(driver, display_name="Zoë Ångström")

    users = admin_client.get("/api/v1/users?search=ANGS+zoe").json["items"]

    assert [user["displayName"] for user in users] == ["Zoë Ångström"]


def test_staff_list_holds_only_names_and_roles_of_active_users(driver_client, driver, teacher):
    update_record(teacher, is_active=False)

    assert driver_client.get("/api/v1/staff").json["items"] == [
        {"id": str(driver.id), "displayName": "Sam Ortiz", "roles": ["driver"]}
    ]
