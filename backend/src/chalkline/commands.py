"""Operator commands: `flask --app chalkline.app <command>`."""

import click
from flask import Blueprint
from pydantic import ValidationError

from chalkline.common.current_user import Plan, Role
from chalkline.common.error_handlers import describe_invalid_fields
from chalkline.infra.database import commit_transaction
from chalkline.infra.tenancy import set_tenant
from chalkline.modules.auth import service as auth_service
from chalkline.modules.learning.awards import issue_earned_awards
from chalkline.modules.schools import service as schools_service
from chalkline.modules.schools.access import find_school_by_code
from chalkline.modules.schools.models import School
from chalkline.modules.schools.schemas import CreateSchoolRequest
from chalkline.modules.users import service as users_service
from chalkline.modules.users.access import find_user_by_username
from chalkline.modules.users.schemas import CreateUserRequest

blueprint = Blueprint("commands", __name__, cli_group=None)


@blueprint.cli.command("migrate")
def migrate_database() -> None:
    """Apply all pending database migrations."""
    # A module-level import would load Alembic, 7 MB of RSS, into every serving process.
    from chalkline.infra.migrations import upgrade_database

    upgrade_database()
    click.echo("The database is up to date.")


@blueprint.cli.command("create-school")
@click.option("--name", required=True)
@click.option("--code", required=True, help="The code that staff type before signing in.")
@click.option("--country-code", required=True, help="ISO 3166-1 alpha-2, such as GB.")
@click.option("--time-zone", required=True, help="IANA name, such as Europe/London.")
@click.option("--admin-name", required=True)
@click.option("--admin-username", required=True)
def create_school(
    name: str, code: str, country_code: str, time_zone: str, admin_name: str, admin_username: str
) -> None:
    """Create a school on the free plan with its first admin."""
    try:
        school_request = CreateSchoolRequest(
            name=name, code=code, country_code=country_code, time_zone=time_zone
        )
        admin_request = CreateUserRequest(
            display_name=admin_name, username=admin_username, roles=[Role.ADMIN]
        )
    except ValidationError as error:
        fields = describe_invalid_fields(error)
        raise click.UsageError(
            " ".join(f"{field}: {message}" for field, message in fields.items())
        ) from None
    if find_school_by_code(code):
        raise click.UsageError(f"A school with code {school_request.code!r} already exists.")

    school = schools_service.create_school(school_request)
    set_tenant(school.id)
    admin = users_service.create_user(admin_request)
    temporary_password = auth_service.reset_password(admin)
    commit_transaction()
    click.echo(f"School code: {school.code}")
    click.echo(f"Username: {admin.username}")
    click.echo(f"Temporary password: {temporary_password}")


@blueprint.cli.command("reset-password")
@click.option("--code", required=True, help="The school's code.")
@click.option("--username", required=True)
def reset_password(code: str, username: str) -> None:
    """Issue a temporary password and revoke the user's sessions."""
    set_tenant(_get_school(code).id)
    user = find_user_by_username(username)
    if user is None:
        raise click.UsageError(f"School {code!r} has no user with username {username!r}.")
    temporary_password = auth_service.reset_password(user)
    commit_transaction()
    click.echo(f"Temporary password: {temporary_password}")


@blueprint.cli.command("set-plan")
@click.option("--code", required=True, help="The school's code.")
@click.option("--plan", required=True, type=click.Choice(Plan, case_sensitive=False))
def set_plan(code: str, plan: Plan) -> None:
    """Set a school's subscription plan."""
    school = _get_school(code)
    set_tenant(school.id)
    school.plan = plan
    issue_earned_awards(plan)
    commit_transaction()
    click.echo(f"{school.name} is on the {plan} plan.")


def _get_school(code: str) -> School:
    school = find_school_by_code(code)
    if school is None:
        raise click.UsageError(f"No school has code {code!r}.")
    return school
