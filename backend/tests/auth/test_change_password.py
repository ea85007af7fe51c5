import pytest

from tests.auth.support import refresh_token, sign_in
from tests.support.clients import create_token_client
from tests.support.database import update_record
from tests.support.factories import PASSWORD


def change_password(client, new_password="new password", current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/api/v1/account/password", json=body)


def test_new_password_replaces_the_previous_one(anonymous_client, driver_client):
    change_password(driver_client)

    assert sign_in(anonymous_client).status_code == 401
    assert sign_in(anonymous_client, password="new password").status_code == 200


def test_change_revokes_other_phones(anonymous_client, driver_client):
    other_token = sign_in(anonymous_client).json["refreshToken"]

    change_password(driver_client)

    assert refresh_token(anonymous_client, other_token).status_code == 401


def test_change_returns_working_tokens(app, driver_client):
    access_token = change_password(driver_client).json["accessToken"]

    assert create_token_client(app, access_token).get("/api/v1/account").status_code == 200


@pytest.mark.parametrize("current_password", ["wrong", None])
def test_change_requires_the_current_password(driver_client, current_password):
    response = change_password(driver_client, current_password=current_password)

    assert response.json["fields"] == {"currentPassword": "That isn’t your current password."}


@pytest.mark.parametrize(
    ("new_password", "expected_message"),
    [
        ("1234567", "Use at least 8 characters."),
        ("é" * 37, "This password is too long. Use a shorter one."),
        (PASSWORD, "Choose a password that differs from your current one."),
    ],
)
def test_invalid_new_password_gets_a_field_message(driver_client, new_password, expected_message):
    response = change_password(driver_client, new_password)

    assert response.json["fields"] == {"newPassword": expected_message}


@pytest.mark.parametrize("new_password", ["12345678", "é" * 36])
def test_password_at_either_limit_is_accepted(driver_client, new_password):
    assert change_password(driver_client, new_password).status_code == 200


def test_temporary_password_blocks_other_operations(driver_client, driver):
    update_record(driver, must_change_password=True)

    response = driver_client.get("/api/v1/driver/schedule")

    assert (response.status_code, response.json["code"]) == (403, "password_change_required")


def test_temporary_password_is_replaced_without_retyping_it(driver_client, driver):
    update_record(driver, must_change_password=True)

    response = change_password(driver_client, current_password=None)

    assert response.json["account"]["user"]["mustChangePassword"] is False
