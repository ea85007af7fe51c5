import pytest

from chalkline.common.current_user import Plan
from tests.auth.support import sign_in
from tests.support.database import reload_record

SCHOOL_OPTIONS = {
    "name": "Birch Lane School",
    "code": "birch",
    "country-code": "gb",
    "time-zone": "Europe/London",
    "admin-name": "Alex Moreau",
    "admin-username": "Alex",
}


def run_command(app, name, options):
    arguments = [f"--{option}={value}" for option, value in options.items()]
    return app.test_cli_runner().invoke(args=[name, *arguments])


def parse_temporary_password(result):
    return result.output.split("Temporary password: ")[1].strip()


def test_create_school_makes_a_free_school_whose_admin_can_sign_in(app, anonymous_client):
    password = parse_temporary_password(run_command(app, "create-school", SCHOOL_OPTIONS))

    response = sign_in(anonymous_client, school_code="BIRCH", username="alex", password=password)

    account = response.json["account"]
    assert account["school"]["plan"] == "free"
    assert (account["user"]["roles"], account["user"]["mustChangePassword"]) == (["admin"], True)


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"code": "Maple"}, "A school with code 'MAPLE' already exists."),
        ({"time-zone": "London"}, "Choose a time zone such as Europe/London."),
    ],
)
def test_create_school_names_an_invalid_option(app, school, options, expected_message):
    result = run_command(app, "create-school", SCHOOL_OPTIONS | options)

    assert result.exit_code == 2
    assert expected_message in result.output


def test_reset_password_unblocks_the_account(app, anonymous_client, driver):
    for _ in range(10):
        sign_in(anonymous_client, password="wrong")

    result = run_command(app, "reset-password", {"code": "maple", "username": "sam.ortiz"})

    assert sign_in(anonymous_client, password=parse_temporary_password(result)).status_code == 200


def test_reset_password_revokes_existing_tokens(app, driver_client):
    run_command(app, "reset-password", {"code": "maple", "username": "sam.ortiz"})

    assert driver_client.get("/api/v1/account").status_code == 401


def test_set_plan_changes_the_plan(app, school):
    run_command(app, "set-plan", {"code": "maple", "plan": "free"})

    assert reload_record(school).plan is Plan.FREE
