"""The authenticated user of the current request or socket event."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from flask import g

from chalkline.common.clock import set_current_time_zone
from chalkline.infra.tenancy import set_tenant


class Role(StrEnum):
    DRIVER = "driver"
    TEACHER = "teacher"
    OFFICER = "officer"
    ADMIN = "admin"


class Plan(StrEnum):
    FREE = "free"
    PLUS = "plus"


@dataclass(frozen=True)
class CurrentUser:
    id: UUID
    school_id: UUID
    display_name: str
    roles: list[Role]
    must_change_password: bool
    time_zone: str
    plan: Plan

    def has_role(self, *roles: Role) -> bool:
        """Return whether the user has at least one of `roles`."""
        return any(role in self.roles for role in roles)


def set_current_user(user: CurrentUser) -> None:
    """Authenticate the current context as `user` and scope its session to the user's school."""
    g.current_user = user
    set_current_school(user.school_id, user.time_zone, user.plan)


def set_current_school(school_id: UUID, time_zone: str, plan: Plan) -> None:
    """Scope the current context to the school of its authenticated caller."""
    set_tenant(school_id)
    set_current_time_zone(time_zone)
    g.plan = plan


def get_current_plan() -> Plan:
    plan: Plan = g.plan
    return plan


def get_current_user() -> CurrentUser:
    user: CurrentUser = g.current_user
    return user
