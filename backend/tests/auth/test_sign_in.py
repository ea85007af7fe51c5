from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from chalkline.common.current_user import Role
from tests.auth.support import sign_in
from tests.support.clients import run_concurrently
from tests.support.database import update_record
from tests.support.factories import create_school, create_user

pytestmark = pytest.mark.usefixtures("driver")


def test_code_and_username_ignore_case_and_outer_spaces(anonymous_client):
    response = sign_in(anonymous_client, school_code=" maple ", username=" Sam.Ortiz ")

    assert response.json["account"]["user"]["displayName"] == "Sam Ortiz"


@pytest.mark.parametrize(
    "credentials",
    [{"password": "wrong"}, {"password": "x" * 200}, {"username": "nobody"}, {"school_code": "X"}],
)
def test_all_invalid_credentials_get_the_same_response(anonymous_client, credentials):
    response = sign_in(anonymous_client, **credentials)

    assert response.status_code == 401
    assert response.json == {
        "code": "invalid_credentials",
        "message": "That username and password don’t match.",
        "fields": {},
    }


def test_username_is_resolved_within_its_school(anonymous_client):
    user = create_user(create_school(code="BIRCH"), Role.ADMIN, username="sam.ortiz")

    response = sign_in(anonymous_client, school_code="BIRCH")

    assert response.json["account"]["user"]["id"] == str(user.id)


@pytest.mark.parametrize("values", [{"is_active": False}, {"password_hash": None}])
def test_deactivated_or_passwordless_user_cannot_sign_in(anonymous_client, driver, values):
    update_record(driver, **values)

    assert sign_in(anonymous_client).status_code == 401


def test_ten_failures_block_the_account(anonymous_client):
    for _ in range(10):
        sign_in(anonymous_client, password="wrong")

    assert sign_in(anonymous_client).status_code == 429


def test_concurrent_failures_cannot_exceed_the_limit(anonymous_client):
    responses = run_concurrently([lambda: sign_in(anonymous_client, username="nobody")] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


def test_block_ends_after_15_minutes(anonymous_client):
    for _ in range(10):
        sign_in(anonymous_client, password="wrong")

    with time_machine.travel(timedelta(minutes=15, seconds=1)):
        assert sign_in(anonymous_client).status_code == 200


def test_successful_sign_ins_do_not_count_towards_the_limit(anonymous_client):
    assert {sign_in(anonymous_client).status_code for _ in range(11)} == {200}


@time_machine.travel(datetime(2027, 7, 1, tzinfo=UTC))
def test_account_has_the_schools_current_utc_offset(anonymous_client, school):
    update_record(school, time_zone="America/St_Johns")

    assert sign_in(anonymous_client).json["account"]["school"]["utcOffsetMinutes"] == -150
