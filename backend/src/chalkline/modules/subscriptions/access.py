"""The guard of every Plus feature."""

from dataclasses import dataclass
from uuid import UUID

from chalkline.common.access_rules import AccessRule, View, declare_access_rule, get_access_rule
from chalkline.common.current_user import Plan, get_current_plan
from chalkline.common.errors import ApiError


class PlusRequiredError(ApiError):
    status = 402
    code = "plus_required"
    message = "This is part of Plus. Ask your administrator."


@dataclass(frozen=True)
class PlusRule:
    caller_rule: AccessRule

    def authorize_request(self) -> UUID | None:
        caller_id = self.caller_rule.authorize_request()
        if get_current_plan() is not Plan.PLUS:
            raise PlusRequiredError
        return caller_id


def require_plus(view: View) -> View:
    """Restrict `view` to schools on the Plus plan. Place it above the view's access rule."""
    return declare_access_rule(PlusRule(get_access_rule(view)))(view)
