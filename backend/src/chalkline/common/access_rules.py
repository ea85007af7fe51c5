"""Deny-by-default access: a view runs only if it declares an `AccessRule`."""

from collections.abc import Callable
from typing import Protocol, TypeVar
from uuid import UUID

from chalkline.common.errors import ForbiddenError

View = TypeVar("View", bound=Callable[..., object])


class AccessRule(Protocol):
    def authorize_request(self) -> UUID | None:
        """Return the caller's id, or None if anonymous. Raise `ApiError` to deny access."""


class PublicRule:
    def authorize_request(self) -> None:
        return None


def declare_access_rule(rule: AccessRule) -> Callable[[View], View]:
    def decorate_view(view: View) -> View:
        vars(view)["access_rule"] = rule
        return view

    return decorate_view


def allow_public(view: View) -> View:
    return declare_access_rule(PublicRule())(view)


def get_access_rule(view: Callable[..., object]) -> AccessRule:
    rule: AccessRule | None = vars(view).get("access_rule")
    if rule is None:
        raise ForbiddenError(f"View {view.__name__} declares no access rule.")
    return rule
