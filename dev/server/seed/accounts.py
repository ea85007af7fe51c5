"""The test logins, and the schools and staff that they belong to."""

import json
from collections.abc import Iterable

from chalkline.common.current_user import Plan
from chalkline.common.schemas import Schema
from chalkline.infra.database import get_session
from chalkline.infra.tenancy import set_tenant
from chalkline.modules.auth.passwords import hash_password
from chalkline.modules.schools.models import School
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import CreateUserRequest
from dev.server.settings import REPOSITORY_DIRECTORY


class SchoolAccounts(Schema):
    code: str
    name: str
    accounts: list[CreateUserRequest]


_document = json.loads((REPOSITORY_DIRECTORY / "dev/demo-accounts.json").read_bytes())
DEMO_PASSWORD: str = _document["password"]
DEMO_SCHOOL = SchoolAccounts.model_validate(_document["demoSchool"])
EMPTY_SCHOOL = SchoolAccounts.model_validate(_document["emptySchool"])


def seed_school(name: str, code: str, time_zone: str, plan: Plan) -> School:
    """Create a school and make it the current tenant."""
    school = School(name=name, code=code, plan=plan, country_code="GB", time_zone=time_zone)
    get_session().add(school)
    get_session().flush()
    set_tenant(school.id)
    return school


def seed_users(accounts: Iterable[CreateUserRequest]) -> dict[str, User]:
    """Create `accounts` with `DEMO_PASSWORD` and return them by username."""
    password_hash = hash_password(DEMO_PASSWORD)
    users = [
        User(**account.model_dump(by_alias=False), password_hash=password_hash)
        for account in accounts
    ]
    get_session().add_all(users)
    get_session().flush()
    return {user.username: user for user in users}
