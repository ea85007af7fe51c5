"""Imports staff. A new user has no password, and cannot sign in until an admin issues one."""

import re
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from chalkline.common.current_user import CurrentUser, Role
from chalkline.common.errors import FieldError
from chalkline.infra.database import build_any_condition, get_session
from chalkline.modules.auth.service import disconnect_user_sockets
from chalkline.modules.imports.class_resolver import ClassResolver
from chalkline.modules.imports.columns import ImportField
from chalkline.modules.imports.importer import (
    NAME_PART_FIELDS,
    RowValues,
    collect_cells,
    get_outcome,
    get_person_name,
    normalize_name,
    upsert_rows,
    validate_values,
)
from chalkline.modules.imports.schemas import RowOutcome
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import CreateUserRequest, normalize_username

STAFF_FIELDS = [
    ImportField(
        "displayName",
        "Full name",
        "name,display name,staff name",
        ("Mei Lin", "José Ortiz"),
        is_required=True,
    ),
    *NAME_PART_FIELDS,
    ImportField(
        "username",
        "Username",
        "login,email,email address",
        ("mei.lin", "jose.ortiz"),
        is_required=True,
    ),
    ImportField(
        "roles",
        "Roles",
        "role,position,job title",
        ("Teacher, Officer", "Driver"),
        is_required=True,
    ),
]
ROLE_SEPARATOR = re.compile(r"[,;/&+|]| and ")
ROLES_BY_NAME = {role.value: role for role in Role} | {
    "administrator": Role.ADMIN,
    "bus driver": Role.DRIVER,
    "attendance officer": Role.OFFICER,
    "duty officer": Role.OFFICER,
}


class StaffImporter:
    def __init__(
        self, admin: CurrentUser, _classes: ClassResolver, rows: Sequence[RowValues]
    ) -> None:
        usernames = map(normalize_username, collect_cells(rows, "username"))
        users = get_session().scalars(
            select(User).where(build_any_condition(User.username, usernames))
        )
        self._admin = admin
        self._users = {user.username: user for user in users}
        self._row_numbers: dict[str, int] = {}
        self._changes: dict[UUID, CreateUserRequest] = {}

    def plan_row(self, row_number: int, values: RowValues) -> tuple[RowOutcome, str]:
        request_values = {
            "displayName": get_person_name(values, "displayName"),
            "username": values.get("username", ""),
            "roles": _parse_roles(values.get("roles", "")),
        }
        request = validate_values(CreateUserRequest, request_values)
        user = self._users.get(request.username)
        if request.username in self._row_numbers:
            raise FieldError(
                "username", f"Row {self._row_numbers[request.username]} has the same username."
            )
        # This also keeps the school's last admin.
        if user and user.id == self._admin.id and Role.ADMIN not in request.roles:
            raise FieldError("roles", "You can’t remove your own administrator role here.")

        self._row_numbers[request.username] = row_number
        is_changed = user is None or (user.display_name, set(user.roles)) != (
            request.display_name,
            set(request.roles),
        )
        if is_changed:
            self._changes[user.id if user else uuid4()] = request
        outcome = get_outcome(is_new=user is None, is_changed=is_changed)
        return outcome, f"{request.display_name} · {', '.join(request.roles)}"

    def save_changes(self) -> None:
        rows = [
            {"id": user_id, **request.model_dump(by_alias=False)}
            for user_id, request in self._changes.items()
        ]
        upsert_rows(User, self._admin.school_id, rows)
        disconnect_user_sockets(*self._changes)


def _parse_roles(text: str) -> list[Role]:
    names = [name.strip() for name in ROLE_SEPARATOR.split(normalize_name(text)) if name.strip()]
    if not names or any(name not in ROLES_BY_NAME for name in names):
        raise FieldError(
            "roles", "Use Driver, Teacher, Officer or Admin, with commas between them."
        )
    return [ROLES_BY_NAME[name] for name in names]
