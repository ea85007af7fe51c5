import pytest

from chalkline.modules.auth.tokens import hash_secret
from chalkline.modules.integration.models import IntegrationKey
from tests.support.database import list_records

KEY_URL = "/api/v1/school/integration-key"
GUARDIANS_URL = "/api/v1/integration/guardians"


def test_only_the_hash_and_suffix_are_stored(admin_client):
    secret = admin_client.post(KEY_URL).json["secret"]

    assert [key.secret_hash for key in list_records(IntegrationKey)] == [hash_secret(secret)]
    assert admin_client.get(KEY_URL).json["key"]["suffix"] == secret[-4:]


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
def test_only_admins_manage_the_key(teacher_client, officer_client, driver_client, method):
    for client in [teacher_client, officer_client, driver_client]:
        assert client.open(KEY_URL, method=method).status_code == 403


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_replaced_or_revoked_key_stops_working(admin_client, parent_client, method):
    admin_client.open(KEY_URL, method=method)

    response = parent_client.get(GUARDIANS_URL)

    assert (response.status_code, response.json["code"]) == (401, "invalid_integration_key")


def test_another_school_neither_sees_nor_revokes_the_key(parent_client, other_school_client):
    other_school_client.delete(KEY_URL)

    assert other_school_client.get(KEY_URL).json == {"key": None}
    assert parent_client.get(GUARDIANS_URL).status_code == 200


def test_key_and_staff_token_are_not_interchangeable(admin_client, parent_client):
    assert admin_client.get(GUARDIANS_URL).status_code == 401
    assert parent_client.get("/api/v1/conversations").status_code == 401


def test_missing_key_returns_401(anonymous_client):
    assert anonymous_client.get(GUARDIANS_URL).status_code == 401
