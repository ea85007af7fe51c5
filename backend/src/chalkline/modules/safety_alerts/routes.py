from chalkline.common.application import create_blueprint
from chalkline.common.current_user import Role, get_current_user
from chalkline.modules.auth.access import require_roles
from chalkline.modules.safety_alerts import access, listing, service
from chalkline.modules.safety_alerts.schemas import (
    ResolveSafetyAlertRequest,
    SafetyAlertPage,
    SafetyAlertPath,
    SafetyAlertQuery,
    SafetyAlertResponse,
)

blueprint = create_blueprint("safety_alerts")


@blueprint.get("/safety-alerts", responses={200: SafetyAlertPage})
@require_roles(Role.OFFICER, Role.ADMIN)
def list_safety_alerts(query: SafetyAlertQuery) -> SafetyAlertPage:
    """List open alerts, newest first."""
    return listing.list_alerts(get_current_user(), query)


@blueprint.post("/safety-alerts/<uuid:alert_id>/resolve", responses={200: SafetyAlertResponse})
@require_roles(Role.OFFICER, Role.ADMIN)
def resolve_safety_alert(
    path: SafetyAlertPath, body: ResolveSafetyAlertRequest
) -> SafetyAlertResponse:
    alert = access.lock_alert(path.alert_id)
    service.resolve_alert(alert, get_current_user(), body.note)
    return SafetyAlertResponse.model_validate(alert)
