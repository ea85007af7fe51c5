from datetime import timedelta

import pytest
import time_machine

from chalkline.common.current_user import Role
from chalkline.infra.scheduler import run_job
from chalkline.modules.auth.jobs import purge_expired_auth_records
from chalkline.modules.auth.models import AuthSession
from tests.auth.support import refresh_token, sign_in
from tests.support.clients import create_token_client
from tests.support.database import list_records, update_record


@pytest.fixture
def tokens(anonymous_client, driver):
    return sign_in(anonymous_client).json


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(app, tokens, age_minutes, expected_status):
    client = create_token_client(app, tokens["accessToken"])

    with time_machine.travel(timedelta(minutes=age_minutes)):
        assert client.get("/api/v1/account").status_code == expected_status


def test_refresh_issues_a_working_access_token(app, anonymous_client, tokens):
    access_token = refresh_token(anonymous_client, tokens["refreshToken"]).json["accessToken"]

    assert create_token_client(app, access_token).get("/api/v1/account").status_code == 200


def test_refresh_token_is_not_an_access_token(app, tokens):
    client = create_token_client(app, tokens["refreshToken"])

    assert client.get("/api/v1/account").status_code == 401


def test_unused_refresh_token_expires_after_30_days(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=30, minutes=1)):
        assert refresh_token(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_each_use_extends_the_refresh_token(anonymous_client, tokens):
    with time_machine.travel(timedelta(days=29)):
        refresh_token(anonymous_client, tokens["refreshToken"])

    with time_machine.travel(timedelta(days=58)):
        assert refresh_token(anonymous_client, tokens["refreshToken"]).status_code == 200


def test_sign_out_revokes_both_tokens(app, anonymous_client, tokens):
    anonymous_client.post("/api/v1/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    client = create_token_client(app, tokens["accessToken"])
    assert client.get("/api/v1/account").status_code == 401
    assert refresh_token(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_deactivation_revokes_both_tokens(app, anonymous_client, driver, tokens):
    update_record(driver, is_active=False)

    client = create_token_client(app, tokens["accessToken"])
    assert client.get("/api/v1/account").status_code == 401
    assert refresh_token(anonymous_client, tokens["refreshToken"]).status_code == 401


def test_role_change_applies_to_an_existing_token(driver_client, driver):
    update_record(driver, roles=[Role.TEACHER])

    assert driver_client.get("/api/v1/driver/schedule").status_code == 403


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_purge_deletes_only_expired_sessions(app, tokens, age_days, expected_count):
    with time_machine.travel(timedelta(days=age_days)):
        run_job(app, purge_expired_auth_records)

    assert len(list_records(AuthSession)) == expected_count
